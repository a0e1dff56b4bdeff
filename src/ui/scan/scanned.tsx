import type { ReactNode } from 'react';
import type { Snapshot } from '../../model/snapshot';
import { api } from '../api/client';
import { Pending, Screen } from '../design';
import { NotScanned } from './not-scanned';

/** Shows a page once there is a snapshot for it, and until then the reason why not. */
export function Scanned({ children }: { children: (snapshot: Snapshot) => ReactNode }) {
  const current = api.overview.current.useQuery();
  if (current.data) return children(current.data.snapshot);
  return <Screen>{current.data === null ? <NotScanned /> : <Pending query={current} />}</Screen>;
}
