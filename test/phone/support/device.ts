import fs from 'node:fs';
import { Platform } from 'react-native';
import { thisSystem } from '../../../src/platform/phone/phone-ports';
import { makeScratch, removeScratch, writeFiles } from '../../support/folder';
import { phone } from '../native/phone';

let folder;

beforeEach(() => phone.reset(Platform.OS, (folder = makeScratch())));

afterEach(async () => {
  await phone.kill();
  removeScratch(folder);
});

export const isIos = Platform.OS === 'ios';

/** A name on the phone's own storage, or a whole path on the phone. */
export const onPhone = (name) => (name.startsWith('/') ? name : `${phone.storage}/${name}`);
export const realPath = (name) => phone.real(onPhone(name));
export const has = (name) => fs.existsSync(realPath(name));
export const put = (files, place = phone.storage) => writeFiles(phone.real(place), files);

/** This system's adapters, after the user has picked a folder. `root` is the engine's path of that folder. */
export async function granted(name, system = thisSystem()) {
  phone.picks.push(onPhone(name));
  const uri = await system.device.pickFolder();
  return { ...system, uri, root: await system.files.resolve(uri) };
}
