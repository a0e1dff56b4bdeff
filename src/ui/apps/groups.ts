import type { Outputs } from '../api/client';

export type AppGroup = Outputs['apps']['installed']['items'][number];
export type AppFile = AppGroup['files'][number];

export const canGo = ({ refusal, sharedWith }: AppFile) => !refusal && sharedWith === undefined;

/** What checking an app takes. Possible user data is checked on its own, unless there is nothing else. */
export function usualFiles({ files }: AppGroup): AppFile[] {
  const removable = files.filter(canGo);
  const usual = removable.filter(({ owner }) => owner.kind !== 'user_data');
  return usual.length > 0 ? usual : removable;
}

/** The app itself comes first, and possible user data last. */
export function inOrder({ files }: AppGroup): AppFile[] {
  const rankOf = ({ owner: { kind } }: AppFile) => (kind === 'app' ? 0 : kind === 'user_data' ? 2 : 1);
  return [...files].sort((a, b) => rankOf(a) - rankOf(b));
}
