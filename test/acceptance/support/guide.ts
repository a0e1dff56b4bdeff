import { expect } from '@playwright/test';
import { button, goTo, text } from './steps';
import { wordingOf } from './wording';

/** Left as it is, this would read as "invoicepiz.pdf". */
export const DISGUISED_NAME = 'invoice\u202Efdp.zip';

/** The steps that a tour takes in any language. Each stop calls `look` with its name. */
export async function guideFor({ app, page, language }, look) {
  const { t, start } = await wordingOf(language);
  const sheet = page.getByRole('dialog').last();
  const guide = {
    app,
    page,
    sheet,
    t,
    start,
    look,
    /** An English message, where the page shows it. */
    words: (english, scope = page) => text(scope, t(english)),
    go: (section, name = section) => goTo(page, t(section), t(name), t('Sections')),
    press: (name, scope = page) => button(scope, name).first().click(),
    openPlan: () =>
      button(page, t('Review plan'))
        .or(button(page, start('Review plan: {summary}')))
        .click(),
    async stop(name, proof) {
      await expect(proof, name).toBeVisible();
      await expect(page.locator('[aria-busy=true]:visible'), name).toHaveCount(0);
      await look(name);
    },
    /** Opens a sheet or menu, looks at it and at what `inside` leads to, and closes it again. */
    async peek(name, control, inside) {
      const layers = page.locator('[aria-modal]');
      const before = await layers.count();
      await guide.press(control, before > 0 ? sheet : page);
      await guide.stop(name, layers.nth(before).and(sheet));
      await inside?.();
      await page.keyboard.press('Escape');
      await expect(layers).toHaveCount(before);
    },
  };
  return guide;
}
