import axe from 'axe-core';
import { writeFileSync } from 'node:fs';
import { expect, test } from './support/fixture';
import { guideFor } from './support/guide';
import { illegibleText } from './support/legibility';
import { button, dialog, goTo, text } from './support/steps';
import { TOURS } from './tours';
import { removal } from './tours/removal';
import { sampleHome } from './tours/sample-home';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const language = process.env.TOUR_LANGUAGE ?? 'en';
const width = process.env.TOUR_WIDTH;
const height = Number(process.env.TOUR_HEIGHT ?? 740);
const pictures = process.env.TOUR_PICTURES;

/** What lies under a sheet has had a stop of its own. */
const topLayer = (page) => page.locator('html, [aria-modal]').last();

async function violations(page, runOnly) {
  const found = await topLayer(page).evaluate(
    async (layer, options) => (await window.axe.run(layer, options)).violations,
    {
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
    },
  );
  return found.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

async function doubleText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Takes a tour, and at each stop looks for text that cannot be read before it calls `check`. */
async function take(tour, { app, page, view }, check) {
  const guide = await guideFor({ app, page, language }, async (stop) => {
    if (pictures) await page.screenshot({ path: `${pictures}/${view}/${stop}.png` });
    await expect.soft.poll(() => page.evaluate(illegibleText), { message: stop, timeout: 5000 }).toEqual([]);
    if (pictures) writeFileSync(`${pictures}/${view}/${stop}.yml`, await topLayer(page).ariaSnapshot());
    await check?.(stop);
  });
  for (const leg of tour) await leg(guide);
}

for (const [name, tour] of Object.entries(TOURS))
  test.describe(`the tour of ${name}`, () => {
    test.use({ locale: language });
    if (width) test.use({ viewport: { width: Number(width), height } });
    test.describe.configure({ timeout: 300_000 });

    test('meets WCAG 2.2 AA in both themes, and disguises no name', async ({ app, page }, { project }) => {
      const themes = ['light', 'dark'];
      await page.addInitScript(axe.source);
      await take(tour, { app, page, view: project.name }, async (stop) => {
        expect.soft((await page.content()).includes('\u202E'), stop).toBe(false);
        expect.soft(await violations(page, WCAG_22_AA), `${stop}, ${themes[0]}`).toEqual([]);

        // A theme changes nothing but colours.
        const [colorScheme] = themes.reverse();
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        expect.soft(await violations(page, ['color-contrast']), `${stop}, ${colorScheme}`).toEqual([]);
      });
    });

    test('can be read with text at 200%', { tag: '@phone' }, async ({ app, page }) => {
      await doubleText(page);
      await take(tour, { app, page, view: 'large text' });
    });

    // These have the lists and the bars.
    if (tour === sampleHome || tour === removal)
      test('can be read in a window at 200% zoom', { tag: '@desktop' }, async ({ app, page }) => {
        await page.setViewportSize({ width: 640, height: 400 });
        await take(tour, { app, page, view: 'zoomed' });
      });
  });

test(
  'text at 200% doubles the page, the tab bar and the plan bar',
  { tag: '@phone' },
  async ({ app, page }) => {
    await doubleText(page);
    await app.open({ files: { '.cache/fontconfig/a': 300_000 } });
    await app.scan();
    await goTo(page, 'Clean', 'Caches');
    await button(page, 'Add all low risk to plan').click();
    await expect(text(page, 'Take low risk out of plan')).toHaveCSS('font-size', '30px');
    await expect(text(button(page, /^Review plan/), 'Remove 1 item')).toHaveCSS('font-size', '30px');
    await expect(text(page.getByRole('navigation'), 'Settings')).toHaveCSS('font-size', '22px');
  },
);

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
    await expect(dialog(page, 'Scan Setup')).toBeHidden();
  }
});
