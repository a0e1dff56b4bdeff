import { expect } from '@playwright/test';
import { chmodSync, rmSync } from 'node:fs';
import { MB, writeFiles } from '../../support/folder';
import { DISGUISED_NAME } from '../support/guide';
import { button } from '../support/steps';

const files = {
  'Library/Mail/': null,
  'Shared/Accounts/': null,
  'Shared/Payroll/': null,
  'Library/Caches/org.example.viewer/a': 2 * MB,
  'Music/Demos/Night drive.m4a': 3 * MB,
  'Pictures/Lisboa/IMG_2041.jpg': 4 * MB,
  '.npm/_cacache/a': MB,
};

async function twoScans({ app, page }) {
  await app.start({ files, tier: 'developer' });
  const { explore, keep, permissions, settings } = app.api;
  for (const name of ['Library/Mail', 'Shared/Accounts', 'Shared/Payroll']) chmodSync(app.path(name), 0);
  await app.scan('.', 'Music/Demos');
  writeFiles(app.home, { [`Work/${DISGUISED_NAME}`]: 11 * MB });
  rmSync(app.path('Music/Demos'), { recursive: true });
  await settings.update.mutate({ largeThresholdBytes: 10 * MB });
  await app.scan();
  await keep.add.mutate({ nodeId: (await explore.find.query({ text: 'invoice' })).items[0].id });
  const { items: tasks } = await permissions.tasks.query({});
  await permissions.exclude.mutate({ ids: [tasks.find(({ path }) => path.endsWith('Payroll')).id] });
  // The host itself has this port.
  await settings.update.mutate({ endpointPort: Number(new URL(app.link).port), endpointEnabled: true });
  await page.goto(app.link);
}

async function settings({ page, sheet, t, start, words, go, press, stop, peek }) {
  await go('Settings');
  await stop('settings', words('Not running: another program is using {address}. Choose another port.'));
  await peek('language menu', start('Language'));
  await peek('port', start('Port'), async () => {
    await sheet.getByRole('textbox').fill('80');
    await page.keyboard.press('Enter');
    await stop('wrong port', sheet.getByRole('alert'));
  });
  await peek('a lost location', start('Locations'));
  await press(start('Always keep'));
  await stop('always keep', button(page, start('Stop keeping')));
  await press(t('Back'));
  await press(start('Permissions'));
  await expect(words('Access to this location has ended, or it was moved or disconnected.')).toBeVisible();
  await stop('permissions', words('Excluded from target'));
  await peek('remedy', t('Grant access'));
}

async function reports({ app, page, t, words, go, stop, peek }) {
  await go('Reports', 'Compare');
  await stop('compare', words('Folders that grew most'));
  await go('Reports', 'Saved Reports');
  await stop('saved reports', words('Use over time'));
  await page.getByText(t('Snapshot kept')).nth(1).click();
  await stop('report', words('Top folders'));
  const id = new URL(page.url()).searchParams.get('id');
  await peek('delete a report', t('Delete report'));
  await button(page, t('Open snapshot')).click();
  await stop('older snapshot', words('An older snapshot, read-only'));
  await page.goBack();
  await app.api.reports.remove.mutate({ id });
  await stop('deleted report', words('This report was deleted'));
}

export const settingsAndReports = [twoScans, settings, reports];
