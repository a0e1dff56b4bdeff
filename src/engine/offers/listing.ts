import * as v from 'valibot';
import { Count, DAY_MS, groupBy, remembered, sum } from '../../model/basics';
import { Ecosystem, ECOSYSTEMS } from '../../model/cleanup-profile';
import type { About, Finding } from '../../model/finding';
import { Risk, RISKS } from '../../model/risk';
import { pacer, type Pace } from '../pace';
import type { Clock } from '../ports/clock';
import { totalOf, type Offer, type Total } from './offers';

/** Which findings a screen shows, and in which order. The optional fields narrow it to one part. */
export const ListQuery = v.object({
  category: v.picklist(['dev', 'cache']),
  minAgeDays: v.optional(Count, 0),
  sort: v.optional(v.picklist(['size', 'age', 'name']), 'size'),
  ecosystem: v.optional(Ecosystem),
  risk: v.optional(Risk),
  /** Leaves out what only its place calls a cache, as adding in bulk must. */
  onlyProven: v.optional(v.boolean()),
  cardId: v.optional(v.string()),
  rowId: v.optional(v.string()),
});
export type ListQuery = v.InferOutput<typeof ListQuery>;

/** One line of a card: a finding, or several that belong together. The largest is first. */
export interface Row {
  id: string;
  category: Finding['category'];
  cardId: string;
  about: About;
  risk: Risk;
  sizeBytes: number;
  touched: number;
  offers: Offer[];
}

const ORDERS: Record<ListQuery['sort'], (a: Row, b: Row) => number> = {
  size: (a, b) => b.sizeBytes - a.sizeBytes,
  age: (a, b) => a.touched - b.touched,
  name: (a, b) => a.about.label.localeCompare(b.about.label),
};

const isUnproven = (row: Row) => Boolean(row.offers[0].finding.isUnproven);

/** A screen asks for several parts of its list at each click, so the rows are kept with their offers. */
const gathered = new WeakMap<readonly Offer[], Promise<Row[]>>();

async function gather(offers: readonly Offer[], pace: Pace): Promise<Row[]> {
  const rows = new Map<string, Row>();
  for (const offer of offers) {
    const { finding, risk, sizeBytes, touched } = offer;
    const { node, about, groupKey } = finding;
    if (!about) continue;
    const category = finding.category === 'media' ? 'cache' : finding.category;
    // Profiles with the same title and consequence share a card.
    const cardId = `${about.ecosystem}:${risk}:${about.name}:${about.kind}:${about.consequence}`;
    const id = `${category}:${cardId}:${groupKey ?? node}:${offer.isRemovable}`;
    const row = rows.get(id) ?? { id, category, cardId, about, risk, sizeBytes: 0, touched, offers: [] };
    rows.set(id, row);
    row.offers.push(offer);
    row.sizeBytes += sizeBytes;
    row.touched = Math.max(row.touched, touched);
    await pace();
  }
  return [...rows.values()];
}

/** The rows that a query shows, in order, and those that its age filter hides. */
export async function rowsOf(
  offers: readonly Offer[],
  query: ListQuery,
  clock: Clock,
): Promise<{ shown: Row[]; hidden: Row[] }> {
  const rows = remembered(gathered, offers, () => gather(offers, pacer(clock)));
  const fits = (wanted: string | undefined, actual: string) => wanted === undefined || wanted === actual;
  const isAsked = (row: Row) =>
    query.category === row.category &&
    fits(query.ecosystem, row.about.ecosystem) &&
    fits(query.risk, row.risk) &&
    !(query.onlyProven && isUnproven(row)) &&
    fits(query.cardId, row.cardId) &&
    fits(query.rowId, row.id);
  const asked = (await rows).filter(isAsked).sort(ORDERS[query.sort]);
  const now = clock.now();
  const isOldEnough = (row: Row) =>
    query.minAgeDays === 0 || now - row.touched * 1000 >= query.minAgeDays * DAY_MS;
  return { shown: asked.filter(isOldEnough), hidden: asked.filter((row) => !isOldEnough(row)) };
}

export function removableIn(rows: readonly Row[]): number[] {
  return rows
    .flatMap(({ offers }) => (offers[0].isRemovable ? offers : []))
    .map(({ finding }) => finding.node);
}

type Totals = Total & { removableCount: number; plannedCount: number };

function addUp(parts: readonly Totals[]): Totals {
  const of = (field: keyof Totals) => sum(parts, (part) => part[field]);
  return {
    count: of('count'),
    bytes: of('bytes'),
    removableCount: of('removableCount'),
    plannedCount: of('plannedCount'),
  };
}

/** By ecosystem, then by risk, then by card. Every count is of rows. */
export function outlineOf(
  rows: readonly Row[],
  sort: ListQuery['sort'],
  isPlanned: (node: number) => boolean,
) {
  function totals(some: readonly Row[]): Totals {
    const removable = some.filter((row) => row.offers[0].isRemovable);
    const planned = removable.filter((row) => row.offers.every(({ finding }) => isPlanned(finding.node)));
    return { ...totalOf(some), removableCount: removable.length, plannedCount: planned.length };
  }
  function cardsOf(some: readonly Row[]) {
    const cards = [...groupBy(some, (row) => row.cardId)].map(([id, own]) => {
      const { name, kind, consequence, isReportOnly = false, cleanCommand } = own[0].about;
      return {
        id,
        name,
        kind,
        consequence,
        isReportOnly,
        cleanCommand,
        risk: own[0].risk,
        isUnproven: isUnproven(own[0]),
        ...totals(own),
      };
    });
    return sort === 'size' ? cards.sort((a, b) => b.bytes - a.bytes) : cards;
  }
  const ecosystems = ECOSYSTEMS.map((ecosystem) => {
    const own = rows.filter((row) => row.about.ecosystem === ecosystem);
    const risks = RISKS.map((risk) => {
      const cards = cardsOf(own.filter((row) => row.risk === risk));
      return { risk, ...addUp(cards), proven: addUp(cards.filter((card) => !card.isUnproven)), cards };
    });
    return { ecosystem, ...addUp(risks), risks: risks.filter(({ count }) => count > 0) };
  });
  return { ...addUp(ecosystems), ecosystems: ecosystems.filter(({ count }) => count > 0) };
}
