import * as v from 'valibot';

/**
 * A path or name as the disk holds it: each character is one byte. Names need not be valid UTF-8, so the
 * engine works on these and turns them into text only for people to read.
 */
export const RawPath = v.pipe(v.string(), v.brand('RawPath'));
export type RawPath = v.InferOutput<typeof RawPath>;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
/** Most names are the same as bytes and as text. On a phone the decoder is JavaScript, and slow. */
const NOT_ASCII = /[^\0-\x7f]/;

export function pathFromBytes(bytes: Uint8Array): RawPath {
  return Reflect.apply(String.fromCharCode, undefined, bytes) as RawPath;
}

export function pathBytes(path: RawPath): Uint8Array {
  const bytes = new Uint8Array(path.length);
  for (let at = 0; at < path.length; at++) bytes[at] = path.charCodeAt(at);
  return bytes;
}

export function rawPath(text: string): RawPath {
  return NOT_ASCII.test(text) ? pathFromBytes(encoder.encode(text)) : (text as RawPath);
}

export function pathText(path: RawPath): string {
  return NOT_ASCII.test(path) ? decoder.decode(pathBytes(path)) : path;
}

/** The form in which names are compared with rules: letter case and Unicode normal form do not matter. */
export function foldPath(path: RawPath): string {
  return pathText(path).normalize('NFC').toLowerCase();
}

/** `name` is raw bytes, or a literal in ASCII. */
export function joinPath(folder: RawPath, name: string): RawPath {
  return (folder === '/' ? `/${name}` : `${folder}/${name}`) as RawPath;
}

export function parentPath(path: RawPath): RawPath {
  return (path.slice(0, path.lastIndexOf('/')) || '/') as RawPath;
}

export function baseName(path: RawPath): RawPath {
  return (path.slice(path.lastIndexOf('/') + 1) || path) as RawPath;
}

/** Whether `path` is `folder` or lies below it. Both are raw, or both are folded. */
export function isWithin(path: string, folder: string): boolean {
  return (
    path.startsWith(folder) &&
    (path.length === folder.length || folder === '/' || path[folder.length] === '/')
  );
}

/** `relative` is ASCII, and may go up with `..`. */
export function resolvePath(start: RawPath, relative: string): RawPath {
  return relative
    .split('/')
    .reduce<RawPath>(
      (path, name) => (name === '..' ? parentPath(path) : /^\.?$/.test(name) ? path : joinPath(path, name)),
      start,
    );
}

/** The folders above a path, nearest first. */
export function ancestorsOf<Path extends string>(path: Path): Path[] {
  const ancestors = [];
  for (let end = path.lastIndexOf('/'); end > 0; end = path.lastIndexOf('/', end - 1))
    ancestors.push(path.slice(0, end));
  return (path === '/' ? [] : [...ancestors, '/']) as Path[];
}

/** The one form of all of a path's spellings. A Mac has a second name for every path on its data volume. */
export function comparable(path: RawPath): string {
  return foldPath(path).replace(/^\/system\/volumes\/data(?=\/)/, '');
}

/** Each `%XX` is one byte. `decodeURIComponent` would refuse a name that is not valid UTF-8. */
export function pathOfFileUrl(url: string): RawPath {
  const escaped = rawPath(url.replace(/^file:\/\/(localhost)?/i, ''));
  return escaped.replace(/%([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  ) as RawPath;
}

export const byPath = (a: { path: string }, b: { path: string }) => (a.path < b.path ? -1 : 1);
