import axe from 'axe-core';
import { expect, test } from './support/fixture';
import { illegibleText } from './support/legibility';
import { button, dialog, text } from './support/steps';
import { tour } from './support/tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const language = process.env.TOUR_LANGUAGE ?? 'en';
const width = process.env.TOUR_WIDTH;
const pictures = process.env.TOUR_PICTURES;

/** What lies under a sheet has had a stop of its own. */
async function violations(page, runOnly) {
  const found = await page
    .locator('html, [aria-modal]')
    .last()
    .evaluate(async (layer, options) => (await window.axe.run(layer, options)).violations, {
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
    });
  return found.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

async function expectLegible(page, stop) {
  const { project, title } = test.info();
  if (pictures) await page.screenshot({ path: `${pictures}/${project.name} ${title}/${stop}.png` });
  await expect.soft.poll(() => page.evaluate(illegibleText), { message: stop, timeout: 5000 }).toEqual([]);
}

test.describe('every screen and sheet', () => {
  test.use({ locale: language, reducedMotion: 'reduce' });
  if (width) test.use({ viewport: { width: Number(width), height: 740 } });
  test.describe.configure({ timeout: 600_000 });

  test('meets WCAG 2.2 AA in both themes, and disguises no name', async ({ app, page }) => {
    const themes = ['light', 'dark'];
    await page.addInitScript(axe.source);
    await tour({ app, page, language }, async (stop) => {
      await expectLegible(page, stop);
      expect.soft((await page.content()).includes('\u202E'), stop).toBe(false);
      expect.soft(await violations(page, WCAG_22_AA), `${stop}, ${themes[0]}`).toEqual([]);

      // A theme changes nothing but colours.
      const [colorScheme] = themes.reverse();
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      expect.soft(await violations(page, ['color-contrast']), `${stop}, ${colorScheme}`).toEqual([]);
    });
  });

  test('can be read with text at 200%', { tag: '@phone' }, async ({ app, page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await tour({ app, page, language }, (stop) => expectLegible(page, stop));
    await expect(text(page, /^Library$/)).toHaveCSS('font-size', '30px');
  });
});

test('a sheet slides in, unless motion is reduced', { tag: '@phone' }, async ({ app, page }) => {
  await app.open();
  for (const [reducedMotion, moves] of [
    ['no-preference', true],
    ['reduce', false],
  ]) {
    await page.emulateMedia({ reducedMotion });
    const places = await page.evaluateHandle(() => {
      const seen = new Set();
      new MutationObserver(() => {
        const panel = document.querySelector('[aria-modal] [style*=translateY]');
        if (panel) seen.add(panel.style.transform);
      }).observe(document, { subtree: true, childList: true, attributes: true });
      return seen;
    });
    await button(page, 'Add a location and scan').click();
    await expect.poll(() => places.evaluate((seen) => seen.has('translateY(0px)'))).toBe(true);
    expect(await places.evaluate((seen) => seen.size > 1)).toBe(moves);
    await button(dialog(page, 'Scan Setup'), 'Close').click();
  }
});
