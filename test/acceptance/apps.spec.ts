import { chmodSync, rmSync } from 'node:fs';
import { bundle, cacheOf, CACHES, SUPPORT, supportOf } from '../apps/fixtures';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, reviewPlan, text } from './support/steps';

const dataOf = (name) => ({ ...supportOf(`org.example.${name}`), ...cacheOf(`org.example.${name}`) });
const card = (page, name) => page.getByRole('group', { name, exact: true });
const box = (scope, name) => scope.getByRole('checkbox', { name: new RegExp(`^${name},`) });

test('leftovers, an app and the files of an app that Finder had to remove go in one reviewed plan @desktop', async ({
  app,
  page,
}) => {
  await app.open({
    tier: 'core',
    staged: ['heldCountdown'],
    files: {
      ...dataOf('ledger'),
      ...bundle('Applications/Draw.app', 'org.example.draw'),
      ...dataOf('draw'),
      ...bundle('Applications/Store/Shop.app', 'org.example.shop'),
      ...dataOf('shop'),
    },
  });
  chmodSync(app.path('Applications/Store'), 0o555);
  await app.scan();

  await goTo(page, 'Clean', 'App Leftovers');
  await box(page, 'Ledger').click();
  await expect(box(card(page, 'Ledger'), 'Cache')).toBeChecked();
  await expect(box(card(page, 'Ledger'), 'Possible user data')).not.toBeChecked();
  await button(page, 'Possible user data, details').click();
  await button(page, 'See 1 file').click();
  await expect(button(dialog(page, 'org.example.ledger'), /^book\.db/)).toBeVisible();
  await page.reload();

  await goTo(page, 'Clean', 'App Uninstaller');
  await box(page, 'Draw').click();
  await box(card(page, 'Draw'), 'Possible user data').click();
  await expect(text(card(page, 'Draw'), '3 in plan')).toBeVisible();

  await expect(text(card(page, 'Shop'), /^It cannot be removed from here/)).toBeVisible();
  await expect(box(page, 'Shop')).toBeDisabled();
  chmodSync(app.path('Applications/Store'), 0o755);
  rmSync(app.path('Applications/Store/Shop.app'), { recursive: true });
  // The user comes back from Finder.
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await expect(text(card(page, 'Shop'), /^The app is gone/)).toBeVisible();
  await box(page, 'Shop').click();
  await expect(text(card(page, 'Shop'), '1 in plan')).toBeVisible();

  const plan = await reviewPlan(page);
  await button(plan, 'Run').click();
  const preflight = dialog(page, 'Guided Preflight');
  await expect(text(preflight, 'Suspected app')).toBeVisible();
  await expect(text(preflight, /1 of 2/)).toBeVisible();
  await expect(async () => {
    if (await preflight.isVisible()) await button(preflight, 'Confirm removal').click({ timeout: 2000 });
    expect(await preflight.isVisible()).toBe(false);
  }).toPass({ intervals: [400] });
  await button(plan, 'Run').click();
  await expect(text(page, '5 items moved to app trash')).toBeVisible();

  const kept = (folder) =>
    ['ledger', 'draw', 'shop'].filter((name) => app.has(`${folder}/org.example.${name}`));
  expect([app.has('Applications/Draw.app'), kept(CACHES), kept(SUPPORT)]).toEqual([
    false,
    [],
    ['ledger', 'shop'],
  ]);
});
