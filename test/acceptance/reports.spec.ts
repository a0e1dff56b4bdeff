import { readFileSync, rmSync } from 'node:fs';
import { MB, writeFiles } from '../support/folder';
import { freePort } from '../support/free-port';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, text } from './support/steps';

test('Compare is locked on Core, and shows the change per category after an upgrade', async ({
  app,
  page,
}) => {
  await app.open({ tier: 'core', files: { 'Movies/old.mov': 3 * MB, 'Notes/a.txt': 'text' } });
  await goTo(page, 'Reports', 'Compare');
  await expect(text(page, 'Compare is locked')).toBeVisible();
  await app.scan();
  rmSync(app.path('Movies/old.mov'));
  writeFiles(app.home, { '.npm/_cacache/blob': 8 * MB });
  await app.scan();

  await button(page, 'Unlock Compare').click();
  await button(page, /^Buy Developer/).click();
  await page.getByRole('textbox', { name: /mail/i }).fill('buyer@example.org');
  await button(page, /^Pay /).click();
  await expect(text(page, '5 MB more in use')).toBeVisible();
  await expect(text(page, /^Developer.*\+8\sMB$/)).toBeVisible();
  await expect(text(page, /^Media.*−3\sMB$/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(`"${app.path('.npm')}"`);

  await goTo(page, 'Reports', 'Saved Reports');
  await button(page, /^3\sMB, /).click();
  await button(page, 'Open snapshot').click();
  await expect(text(page, 'An older snapshot, read-only')).toBeVisible();
  await expect(text(page, 'old.mov')).toBeVisible();
});

test('the endpoint refuses DELETE, and answers GET without contents', async ({ app, page }) => {
  const port = await freePort();
  await app.open({ files: { 'letter.txt': 'the words inside' } });
  await app.scan();
  await goTo(page, 'Settings');
  await button(page, 'Port, 47800').click();
  await page.getByRole('textbox', { name: 'Port' }).fill(String(port));
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Local endpoint' }).click();
  await expect(text(page, `Read-only, at 127.0.0.1:${port}`)).toBeVisible();

  const url = `http://127.0.0.1:${port}/children?path=${app.home}`;
  expect((await fetch(url, { method: 'DELETE' })).status).toBe(405);
  const reply = await (await fetch(url)).json();
  expect(reply.items).toMatchObject([{ path: app.path('letter.txt') }]);
  expect(JSON.stringify(reply)).not.toContain('words inside');
});

test(
  'Overview says what grew and what was not scanned, and drafts a plan for an amount',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await app.open({ files: { '.npm/_cacache/blob': 2 * MB } });
    await app.scan();
    writeFiles(app.home, { '.gradle/caches/new.jar': { content: 6 * MB, daysOld: 0 } });
    await app.scan();
    await expect(button(page, /^~\/.gradle\/caches, \+6\sMB/)).toBeVisible();

    await button(page, /^Not scanned/).click();
    await expect(text(page, 'Folders outside your locations')).toBeVisible();
    await page.keyboard.press('Escape');

    await expect(button(page, 'Recently used build data')).toBeVisible();
    await page.getByRole('textbox', { name: 'I need' }).fill('0,001');
    await expect(text(page, 'Low-risk items alone cover it')).toBeVisible();
    await button(page, 'Suggest a plan').click();
    await expect(text(dialog(page, 'Removal Plan'), 'Remove 1 item · 2 MB')).toBeVisible();
    expect(app.has('.npm/_cacache/blob')).toBe(true);
  },
);
