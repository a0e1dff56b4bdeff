import { fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { bundleHost } from '../../apps/desktop/bundle-host';
import { bundleScreens } from '../../apps/desktop/bundle-screens';
import type { Running } from '../../src/platform/desktop/host/running';
import { LaunchError } from '../../src/platform/desktop/host/launch-error';

export type HostProcess = Awaited<ReturnType<typeof startDevHost>>;

export function bundleDevHost(folder: string): Promise<void> {
  return bundleHost(path.join(import.meta.dirname, 'host.ts'), folder);
}

export async function bundleDevEntry(folder: string): Promise<void> {
  await bundleDevHost(folder);
  await bundleScreens(folder);
}

/** Starts the host that was bundled to the folder, and waits until its engine is open. The link works sooner. */
export async function startDevHost(
  folder: string,
  args: string[],
  options: ForkOptions,
  onLink?: (link: string) => void,
) {
  const child = fork(path.join(folder, 'host.js'), args, { execArgv: [], ...options });
  const exited = once(child, 'exit');
  const running = await new Promise<Running>((resolve, reject) => {
    child.on('message', (message: string | Running) =>
      typeof message === 'string' ? onLink?.(message) : resolve(message),
    );
    child.once('exit', () => reject(new LaunchError('The app did not start.')));
  });
  return {
    ...running,
    pid: child.pid,
    /** Calls `listener` if the host ends without having been stopped. */
    onCrash: (listener: () => void) => void exited.then(() => child.killed || listener()),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
