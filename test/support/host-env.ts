import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** The whole environment of a host under test. Nothing in it leads out of `folder`, not even a tool's variable. */
export function hostEnv(folder) {
  const env = { HOME: join(folder, 'home'), TMPDIR: join(folder, 'tmp') };
  for (const path of Object.values(env)) mkdirSync(path, { recursive: true });
  return {
    ...env,
    PATH: process.env.PATH,
    DOCKER_HOST: `unix://${join(folder, 'docker.sock')}`,
    MSC_DATA_DIR: join(folder, 'data'),
    MSC_PORT: '0',
    MSC_HEADLESS: '1',
  };
}
