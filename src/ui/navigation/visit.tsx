import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FocusArea } from '../design';

/** One visit to a page. Keys and screen readers start at its top, and only the latest visit is rendered. */
export function Visit({ title, children }: { title: string; children: ReactNode }) {
  const { key, name } = useRoute();
  const isShown = useIsFocused();
  const isLatest = useNavigationState(
    ({ routes }) => routes.filter((route) => route.name === name).at(-1)?.key === key,
  );
  return (
    (isShown || isLatest) && (
      <>
        <FocusArea label={title} subject={isShown ? key : undefined} />
        {children}
      </>
    )
  );
}
