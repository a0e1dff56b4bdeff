import type { Device } from '../../../engine/ports/device';
import type { Tools } from '../../../engine/ports/tool';
import { pathText } from '../../../model/path';
import { docker } from './docker';
import type { dockerSockets } from './docker-sockets';
import { simulators } from './simulators';

/** Each entry point says at which sockets Docker may be looked for. */
export function desktopTools(device: Device, findSockets: typeof dockerSockets): Tools {
  const home = pathText(device.home ?? device.dataFolder);
  return {
    Docker: docker(home, () => findSockets(home, device.variables)),
    Simulator: device.platform === 'macos' ? simulators(home, '/usr/bin') : undefined,
  };
}
