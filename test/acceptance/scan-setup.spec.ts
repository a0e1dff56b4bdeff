import { chmodSync } from 'node:fs';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, text } from './support/steps';

test('a typed path is completed by keyboard, explained when wrong, and scanned on Start @desktop', async ({
  app,
  page,
}) => {
  await app.open({ files: { 'My Projects/a.txt': 'a', 'notes.txt': 'b' } });
  await button(page, 'Add a location and scan').press('Enter');
  const setup = dialog(page, 'Scan Setup');
  const field = setup.getByRole('textbox', { name: 'Folder path' });

  await button(setup, 'Start').click();
  await expect(setup.getByRole('alert')).toContainText('There is nothing to scan');

  await field.fill('~/notes.txt');
  await expect(setup).not.toContainText('There is nothing to scan');
  await button(setup, 'Start').click();
  await expect(setup.getByRole('alert')).toHaveText('~/notes.txt: This is a file, not a folder.');

  await field.fill('~/my');
  await expect(button(setup, '~/My Projects')).toBeVisible();
  await field.press('ArrowDown');
  await field.press('Enter');
  await expect(field).toHaveValue(`${app.path('My Projects')}/`);
  await button(setup, 'Start').press('Enter');
  await expect(text(page, /1 file · Completed/)).toBeVisible();
});

test('a blocked path says what would help, can be excluded and taken back, and is read once it opens @phone', async ({
  app,
  page,
}) => {
  await app.open({ files: { 'work/closed/a.txt': 'a', 'work/b.txt': 'b' } });
  chmodSync(app.path('work/closed'), 0);
  await app.scan('work');
  await goTo(page, 'Settings');
  await button(page, 'Permissions, 1 task').click();

  await button(page, 'Grant access').click();
  const remedy = dialog(page, 'This folder is still closed');
  await expect(text(remedy, 'Its owner or an administrator')).toBeVisible();
  await button(remedy, 'Exclude from target').click();
  await expect(text(page, 'Nothing is blocked')).toBeVisible();

  await button(page, 'Include again, ~/work/closed').click();
  await expect(button(page, 'Grant access')).toBeVisible();
  chmodSync(app.path('work/closed'), 0o755);
  await button(page, 'Grant access').click();
  await goTo(page, 'Overview');
  await expect(text(page, /2 files · Completed/)).toBeVisible();
});
