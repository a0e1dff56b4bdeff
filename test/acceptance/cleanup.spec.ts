import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, reviewPlan, shareOfMap, text } from './support/steps';

const CACHES = {
  'Library/Caches/org.example.viewer/thumbnails.db': 12 * MB,
  'Library/Caches/org.example.player/artwork/1.bin': 8 * MB,
};
const SUMMARY = 'Remove 2 items · 20 MB';
const [CACHE_COLOR, OTHER_COLOR] = ['#5CCFC0', '#4D535E'];

const cachesOnDisk = (app) => Object.keys(CACHES).filter(app.has).length;

async function scanHome(app, tier) {
  await app.start({ tier, staged: ['heldCountdown'], files: { ...CACHES, 'Projects/data.bin': 10 * MB } });
  await app.scan();
}

async function planCaches(page) {
  await goTo(page, 'Clean', 'Caches');
  await button(page, /^Add all low risk to plan/).click();
  await expect(text(page, SUMMARY)).toBeVisible();
}

async function reviewCaches(app, page, tier) {
  await scanHome(app, tier);
  await page.goto(app.link);
  await planCaches(page);
  return reviewPlan(page);
}

test('Run on the Free tier shows the paywall, and deletes nothing', async ({ app, page }) => {
  await button(await reviewCaches(app, page, 'free'), 'Run').click();
  await expect(button(dialog(page, 'Unlock cleanup'), /^Buy Core/)).toBeVisible();
  expect(cachesOnDisk(app)).toBe(2);
});

test('Dry Run shows what would be freed, and deletes nothing', async ({ app, page }) => {
  const plan = await reviewCaches(app, page, 'core');
  await button(plan, 'Dry Run').click();
  await expect(text(plan, 'would free 20 MB')).toBeVisible();
  expect(cachesOnDisk(app)).toBe(2);
});

test('Undo restores the files, and reopening shows the snapshot, the plan and History', async ({
  app,
  page,
}) => {
  await button(await reviewCaches(app, page, 'core'), 'Run').click();
  await expect(text(page, '2 items moved to app trash')).toBeVisible();
  expect(cachesOnDisk(app)).toBe(0);

  await button(page, 'Undo').click();
  await goTo(page, 'Reports', 'History');
  await expect(button(page, /Undone, 2 items put back/)).toBeVisible();
  expect(cachesOnDisk(app)).toBe(2);

  await planCaches(page);
  await app.quit();
  await app.open();
  await expect(button(page, 'Caches, 20 MB')).toBeVisible();
  await expect(text(page, SUMMARY)).toBeVisible();
  await goTo(page, 'Reports', 'History');
  await expect(button(page, /Undone, 2 items put back/)).toBeVisible();
});

test('a run outlasts a reload, and its items leave Disk Map without a rescan', async ({ app, page }) => {
  await scanHome(app, 'core');
  const { snapshot } = await app.api.overview.current.query();
  await page.goto(app.link);
  await goTo(page, 'Explore', 'Disk Map');
  await expect.poll(() => shareOfMap(page, CACHE_COLOR)).toBeGreaterThan(0.5);

  await planCaches(page);
  await button(await reviewPlan(page), 'Run').click();
  const deadline = async () => (await app.api.runs.history.query({})).items[0]?.undoDeadline;
  await expect.poll(deadline, { intervals: [50] }).toBeDefined();
  const firstDeadline = await deadline();
  await page.reload();
  await expect(text(page, 'left to undo')).toBeVisible();
  expect(await deadline()).toBe(firstDeadline);
  // The result then stays in view.
  await page.clock.setFixedTime(Date.now());
  await app.letRunEnd();
  await expect(text(page, '20 MB freed')).toBeVisible();
  expect(cachesOnDisk(app)).toBe(0);

  await goTo(page, 'Explore', 'Disk Map');
  await expect.poll(() => shareOfMap(page, OTHER_COLOR)).toBeGreaterThan(0.7);
  expect(await shareOfMap(page, CACHE_COLOR)).toBe(0);
  await expect(button(page, /^(Library|Caches|org\.example\.\w+),/)).toHaveCount(0);
  expect(await app.api.overview.lastScan.query()).toMatchObject({ id: snapshot.id });
});
