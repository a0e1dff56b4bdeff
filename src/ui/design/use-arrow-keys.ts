import { useEffect, useState } from 'react';
import type { View, WebKeyEvent } from 'react-native';
import { useLayout } from './theme';

/**
 * Lets the arrow keys, Home and End move the focus through a group. Spread the result on each member.
 * The member at `startAt` takes the focus at once.
 */
export function useArrowKeys(count: number, startAt = -1) {
  const [members] = useState(() => new Map<number, View | null>());
  useEffect(() => members.get(startAt)?.focus(), [members, startAt]);
  const forward = useLayout().direction === 'rtl' ? -1 : 1;
  return (index: number) => ({
    ref: (member: View | null) => void members.set(index, member),
    onKeyDown: (event: WebKeyEvent) => {
      const next = {
        ArrowDown: index + 1,
        ArrowUp: index - 1,
        ArrowRight: index + forward,
        ArrowLeft: index - forward,
        Home: 0,
        End: count - 1,
      }[event.key];
      if (next === undefined) return;
      event.preventDefault();
      members.get((next + count) % count)?.focus();
    },
  });
}
