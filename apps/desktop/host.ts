import path from 'node:path';
import { purchaseServer } from '../../server/client/purchase-server';
import { showApp } from '../../src/platform/desktop/host/app-window';
import { desktopPorts } from '../../src/platform/desktop/host/desktop-ports';
import { launch } from '../../src/platform/desktop/host/launch';
import { exitWith } from '../../src/platform/desktop/host/launch-error';
import { APP_NAME, launchSettings } from '../../src/platform/desktop/host/launch-settings';
import { closeOnQuit } from '../../src/platform/desktop/host/quit';
import { desktopTools } from '../../src/platform/desktop/tools';
import { dockerSockets } from '../../src/platform/desktop/tools/docker-sockets';

/** Fixed by the build. */
declare const PURCHASE_SERVER: Parameters<typeof purchaseServer>[0];

try {
  const host = await launch({
    ...launchSettings(APP_NAME, 47_810),
    screens: path.join(import.meta.dirname, 'screens'),
    onLink: (running) => void showApp(running).catch(console.error),
    async enginePorts(dataFolder) {
      const ports = await desktopPorts(dataFolder);
      return {
        ...ports,
        ...purchaseServer(PURCHASE_SERVER),
        tools: desktopTools(ports.device, dockerSockets),
      };
    },
  });
  if (!host.wasRunning) closeOnQuit(host.close);
} catch (error) {
  exitWith(error);
}
