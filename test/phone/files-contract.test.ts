import { filesContract } from '../contract/files';
import { granted, onPhone, put } from './support/device';

filesContract({ it, expect }, async (contents) => {
  put(contents, onPhone('Picked folder'));
  const { files, uri, device, prepareDataFolder } = await granted('Picked folder');
  await prepareDataFolder();
  return { files, uri, dataFolder: device.dataFolder };
});
