import * as v from 'valibot';

export const RISKS = ['low', 'medium', 'high'] as const;

export const Risk = v.picklist(RISKS);
export type Risk = v.InferOutput<typeof Risk>;

/** Each reason's risk, from the lightest reason to the gravest. A folder shows the gravest one inside it. */
export const REASON_RISKS = {
  rebuildable: 'low',
  extra_copy: 'low',
  costly: 'medium',
  looks_like_cache: 'medium',
  leftover: 'medium',
  copy_in_project: 'medium',
  copy_on_other_volume: 'medium',
  unknown: 'medium',
  irreplaceable: 'medium',
  app_may_be_installed: 'high',
  media: 'high',
  recent: 'high',
  documents: 'high',
  user_data: 'high',
  precious: 'high',
  synced: 'high',
} as const satisfies Record<string, Risk>;

export type RiskReason = keyof typeof REASON_RISKS;
export const RISK_REASONS = Object.keys(REASON_RISKS) as RiskReason[];
export const RiskReason = v.picklist(RISK_REASONS);

export function higherRisk(a: Risk, b: Risk): Risk {
  return RISKS.indexOf(a) < RISKS.indexOf(b) ? b : a;
}
