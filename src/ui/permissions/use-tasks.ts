import { api, type Outputs, PAGED } from '../api/client';

export type Task = Outputs['permissions']['tasks']['items'][number];

/** The blocked paths and lost locations that wait for the user. */
export function useTasks() {
  const query = api.permissions.tasks.useInfiniteQuery({ limit: 30 }, PAGED);
  const pages = query.data?.pages ?? [];
  return { query, tasks: pages.flatMap((page) => page.items), total: pages.at(0)?.total ?? 0 };
}
