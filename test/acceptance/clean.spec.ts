import { utimesSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from './support/fixture';
import { button, goTo, text } from './support/steps';

const KB = 1000;
const cache = (app, content, daysOld = 100) => ({
  [`Library/Caches/org.example.${app}/data`]: { content, daysOld },
});
const row = (page, app) =>
  page.getByRole('checkbox', { name: new RegExp(`~/Library/Caches/org.example.${app}\\b`) });
const card = (page) => page.getByRole('checkbox', { name: /^App caches/ }).first();

async function planned(app) {
  const { items } = await app.api.plan.items.query({ limit: 1000 });
  return items.map(({ name }) => name.replace('org.example.', '')).sort();
}

test('what is checked in Caches is the plan, through ranges, a new order and Always keep', async ({
  app,
  page,
}) => {
  await app.open({
    files: {
      ...cache('a', 400 * KB, 10),
      ...cache('b', 300 * KB, 40),
      ...cache('c', 200 * KB, 50),
      ...cache('d', 100 * KB, 60),
      ...cache('busy', 50 * KB, 1),
    },
  });
  await app.scan();
  await button(page, 'Review').click();
  await expect(text(page, /^5 items/)).toBeVisible();

  await row(page, 'a').click();
  await row(page, 'c').click({ modifiers: ['Shift'] });
  await expect.poll(() => planned(app)).toEqual(['a', 'b', 'c']);
  await expect(card(page)).toBeChecked({ indeterminate: true });

  await button(page, /^Sort/).click();
  await page.getByRole('radio', { name: 'Oldest first' }).click();
  await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName(/org\.example\.d/);
  await expect(row(page, 'b')).toBeChecked();
  await row(page, 'b').press('Space');
  await expect.poll(() => planned(app)).toEqual(['a', 'c']);

  await button(page, /^More for .*c$/i).click();
  await page.getByRole('menuitem', { name: 'Always keep' }).click();
  await expect(row(page, 'c')).toBeDisabled();
  await button(page, 'Add all low risk to plan').click();
  await expect.poll(() => planned(app)).toEqual(['a', 'b', 'd']);

  await goTo(page, 'Overview');
  await button(page, 'Review what is held back').click();
  await expect(text(page, /^1 item .* matches the filter/)).toBeVisible();
  await button(page, 'Show all').click();
  await expect(text(page, /^5 items/)).toBeVisible();

  await goTo(page, 'Settings');
  await button(page, /^Always keep/).click();
  await button(page, /^Stop keeping/).click();
  await expect(text(page, 'Nothing is marked yet')).toBeVisible();
});

test('a long card is filtered by age, planned whole, and rendered only where it is seen @desktop', async ({
  app,
  page,
}) => {
  const apps = Array.from({ length: 230 }, (_, index) => cache(`app${index}`, 20 * KB));
  await app.open({ files: Object.assign(cache('smallest', KB, 10), ...apps) });
  await app.scan();
  await goTo(page, 'Clean', 'Caches');

  await page.getByRole('switch', { name: 'Untouched for 30+ days' }).press('Space');
  await expect(text(page, /^230 items .* match the filter/)).toBeVisible();
  await expect(text(page, /^Hidden by the filter: 1 item/)).toBeVisible();
  await button(page, 'Show all').click();

  await card(page).click();
  await expect(text(page, '231 in plan')).toBeVisible();
  expect(await planned(app)).toHaveLength(231);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await row(page, 'smallest').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(row(page, 'smallest')).toBeChecked();
  await expect.poll(() => page.getByRole('checkbox').count()).toBeLessThan(200);
});

test('a disk with nothing to clean says so, with the date of the scan @phone', async ({ app, page }) => {
  await app.open({ files: { 'notes/todo.txt': 'milk' } });
  await app.scan('notes');
  await expect(text(page, 'No reclaimable items found')).toBeVisible();
  await expect(text(page, /^Last scan: \w+ \d+ at/)).toBeVisible();
  await goTo(page, 'Clean', 'Dev Cleanup');
  await expect(text(page, 'No developer data found')).toBeVisible();
});

test('an item without a time is not shown as decades old @desktop', async ({ app, page }) => {
  await app.open({ files: cache('undated', 20 * KB) });
  const [file] = Object.keys(cache('undated', 0)).map(app.path);
  for (const path of [file, dirname(file)]) utimesSync(path, 0, 0);
  await app.scan();
  await goTo(page, 'Clean', 'Caches');
  await expect(text(page, /^Unknown$/)).toBeVisible();
});
