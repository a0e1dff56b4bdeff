import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { standInDesktop } from './support/stand-in-desktop';
import { button, dialog, goTo, reviewPlan, text } from './support/steps';

const FILM = 'Trips & more/Café de Flore.mov';
const files = { [FILM]: 14 * MB, 'Work/site.zip': 13 * MB, 'Work/disk.iso': 11 * MB };

const inspector = (page) => page.getByRole('region', { name: 'Inspector' });
const planned = async (app) => (await app.api.plan.items.query({})).items.map(({ name }) => name);

async function inspectFilm(app, page, options) {
  await app.open({ files, ...options });
  await app.scan();
  await goTo(page, 'Explore', 'Disk Map');
  await button(page, /^Café de Flore.mov, 14/).click();
  await expect(inspector(page).getByRole('heading')).toHaveText('Café de Flore.mov');
}

async function choose(page, name) {
  await button(inspector(page), /^More for/).click();
  await page.getByRole('menuitem', { name }).click();
  await expect(page.getByRole('menu')).toBeHidden();
}

test.describe('on a desktop', { tag: '@desktop' }, () => {
  test('the map answers the pointer, Copy path, Command Backspace and Escape', async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await inspectFilm(app, page);
    const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await button(inspector(page), 'Copy path').click();
    await expect.poll(clipboard).toBe(app.path(FILM));

    const details = text(page, /^13.MB · Other$/);
    await button(page, /^site.zip, 13/).hover();
    await expect(details).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(details).toBeHidden();
    await expect(inspector(page).getByRole('heading')).toHaveText('Home');

    await button(page, /^site.zip, 13/).click();
    await expect(inspector(page).getByRole('heading')).toHaveText('site.zip');
    await choose(page, 'Copy path');
    await expect.poll(clipboard).toBe(app.path('Work/site.zip'));

    await page.keyboard.press('ControlOrMeta+Backspace');
    await expect(button(inspector(page), 'Take out of plan')).toBeVisible();
    expect(await planned(app)).toEqual(['site.zip']);
    await page.keyboard.press('ControlOrMeta+Backspace');
    await expect.poll(() => planned(app)).toEqual([]);

    // Escape closes only the menu, and the selection under it stays.
    await button(inspector(page), /^More for/).click();
    await expect(dialog(page, 'site.zip')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(button(inspector(page), 'More for site.zip')).toBeFocused();
  });

  test('on Linux, Reveal opens the folder and never the file', async ({ app, page }) => {
    test.skip(process.platform !== 'linux', 'It goes through xdg-open.');
    const { variables, calls } = standInDesktop(app);
    await inspectFilm(app, page, { variables });
    await button(inspector(page), 'Reveal').click();
    await expect.poll(calls).toEqual([['exo-open', `file://${app.home}/Trips%20%26%20more/`]]);
    await button(inspector(page), /^More for/).click();
    await expect(page.getByRole('menuitem')).toHaveText(['Reveal', 'Copy path', 'Always keep']);
  });

  test('on a Mac, Reveal, Quick Look and Full Disk Access call the system', async ({ app, page }) => {
    const { variables, calls } = standInDesktop(app);
    await inspectFilm(app, page, { variables, staged: ['mac'] });
    const expected = [];
    const expectCall = (...words) => expected.push(words) && expect.poll(calls).toEqual(expected);

    await choose(page, 'Reveal');
    await expectCall('open', '-R', app.path(FILM));
    await choose(page, 'Quick Look');
    await expectCall('qlmanage', '-p', app.path(FILM));
    await page.keyboard.press('ControlOrMeta+y');
    await expectCall('qlmanage', '-p', app.path(FILM));

    await goTo(page, 'Settings');
    await button(page, /^Permissions/).click();
    await button(page, 'Open System Settings').click();
    await expectCall('open', 'x-apple.systempreferences:com.apple.preference.security?Privacy_AllFiles');
  });

  test('in Large Files, Command A checks all, and Shift with Space a range', async ({ app, page }) => {
    await app.open({ files });
    await app.api.settings.update.mutate({ largeThresholdBytes: 10 * MB });
    await app.scan();
    await goTo(page, 'Explore', 'Large Files');
    const row = (name) => page.getByRole('checkbox', { name });
    await expect(row('Select all')).toBeEnabled();

    await page.keyboard.press('ControlOrMeta+a');
    await expect(row('Select all')).toBeChecked();
    expect(await page.evaluate(() => String(getSelection()))).toBe('');

    // In a field, the same keys select its text.
    await page.keyboard.press('/');
    const field = dialog(page, 'Find').getByRole('textbox');
    await field.fill('site');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type('x');
    await expect(field).toHaveValue('x');
    expect(await planned(app)).toHaveLength(3);
    await page.keyboard.press('Escape');
    await expect(field).toBeHidden();

    await page.keyboard.press('ControlOrMeta+a');
    await expect(row('site.zip')).not.toBeChecked();
    await row('disk.iso').press('Space');
    await row('Café').press('Shift+Space');
    await expect.poll(() => planned(app)).toEqual(['Café de Flore.mov', 'site.zip', 'disk.iso']);
  });

  test('Command Z undoes a run, from any page', async ({ app, page }) => {
    await app.open({ files: { '.cache/fontconfig/a': MB }, tier: 'core', staged: ['heldCountdown'] });
    await app.scan();
    await goTo(page, 'Clean', 'Caches');
    await button(page, 'Add all low risk to plan').click();
    await goTo(page, 'Settings');
    await button(await reviewPlan(page), 'Run').click();
    await expect(text(page, 'left to undo')).toBeVisible();
    expect(app.has('.cache/fontconfig/a')).toBe(false);
    await page.keyboard.press('ControlOrMeta+z');
    await expect.poll(async () => (await app.api.runs.history.query({})).items[0].state).toBe('undone');
    expect(app.has('.cache/fontconfig/a')).toBe(true);
  });

  test.describe('with a Mac’s keyboard', () => {
    test.use({ userAgent: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/140.0.0.0' });

    test('shortcuts take Command, in any layout and with Caps Lock', async ({ app, page, context }) => {
      await app.open();
      await expect(button(page, 'Add a location and scan')).toBeVisible();
      const browser = await context.newCDPSession(page);
      const [CONTROL, COMMAND] = [2, 4];
      const press = (modifiers, key, code) =>
        browser.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', modifiers, key, code });

      await press(CONTROL, 'f', 'KeyF');
      // French has its digits under Shift.
      await press(COMMAND, '(', 'Digit5');
      await expect(page).toHaveTitle(/^Settings/);
      // Russian, Caps Lock and Dvorak.
      for (const [key, code] of Object.entries({ а: 'KeyF', F: 'KeyF', f: 'KeyY' })) {
        await expect(dialog(page, 'Find')).toBeHidden();
        await press(COMMAND, key, code);
        await button(dialog(page, 'Find'), 'Close').click();
      }
    });
  });
});
