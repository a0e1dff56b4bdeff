import { foldPath, joinPath, pathOfFileUrl, pathText, rawPath, type RawPath } from '../../model/path';
import { fileProblemOf, Problem } from '../../model/problem';
import type { Files } from '../ports/files';

const COMPLETIONS = 8;

export interface TypingContext {
  files: Files;
  home?: RawPath;
  /** Where a relative path starts. Without it, a relative path is refused. */
  workingFolder?: string;
}

/** Finds the folder that a person means by a typed, pasted or dropped path. */
export async function resolveTyped(
  typed: string,
  context: TypingContext,
): Promise<{ uri: string; path: RawPath }> {
  const { files } = context;
  const readings = readingsOf(typed, context);
  const cleanest = readings.at(-1);
  if (cleanest === undefined) throw new Problem('path_not_absolute', { path: typed });
  for (const uri of readings) {
    try {
      return { uri, path: await files.resolve(uri) };
    } catch (error) {
      if (fileProblemOf(error) !== 'missing') throw new Problem(fileProblemOf(error), { path: uri });
    }
  }
  const uri = await respelled(cleanest, files);
  if (uri === undefined) throw new Problem('missing', { path: cleanest });
  return { uri, path: await files.resolve(uri) };
}

/** The folders whose paths begin with what has been typed. */
export async function completeTyped(typed: string, context: TypingContext): Promise<string[]> {
  const text = readingsOf(typed, context).at(-1);
  if (text === undefined) return [];
  const cut = text.lastIndexOf('/') + 1;
  const start = foldPath(rawPath(text.slice(cut)));
  const folder = await resolveTyped(text.slice(0, cut), context).catch(() => undefined);
  if (!folder) return [];
  const entries = await context.files.list(folder.path).catch(() => []);
  return entries
    .filter(
      ({ kind, name }) =>
        kind === 'folder' && foldPath(name).startsWith(start) && (start !== '' || name[0] !== '.'),
    )
    .map(({ name }) => `${folder.uri.replace(/\/+$/, '')}/${pathText(name)}`)
    .sort()
    .slice(0, COMPLETIONS);
}

/** The absolute paths that the text may stand for. The literal one is first: a name may end in a space. */
function readingsOf(typed: string, { home, workingFolder }: TypingContext): string[] {
  const unquoted = typed.trim().replace(/^["'“‘„«`](.*)["'”’“»`]$/s, '$1');
  const unescaped = /^file:\/\//i.test(unquoted)
    ? pathText(pathOfFileUrl(unquoted))
    : unquoted.replace(/\\(.)/gs, '$1');
  const readings = [typed, unquoted, unescaped.trim()].flatMap((reading) => {
    const path = home ? reading.replace(/^(~|\$HOME|\$\{HOME\})(?=\/|$)/, () => pathText(home)) : reading;
    if (path.startsWith('/')) return [path];
    return workingFolder && path.trim() ? [`${workingFolder}/${path}`] : [];
  });
  return [...new Set(readings)].filter((path) => !path.includes('\0'));
}

/** The path in the disk's own letter case and normal form, if only one path fits. */
async function respelled(text: string, files: Files): Promise<string | undefined> {
  let path = rawPath('/');
  for (const name of text.split('/').filter(Boolean).map(rawPath)) {
    const exists = await files.stat(joinPath(path, name)).then(
      () => true,
      () => false,
    );
    const names = exists ? [name] : (await files.list(path).catch(() => [])).map((entry) => entry.name);
    const matches = names.filter((other) => foldPath(other) === foldPath(name));
    if (matches.length !== 1) return undefined;
    path = joinPath(path, matches[0]);
  }
  return pathText(path);
}
