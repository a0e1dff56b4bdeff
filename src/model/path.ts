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
