import * as v from 'valibot';
import { Bytes, GB, MB } from './basics';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt-BR', 'ru', 'ar', 'ja', 'ko', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LARGE_THRESHOLD = { min: 10 * MB, max: 5 * GB };

export const Settings = v.object({
  analytics: v.boolean(),
  diagnostics: v.boolean(),
  endpointEnabled: v.boolean(),
  endpointPort: v.pipe(v.number(), v.integer(), v.minValue(1024), v.maxValue(65535)),
  language: v.picklist(['system', ...LANGUAGES]),
  theme: v.picklist(['system', 'light', 'dark']),
  largeThresholdBytes: v.pipe(Bytes, v.minValue(LARGE_THRESHOLD.min), v.maxValue(LARGE_THRESHOLD.max)),
});
export type Settings = v.InferOutput<typeof Settings>;

export const DEFAULT_SETTINGS: Settings = {
  analytics: false,
  diagnostics: false,
  endpointEnabled: false,
  endpointPort: 47800,
  language: 'system',
  theme: 'system',
  largeThresholdBytes: 100 * MB,
};
