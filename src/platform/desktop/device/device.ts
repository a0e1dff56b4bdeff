import { randomUUID } from 'node:crypto';
import { realpath } from 'node:fs/promises';
import { homedir, networkInterfaces } from 'node:os';
import type { Device } from '../../../engine/ports/device';
import { rawPath } from '../../../model/path';
import { linux } from './linux';
import { macos } from './macos';
import { place } from './place';

/** The part of a `Device` in which macOS and Linux differ. */
export type System = Pick<
  Device,
  'platform' | 'places' | 'pickFolder' | 'reveal' | 'quickLook' | 'purgeableBytes' | 'fullDiskAccess'
>;

export async function desktopDevice(dataFolder: string): Promise<Device> {
  const home = await realpath(homedir()).catch(homedir);
  const system = process.platform === 'darwin' ? await macos(home) : linux(home);
  return {
    ...system,
    home: rawPath(home),
    dataFolder: rawPath(dataFolder),
    variables: process.env,
    newId: () => randomUUID(),
    isOnline: () => Promise.resolve(hasNetwork(networkInterfaces())),
    places: async () => [place('home', home), place('startup_disk', '/'), ...(await system.places())],
  };
}

/** Sends nothing. A link-local address does not count, since an interface gives itself one. */
export function hasNetwork(interfaces: ReturnType<typeof networkInterfaces>): boolean {
  return Object.values(interfaces)
    .flatMap((addresses = []) => addresses)
    .some(({ internal, address }) => !internal && !/^(169\.254\.|fe80:)/.test(address));
}
