import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { type PageName, PAGES } from './pages';

/** A page that was visited keeps its state, but asks the engine nothing until it is shown again. */
export function AsleepOutOfSight({
  isSectionShown,
  children,
}: {
  isSectionShown: boolean;
  children: ReactNode;
}) {
  const { key } = useRoute();
  const isInSight = useNavigationState(({ routes, index }) => {
    const top = routes[index];
    // A detail page slides over the one beneath, which a swipe back shows again.
    return top.key === key || !PAGES[top.name as PageName].isListed;
  });
  return <Activity mode={isSectionShown && isInSight ? 'visible' : 'hidden'}>{children}</Activity>;
}
