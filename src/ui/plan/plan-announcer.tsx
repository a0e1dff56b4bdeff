import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { useAnnouncement } from '../design';
import { dotted } from '../words/counts';
import { useSummary } from './use-summary';

/** Tells a screen reader what the plan comes to whenever that changes. */
export function PlanAnnouncer() {
  const { t } = useLingui();
  const summary = useSummary(api.plan.current.useQuery().data);
  // Alone, "Remove 3 items" would sound as if a checkbox had removed them.
  useAnnouncement(summary && dotted(t`Removal Plan`, summary));
  return null;
}
