import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { usePlan } from '../plan/use-plan';
import type { Filter } from './use-findings';

/** Puts a whole part of the list in the plan, or takes it out, whether or not its rows have been fetched. */
export function usePlanPart() {
  const plan = usePlan();
  const { client } = api.useUtils();
  const { mutate } = useMutation({
    mutationFn: async ({ part, isPlanned }: { part: Filter; isPlanned: boolean }) =>
      plan.set(await client.findings.ids.query(part), isPlanned),
  });
  return (part: Filter, isPlanned: boolean) => mutate({ part, isPlanned });
}
