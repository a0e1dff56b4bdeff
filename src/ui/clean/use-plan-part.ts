import { useSend } from '../api/use-send';
import { usePlan } from '../plan/use-plan';
import type { Filter } from './use-findings';

/** Puts a whole part of the list in the plan, or takes it out, whether or not its rows have been fetched. */
export function usePlanPart() {
  const plan = usePlan();
  const send = useSend();
  return (part: Filter, isPlanned: boolean) =>
    send(async ({ findings }) => plan.set(await findings.ids.query(part), isPlanned));
}
