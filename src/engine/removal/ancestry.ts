import { parentPath, type RawPath } from '../../model/path';

/** The path itself and each folder above it, nearest first. */
export function ancestry(path: RawPath): RawPath[] {
  const paths = [path];
  for (let at = path; at !== '/'; paths.push(at)) at = parentPath(at);
  return paths;
}
