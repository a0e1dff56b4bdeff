import { realpath, stat } from 'node:fs/promises';
import type { Tool } from '../../../engine/ports/tool';
import { groupBy } from '../../../model/basics';
import { isWithin, rawPath } from '../../../model/path';
import { fileProblemOf, Problem } from '../../../model/problem';
import { dockerClient } from './docker-client';
import { dockerObjects } from './docker-objects';
import type { DockerSocket } from './docker-sockets';
import { readUsage } from './docker-usage';

/** The sockets that are there. Several names often lead to one. */
async function present(candidates: DockerSocket[]): Promise<DockerSocket[]> {
  const looks = candidates.map(async ({ socket, storedIn }) =>
    (await stat(socket)).isSocket() ? [{ socket: await realpath(socket), storedIn }] : [],
  );
  const found = (await Promise.all(looks.map((look) => look.catch(() => [])))).flat();
  return [...groupBy(found, ({ socket }) => socket)].map(([socket, names]) => ({
    socket,
    storedIn: [...new Set(names.flatMap(({ storedIn }) => storedIn))],
  }));
}

async function listEngine({ socket, storedIn }: DockerSocket) {
  const call = dockerClient(socket);
  const objects = dockerObjects(await readUsage(call), call);
  return { objects, storedIn: storedIn.map(rawPath), address: socket };
}

/** The first engine that answers on one of the given sockets. It connects to no other. */
export function docker(home: string, candidates: () => Promise<DockerSocket[]>): Tool {
  return {
    async find() {
      const engine = (await present(await candidates())).at(0);
      // A Mac asks the user before another app's data in the home is so much as looked at.
      return engine && rawPath(engine.storedIn.find((path) => !isWithin(path, home)) ?? home);
    },
    async list() {
      let failure = new Problem('missing');
      for (const engine of await present(await candidates())) {
        try {
          return await listEngine(engine);
        } catch (error) {
          const code = fileProblemOf(error);
          if (code === 'permission') failure = new Problem(code);
          else if (code !== 'missing') throw error;
        }
      }
      throw failure;
    },
  };
}
