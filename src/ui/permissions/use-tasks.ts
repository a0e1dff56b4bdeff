import { api, type Outputs, PAGED } from '../api/client';
import { itemsOf } from '../design';

export type Task = Outputs['permissions']['tasks']['items'][number];

/** The blocked paths and lost locations that wait for the user. */
export function useTasks() {
  const query = api.permissions.tasks.useInfiniteQuery({ limit: 30 }, PAGED);
  return { query, tasks: itemsOf(query), total: query.data?.pages[0].total ?? 0 };
}
