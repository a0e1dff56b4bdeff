import { expect } from '@playwright/test';
import { rmSync, writeFileSync } from 'node:fs';
import { button } from '../support/steps';

const FROZEN_WORKERS = `--import=${new URL('../support/frozen-workers.js', import.meta.url)}`;

async function beforeScanning({ app, page, t, start, words, go, press, stop }) {
  await app.open({
    tier: 'developer',
    files: { 'Documents/notes.txt': 300_000, 'Downloads/': null },
    variables: { NODE_OPTIONS: FROZEN_WORKERS },
  });
  await stop('first launch', button(page, t('Add a location and scan')));
  await go('Reports', 'History');
  await stop('no history', words('No cleanups yet'));
  await go('Settings');
  await press(start('Always keep'));
  await stop('nothing kept', words('Nothing is marked yet'));
  await press(t('Back'));
  await press(start('Permissions'));
  await stop('nothing blocked', words('Nothing is blocked'));
  await go('Clean', 'Caches');
  await stop('not scanned yet', words('Not scanned yet'));
}

async function scanning({ app, page, sheet, t, words, go, press, stop }) {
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
  await expect(button(sheet, /Downloads/)).toBeHidden();
  await press(t('Start'), sheet);
  await stop('scanning', button(page, t('Stop')));
  await go('Clean', 'Caches');
  await stop('waiting for the scan', words('A scan is running'));
  await press(t('See its progress'));
  await press(t('Stop'));
  await expect(button(page, t('Stop'))).toBeHidden();
  await stop('stopped scan', words('The scan was stopped'));
}

async function lostHost({ app, page, t, words, press, stop }) {
  const { port } = new URL(app.link);
  await app.quit();
  await stop('lost host', words('Mac Storage Cleaner is not running'));
  writeFileSync(app.path('../data/cleaner.sqlite'), 'no database');
  await app.start({ variables: { MSC_PORT: port } });
  await stop('no link', words('Open Mac Storage Cleaner with its link'));
  await page.goto(app.link);
  await stop('lost records', words('This app’s own records were damaged'));
  await press(t('Dismiss'));
}

async function nothingFound({ app, page, sheet, t, words, go, press, stop }) {
  await app.scan();
  await stop('nothing to clean', words('No reclaimable items found'));
  for (const [section, name, cause] of [
    ['Clean', 'Dev Cleanup', 'No developer data found'],
    ['Clean', 'App Leftovers', 'No leftovers found'],
    ['Clean', 'App Uninstaller', 'No Mac apps in the scan'],
    ['Clean', 'Caches', 'No caches found'],
    ['Reports', 'Compare', 'Two reports are needed'],
    ['Explore', 'Large Files', 'No files of {threshold} or more'],
    ['Explore', 'Duplicates', 'No duplicates found'],
  ]) {
    await go(section, name);
    await stop(`empty ${name.toLowerCase()}`, words(cause));
  }
  for (const name of ['Documents', 'Downloads']) rmSync(app.path(name), { recursive: true });
  await app.scan();
  await go('Explore', 'Disk Map');
  await stop('empty folder', words('This folder is empty'));
  await press(t('Find'));
  await sheet.getByRole('textbox').fill('thesis');
  await stop('nothing found', sheet.getByRole('heading', { name: t('Nothing has that name') }));
}

export const firstScan = [beforeScanning, scanning, lostHost, nothingFound];
