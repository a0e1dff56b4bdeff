import * as v from 'valibot';
import { Problem, PurchaseProblem } from '../../src/model/problem';

const PATIENCE_MS = 10_000;

const Refusal = v.object({ error: PurchaseProblem, reason: v.optional(v.string()) });

/** Talks to the purchase server. Whatever is not the expected reply or a known refusal means "try again". */
export class Connection {
  constructor(private readonly url: string | undefined) {}

  get<Reply>(path: string, installId: string, reply: v.GenericSchema<unknown, Reply>): Promise<Reply> {
    return this.call(`${path}?installId=${encodeURIComponent(installId)}`, {}, reply);
  }

  post<Reply>(path: string, body: object, reply: v.GenericSchema<unknown, Reply>): Promise<Reply> {
    const headers = { 'content-type': 'application/json' };
    return this.call(path, { method: 'POST', headers, body: JSON.stringify(body) }, reply);
  }

  private async call<Reply>(path: string, request: RequestInit, reply: v.GenericSchema<unknown, Reply>) {
    if (!this.url) throw new Problem('no_purchase_server');
    const { ok, body } = await exchange(this.url.replace(/\/+$/, '') + path, request);
    if (!ok && v.is(Refusal, body)) throw new Problem(body.error, body.reason ? { reason: body.reason } : {});
    const parsed = v.safeParse(reply, body);
    if (!ok || !parsed.success) throw new Problem('server_unavailable');
    return parsed.output;
  }
}

async function exchange(url: string, request: RequestInit): Promise<{ ok: boolean; body: unknown }> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    const response = await fetch(url, { ...request, signal: patience.signal });
    return { ok: response.ok, body: await response.json() };
  } catch (cause) {
    throw new Problem('server_unavailable', {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}
