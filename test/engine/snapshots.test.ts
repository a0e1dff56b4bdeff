import { expect, test } from 'vitest';
import { openApp } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';

test('reopening shows the last snapshot', async () => {
  const app = await openApp({ 'a/one.bin': 2 * MB, 'a/é/two.bin': MB, 'b.txt': 'text' });
  const snapshot = await app.scan();
  expect(snapshot).toMatchObject({ status: 'completed', fileCount: 3, totalBytes: bytesOnDisk(app.home) });
  const before = [await app.api.overview.current(), app.record('a/é/two.bin')];
  await app.restart();
  expect([await app.api.overview.current(), app.record('a/é/two.bin')]).toEqual(before);
});
