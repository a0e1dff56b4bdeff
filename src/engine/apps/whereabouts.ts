import { parentPath, type RawPath } from '../../model/path';
import { isLack, type Lookups } from '../classify/lookups';

/** An app is gone only if the place where it was is still there. An empty folder may be a bare mount point. */
export async function whereabouts(lookups: Lookups, path: RawPath): Promise<'here' | 'gone' | 'absent'> {
  const entry = await lookups.stat(path);
  if (entry !== 'missing') return entry === 'unknown' ? 'absent' : 'here';
  const applications = /^.*\/Applications(?=\/)/.exec(path)?.[0] as RawPath | undefined;
  if (applications) return isLack(await lookups.stat(applications)) ? 'absent' : 'gone';
  const beside = await lookups.list(parentPath(path));
  return isLack(beside) || beside.length === 0 ? 'absent' : 'gone';
}
