import { build, type PlistValue } from 'plist';
import { MB } from '../../src/model/basics';

/** Text, or bytes that are equal in two files only if both name the same `seed`. */
export type Content = string | { bytes: number; seed?: string };

export interface SampleFile {
  path: string;
  content: Content;
  daysOld: number;
}

export function megabytes(size: number, seed?: string): Content {
  return { bytes: Math.round(size * MB), seed };
}

export function plist(entries: Record<string, PlistValue>): Content {
  return build(entries);
}

export function folder(path: string, daysOld: number, files: Record<string, Content>): SampleFile[] {
  return Object.entries(files).map(([name, content]) => ({ path: `${path}/${name}`, content, daysOld }));
}

/** Files of falling sizes that add up to about `total` megabytes. `*` in the pattern stands for each name. */
export function spread(pattern: string, names: string[], total: number): Record<string, Content> {
  const unit = (2 * total) / (names.length * (names.length + 1));
  return Object.fromEntries(
    names.map((name, at) => [pattern.replaceAll('*', name), megabytes(unit * (names.length - at))]),
  );
}

export function numbers(first: number, count: number): string[] {
  return Array.from({ length: count }, (_, at) => String(first + at));
}
