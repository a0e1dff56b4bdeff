import { chmodSync, readdirSync } from 'node:fs';
import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, reviewPlan, text } from './support/steps';

const content = Buffer.alloc(5 * MB, 'the same film');

test('two identical 5 MB files are one group with 2 files and 5 MB wasted, and one always stays', async ({
  app,
  page,
}) => {
  const files = {
    'Movies/film.mov': { content, daysOld: 90 },
    'Downloads/film.mov': { content, daysOld: 30 },
  };
  await app.open({ files, tier: 'core', staged: ['heldCountdown'] });
  await goTo(page, 'Explore', 'Duplicates');
  await expect(text(page, 'Not scanned yet')).toBeVisible();

  await app.scan();
  const group = button(page, /^film\.mov, 2 files, 5\sMB each, 5\sMB wasted/);
  await expect(group).toBeVisible();
  await expect(text(page, /^1 group · 1 extra copy · 5\sMB wasted$/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Keeper, ~/Movies/film.mov' })).toBeChecked();

  // The keeper has no checkbox, and a marked copy that becomes the keeper is no longer marked.
  const mark = page.getByRole('checkbox');
  await mark.click();
  await expect(mark).toBeChecked();
  await page.getByRole('radio', { name: /^Keep instead/ }).click();
  await expect(mark).toHaveAccessibleName(/^~\/Movies/);
  await expect(button(page, /^Review plan/)).toBeHidden();

  await button(page, /^Keeper of each group/).click();
  await text(page, 'Keep in a folder…').click();
  await button(dialog(page, 'Keep the copies in a folder'), '~/Movies, 1 group').click();
  await expect(mark).toHaveAccessibleName(/^~\/Downloads/);
  await button(page, 'Mark all extra copies').click();
  await expect(text(page, '1 low-risk copy marked')).toBeVisible();

  const plan = await reviewPlan(page);
  await button(plan, 'Preview Removal').click();
  await expect(button(page, 'Back to the plan')).toBeVisible();
  await expect(text(page, 'An identical copy stays at ~/Movies/film.mov')).toBeVisible();
  await button(page, /^Run/).click();
  await expect(text(page, 'No duplicates found')).toBeVisible();
  expect([app.has('Movies/film.mov'), app.has('Downloads/film.mov')]).toEqual([true, false]);
  await button(page, 'Undo').click();
  await expect(group).toBeVisible();
  expect(app.has('Downloads/film.mov')).toBe(true);
});

test('a folder that holds every copy says why it stays, and offers the rest of itself', async ({
  app,
  page,
}) => {
  const files = {
    'backup/film.mov': { content, daysOld: 200 },
    'backup/film copy.mov': content,
    'backup/notes/todo.txt': 'tidy up',
    'backup/dump.sql': MB,
  };
  await app.open({ files, tier: 'core' });
  await app.scan();
  const { items } = await app.api.explore.find.query({ text: 'backup' });
  await app.api.plan.add.mutate({ nodeIds: [items[0].id] });
  const plan = await reviewPlan(page);
  await expect(text(plan, /^Without this folder, no copy of film\.mov would be left/)).toBeVisible();
  await button(plan, 'Keep one copy, plan the rest').click();
  await expect(text(plan, /^Remove 3 items/)).toBeVisible();
  await button(plan, /^Run/).click();
  await expect(text(page, 'Item 1 of 1')).toBeVisible();
  await button(page, 'Confirm removal').click();
  await expect(dialog(page, 'Guided Preflight')).toBeHidden();
  await button(plan, /^Run/).click();
  await expect.poll(() => readdirSync(app.path('backup'))).toEqual(['film.mov']);
});

test(
  'an empty list names the locations that are blocked, and the files that were not compared',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await app.open({ files: { 'a.mov': content, 'b.mov': content, 'closed/c.mov': content } });
    for (const name of ['b.mov', 'closed']) chmodSync(app.path(name), 0);
    await app.scan();
    await goTo(page, 'Explore', 'Duplicates');
    await expect(text(page, 'Locations blocked')).toBeVisible();
    await button(page, '1 file not compared').click();
    await expect(dialog(page, 'Not compared')).toContainText('~/b.movNo permission to read it');
  },
);
