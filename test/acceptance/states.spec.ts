import { chmodSync } from 'node:fs';
import { bundle, cacheOf } from '../apps/fixtures';
import { expect, test } from './support/fixture';
import { button, goTo, text } from './support/steps';
import { tapLink } from './support/tapped-link';

const files = {
  '.npm/_cacache/a': 90_000,
  '.cache/fontconfig/a': 80_000,
  ...bundle('Applications/Draw.app', 'org.example.draw'),
  ...cacheOf('org.example.ledger'),
  'Payroll/': null,
};

/** The way to each page, the query that fills it, and what it then shows. */
const PAGES = [
  [['Reports', 'Saved Reports'], 'reports.list', 'Partial'],
  [['Explore', 'Disk Map'], 'explore.map', '1 folder not read'],
  [['Explore', 'Large Files'], 'explore.largeFiles', '1 folder not read'],
  [['Explore', 'Duplicates'], 'duplicates.list', '1 folder not read'],
  [['Clean', 'Dev Cleanup'], 'findings.list', '1 folder not read'],
  [['Clean', 'App Leftovers'], 'apps.leftovers', '1 folder not read'],
  [['Clean', 'App Uninstaller'], 'apps.installed', '1 folder not read'],
  [['Clean', 'Caches'], 'findings.list', '1 folder not read'],
  [['Reports', 'Compare'], 'reports.compare', 'did not read everything'],
  [['Reports', 'History'], 'runs.history', 'No cleanups yet'],
];

const tryAgain = (page) => button(page.getByRole('alert'), 'Try again');

async function openTapped(app, page) {
  const link = await tapLink(page);
  await app.start({ files, tier: 'developer' });
  chmodSync(app.path('Payroll'), 0);
  await app.scan();
  await app.scan();
  return link;
}

test(
  'each page tells of an error, loads again, and says that a folder is blocked',
  { tag: '@desktop' },
  async ({ app, page }) => {
    const link = await openTapped(app, page);
    async function recover(query, result) {
      await expect(page.getByRole('alert')).toContainText('Something went wrong: disk I/O error');
      link.hold(query);
      await tryAgain(page).click();
      await expect(text(page, 'Loading…')).toBeVisible();
      link.mend();
      await expect(text(page.getByRole('main'), result)).toBeVisible();
    }

    for (const [query, result] of [
      ['overview.current', '1 folder could not be read'],
      ['overview.volumes', 'of it scanned'],
    ]) {
      link.fail(query);
      await page.goto(app.link);
      await recover(query, result);
    }
    for (const [way, query, result] of PAGES)
      await test.step(way.at(-1), async () => {
        link.fail(query);
        await goTo(page, ...way);
        await recover(query, result);
      });
    for (const [address, query, result] of [
      ['permissions', 'permissions.tasks', 'Grant access'],
      ['always-keep', 'keep.list', 'Nothing is marked yet'],
    ]) {
      link.fail(query);
      await page.goto(new URL(`/settings/${address}`, app.link).href);
      await recover(query, result);
    }
  },
);

test(
  'a page that has crashed keeps the way to its siblings, and Try again asks anew',
  { tag: '@phone' },
  async ({ app, page }) => {
    const link = await openTapped(app, page);
    await page.goto(app.link);
    link.garble('explore.map');
    await page.getByRole('tab', { name: 'Explore' }).click();
    await expect(tryAgain(page)).toBeVisible();
    expect(app.takeFaults()).toEqual([expect.stringContaining('TypeError')]);
    await expect(page.getByRole('tab', { name: 'Large Files' })).toBeVisible();

    link.fail('explore.inspect');
    await tryAgain(page).click();
    await button(page, /^\.npm/).press('Enter');
    await expect(page.getByRole('region', { name: 'Inspector' })).toContainText('disk I/O error');
  },
);
