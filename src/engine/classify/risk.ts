import { DAY_MS } from '../../model/basics';
import type { Risk, RiskReason } from '../../model/risk';
import type { Inventory } from '../inventory/inventory';

export function riskOf({ tree, clock }: Inventory, node: number): { risk: Risk; riskReason: RiskReason } {
  return clock.now() - tree.modified[node] * 1000 < 7 * DAY_MS
    ? { risk: 'high', riskReason: 'recent' }
    : { risk: 'medium', riskReason: 'unknown' };
}
