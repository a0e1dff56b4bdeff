import { readdirSync, readlinkSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { ProgramPath, Programs } from '../../../engine/ports/programs';
import { baseName, pathText, type RawPath } from '../../../model/path';

const PROCESSES_AT_ONCE = 16;

/** Processes end while they are read, and other users' are closed to us. Neither is a failure. */
function orNothing<Item>(read: () => Item[]): Item[] {
  try {
    return read();
  } catch {
    return [];
  }
}

// The kernel answers these from memory, several times sooner than the thread pool would.
const targetOf = (link: string) => orNothing(() => [readlinkSync(link, 'latin1') as RawPath]);
const namesIn = (folder: string) => orNothing(() => readdirSync(folder));

async function pathsOpenIn(folder: string): Promise<RawPath[]> {
  const maps = await readFile(`${folder}/maps`, 'latin1').catch(() => '');
  const mapped = [...new Set(maps.match(/\/[^\n]*/g))].map(
    (path) => path.replaceAll('\\012', '\n') as RawPath,
  );
  const links = ['cwd', ...namesIn(`${folder}/fd`).map((descriptor) => `fd/${descriptor}`)];
  const opened = links.flatMap((link) => targetOf(`${folder}/${link}`));
  return [...opened.filter((path) => path.startsWith('/')), ...mapped];
}

export function linuxPrograms(isOwn: (pid: number) => boolean): Programs {
  function processes() {
    const pids = namesIn('/proc')
      .map(Number)
      .filter((pid) => pid && !isOwn(pid));
    // A program that was updated while it runs is shown as deleted.
    const nameOf = (path: RawPath) => pathText(baseName(path)).replace(/ \(deleted\)$/, '');
    return pids.flatMap((pid) =>
      targetOf(`/proc/${pid}/exe`).map((path) => ({ pid, path, program: nameOf(path) })),
    );
  }

  async function openPaths(): Promise<ProgramPath[]> {
    const unread = processes();
    const found: ProgramPath[] = [];
    async function work(): Promise<void> {
      for (let next = unread.pop(); next; next = unread.pop()) {
        for (const path of await pathsOpenIn(`/proc/${next.pid}`))
          found.push({ program: next.program, path });
      }
    }
    await Promise.all(Array.from({ length: PROCESSES_AT_ONCE }, work));
    return found;
  }

  return { running: () => Promise.resolve(processes()), openPaths };
}
