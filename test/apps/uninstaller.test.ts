import { appendFileSync, chmodSync, readdirSync, rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { Problem } from '../../src/model/problem';
import { expectProblem, openApp, scratch } from '../support/app';
import { addToPlan, moveToTrash, runPlan, undo } from '../support/cleanup';
import { bytesOnDisk, writeFiles } from '../support/folder';
import { realFiles } from '../support/ports';
import { bundle, cacheOf, CACHES, filesByApp, supportOf } from './fixtures';
import { APP, CACHE, DATA, ID, outcomesOf, scanned, SHOP, staying, uninstall } from './shop';

it("a cache is listed under its app's name, where that app is installed", async () => {
  const app = await scanned({ ...SHOP, ...cacheOf('other-tool') });
  const { items } = await app.api.findings.rows({ category: 'cache', sort: 'name' });
  expect(items.map(({ label }) => label)).toEqual(['other-tool', 'Shop']);
});

describe('what the Uninstaller lists', () => {
  it('is each app with its size, and what carries its id or its exact name', async () => {
    const app = await scanned({
      ...SHOP,
      ...bundle(`${APP}/Contents/PlugIns/Share.appex`, 'org.example.sharing'),
      'Library/Containers/org.example.sharing/Data/x': 10,
      'Library/Logs/Shop/today.log': 10,
    });
    const list = await app.api.apps.installed({});
    expect(filesByApp(app, list)).toEqual({
      Shop: [APP, DATA, CACHE, 'Library/Containers/org.example.sharing', 'Library/Logs/Shop'],
    });
    expect(list).toMatchObject({ total: 1, bytes: bytesOnDisk(app.home), items: [{ detail: '2.1' }] });
    await app.restart();
    expect(await app.api.apps.installed({})).toEqual(list);
  });

  it('is nothing that only resembles the app', async () => {
    const ids = {
      Config: 'org.example.config',
      Quill: 'org.example.quill',
      Otter: 'org.example.otter',
      Tiny: 'ar',
      Vendor: 'org.example',
      Google: 'org.example.search',
      Mimic: 'com.apple.mail',
    };
    const app = await scanned({
      ...Object.assign(
        {},
        ...Object.entries(ids).map(([name, id]) => bundle(`Applications/${name}.app`, id)),
      ),
      ...bundle('Applications/Draw.app', 'org.example.draw'),
      ...bundle('Applications/Draws.app', 'org.example.draws'),
      ...bundle('Applications/Draw Beta.app', 'org.example.draw.beta'),
      ...Object.assign(
        {},
        ...['draw', 'draws', 'draw.beta', 'garden'].map((name) => cacheOf(`org.example.${name}`)),
      ),
      ...supportOf('Google'),
      'Library/Preferences/com.apple.mail.plist': 'x',
      '.config/othertool/settings': 'x',
      'Documents/letter.quill': 'x',
      'Documents/quill-ideas.txt': 'x',
      '.otter/notes.md': 'x',
      '.local/share/otter/log': 'x',
    });
    expect(filesByApp(app, await app.api.apps.installed({}))).toEqual({
      ...Object.fromEntries(Object.keys(ids).map((name) => [name, [`Applications/${name}.app`]])),
      Draw: ['Applications/Draw.app', `${CACHES}/org.example.draw`],
      Draws: ['Applications/Draws.app', `${CACHES}/org.example.draws`],
      'Draw Beta': ['Applications/Draw Beta.app', `${CACHES}/org.example.draw.beta`],
    });
    await uninstall(app, 'Applications/Draw Beta.app', `${CACHES}/org.example.draw.beta`);
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 2 });
  });

  it('leaves out builds and trashed apps, and offers no files for a damaged app', async () => {
    const app = await scanned({
      ...bundle('.Trash/Old.app', 'org.example.old'),
      ...bundle('code/node_modules/shell/dist/Shell.app', 'org.example.shell'),
      'Applications/Broken.app/Contents/Info.plist': '<plist',
      ...supportOf('Broken'),
    });
    expect(filesByApp(app, await app.api.apps.installed({}))).toEqual({
      Broken: ['Applications/Broken.app'],
    });
  });

  it('keeps the apps of another home away from the user’s own data', async () => {
    const other = scratch(SHOP);
    const app = await openApp(supportOf(ID));
    await app.scan('.', other);
    const { Shop } = filesByApp(app, await app.api.apps.installed({}));
    expect(Shop).toEqual([APP, DATA, CACHE].map((name) => `${other}/${name}`));
  });
});

describe('uninstalling', () => {
  it('is one step of Preflight, can be undone, and leaves what was not chosen', async () => {
    const app = await scanned(SHOP);
    await uninstall(app, APP, DATA);
    expect(await app.api.plan.nextStep()).toMatchObject({
      stepCount: 1,
      step: { items: [{ owner: { appName: 'Shop', kind: 'app' } }, { owner: { kind: 'user_data' } }] },
    });
    await undo(app, await moveToTrash(app));
    expect(staying(app, APP, DATA)).toEqual([APP, DATA]);

    await uninstall(app, APP, CACHE);
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({ [APP]: 'removed', [CACHE]: 'removed' });
    expect(staying(app, APP, DATA, CACHE)).toEqual([DATA]);
    expect((await app.api.apps.installed({})).items).toMatchObject([
      { standing: 'removed', files: [{ name: ID }] },
    ]);
  });

  it('is free to inspect, and needs only Core even for developer data', async () => {
    const DERIVED = 'Library/Developer/Xcode/DerivedData';
    const XCODE = 'Applications/Xcode.app';
    const files = {
      ...bundle(XCODE, 'com.apple.dt.Xcode'),
      [`${DERIVED}/Atlas-${'a'.repeat(28)}/Build/a.o`]: 10,
    };
    const app = await scanned(files, { tier: undefined });
    await addToPlan(app, DERIVED);
    expect((await app.api.plan.current()).neededTier).toBe('developer');
    await uninstall(app, XCODE, DERIVED);
    await expectProblem(runPlan(app), 'tier_required', { tier: 'core' });
  });

  it.each([
    ['a second copy', bundle('Downloads/Shop 2.app', ID), 'Downloads/Shop 2.app'],
    [
      'an app with the same helper',
      {
        ...bundle('Applications/Beta.app', 'org.example.beta'),
        ...bundle('Applications/Beta.app/Contents/XPCServices/Shop.xpc', ID),
      },
      'Applications/Beta.app',
    ],
  ])('keeps the data for %s, unless that goes too', async (_, files, other) => {
    const app = await scanned({ ...SHOP, ...files });
    const { items } = await app.api.apps.installed({});
    const data = items.find(({ name }) => name === 'Shop').files.find(({ id }) => id === app.id(DATA));
    expect(data.sharedWith).toBe(app.path(other));
    expect(await uninstall(app, APP, DATA)).toMatchObject({ addedCount: 1 });

    await uninstall(app, other, DATA);
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 3 });
    await app.api.plan.remove({ nodeIds: [app.id(other)] });
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({ [APP]: 'removed' });
  });

  it('keeps the data for a copy that was installed after the scan', async () => {
    const app = await scanned(SHOP);
    await uninstall(app, APP, DATA);
    writeFiles(app.home, bundle('Applications/Shop 3.app', ID));
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({
      [APP]: 'removed',
      [DATA]: 'app_installed',
    });
  });

  it('is not held up by the same app in another home', async () => {
    const app = await openApp(SHOP);
    await app.scan('.', scratch(SHOP));
    await uninstall(app, APP, DATA);
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 2 });
  });

  it('refuses an app that is running', async () => {
    const running = [];
    const app = await scanned(SHOP, {
      programs: { running: async () => running, openPaths: async () => [] },
    });
    running.push({ program: 'main', path: app.path(`${APP}/Contents/MacOS/main`) });
    expect(await app.api.apps.states()).toMatchObject([{ isRunning: true }]);
    await uninstall(app, APP, DATA);
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({ [APP]: 'in_use', [DATA]: 'in_use' });
  });

  it('says before any paywall that an app cannot be moved, and goes on once it is gone', async () => {
    const app = await scanned(SHOP);
    chmodSync(app.path('Applications'), 0o555);
    expect(await app.api.apps.states()).toMatchObject([{ obstacle: 'permission' }]);
    await expectProblem(uninstall(app, APP, DATA), 'app_immovable');
    expect((await app.api.plan.current()).itemCount).toBe(0);

    chmodSync(app.path('Applications'), 0o755);
    rmSync(app.path(APP), { recursive: true });
    await uninstall(app, APP, DATA);
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({ [DATA]: 'removed' });
  });

  it('gives the true cause when the app stays after all, and never moves its data', async () => {
    const rename = async (from, to) => {
      if (from.endsWith('.app')) throw new Problem('sandbox');
      return realFiles.rename(from, to);
    };
    const app = await scanned(SHOP, { files: { ...realFiles, rename } });
    await uninstall(app, APP, DATA);
    const runId = await moveToTrash(app);
    expect(staying(app, APP, DATA)).toEqual([APP, DATA]);
    expect(await outcomesOf(app, runId)).toEqual({ [APP]: 'sandbox', [DATA]: 'app_installed' });

    await app.api.runs.reviewAgain({ runId });
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({
      [APP]: 'sandbox',
      [DATA]: 'app_installed',
    });
  });

  it('brings the data back with an app that is put back, also after a restart', async () => {
    const app = await scanned(SHOP);
    await uninstall(app, APP, DATA);
    const runId = await moveToTrash(app);
    const staged = readdirSync(`${app.data}/trash`).find((name) => name.endsWith('.app'));
    appendFileSync(`${app.data}/trash/${staged}/Contents/MacOS/main`, 'update');
    await app.restart();
    expect(await outcomesOf(app, runId)).toEqual({ [APP]: 'changed', [DATA]: 'app_installed' });
    expect(staying(app, APP, DATA)).toEqual([APP, DATA]);
  });
});
