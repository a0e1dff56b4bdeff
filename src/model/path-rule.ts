import * as v from 'valibot';
import { Id } from './basics';
import { RawPath } from './path';

/** A lasting choice about one path: "Always keep", or "Exclude from target". */
export const PathRule = v.object({ id: Id, kind: v.picklist(['keep', 'exclude']), path: RawPath });
export type PathRule = v.InferOutput<typeof PathRule>;

export function rulesOfKind(rules: { all(): PathRule[] }, kind: PathRule['kind']): PathRule[] {
  return rules.all().filter((rule) => rule.kind === kind);
}
