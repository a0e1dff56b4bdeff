import { expect, test } from './support/fixture';
import { button, goTo, text } from './support/steps';

test(
  'a window needs the link once, and finds the next launch by itself',
  { tag: '@desktop' },
  async ({ app, page, context }) => {
    await app.open();
    const { origin, port } = new URL(app.link);
    await goTo(page, 'Settings');
    await expect(page).toHaveURL(/\/settings/);
    await page.reload();
    await expect(button(page, /^Permissions/)).toBeVisible();
    expect(page.url()).toBe(`${origin}/settings`);
    expect(await context.cookies()).toEqual([]);

    await app.quit();
    await expect(text(page, 'Mac Storage Cleaner is not running')).toBeVisible();
    await app.start({ variables: { MSC_PORT: port } });
    await expect(text(page, 'The link is in the terminal')).toBeVisible();

    await (await context.newPage()).goto(app.link);
    await expect(button(page, /^Permissions/)).toBeVisible();
  },
);

test(
  'a reload drops the token from the address, and nothing else',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await app.start({ files: { 'Work/a.bin': 5000 } });
    await app.scan();
    const [{ id }] = await app.api.reports.list.query();
    const { origin, search } = new URL(app.link);
    await page.goto(`${origin}/reports/report${search}&id=${id}`);
    await expect(page).toHaveURL(`${origin}/reports/report?id=${id}`);
    await page.reload();
    await expect(text(page, 'Top folders')).toBeVisible();
  },
);
