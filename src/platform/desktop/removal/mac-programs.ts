import type { ProgramPath, Programs } from '../../../engine/ports/programs';
import { baseName, pathText, type RawPath } from '../../../model/path';
import { systemOutput } from './system-output';

const ESCAPES: Record<string, string> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', '\\': '\\' };

/** In the C locale, lsof spells out every byte that is not printable ASCII. */
function unescaped(field: string): RawPath {
  return field.replace(
    /\\(x7f|x[89a-f][0-9a-f]|[bfnrt\\])/g,
    (_, code: string) => ESCAPES[code] ?? String.fromCharCode(parseInt(code.slice(1), 16)),
  ) as RawPath;
}

/** It also writes control characters as ^A. That could as well be part of a name, as on a Mac any escape could. */
function readingsOf(field: string): RawPath[] {
  const withControls = field.replace(/\^([@-_])/g, (_, letter: string) =>
    String.fromCharCode(letter.charCodeAt(0) - 64),
  );
  return [...new Set([field as RawPath, unescaped(field), unescaped(withControls)])];
}

/** Each line of `lsof -F` is a letter and a value: p starts a process, c names it, and n is one of its files. */
export async function openPathsByLsof(lsof: string, isOwn: (pid: number) => boolean): Promise<ProgramPath[]> {
  const paths: ProgramPath[] = [];
  let pid = 0;
  let program = '';
  for (const line of (await systemOutput(lsof, ['-lnPw', '+c0', '-Fpcn'])).split('\n')) {
    if (line.startsWith('p')) pid = Number(line.slice(1));
    else if (line.startsWith('c')) program = pathText(unescaped(line.slice(1)));
    else if (line.startsWith('n/') && !isOwn(pid))
      paths.push(...readingsOf(line.slice(1)).map((path) => ({ program, path })));
  }
  return paths;
}

export function macPrograms(isOwn: (pid: number) => boolean): Programs {
  return {
    openPaths: () => openPathsByLsof('/usr/sbin/lsof', isOwn),
    async running() {
      const listing = await systemOutput('/bin/ps', ['-axww', '-o', 'comm='], 'en_US.UTF-8');
      const paths = listing.split('\n').filter(Boolean) as RawPath[];
      return paths.map((path) => ({ program: pathText(baseName(path)), path }));
    },
  };
}
