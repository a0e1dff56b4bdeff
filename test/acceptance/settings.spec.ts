import { COLORS } from '../../src/ui/design/tokens';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, text } from './support/steps';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

test('theme and language apply at once, and Arabic mirrors the window @desktop', async ({ app, page }) => {
  await app.open();
  await goTo(page, 'Settings');
  const sidebar = page.getByRole('navigation');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(sidebar).toHaveCSS('background-color', rgb(COLORS.dark.sidebar));
  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(sidebar).toHaveCSS('background-color', rgb(COLORS.light.sidebar));

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  await expect.poll(async () => (await sidebar.boundingBox()).x).toBeGreaterThan(1000);
});

test('a sheet holds the focus, explains bad input, and gives the focus back', async ({ app, page }) => {
  await app.open();
  await goTo(page, 'Settings');
  const sheet = dialog(page, 'Local endpoint');

  await button(page, /^Port/).press('Enter');
  await sheet.getByRole('textbox').fill('80');
  await page.keyboard.press('Enter');
  await expect(text(sheet, 'from 1024 to 65535')).toBeVisible();
  for (let presses = 0; presses < 4; presses++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Port, 47800')).toBeFocused();

  await page.keyboard.press('Enter');
  await sheet.getByRole('textbox').fill(' 48,000 ');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Port, 48000')).toBeFocused();
  await expect(sheet).toBeHidden();
});

test('pages have addresses, with Back, Forward and a shortcut for each section @desktop', async ({
  app,
  page,
}) => {
  const heading = page.getByRole('heading', { level: 1 });
  await app.open();
  for (const name of ['Dev Cleanup', 'Caches', 'Dev Cleanup']) await goTo(page, 'Clean', name);
  await page.keyboard.press('ControlOrMeta+5');
  await expect(page).toHaveURL(/\/settings$/);

  await page.goBack();
  await expect(heading).toHaveText('Dev Cleanup');
  await page.goBack();
  await expect(heading).toHaveText('Caches');
  await page.goForward();
  await expect(heading).toHaveText('Dev Cleanup');
  await page.reload();
  await expect(heading).toHaveText('Dev Cleanup');
});
