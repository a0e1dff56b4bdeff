import { DAY_MS } from '../../model/basics';
import type { Node } from '../../model/node';
import { REASON_RISKS, RISK_REASONS } from '../../model/risk';
import type { Inventory } from '../inventory/inventory';
import { gravityOf } from './categories';

const RECENT_MS = 7 * DAY_MS;

export type Verdict = Pick<Node, 'risk' | 'riskReason' | 'riskDetail'>;

/** What is in a finding shares its risk. Any other folder has the highest risk inside it. */
export function riskOf({ tree, clock, findings, categories }: Inventory, node: number): Verdict {
  const finding = findings.at(node);
  const item = finding?.node ?? node;
  const isRecent = clock.now() - (finding?.whole?.modifiedSeconds ?? tree.modified[item]) * 1000 < RECENT_MS;
  const riskReason =
    RISK_REASONS[Math.max(categories.gravity[item], isRecent ? gravityOf('recent') : 0) - 1] ?? 'unknown';
  const verdict = { risk: REASON_RISKS[riskReason], riskReason };
  if (riskReason !== 'precious') return verdict;
  return {
    ...verdict,
    riskDetail: (finding ?? findings.within(node).find(({ precious }) => precious))?.precious,
  };
}
