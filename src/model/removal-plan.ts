import * as v from 'valibot';
import { Belonging } from './app';
import { Bytes, Id } from './basics';
import { RawPath } from './path';
import { Risk } from './risk';

/** What the user saw when confirming an item. It stops counting if the contents change or the risk rises. */
const Confirmation = v.object({ print: v.string(), risk: Risk });

const PlanItem = v.object({
  path: RawPath,
  confirmation: v.optional(Confirmation),
  /** It was shown as an extra copy, and so leaves the plan when it no longer is one. */
  isCopy: v.optional(v.boolean()),
  /** It was chosen as an app's, and so stays for as long as that app does, whatever a later scan makes of it. */
  belonging: v.optional(Belonging),
  /** The folder whose place it took, together with others, because a copy in that folder must stay. */
  restOf: v.optional(RawPath),
});
export type PlanItem = v.InferOutput<typeof PlanItem>;

export const RemovalPlan = v.object({
  id: Id,
  snapshotId: Id,
  itemIds: v.array(Id),
  totalBytes: Bytes,
  maxRisk: Risk,
  state: v.picklist(['draft', 'dry_run', 'previewed', 'preflighted', 'running', 'done', 'undone', 'failed']),
  /** New with every change to what the plan would remove. */
  version: Id,
  /** One for each of `itemIds`, until the plan runs. A later snapshot finds the items again by their paths. */
  items: v.array(PlanItem),
  /** The user agreed to remove from this snapshot although its scan was stopped or failed. */
  isScanConfirmed: v.boolean(),
});
export type RemovalPlan = v.InferOutput<typeof RemovalPlan>;
