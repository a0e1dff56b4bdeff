import { expect } from '@playwright/test';
import { chmodSync, closeSync, openSync, rmSync } from 'node:fs';
import { MB, writeFiles } from '../../support/folder';
import { DISGUISED_NAME } from '../support/guide';
import { button, text } from '../support/steps';

async function overview({ app, page, t, start, words, stop, peek }) {
  const files = { 'Library/Mail/': null, 'Work/a.bin': 2 * MB + 1, 'Work/b.bin': 2 * MB + 1 };
  await app.start({ sampleHome: true, files });
  for (const name of ['Library/Mail', 'Work/b.bin']) chmodSync(app.path(name), 0);
  await app.api.settings.update.mutate({ largeThresholdBytes: 10 * MB });
  await app.scan();
  writeFiles(app.home, { [`Work/${DISGUISED_NAME}`]: 30 * MB });
  rmSync(app.path('Music/Demos'), { recursive: true });
  await app.scan();
  await page.goto(app.link);
  await stop('overview', words('What grew since the last scan'));
  await peek('not scanned', start('Not scanned'));
  await peek('review menu', t('Review'));
}

async function diskMap({ page, sheet, t, words, go, press, stop }) {
  await go('Explore', 'Disk Map');
  await stop('disk map', button(page, /^map-tiles/));
  await button(page, /^map-tiles/).hover();
  await stop('hover details', page.locator('[aria-hidden]').getByText('map-tiles'));
  await page.getByLabel(t('List'), { exact: true }).click();
  await stop('disk map as a list', page.getByRole('group', { name: t('Contents of {name}') }));
  await page.getByLabel(t('Map'), { exact: true }).click();
  await press(t('Find'));
  await stop('find', words('Find a file or folder', sheet));
  await sheet.getByRole('textbox').fill('.zip');
  await stop('found', button(sheet, /^invoice/));
  await press(/^invoice/, sheet);
  await stop('inspector', page.getByRole('heading', { name: 'invoice' }));
  await press(t('Add to plan'));
}

async function largeFiles({ page, t, start, words, go, press, stop, peek }) {
  await go('Explore', 'Large Files');
  await stop('large files', page.getByRole('checkbox', { name: 'Birthday.mov' }));
  await peek('item menu', /invoice/);
  await press(start('Kind'));
  await page.getByRole('radio', { name: t('Audio') }).click();
  await stop('large files, all filtered out', words('No large files match the filter'));
}

async function duplicates({ page, sheet, t, start, go, press, stop }) {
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

async function clean({ app, page, t, start, words, go, press, stop, peek }) {
  const details = t('{name}, details');
  await go('Clean', 'Dev Cleanup');
  await press(t('Add all low risk to plan'));
  await stop('dev cleanup', button(page, t('Take low risk out of plan')));
  await peek('finding', details);
  const held = openSync(app.path('Library/Caches/Google/Chrome/Default'));
  await go('Clean', 'Caches');
  await stop('caches, one in use', words('In use by {app}. Quit it before you run the plan.'));
  closeSync(held);
  for (const name of ['App Uninstaller', 'App Leftovers']) {
    await go('Clean', name);
    await expect(page).toHaveTitle(start(name));
    await stop(name.toLowerCase(), button(page, details).first());
  }
  await peek('file of an app', details, () => peek('contents', /\p{Nd}|ملف/u));
}

export const sampleHome = [overview, diskMap, largeFiles, duplicates, clean];
