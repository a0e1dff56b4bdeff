import * as v from 'valibot';
import { PaidTier } from '../src/model/entitlement';
import { SeatName } from '../src/model/family';
import { Platform } from '../src/model/platform';
import { Code, Email } from '../src/model/purchase';
import { LANGUAGES } from '../src/model/settings';

const installId = v.pipe(v.string(), v.maxLength(200), v.regex(/^[!-~]+$/));
const platform = v.optional(Platform);
const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const InstallRequest = v.object({ installId });
export const PurchaseRequest = v.object({ tier: PaidTier, installId });
export const RestoreRequest = v.object({ email: Email, language: v.fallback(v.picklist(LANGUAGES), 'en') });
export const RemoveRequest = v.object({ installId, seatId: uuid });

export const ConfirmRequest = v.object({ orderId: uuid, installId, email: Email, platform });
export type ConfirmRequest = v.InferOutput<typeof ConfirmRequest>;

export const VerifyRequest = v.object({ code: Code, installId: v.optional(installId), platform });
export type VerifyRequest = v.InferOutput<typeof VerifyRequest>;

export const JoinRequest = v.object({ code: Code, installId, name: v.optional(SeatName), platform });
export type JoinRequest = v.InferOutput<typeof JoinRequest>;

export class BadRequest extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Throws an error that names each wrong field, and never repeats its value. */
export function read<Request>(schema: v.GenericSchema<unknown, Request>, input: unknown): Request {
  const parsed = v.safeParse(schema, input ?? {}, { abortPipeEarly: true });
  if (parsed.success) return parsed.output;
  const fieldOf = (issue: v.BaseIssue<unknown>) => v.getDotPath(issue) ?? 'body';
  const faults = parsed.issues.map((issue) => `${fieldOf(issue)} ${faultOf(issue)}.`);
  throw new BadRequest(fieldOf(parsed.issues[0]), faults.slice(0, 10).join(' '));
}

function faultOf(issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) return 'is missing';
  if (issue.type === 'max_length') return 'is too long';
  return issue.kind === 'schema' ? `must be ${issue.expected}` : 'is not valid';
}
