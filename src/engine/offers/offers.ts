import { sum } from '../../model/basics';
import type { Finding } from '../../model/finding';
import type { Refusal } from '../../model/refusal';
import { riskOf, type Verdict } from '../classify/risk';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import { refusalsOf, type RefusalTest } from '../refusals/refusals';

const MINUTE_MS = 60_000;

/** A finding as it stands now. */
export interface Offer extends Verdict {
  finding: Finding;
  sizeBytes: number;
  /** When it was last used, in seconds. A project's outputs are as old as its sources. */
  touched: number;
  refusal?: Refusal;
  isRemovable: boolean;
}

export interface Total {
  count: number;
  bytes: number;
}

export function totalOf(items: readonly { sizeBytes: number }[]): Total {
  return { count: items.length, bytes: sum(items, (item) => item.sizeBytes) };
}

const lastOffers = new WeakMap<RefusalTest, { minute: number; offers: Promise<Offer[]> }>();

/** Largest first. One screen asks several times over, so the answer is kept until what it rests on changes. */
export function offersOf(
  inventory: Inventory,
  core: Pick<Core, 'ports' | 'store'>,
): Promise<readonly Offer[]> {
  const refusalOf = refusalsOf(inventory, core);
  const minute = Math.floor(inventory.clock.now() / MINUTE_MS);
  const last = lastOffers.get(refusalOf);
  const offers = last?.minute === minute ? last.offers : judgeFindings(inventory, refusalOf);
  lastOffers.set(refusalOf, { minute, offers });
  return offers;
}

async function judgeFindings(inventory: Inventory, refusalOf: RefusalTest): Promise<Offer[]> {
  const { tree, findings, clock } = inventory;
  const pace = pacer(clock);
  const offers: Offer[] = [];
  const refusedWholes = new Map<string | undefined, Refusal>();
  for (const finding of findings.all()) {
    const { node, project, whole, about } = finding;
    const refusal = refusalOf(node);
    if (whole && refusal) refusedWholes.set(finding.groupKey, refusal);
    offers.push({
      finding,
      ...riskOf(inventory, node),
      sizeBytes: tree.bytes(node),
      touched: (project ?? whole)?.modifiedSeconds ?? tree.modified[node],
      refusal,
      isRemovable: !refusal && !about?.isReportOnly,
    });
    await pace();
  }
  offers.sort((a, b) => b.sizeBytes - a.sizeBytes);
  return offers.map((offer) => {
    const refusal = offer.finding.whole && refusedWholes.get(offer.finding.groupKey);
    return refusal ? { ...offer, refusal, isRemovable: false } : offer;
  });
}
