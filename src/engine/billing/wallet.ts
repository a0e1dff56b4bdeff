import * as v from 'valibot';
import { DateTime } from '../../model/basics';
import type { Secrets } from '../ports/secrets';
import { Turns } from '../turns';

const INSTALL_ID_KEY = 'installId';
const TOKEN_KEY = 'entitlement.v1';

/** The tier is not kept beside the token: it is read from the token, once its signature has been checked. */
const KeptToken = v.object({ signedToken: v.string(), familyShared: v.boolean(), verifiedAt: DateTime });
export type KeptToken = v.InferOutput<typeof KeptToken>;

/**
 * The install's id and token in secure storage. Someone whose disk is full must be able to buy and clean,
 * so what cannot be written stays in memory until `flush` succeeds.
 */
export class Wallet {
  private readonly unwritten = new Map<string, string | undefined>();
  private readonly turns = new Turns();
  private knownInstallId?: string;

  constructor(private readonly secrets: Secrets) {}

  /** An install gets its id when it first needs one. */
  async installId(newId: () => string): Promise<string> {
    const stored = this.knownInstallId ?? (await this.secrets.get(INSTALL_ID_KEY));
    this.knownInstallId ??= stored ?? newId();
    if (!stored) await this.write(INSTALL_ID_KEY, this.knownInstallId);
    return this.knownInstallId;
  }

  async token(): Promise<KeptToken | undefined> {
    const stored = await this.secrets.get(TOKEN_KEY).catch(() => undefined);
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), KeptToken), stored);
    return parsed.success ? parsed.output : undefined;
  }

  keep(token: KeptToken | undefined): Promise<void> {
    return this.write(TOKEN_KEY, token && JSON.stringify(token));
  }

  flush(): Promise<void> {
    return this.turns.take(() => this.writeAll()).catch(() => undefined);
  }

  private write(key: string, value: string | undefined): Promise<void> {
    this.unwritten.set(key, value);
    return this.flush();
  }

  private async writeAll(): Promise<void> {
    for (const [key, value] of this.unwritten) {
      await (value === undefined ? this.secrets.delete(key) : this.secrets.set(key, value));
      if (this.unwritten.get(key) === value) this.unwritten.delete(key);
    }
  }
}
