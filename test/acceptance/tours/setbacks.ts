import { expect } from '@playwright/test';
import { chmodSync } from 'node:fs';
import { MB } from '../../support/folder';
import { button } from '../support/steps';
import { tapLink } from '../support/tapped-link';

const files = {
  'Backup/': null,
  'Payroll/': null,
  'Work/a.bin': 2 * MB,
  'Work/b.bin': 2 * MB,
  '.npm/_cacache/a': { content: MB, daysOld: 10 },
};

async function unfinishedScan({ app, page, sheet, t, words, go, press, stop, peek }) {
  await app.open({ files, staged: ['mount', 'fullDisk', 'endlessComparison'] });
  chmodSync(app.path('Payroll'), 0);
  await app.api.locations.addTyped.mutate({ text: app.home });
  await app.api.scan.start.mutate();
  await stop('overview while comparing', words('Looking for duplicates · {percent}'));
  await go('Explore', 'Duplicates');
  await stop('duplicates running', words('Comparing files'));
  await press(t('Stop'));
  await stop('duplicates stopped', words('The last scan ended before it had compared the files.'));

  await go('Overview');
  await words('The disk is too full to save this scan').scrollIntoViewIfNeeded();
  await stop('full disk', words('The scan was stopped'));
  await peek('skipped volumes', /Backup/);
  await go('Clean', 'Dev Cleanup');
  await peek('plan from a stopped scan', t('Add all low risk to plan'));
  await expect(sheet).toBeHidden();
}

async function deadEnds({ app, page, t, words, stop }) {
  await page.goto(new URL('/clean/dev?risk=high', app.link).href);
  await stop('findings, all filtered out', words('Nothing matches the filter'));
  const { items } = await app.api.explore.find.query({ text: 'Payroll' });
  await page.goto(new URL(`/explore/map?folder=${items[0].id}`, app.link).href);
  await stop('blocked folder', button(page, t('See blocked paths')));
}

async function failedScan({ app, page, words, stop }) {
  // The page may still be loading Skia, and would report its loss.
  await page.goto('about:blank');
  await app.api.scan.start.mutate();
  await expect.poll(() => app.api.scan.progress.query()).toMatchObject({ stage: 'duplicates' });
  await app.quit('SIGKILL');
  await app.open();
  await stop('failed scan', words('The app ended while it was scanning.'));
  await app.scan();
}

async function faults({ app, page, t, words, go, press, look, stop }) {
  const link = await tapLink(page);
  link.fail('settings.get');
  await page.goto(app.link);
  await stop('error at the start', words('This could not be shown'));
  link.hold('runs.history');
  await press(t('Try again'));
  await go('Reports', 'History');
  await expect(words('Loading…')).toBeVisible();
  await look('loading');
  link.fail('findings.list');
  await go('Clean', 'Caches');
  await stop('error', words('This could not be shown'));
  link.garble('explore.map');
  await go('Explore', 'Disk Map');
  await stop('crash', words('This could not be shown'));
  expect(app.takeFaults()).toEqual([expect.stringContaining('TypeError')]);
}

export const setbacks = [unfinishedScan, deadEnds, failedScan, faults];
