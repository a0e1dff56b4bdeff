import { expect, test } from 'vitest';
import { macLister, privateSizes } from '../../src/platform/desktop/readers/mac-lister';
import { macPrivateBytes } from '../../src/platform/desktop/removal/mac-private-bytes';
import { nodeRemovability } from '../../src/platform/desktop/removal/node-removability';
import { macKernel } from '../scanner/mac-kernel';
import { readerOn } from '../scanner/trees';
import { openApp } from '../support/app';
import { addToPlan, clean } from '../support/cleanup';
import { bytesOnDisk } from '../support/folder';

const twin = { cloneId: 7, privateSize: 0 };

test.each([
  ['a clone whose twin was not scanned frees nothing', { a: twin }, (size) => size],
  [
    'an edited clone frees what was written to it',
    { a: { cloneId: 7, privateSize: 4096 } },
    (size) => size + 4096,
  ],
  ['two clones that go together free their bytes once', { a: twin, b: twin }, (size) => size],
])('%s, in Dry Run and on the receipt', async (_, traits, freedOf) => {
  const kernel = macKernel(traits);
  const privateBytes = macPrivateBytes({ run: async (_, files) => privateSizes(kernel, files) });
  const app = await openApp(
    { 'box/a': 40_000, 'box/b': 40_000 },
    {
      folderReader: readerOn(() => macLister(kernel)),
      removability: { ...nodeRemovability(), privateBytes },
    },
  );
  const freedBytes = freedOf(bytesOnDisk(app.path('box/a')));
  await app.scan();
  await addToPlan(app, 'box');
  const sharedBytes = app.record('box').sizeBytes - freedBytes;
  expect(await app.api.plan.dryRun()).toMatchObject({ freedBytes, sharedBytes });
  expect(await clean(app)).toMatchObject({ state: 'done', freedBytes });
});
