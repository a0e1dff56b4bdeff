import { useRef } from 'react';
import type { Press } from '../design';

/** Gives the rows that a press on a checkbox means: its own, or with Shift all since the last one pressed. */
export function useRange<Row extends { id: string }>(rows: readonly Row[]) {
  const anchorId = useRef<string>(undefined);
  return (row: Row, { shift }: Press): readonly Row[] => {
    const at = rows.findIndex(({ id }) => id === row.id);
    const from = shift ? rows.findIndex(({ id }) => id === anchorId.current) : -1;
    anchorId.current = row.id;
    return from < 0 ? [row] : rows.slice(Math.min(at, from), Math.max(at, from) + 1);
  };
}
