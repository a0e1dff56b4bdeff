import * as v from 'valibot';

/** Why a file operation failed. Each platform maps its own errors to these. */
export const FileProblem = v.picklist([
  'missing',
  'not_folder',
  'permission',
  'sandbox',
  'exists',
  'no_space',
  'read_only',
  'other_volume',
  'busy',
  'link_loop',
  'name_too_long',
  'cloud_only',
  'too_large',
  'io_error',
  'tool_error',
]);
export type FileProblem = v.InferOutput<typeof FileProblem>;

/** Why a payment provider refused. `declined` may come with a `reason`. */
export const PurchaseProblem = v.picklist([
  'already_owned',
  'declined',
  'order_expired',
  'payment_pending',
  'wrong_code',
  'family_full',
  'not_buyer',
  'too_many_tries',
  'server_unavailable',
]);
export type PurchaseProblem = v.InferOutput<typeof PurchaseProblem>;

export type ProblemCode =
  | FileProblem
  | PurchaseProblem
  | 'tier_required'
  | 'offline'
  | 'bad_token'
  | 'no_purchase_server'
  | 'newer_data'
  | 'no_room_to_start'
  | 'path_not_absolute'
  | 'no_locations'
  | 'scan_running'
  | 'not_scanned'
  | 'plan_changed'
  | 'plan_empty'
  | 'scan_unconfirmed'
  | 'preflight_required'
  | 'journal_failed'
  | 'keep_unsaved'
  | 'undo_too_late'
  | 'app_immovable'
  | 'unknown_item';

/** What a screen needs to make the sentence. Paths here are text. */
export type ProblemDetails = Readonly<Record<string, string | number>>;

/** A failure that the user can be told about. The engine gives the code, and the screens the words. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly details: ProblemDetails;

  constructor(code: ProblemCode, details: ProblemDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.details = details;
  }
}

/** The code of a failed file operation. Any other error is a fault of the program, and is thrown on. */
export function fileProblemOf(error: unknown): FileProblem {
  if (error instanceof Problem && v.is(FileProblem, error.code)) return error.code;
  throw error;
}

/** Whether a file operation failed because nothing is at its path, rather than because it could not look. */
export function isAbsence(error: unknown): boolean {
  return ['missing', 'not_folder'].includes(fileProblemOf(error));
}
