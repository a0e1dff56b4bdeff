import type { RawPath } from '../../model/path';

/** The folders that a walk does not open. */
export interface Fence {
  paths: ReadonlySet<RawPath>;
  endings: readonly string[];
}

export function isFenced({ paths, endings }: Fence, path: RawPath): boolean {
  for (const ending of endings) if (path.endsWith(ending)) return true;
  return paths.size > 0 && paths.has(path);
}
