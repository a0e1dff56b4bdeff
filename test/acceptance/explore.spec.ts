import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, text } from './support/steps';

const files = {
  'Trips/Café de Flore.mov': 14 * MB,
  'Trips/Old/coast.mp4': { content: 12 * MB, daysOld: 400 },
  'Work/site.zip': 13 * MB,
  'Work/disk.iso': 11 * MB,
};

const inspector = (page) => page.getByRole('region', { name: 'Inspector' });
const mapOf = (page, name) => page.getByRole('group', { name: `Map of ${name}` });

test('keys, Find, Back and Forward lead through the map', { tag: '@desktop' }, async ({ app, page }) => {
  await app.open({ files });
  await app.scan();
  await goTo(page, 'Explore', 'Disk Map');
  await expect(button(page, /^Trips, 26/)).toBeVisible();

  await page.keyboard.press('ArrowDown');
  await expect(button(page, /^Trips, 26/)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(mapOf(page, 'Trips')).toBeFocused();
  await page.goBack();
  await expect(mapOf(page, 'Home')).toBeVisible();
  await page.goForward();
  await expect(mapOf(page, 'Trips')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(button(page, /^Trips, 26/)).toBeFocused();

  await page.keyboard.press('ControlOrMeta+f');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('FLORE cafe');
  await button(dialog(page, 'Find'), /^Café de Flore.mov/).press('Enter');
  await expect(mapOf(page, 'Trips')).toBeVisible();
  await expect(inspector(page).getByRole('heading')).toHaveText('Café de Flore.mov');
});

test('the inspector gives a reason beside the consequence only if it adds something @desktop', async ({
  app,
  page,
}) => {
  await app.open({ files: { '.npm/_cacache/a': 2 * MB, '.gradle/caches/a': { content: MB, daysOld: 1 } } });
  await app.scan();
  await goTo(page, 'Explore', 'Disk Map');
  await button(page, /^_cacache, /).click();
  await expect(text(inspector(page), /^npm downloads packages again when it needs them.$/)).toBeVisible();
  await button(page, /^caches, /).click();
  await expect(text(inspector(page), /^It changed in the last 7 days. Gradle downloads/)).toBeVisible();
});

test('a long path keeps its start and the folder next to its name @phone', async ({ app, page }) => {
  await app.open({ files: { 'Work/clients/a very long name of a client/2024/final/cut.mov': 101 * MB } });
  await app.scan();
  await goTo(page, 'Explore', 'Large Files');
  const folders = text(page, /^Work\/clients/);
  await expect(folders).toBeVisible();
  const [whole, shown] = [await folders.boundingBox(), await folders.locator('..').boundingBox()];
  expect(whole.x).toBeLessThan(shown.x);
  expect(whole.x + whole.width).toBeCloseTo(shown.x + shown.width, 0);
  for (const part of [/^~\/$/, /^cut.mov$/])
    await expect(text(folders.locator('../..'), part)).toBeInViewport({ ratio: 0.9 });
});

test('the list stands in for the map without WebGL', { tag: '@phone' }, async ({ app, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.open({ files });
  await app.scan();
  await goTo(page, 'Explore', 'Disk Map');
  await button(page.getByRole('group', { name: 'Contents of Home' }), /^Work, 24/).click();
  await button(inspector(page), 'Open').click();
  await button(page, /^site.zip, 13/).click();
  await button(inspector(page), 'More for site.zip').click();
  await page.getByRole('menuitem', { name: 'Always keep' }).click();
  await expect(button(inspector(page), 'Add to plan')).toBeDisabled();
});

test(
  'Large Files plans the files that were checked, whatever the filter shows',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await app.open({ files });
    await app.scan();
    await goTo(page, 'Explore', 'Large Files');
    await expect(text(page, /No files of 100.MB or more/)).toBeVisible();
    const choose = async (filter, name) => {
      await button(page, filter).click();
      await page.getByRole('radio', { name }).click();
    };
    const row = (name) => page.getByRole('checkbox', { name });
    const planned = async () => (await app.api.plan.items.query({})).items.map(({ name }) => name);

    await choose(/^Large-file threshold/, /^10.MB/);
    await row('site.zip').click();
    await row('disk.iso').click({ modifiers: ['Shift'] });
    await expect.poll(planned).toEqual(['site.zip', 'coast.mp4', 'disk.iso']);

    await choose(/^Kind/, 'Videos');
    await choose(/^Age/, '1+ year');
    await expect(text(page, /Hidden by the filter: 3 files · 38.MB/)).toBeVisible();
    await expect(row('Select all')).toBeChecked();
    await row('Select all').click();
    await expect(text(page, /^Remove 2 items · 24.MB · 2.medium risk$/)).toBeVisible();
    expect(await planned()).toEqual(['site.zip', 'disk.iso']);
  },
);
