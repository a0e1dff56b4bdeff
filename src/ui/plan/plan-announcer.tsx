import { api } from '../api/client';
import { useAnnouncement } from '../design';
import { useSummary } from './use-summary';

/** Tells a screen reader what the plan comes to whenever that changes. */
export function PlanAnnouncer() {
  useAnnouncement(useSummary(api.plan.current.useQuery().data));
  return null;
}
