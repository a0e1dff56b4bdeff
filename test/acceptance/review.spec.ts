import { appendFileSync } from 'node:fs';
import { build } from 'plist';
import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, reviewPlan, text } from './support/steps';

const files = { 'Work/a.zip': 3 * MB, 'Work/b.zip': 2 * MB, 'Work/c.zip': MB };

/** Plans the three files, and presses Run before any of them is confirmed. */
async function runUnreviewed(app, page) {
  await app.open({ files, tier: 'core' });
  await app.scan();
  const { items } = await app.api.explore.find.query({ text: '.zip' });
  await app.api.plan.add.mutate({ nodeIds: items.map(({ id }) => id) });
  await button(await reviewPlan(page), 'Run').click();
  return (name) => expect(dialog(page, 'Guided Preflight').getByRole('heading', { name })).toBeVisible();
}

test(
  'Run leads through Guided Preflight, and the receipt tells what was skipped',
  { tag: '@desktop' },
  async ({ app, page }) => {
    const stepFor = await runUnreviewed(app, page);
    for (const [name, key] of Object.entries({
      'a.zip': 'ArrowRight',
      'b.zip': 'ArrowLeft',
      'c.zip': 'ArrowRight',
    })) {
      await stepFor(name);
      await page.keyboard.press(key);
    }
    await expect(dialog(page, 'Guided Preflight')).toBeHidden();
    expect(Object.keys(files).map(app.has)).toEqual([true, true, true]);

    appendFileSync(app.path('Work/c.zip'), 'changed');
    await button(page, 'Run').click();
    await goTo(page, 'Reports', 'History');
    await expect(page.getByRole('main')).toContainText(/4.MBPlanned=3.MBFreed\+1.MBSkipped\+0.MBFailed/);
    await expect(text(page, 'Skipped · Changed since the scan')).toBeVisible();
    expect(Object.keys(files).map(app.has)).toEqual([false, true, true]);

    await button(page, 'Review 1 item again').click();
    await expect(dialog(page, 'Removal Plan')).toContainText(
      /Remove 1 item · 1.MB · 1.high risk.*Not reviewed/,
    );
  },
);

test('a swipe answers a step of Guided Preflight', { tag: '@phone' }, async ({ app, page, context }) => {
  const stepFor = await runUnreviewed(app, page);
  const browser = await context.newCDPSession(page);
  async function swipe(...way) {
    for (const [index, x] of way.entries())
      await browser.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints: [{ x, y: 300 }],
      });
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await stepFor('a.zip');
  await swipe(340, 300, 200, 60);
  await stepFor('b.zip');
  await swipe(60, 100, 200, 340);
  await stepFor('c.zip');
  expect((await app.api.plan.items.query({})).items).toMatchObject([
    { name: 'b.zip', needsReview: false },
    { name: 'c.zip', needsReview: true },
  ]);
});

test(
  'History offers back what an unknown run left in the app trash',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await app.open({ files: { 'Work/.msc-trash-abcdef123456-0-notes.txt': 'notes' } });
    await app.scan();
    await goTo(page, 'Reports', 'History');
    await button(page, 'Put back notes.txt').click();
    await expect(button(page, 'Put back notes.txt')).toBeHidden();
    expect(app.has('Work/notes.txt')).toBe(true);
  },
);

test('a simulator that makes up a shortfall keeps its name to the receipt, and Undo loses no plan @desktop', async ({
  app,
  page,
}) => {
  const device = 'Library/Developer/CoreSimulator/Devices/0A1B2C3D-0000-4000-8000-000000000001';
  const runtime = 'com.apple.CoreSimulator.SimRuntime.iOS-17-5';
  const name = 'iPhone 15 · iOS 17.5';
  await app.open({
    tier: 'developer',
    staged: ['heldCountdown'],
    files: {
      '.npm/_cacache/blob': 2 * MB,
      [`${device}/device.plist`]: build({ name: 'iPhone 15', runtime, state: 1 }),
      [`${device}/data/app.db`]: 9 * MB,
    },
  });
  await app.scan();
  await page.getByRole('textbox', { name: 'I need' }).fill('0.01');
  await expect(text(page, '1 item · 2 MB. Look for the other 8 MB in:')).toBeVisible();
  await button(page, 'Developer · 9 MB').click();
  await page.getByRole('checkbox', { name }).click();

  const plan = await reviewPlan(page);
  await expect(text(plan, name)).toBeVisible();
  await button(plan, 'Run').click();
  await expect(dialog(page, 'Guided Preflight').getByRole('heading', { name })).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await button(plan, 'Run').click();
  await expect(text(page, '1 item moved to app trash')).toBeVisible();
  await button(page, 'Undo').click();

  await goTo(page, 'Reports', 'History');
  await expect(text(page.getByRole('main'), name)).toBeVisible();
  await button(page, 'Review 1 item again').click();
  await expect(plan).toContainText(/Remove 1 item · 9.MB · 1.medium risk.*Not reviewed/);
});
