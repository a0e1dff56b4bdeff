import { useState } from 'react';
import { api, FROM_OUTSIDE } from '../api/client';
import type { Filter, FindingRow, Group, ProfileCard, RiskGroup } from './use-findings';

const PAGE = 100;

/** `program` is a running program that uses it. */
export type Line = { key: string } & (
  | { type: 'risk'; group: RiskGroup }
  | { type: 'card'; card: ProfileCard; isOpen: boolean; program?: string }
  | { type: 'row'; card: ProfileCard; row: FindingRow; isLast: boolean; program?: string }
  | { type: 'more'; card: ProfileCard; pages: number; query: { error: unknown; refetch: () => unknown } }
);

/** An ecosystem as one flat list, so that a card of any length is fetched and rendered only as it is seen. */
export function useLines(group: Group, filter: Filter) {
  const cards = group.risks.flatMap((risk) => risk.cards);
  const [pageCounts, setPageCounts] = useState<Partial<Record<string, number>>>({ [cards[0].id]: 1 });
  // Another ecosystem starts with its first card open too.
  if (!cards.some(({ id }) => id in pageCounts)) setPageCounts({ [cards[0].id]: 1 });
  const requests = cards.flatMap(({ id }) =>
    Array.from({ length: pageCounts[id] ?? 0 }, (_, page) => ({
      ...filter,
      cardId: id,
      cursor: page * PAGE,
      limit: PAGE,
    })),
  );
  const replies = api.useQueries((query) => requests.map((request) => query.findings.rows(request)));
  const inUse = api.findings.inUse.useQuery({ ...filter, ecosystem: group.ecosystem }, FROM_OUTSIDE);
  const programs = new Map(
    inUse.data?.flatMap(({ rowId, cardId, program }) => [rowId, cardId].map((id) => [id, program] as const)),
  );

  function linesOf(card: ProfileCard): Line[] {
    const pages = replies.filter((_, index) => requests[index].cardId === card.id);
    const query = pages.find((page) => !page.data) ?? pages.at(-1);
    const head: Line = {
      key: card.id,
      type: 'card',
      card,
      isOpen: Boolean(query),
      program: programs.get(card.id),
    };
    if (!query) return [head];
    // Pages are refetched one by one, so for a moment a row can be on two of them.
    const rows = [
      ...new Map(pages.flatMap((page) => page.data?.items ?? []).map((row) => [row.id, row])).values(),
    ];
    const isWhole = query.data?.nextCursor === null;
    const lines = rows.map((row, index): Line => ({
      key: row.id,
      type: 'row',
      card,
      row,
      isLast: isWhole && index === rows.length - 1,
      program: programs.get(row.id),
    }));
    const wanted = query.data ? pages.length + 1 : pages.length;
    return isWhole
      ? [head, ...lines]
      : [head, ...lines, { key: `${card.id}+${wanted}`, type: 'more', card, pages: wanted, query }];
  }

  return {
    lines: group.risks.flatMap((risk): Line[] => [
      { key: risk.risk, type: 'risk', group: risk },
      ...risk.cards.flatMap(linesOf),
    ]),
    /** With no pages, the card is closed. */
    showPages: (cardId: string, count: number) => setPageCounts((counts) => ({ ...counts, [cardId]: count })),
  };
}
