import { writeFileSync } from 'node:fs';
import { expect, test } from './support/fixture';
import { button, goTo, text } from './support/steps';

test(
  'after damage to its database the app says so, and goes on to plan the known caches',
  { tag: '@phone' },
  async ({ app, page }) => {
    await app.start({ files: { '.cache/fontconfig/a': 300_000, '.cache/thesis/a': 200_000 } });
    await app.quit();
    writeFileSync(app.path('../data/cleaner.sqlite'), 'no database');
    await app.open();
    const notice = text(page, 'This app’s own records were damaged');
    await expect(notice).toBeVisible();
    await button(page, 'Dismiss').click();
    await expect(notice).toBeHidden();

    await app.scan();
    await goTo(page, 'Clean', 'Caches');
    await button(page, 'Add all low risk to plan').click();
    await expect(button(page, 'Take low risk out of plan')).toBeVisible();
    expect((await app.api.plan.items.query({})).items).toMatchObject([{ name: 'fontconfig' }]);
  },
);
