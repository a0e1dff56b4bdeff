import { expect } from '@playwright/test';
import { appendFileSync, chmodSync, rmSync } from 'node:fs';
import { MB, writeFiles } from '../../support/folder';
import { button, goTo, text } from './steps';
import { wordingOf } from './wording';

/** Left as it is, this would read as "invoicepiz.pdf". */
const DISGUISED_NAME = 'invoice\u202Efdp.zip';
const FROZEN_WORKERS = `--import=${new URL('frozen-workers.js', import.meta.url)}`;

/** Visits the screens, their states and their sheets in one session, and calls `look` with the name of each. */
export async function tour({ app, page, language }, look) {
  const { t, start } = await wordingOf(language);
  const sheet = page.getByRole('dialog').last();
  const guide = {
    app,
    page,
    sheet,
    t,
    start,
    go: (section, name = section) => goTo(page, t(section), t(name), t('Sections')),
    press: (name, scope = page) => button(scope, name).first().click(),
    async stop(name, proof) {
      await expect(proof).toBeVisible();
      await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
      await look(name);
    },
    /** Opens a sheet or menu, looks at it and at what `inside` leads to, and closes it again. */
    async peek(name, control, inside) {
      const layers = page.locator('[aria-modal]');
      const before = await layers.count();
      await guide.press(control, before > 0 ? sheet : page);
      await guide.stop(name, layers.nth(before).and(sheet));
      await inside?.();
      await page.keyboard.press('Escape');
      await expect(layers).toHaveCount(before);
    },
  };
  for (const leg of [firstScan, lostHost, overview, explore, clean, purchases, removal, settings, reports])
    await leg(guide);
}

async function firstScan({ app, page, sheet, t, go, press, stop }) {
  await app.open({ sampleHome: true, variables: { NODE_OPTIONS: FROZEN_WORKERS } });
  await stop('first launch', button(page, t('Add a location and scan')));
  await go('Reports', 'History');
  await stop('no history', text(page, t('No cleanups yet')));
  await go('Clean', 'Caches');
  await stop('not scanned yet', text(page, t('Not scanned yet')));
  await press(t('Add a location and scan'));
  await sheet.getByRole('textbox').fill('~/nowhere');
  await page.keyboard.press('Enter');
  await stop('scan setup with a wrong path', sheet.getByRole('alert'));
  await sheet.getByRole('textbox').fill(app.home);
  await page.keyboard.press('Enter');
  await expect(sheet.getByRole('switch')).toBeChecked();
  await sheet.getByRole('textbox').fill('~/Do');
  await stop('scan setup', button(sheet, /Downloads/));
  await sheet.getByRole('textbox').clear();
  await press(t('Start'), sheet);
  await stop('scanning', button(page, t('Stop')));
  await press(t('Stop'));
  await stop('stopped scan', text(page, t('The scan was stopped')));
}

async function lostHost({ app, page, t, stop }) {
  const { port } = new URL(app.link);
  await app.quit();
  await stop('lost host', text(page, t('Mac Storage Cleaner is not running')));
  await app.start({ variables: { MSC_PORT: port } });
  await stop('no link', text(page, t('Open Mac Storage Cleaner with its link')));
}

async function overview({ app, page, t, start, stop, peek }) {
  writeFiles(app.home, { 'Library/Mail/': null, 'Work/a.bin': 2 * MB + 1, 'Work/b.bin': 2 * MB + 1 });
  for (const name of ['Library/Mail', 'Work/b.bin']) chmodSync(app.path(name), 0);
  await app.api.settings.update.mutate({ largeThresholdBytes: 10 * MB });
  await app.scan();
  writeFiles(app.home, { [`Work/${DISGUISED_NAME}`]: 30 * MB });
  rmSync(app.path('Music/Demos'), { recursive: true });
  await app.scan();
  await page.goto(app.link);
  await stop('overview', text(page, t('What grew since the last scan')));
  await peek('not scanned', start('Not scanned'));
  await peek('review menu', t('Review'));
}

async function explore({ page, sheet, t, start, go, press, stop, peek }) {
  await go('Explore', 'Disk Map');
  await stop('disk map', button(page, /^map-tiles/));
  await press(t('Find'));
  await stop('find', text(sheet, t('Find a file or folder')));
  await sheet.getByRole('textbox').fill('.zip');
  await stop('found', button(sheet, /^invoice/));
  await press(/^invoice/, sheet);
  await stop('inspector', page.getByRole('heading', { name: 'invoice' }));
  await press(t('Add to plan'));
  await page.getByLabel(t('List'), { exact: true }).click();
  await stop('disk map as a list', button(page, /^a.bin/));
  await go('Explore', 'Large Files');
  await stop('large files', page.getByRole('checkbox', { name: 'Birthday.mov' }));
  await peek('item menu', /invoice/);
  await go('Explore', 'Duplicates');
  await stop('duplicates', page.getByRole('radio').first());
  await press(t('Mark all extra copies'));
  await stop('notice', page.getByRole('checkbox', { checked: true }).first());
  await press(start('Keeper of each group'));
  await page.getByRole('radio', { name: t('Keep in a folder…') }).click();
  await stop('keeper folder', sheet.getByRole('textbox'));
  await press(/Pictures/, sheet);
  await expect(sheet).toBeHidden();
  await page.getByRole('main').getByRole('button').nth(-2).click();
  await stop('not compared', text(sheet, 'b.bin'));
  await page.keyboard.press('Escape');
}

async function clean({ page, t, start, go, press, stop, peek }) {
  const details = t('{name}, details');
  await go('Clean', 'Dev Cleanup');
  await press(t('Add all low risk to plan'));
  await stop('dev cleanup', button(page, t('Take low risk out of plan')));
  await peek('finding', details);
  for (const name of ['Caches', 'App Uninstaller', 'App Leftovers']) {
    await go('Clean', name);
    await expect(page).toHaveTitle(start(name));
    await stop(name.toLowerCase(), button(page, details).first());
  }
  await peek('file of an app', details, () => peek('contents', /\p{Nd}|ملف/u));
  await page.getByRole('checkbox').first().click();
}

async function purchases({ page, sheet, t, start, go, press, stop, peek }) {
  await go('Reports', 'Compare');
  await stop('locked compare', text(page, t('Compare is locked')));
  await go('Settings');
  await peek('no family', start('Family'), () => peek('join a family', t('Join a family')));
  await peek('paywall', start('Free tier'), () => peek('confirm purchase', t('Buy {tierName} · {price}')));
  await press(t('Restore purchase'));
  await stop('restore', sheet.getByRole('textbox'));
  await press(t('I have a code'), sheet);
  await sheet.getByRole('textbox', { name: t('Restore code') }).press('Enter');
  await stop('restore with a wrong code', sheet.getByRole('alert'));
  await sheet.getByRole('textbox').fill('TEST-TEST-TEST');
  await page.keyboard.press('Enter');
  await expect(sheet).toBeHidden();
  await peek('family', start('Family'), async () => {
    await press(t('Invite'), sheet);
    await stop('invitation', text(sheet, 'TEST-TEST-TEST'));
    await peek('remove an install', new RegExp(t('This device')));
  });
}

async function removal({ app, page, sheet, t, start, press, stop, peek }) {
  await button(page, t('Review plan'))
    .or(button(page, start('Review plan: {summary}')))
    .click();
  await press(t('Dry Run'), sheet);
  await stop('removal plan', text(sheet, t('Dry Run passed: this plan would free {size}')));
  await peek('guided preflight', t('Guided Preflight'));
  for (let next; (next = (await app.api.plan.nextStep.query()).step);)
    await app.api.plan.confirmStep.mutate({ stepId: next.id });
  await expect(text(sheet, t('Review finished. Nothing is removed until you press Run.'))).toBeVisible();
  await press(t('Preview Removal'), sheet);
  await stop('preview removal', text(sheet, t('Will be removed')));
  appendFileSync(app.path(`Work/${DISGUISED_NAME}`), 'changed');
  await press(t('Run'), sheet);
  await expect(button(page, t('Undo'))).toBeVisible();
  await expect(text(page, t('Moving to app trash…'))).toBeHidden();
  await stop('undo', button(page, t('Undo')));
}

async function settings({ app, page, t, start, go, press, stop, peek }) {
  const { items } = await app.api.explore.find.query({ text: 'invoice' });
  await app.api.keep.add.mutate({ nodeId: items[0].id });
  await go('Settings');
  await stop('settings', button(page, start('Language')));
  await peek('language menu', start('Language'));
  await peek('port', start('Port'));
  await press(start('Always keep'));
  await stop('always keep', button(page, start('Stop keeping')));
  await press(t('Back'));
  await press(start('Permissions'));
  await stop('permissions', text(page, t('Blocked Paths')));
  await peek('remedy', t('Grant access'));
}

async function reports({ page, t, go, stop, peek }) {
  await go('Reports', 'Compare');
  await stop('compare', text(page, t('Folders that grew most')));
  await go('Reports', 'History');
  await stop('history', text(page, 'invoice'));
  await go('Reports', 'Saved Reports');
  await stop('saved reports', text(page, t('Use over time')));
  await page.getByText(t('Snapshot kept')).nth(1).click();
  await stop('report', text(page, t('Top folders')));
  await peek('delete a report', t('Delete report'));
  await button(page, t('Open snapshot')).click();
  await stop('older snapshot', text(page, t('An older snapshot, read-only')));
}
