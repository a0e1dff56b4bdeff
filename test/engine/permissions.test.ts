import fs from 'node:fs';
import { expect, test, vi } from 'vitest';
import { Problem } from '../../src/model/problem';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { openApp } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';

const tasksOf = async (app) => (await app.api.permissions.tasks({})).items;

async function scanWithClosedFolder(options) {
  const app = await openApp({ 'open/a.bin': MB, 'closed/b.bin': 2 * MB }, options);
  fs.chmodSync(app.path('closed'), 0);
  await app.scan();
  return app;
}

test('an unreadable folder is a task, and is read once it has been opened', async () => {
  const app = await scanWithClosedFolder();
  const [task] = await tasksOf(app);
  expect(app.inventory().snapshot.status).toBe('partial');
  expect(task).toMatchObject({
    path: app.path('closed'),
    reason: 'permission',
    remedy: 'change_permissions',
  });
  expect(await app.api.permissions.grant(task)).toEqual({ isGranted: false });

  fs.chmodSync(app.path('closed'), 0o700);
  expect(await app.api.permissions.grant(task)).toEqual({ isGranted: true });
  expect(await tasksOf(app)).toEqual([]);
  expect(app.inventory().snapshot).toMatchObject({ status: 'completed', totalBytes: bytesOnDisk(app.home) });
});

test('an exclusion lasts across scans and restarts, and can be taken back', async () => {
  const app = await scanWithClosedFolder();
  await app.api.permissions.exclude({});
  expect(app.inventory().snapshot.status).toBe('completed');
  await app.restart();
  expect((await app.scan()).status).toBe('completed');
  expect(await tasksOf(app)).toEqual([]);

  const [exclusion] = await app.api.permissions.exclusions();
  expect(exclusion.path).toBe(app.path('closed'));
  await app.api.permissions.include(exclusion);
  expect((await app.scan()).status).toBe('partial');
});

test('only privacy protection points to Full Disk Access', async () => {
  const files = nodeFiles();
  const fullDiskAccess = { appName: 'Terminal', isGranted: async () => false, openSettings: vi.fn() };
  const app = await scanWithClosedFolder({
    device: { fullDiskAccess },
    files: {
      ...files,
      list: (path) => (path.endsWith('/open') ? Promise.reject(new Problem('sandbox')) : files.list(path)),
    },
  });
  const [closed, guarded] = await tasksOf(app);
  expect([closed.remedy, guarded.remedy]).toEqual(['change_permissions', 'full_disk_access']);
  await app.api.permissions.grant(closed);
  expect(fullDiskAccess.openSettings).not.toHaveBeenCalled();
  await app.api.permissions.grant(guarded);
  expect(fullDiskAccess.openSettings).toHaveBeenCalledOnce();
});

test('a location that has moved is a task, and is picked at its new place', async () => {
  const app = await openApp({ 'old/a.bin': MB }, { device: { pickFolder: async () => app.path('new') } });
  await app.scan('old');
  fs.renameSync(app.path('old'), app.path('new'));
  await app.restart();
  const [task] = await tasksOf(app);
  expect(task).toMatchObject({ kind: 'location', reason: 'revoked', path: app.path('old') });
  expect(await app.api.permissions.grant(task)).toEqual({ isGranted: true });
  expect(await app.api.locations.list()).toMatchObject([{ path: app.path('new'), accessState: 'granted' }]);
});
