import { api, type Outputs } from '../api/client';

export type SavedReport = Outputs['reports']['list'][number];
export type Comparison = Outputs['reports']['compare'];

/** Newest first. */
export function useReports() {
  return api.reports.list.useQuery();
}
