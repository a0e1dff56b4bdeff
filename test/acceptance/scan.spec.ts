import { chmodSync } from 'node:fs';
import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, goTo, shareOfMap, startFirstScan, text } from './support/steps';

test('a fresh install asks for a location', async ({ app, page }) => {
  await app.open();
  await expect(button(page, 'Add a location and scan')).toBeVisible();
});

test('three files of 300 MB show as 300 MB in Overview, the map and the categories', async ({
  app,
  page,
}) => {
  await app.open({ files: { 'box/backup.zip': 150 * MB, 'box/trip.mov': 90 * MB, 'box/data.bin': 60 * MB } });
  await startFirstScan(page, app.path('box'));

  await expect(text(page, /300\sMB of it scanned|^Scanned\s*300\sMB$/)).toBeVisible();
  for (const name of ['Large files, 150 MB', 'Media, 90 MB', 'Other, 60 MB'])
    await expect(button(page, name)).toBeVisible();

  await goTo(page, 'Explore', 'Disk Map');
  await expect(page.getByRole('navigation', { name: 'Breadcrumbs' }).locator('..')).toContainText('300 MB');
  await expect(page.getByRole('group', { name: 'Legend' })).toHaveText(
    'Large files 150 MB Media 90 MB Other 60 MB',
    { useInnerText: true },
  );
  const shares = { '#E8BB4E': 0.5, '#11917A': 0.3, '#4D535E': 0.2 };
  for (const [color, share] of Object.entries(shares))
    await expect.poll(() => shareOfMap(page, color)).toBeCloseTo(share, 1);
});

test('Stop halts a scan within a second, and the snapshot is stopped', async ({ app, page }) => {
  const frozenWorkers = new URL('support/frozen-workers.js', import.meta.url);
  await app.open({ files: { 'box/a.bin': MB }, variables: { NODE_OPTIONS: `--import=${frozenWorkers}` } });
  await startFirstScan(page, app.path('box'));
  await expect(page.getByRole('progressbar', { name: 'Scan progress' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('0 files');

  await page.evaluate(() => addEventListener('pointerup', () => (window.tappedAt = Date.now()), true));
  await button(page, 'Stop').click();
  await expect(text(page, 'The scan was stopped')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Scan progress' })).toBeHidden();
  const { status, finishedAt } = await app.api.overview.lastScan.query();
  expect(status).toBe('stopped');
  expect(Date.parse(finishedAt) - (await page.evaluate(() => window.tappedAt))).toBeLessThan(1000);
});

test('an unreadable folder makes the scan partial, and becomes a task', async ({ app, page }) => {
  await app.open({ files: { 'box/a.bin': MB, 'box/closed/b.bin': MB } });
  chmodSync(app.path('box/closed'), 0);
  await startFirstScan(page, app.path('box'));
  await expect(text(page, /· Partial/)).toBeVisible();

  await goTo(page, 'Settings');
  await button(page, /^Permissions/).click();
  await expect(page.getByRole('heading', { name: 'Blocked Paths' })).toBeVisible();
  const task = page.getByRole('group', { name: 'box/closed' });
  for (const choice of [/^Grant access/, /^Exclude from target/])
    await expect(button(task, choice)).toBeVisible();
});
