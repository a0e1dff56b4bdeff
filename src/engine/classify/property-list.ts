import * as v from 'valibot';
import { MB } from '../../model/basics';
import type { RawPath } from '../../model/path';
import { isLack, type Lookups } from './lookups';

const LIMIT = 1 * MB;
const Dictionary = v.record(v.string(), v.unknown());

/** The top dictionary of an XML or binary property list. Nothing if it is missing, damaged or huge. */
export async function readPropertyList(
  lookups: Lookups,
  path: RawPath,
): Promise<Record<string, unknown> | undefined> {
  const bytes = await lookups.bytes(path, LIMIT);
  if (isLack(bytes)) return undefined;
  // Loading it takes longer than the whole of a small scan.
  const { parse } = await import('plist');
  // The XML parser under `plist` prints each fault that it meets, and `plist` has no option against that.
  const { error, warn } = console;
  console.error = console.warn = () => undefined;
  try {
    const list = parse(bytes);
    return Array.isArray(list) ? undefined : v.parse(Dictionary, list);
  } catch {
    return undefined;
  } finally {
    Object.assign(console, { error, warn });
  }
}

/** `keys` leads through nested dictionaries, as `Lockdown/DeviceName` does. */
export function valueAt(list: unknown, keys: string): unknown {
  return keys.split('/').reduce((value, key) => (v.is(Dictionary, value) ? value[key] : undefined), list);
}
