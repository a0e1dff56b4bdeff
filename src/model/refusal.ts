import * as v from 'valibot';

/** Why an item cannot be removed, by any route. */
export const Refusal = v.object({
  code: v.picklist([
    'root',
    'location',
    'location_removed',
    'system',
    'standard_folder',
    'credentials',
    'live_state',
    'inside_package',
    'app_data',
    'always_keep',
    'tool_managed',
    'running',
    'mount',
    'cloud_only',
    'not_seen_whole',
  ]),
  /** Set when the item is refused for something that it holds: that thing's path, as text. */
  path: v.optional(v.string()),
  /** The command with which the item's own tool cleans it. */
  command: v.optional(v.string()),
});
export type Refusal = v.InferOutput<typeof Refusal>;
