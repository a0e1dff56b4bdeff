import { existsSync, realpathSync } from 'node:fs';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Place } from '../../src/engine/ports/device';
import { rawPath } from '../../src/model/path';
import { Problem } from '../../src/model/problem';
import { errnoOf, problemOfErrno } from '../../src/platform/desktop/files/errors';
import { writeSampleHome } from './sample-home';

const NAME = 'Sample home';

/** An install remembers the temporary folder that holds its sample home by a link to it. */
const linkIn = (dataFolder: string) => path.join(dataFolder, 'sample-home');

function holderOf(dataFolder: string): string | undefined {
  return existsSync(linkIn(dataFolder)) ? realpathSync(linkIn(dataFolder)) : undefined;
}

/** Offers the sample home, and writes it anew when it is chosen. */
export function sampleHomePlace(dataFolder: string): Place {
  const holder = holderOf(dataFolder);
  return {
    kind: 'folder',
    name: NAME,
    path: holder === undefined ? undefined : rawPath(path.join(holder, NAME)),
    async grant() {
      try {
        const home = path.join(holder ?? (await makeHolder(dataFolder)), NAME);
        await writeSampleHome(home);
        return home;
      } catch (cause) {
        await removeSampleHome(dataFolder);
        throw new Problem(problemOfErrno(errnoOf(cause)), { path: tmpdir() }, { cause });
      }
    },
  };
}

async function makeHolder(dataFolder: string): Promise<string> {
  const holder = realpathSync(await mkdtemp(path.join(tmpdir(), 'msc-')));
  await rm(linkIn(dataFolder), { force: true });
  await symlink(holder, linkIn(dataFolder));
  return holder;
}

export async function removeSampleHome(dataFolder: string): Promise<void> {
  const holder = holderOf(dataFolder);
  if (holder) await rm(path.join(holder, NAME), { recursive: true, force: true });
}
