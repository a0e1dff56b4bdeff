import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog } from './support/steps';

const MOST_TABS = 40;

/** Tabs on until the control has the focus, which has to show. */
async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < MOST_TABS && !(await control.evaluate((self) => self.matches(':focus'))); tabs++)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'auto');
}

/** Runs in the page, and notes what a screen reader would say by itself. */
function listen() {
  window.heard = new Set();
  new MutationObserver(() =>
    document.querySelectorAll('[role=status]').forEach((region) => window.heard.add(region.textContent)),
  ).observe(document, { subtree: true, childList: true, characterData: true });
}

test('the whole job works by keyboard alone, and is announced', async ({ app, page }) => {
  const { keyboard } = page;
  const use = (control, key = 'Enter') => tabTo(control).then(() => keyboard.press(key));
  const hear = (words) => expect.poll(() => page.evaluate(() => [...window.heard].join('\n'))).toMatch(words);
  await page.addInitScript(listen);
  await app.open({
    files: { 'Work/old.zip': 11 * MB, 'Work/notes.txt': 'notes' },
    tier: 'core',
    staged: ['heldCountdown'],
  });
  await app.api.settings.update.mutate({ largeThresholdBytes: 10 * MB });

  await use(button(page, 'Add a location and scan'));
  const setup = dialog(page, 'Scan Setup');
  await tabTo(setup.getByRole('textbox', { name: 'Folder path' }));
  await keyboard.type('~/Work\n');
  await expect(setup.getByRole('switch', { name: 'Scan Work' })).toBeChecked();
  await use(button(setup, 'Start'));
  await hear(/Scan at \d+%[^]*The scan has ended. Status: Completed/);

  await keyboard.press('ControlOrMeta+2');
  await expect(page.getByRole('group', { name: 'Map of Work' })).toBeFocused();
  await use(page.getByLabel('Large Files', { exact: true }));
  await expect(page.getByRole('group', { name: 'Large Files' })).toBeFocused();
  await use(page.getByRole('checkbox', { name: /^old.zip/ }), 'Space');
  await hear(/Removal Plan · Remove 1 item · 11.MB/);

  const plan = dialog(page, 'Removal Plan');
  await use(button(page, /^Review plan/));
  await expect(button(plan, 'Guided Preflight')).toHaveAccessibleDescription(/1 to review/);
  await use(button(plan, 'Dry Run'));
  await hear(/Dry Run passed: this plan would free 11.MB/);
  await keyboard.press('Escape');
  await expect(button(page, /^Review plan/)).toBeFocused();

  await keyboard.press('Enter');
  await use(button(plan, 'Run'));
  await expect(page.getByRole('group', { name: /^old.zip, 11.MB, Medium risk/ })).toBeFocused();
  await hear(/Item 1 of 1/);
  await use(button(page, 'Confirm removal'));
  await expect(button(plan, 'Run')).toBeFocused();
  await keyboard.press('Enter');
  await hear(/1 item moved to app trash · 11.MB · \d+ seconds? left to undo/);
  expect(app.has('Work/old.zip')).toBe(false);

  await use(button(page, 'Undo'));
  await hear(/Undone/);
  expect(app.has('Work/old.zip')).toBe(true);
});
