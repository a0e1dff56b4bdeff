import * as v from 'valibot';
import { FileProblem } from './problem';

/** The app chose to leave the item. Any other obstacle is a failure: the system would not let it go. */
const SKIPS = [
  'changed',
  'in_use',
  'kept',
  'refused',
  'disk_absent',
  'interrupted',
  'last_copy',
  'no_keeper',
  'app_installed',
  'apps_unknown',
  'needed',
  'tool_silent',
] as const;

/** Why an item of a plan is not removed. */
export const Obstacle = v.picklist([...FileProblem.options, 'locked', 'other_owner', ...SKIPS]);
export type Obstacle = v.InferOutput<typeof Obstacle>;

export interface Objection {
  error: Obstacle;
  /** The program to quit. */
  program?: string;
}

export function resultOf(obstacle: Obstacle): 'skipped' | 'failed' {
  return obstacle === 'missing' || SKIPS.some((skip) => skip === obstacle) ? 'skipped' : 'failed';
}
