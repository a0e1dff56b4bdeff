import { readdir, readFile, readlink } from 'node:fs/promises';
import type { ProgramPath, Programs } from '../../../engine/ports/programs';
import { baseName, pathText, type RawPath } from '../../../model/path';

const PROCESSES_AT_ONCE = 32;

// Processes end while they are read, and other users' are closed to us. Neither is a failure.
const target = (link: string) => readlink(link, 'latin1').catch(() => '') as Promise<RawPath>;

async function pathsOpenIn(folder: string): Promise<string[]> {
  const [descriptors, maps] = await Promise.all([
    readdir(`${folder}/fd`).catch(() => []),
    readFile(`${folder}/maps`, 'latin1').catch(() => ''),
  ]);
  const links = ['cwd', ...descriptors.map((descriptor) => `fd/${descriptor}`)];
  const mapped = (maps.match(/\/[^\n]*/g) ?? []).map((path) => path.replaceAll('\\012', '\n'));
  return [...(await Promise.all(links.map((link) => target(`${folder}/${link}`)))), ...mapped];
}

export function linuxPrograms(isOwn: (pid: number) => boolean): Programs {
  async function survey(pathsOf?: (folder: string) => Promise<string[]>): Promise<ProgramPath[]> {
    async function read(pid: number): Promise<ProgramPath[]> {
      const executable = await target(`/proc/${pid}/exe`);
      if (!executable) return [];
      // That is how the kernel shows a program that was updated while it runs.
      const program = pathText(baseName(executable)).replace(/ \(deleted\)$/, '');
      const paths = [...new Set((await pathsOf?.(`/proc/${pid}`)) ?? [executable])] as RawPath[];
      return paths.filter((path) => path.startsWith('/')).map((path) => ({ program, path }));
    }

    const pids = (await readdir('/proc')).map(Number).filter((pid) => pid && !isOwn(pid));
    const found: ProgramPath[][] = [];
    while (pids.length > 0) found.push(...(await Promise.all(pids.splice(0, PROCESSES_AT_ONCE).map(read))));
    return found.flat();
  }

  return { running: () => survey(), openPaths: () => survey(pathsOpenIn) };
}
