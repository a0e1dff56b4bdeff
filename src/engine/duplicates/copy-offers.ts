import { riskOf } from '../classify/risk';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import { refusalsOf } from '../refusals/refusals';

type CopyOffer = Awaited<ReturnType<typeof copyOffersOf>>[number];

/** The extra copies that can be removed. One that lies in a finding is that finding's to offer. */
export async function copyOffersOf(inventory: Inventory, core: Pick<Core, 'ports' | 'store'>) {
  const { tree, findings, duplicates, clock } = inventory;
  const refusalOf = refusalsOf(inventory, core);
  const pace = pacer(clock);
  const offers = [];
  for (const [node, { reason, freesBytes }] of duplicates.extraCopies) {
    if (findings.at(node) || refusalOf(node)) continue;
    const { risk } = riskOf(inventory, node);
    offers.push({ node, risk, reason, sizeBytes: freesBytes, touched: tree.modified[node] });
    await pace();
  }
  return offers;
}

/** Whether a copy may be marked in bulk, or suggested. */
export const isEasyGain = ({ risk, sizeBytes }: CopyOffer) => risk === 'low' && sizeBytes > 0;
