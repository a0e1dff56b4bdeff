import { chmodSync, renameSync, rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { openApp, scratch } from '../support/app';
import { addToPlan, moveToTrash } from '../support/cleanup';
import { writeFiles } from '../support/folder';
import { bundle, cacheOf, filesByApp, SUPPORT, supportOf } from './fixtures';
import { APP, CACHE, DATA, ID, outcomesOf, scanned, staying } from './shop';

describe('a leftover', () => {
  it('names its suspected app in Preflight, and is removed', async () => {
    const app = await scanned({ ...supportOf(ID), ...cacheOf(ID) });
    expect(await app.api.findings.suggest({ bytes: 1e9 })).toMatchObject({ ids: [] });
    await addToPlan(app, DATA, CACHE);
    const { stepCount, step } = await app.api.plan.nextStep();
    expect([stepCount, step.items[0].owner]).toMatchObject([1, { appName: 'Shop', isLeftover: true }]);
    expect(await outcomesOf(app, await moveToTrash(app))).toEqual({ [DATA]: 'removed', [CACHE]: 'removed' });
    expect(await app.api.apps.leftovers({})).toMatchObject({ total: 0, bytes: 0 });
  });

  it('comes back if its app is installed again before the purge', async () => {
    const app = await scanned(supportOf(ID));
    const runId = await moveToTrash(app, DATA);
    writeFiles(app.home, bundle('Applications/New.app', ID));
    expect(await outcomesOf(app, runId)).toEqual({ [DATA]: 'app_installed' });
    expect(staying(app, DATA)).toEqual([DATA]);
  });

  it('stays if its app is installed again while it is in the plan, through a new scan too', async () => {
    const app = await scanned({ ...supportOf(ID), '.var/app/org.example.Paint/data/x': 10 });
    await addToPlan(app, DATA, '.var/app/org.example.Paint/data');
    writeFiles(app.home, {
      ...bundle('Downloads/New.app', ID),
      '.local/share/flatpak/app/org.example.Paint/': null,
    });
    await app.scan();
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 0 });
  });

  it('stays in another home too, if its app is installed there again', async () => {
    const home = scratch({ ...supportOf(ID), 'Applications/': null });
    const app = await openApp();
    await app.scan(home);
    await addToPlan(app, `${home}/${DATA}`);
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 1 });
    writeFiles(home, bundle(APP, ID));
    expect(await app.api.plan.dryRun()).toMatchObject({ obstacles: [{ error: 'app_installed' }] });
  });

  it('stays if the installed apps can no longer be read', async () => {
    const app = await scanned({ ...supportOf(ID), 'Applications/': null });
    await addToPlan(app, DATA);
    chmodSync(app.path('Applications'), 0);
    expect(await app.api.plan.dryRun()).toMatchObject({ obstacles: [{ error: 'apps_unknown' }] });
  });

  it('appears when an update gives its app another id', async () => {
    const app = await scanned({ ...bundle('Applications/A.app', ID), ...supportOf(ID) });
    expect((await app.api.apps.leftovers({})).total).toBe(0);
    writeFiles(app.home, bundle('Applications/A.app', 'org.example.market'));
    await app.scan();
    expect((await app.api.apps.leftovers({})).total).toBe(1);
  });

  it('is uncertain while the disk that had its app is absent', async () => {
    const volumes = scratch(bundle('Spare/Castle.app', 'org.example.castle'));
    const app = await openApp(supportOf('org.example.castle'));
    await app.scan('.', `${volumes}/Spare`);
    expect((await app.api.apps.leftovers({})).total).toBe(0);

    renameSync(`${volumes}/Spare`, `${volumes}/unplugged`);
    await app.restart();
    await app.scan();
    expect((await app.api.apps.leftovers({})).items).toMatchObject([{ standing: 'uncertain', risk: 'high' }]);
  });

  it('is found by its exact name once the app that was seen is gone', async () => {
    const app = await scanned({ ...bundle('Applications/Café Timer.app', ID), ...supportOf('Café Timer') });
    rmSync(app.path('Applications/Café Timer.app'), { recursive: true });
    await app.scan();
    expect(filesByApp(app, await app.api.apps.leftovers({}))).toEqual({
      'Café Timer': [`${SUPPORT}/Café Timer`],
    });
  });
});
