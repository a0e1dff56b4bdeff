import * as v from 'valibot';

export const RISKS = ['low', 'medium', 'high'] as const;

export const Risk = v.picklist(RISKS);
export type Risk = v.InferOutput<typeof Risk>;

export const RiskReason = v.picklist([
  'documents',
  'synced',
  'recent',
  'precious',
  'rebuildable',
  'costly',
  'looks_like_cache',
  'leftover',
  'app_may_be_installed',
  'extra_copy',
  'copy_on_other_volume',
  'media',
  'unknown',
]);
export type RiskReason = v.InferOutput<typeof RiskReason>;

export function higherRisk(a: Risk, b: Risk): Risk {
  return RISKS.indexOf(a) < RISKS.indexOf(b) ? b : a;
}
