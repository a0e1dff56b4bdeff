import * as v from 'valibot';
import { Count } from './basics';

/** The fields that every paged query takes. The cursor is the index of the page's first row. */
export const PageRequest = v.object({
  cursor: v.nullish(Count, 0),
  limit: v.optional(v.pipe(Count, v.minValue(1), v.maxValue(1000)), 100),
});
export type PageRequest = v.InferOutput<typeof PageRequest>;

export interface Page<Item> {
  items: Item[];
  /** Rows on all pages together. */
  total: number;
  nextCursor: number | null;
}

/** Cuts one page out of `rows`, and builds items for that page alone. */
export function pageOf<Row, Item>(
  rows: { length: number; slice(start: number, end: number): Iterable<Row> },
  { cursor, limit }: PageRequest,
  toItem: (row: Row) => Item,
): Page<Item> {
  const end = cursor + limit;
  return {
    items: Array.from(rows.slice(cursor, end), (row) => toItem(row)),
    total: rows.length,
    nextCursor: end < rows.length ? end : null,
  };
}
