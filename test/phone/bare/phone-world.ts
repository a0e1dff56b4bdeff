import fs from 'node:fs';
import { join } from 'node:path';
import { localServices } from '../../../dev/stand-ins/local-services';
import { nativePath } from '../../../src/platform/phone/ios/storage';
import { phonePorts, thisSystem } from '../../../src/platform/phone/phone-ports';
import { World } from '../../faults/world';
import { isAtOrBelow } from '../../support/disk';
import { phone } from '../native/phone';
import { Platform } from './runtime';

/** The fault trials on a phone's own ports. The trials go by real paths, which are translated at the edge. */
export class PhoneWorld extends World {
  journalFile = (name) => `${name}.journal.sqlite`;

  sizeOf = (path) => {
    const stats = fs.lstatSync(path);
    if (stats.isDirectory())
      return fs.readdirSync(path).reduce((sum, name) => sum + this.sizeOf(join(path, name)), 0);
    return stats.isSymbolicLink() && Platform.OS === 'ios' ? 0 : stats.size;
  };

  async ports(clock, tier) {
    phone.reset(Platform.OS, join(this.folder, 'phone'));
    const system = thisSystem();
    const { files, device } = system;
    const places = [
      [`${phone.storage}/home`, join(this.disk, 'home')],
      [`${phone.card}/card`, join(this.disk, 'card')],
      [device.dataFolder, this.data],
    ];
    phone.mounts.unshift(...places, [`/private${nativePath(device.dataFolder)}`, this.data]);

    function onPhone(path) {
      const [place, real] = places.find(([, real]) => isAtOrBelow(path, real)) ?? ['', ''];
      return place + path.slice(real.length);
    }
    const translated = Object.entries(files).map(([name, call]) => [
      name,
      (path, ...rest) => call(onPhone(path), ...rest),
    ]);
    const ports = await phonePorts(system, (secrets) => localServices(secrets, tier));
    return {
      ...ports,
      clock,
      device: { ...ports.device, dataFolder: this.data },
      files: {
        ...Object.fromEntries(translated),
        rename: (from, to) => files.rename(onPhone(from), onPhone(to)),
        async resolve(path) {
          phone.picks.push(onPhone(path));
          await files.resolve(await device.pickFolder());
          return path;
        },
      },
    };
  }
}
