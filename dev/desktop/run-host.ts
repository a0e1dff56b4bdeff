import path from 'node:path';
import type { Ports } from '../../src/engine/ports';
import { desktopPorts } from '../../src/platform/desktop/host/desktop-ports';
import { launch } from '../../src/platform/desktop/host/launch';
import { exitWith } from '../../src/platform/desktop/host/launch-error';
import { closeOnQuit } from '../../src/platform/desktop/host/quit';
import { desktopTools } from '../../src/platform/desktop/tools';
import { dockerSockets } from '../../src/platform/desktop/tools/docker-sockets';
import { sampleHomePlace } from '../sample-home/place';
import { localServices } from '../stand-ins/local-services';
import { forgetInstall } from './fresh';
import { devOptions, devSettings } from './options';

/** Code that is being edited reaches no Docker engine but one that it is pointed at. */
const namedSocket: typeof dockerSockets = async (home, { MSC_DEV_DOCKER_SOCKET: socket, ...variables }) =>
  socket ? dockerSockets(home, { ...variables, DOCKER_HOST: `unix://${path.resolve(socket)}` }) : [];

async function enginePorts(dataFolder: string): Promise<Ports> {
  const { fresh, tier, offline } = devOptions();
  if (fresh) await forgetInstall(dataFolder);
  const { device, ...ports } = await desktopPorts(dataFolder);
  return {
    ...ports,
    ...(await localServices(ports.secrets, tier)),
    tools: desktopTools(device, namedSocket),
    device: {
      ...device,
      // The stand-ins need no network, so the machine's own connection does not matter.
      isOnline: () => Promise.resolve(!offline),
      places: async () => [sampleHomePlace(dataFolder), ...(await device.places())],
    },
  };
}

/** `adapt` can hand in more stand-ins. */
export async function runDevHost(screens: string, adapt?: (ports: Ports) => Promise<Ports>): Promise<void> {
  try {
    const { close, ...running } = await launch({
      ...devSettings(),
      screens,
      token: process.env.MSC_DEV_TOKEN,
      onLink: ({ link }) => process.send?.(link),
      enginePorts: (dataFolder) => enginePorts(dataFolder).then(adapt),
    });
    closeOnQuit(close);
    process.send?.(running);
  } catch (error) {
    exitWith(error);
  }
}
