import { truncateSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openApp } from '../../support/app';
import { MB } from '../../support/folder';

it('lists by size from the threshold up, and says what a filter hides', async () => {
  const app = await openApp({
    'new.MOV': { content: 13 * MB, daysOld: 1 },
    'old.mp4': { content: 12 * MB, daysOld: 400 },
    'Tool.app/Contents/data.zip': 11 * MB,
    'Tool.app/Contents/Info.plist': '',
    'small.mov': 9 * MB,
    'sparse.img': '',
  });
  truncateSync(app.path('sparse.img'), 500 * MB);
  await app.scan();
  const list = async (filter) => {
    const { items, hidden } = await app.api.explore.largeFiles(filter);
    return [items.map(({ name }) => name), hidden.count];
  };
  expect(await list({})).toEqual([[], 0]);

  await app.api.settings.update({ largeThresholdBytes: app.record('Tool.app/Contents/data.zip').sizeBytes });
  expect(await list({})).toEqual([['new.MOV', 'old.mp4', 'data.zip'], 0]);
  expect(await list({ kind: 'video' })).toEqual([['new.MOV', 'old.mp4'], 1]);
  expect(await list({ kind: 'video', minAgeDays: 365 })).toEqual([['old.mp4'], 2]);

  const selectable = await app.api.explore.largeFileIds({});
  expect(new Set(selectable)).toEqual(new Set([app.id('new.MOV'), app.id('old.mp4')]));
});
