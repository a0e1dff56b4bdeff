import * as v from 'valibot';

export const Platform = v.picklist(['macos', 'linux', 'ios', 'android']);
export type Platform = v.InferOutput<typeof Platform>;

export const isPhone = (platform: Platform) => platform === 'ios' || platform === 'android';
