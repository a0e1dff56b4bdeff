import { MB } from '../support/folder';
import { expect } from './support/fixture';
import { test } from './support/production';
import { button, dialog, goTo, reviewPlan } from './support/steps';

const EMAIL = 'buyer@example.org';

const sheet = (page) => page.getByRole('dialog').last();
const press = (within, name) => button(within, name).click();
const type = (page, name, text) => sheet(page).getByRole('textbox', { name }).fill(text);

async function openSettings(page, link) {
  await page.goto(link);
  await goTo(page, 'Settings');
}

async function pay(page, price) {
  await type(page, 'E-mail address', ' Buyer@Example.org ');
  await press(sheet(page), `Pay ${price}`);
}

test('offline, Buy shows "Needs connection" and the tier is unchanged', async ({ app, page }) => {
  await app.open({ tier: 'core', offline: true });
  await openSettings(page, app.link);
  await press(page, 'Core tier, Upgrade');
  await press(sheet(page), /^Buy Developer/);

  await expect(sheet(page).getByRole('alert')).toHaveText('Needs connection');
  expect((await app.api.billing.entitlement.query()).tier).toBe('core');
});

test('the Paywall says what each tier would reclaim, and a buyer is back at the plan', async ({
  app,
  page,
}) => {
  await app.open({
    files: { '.npm/_cacache/a': 30 * MB, '.cache/viewer/a': 10 * MB },
    staged: ['heldCountdown'],
  });
  await app.scan();
  await goTo(page, 'Clean', 'Dev Cleanup');
  await press(page, /^Add all low risk/);
  const plan = await reviewPlan(page);
  await press(plan, /^Run/);

  const paywall = dialog(page, 'Unlock cleanup');
  await expect(paywall).toContainText('Running this plan needs Developer.');
  await expect(paywall.getByRole('radio', { name: /^Core/ })).toBeDisabled();
  await expect(paywall.getByRole('radio', { name: /^Developer/ })).toContainText('Could reclaim 40 MB');
  await press(paywall, 'Buy Developer · $29.99');
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeFocused();
  await page.keyboard.type('buyer@example\n');
  await expect(sheet(page).getByRole('alert')).toContainText('Enter a whole address');
  await page.keyboard.type('.org\n');

  await expect(page.getByText('Pay once. Keep it.')).toBeHidden();
  await expect(plan).toContainText('Remove 1 item · 30 MB');
  expect(app.has('.npm/_cacache/a')).toBe(true);
  await press(plan, 'Run');
  await expect(button(page, 'Undo')).toBeVisible();
});

test('a production build buys, upgrades, restores on a second install and fills a family @desktop', async ({
  shop,
  page,
}) => {
  test.slow();
  const [first, second, ...relatives] = await Promise.all(Array.from({ length: 6 }, shop.install));
  const alert = sheet(page).getByRole('alert');

  await test.step('a decline shows its reason, and the next try buys Core', async () => {
    shop.verdicts.push([402, { status: 'declined', reason: 'The card has expired.' }]);
    await openSettings(page, first);
    await press(page, 'Free tier, Upgrade');
    await press(sheet(page), 'Buy Core · $14.99');
    await pay(page, '$14.99');
    await expect(alert).toHaveText('The payment was declined: The card has expired.');
    await press(sheet(page), 'Back');
    await press(sheet(page), 'Buy Core · $14.99');
    await pay(page, '$14.99');
  });

  await test.step('an upgrade costs the difference, and can be retried after an outage', async () => {
    await press(page, 'Core tier, Upgrade');
    await press(sheet(page), 'Buy Developer · $15.00');
    shop.verdicts.push([502, 'Bad gateway']);
    await pay(page, '$15.00');
    await press(sheet(page), 'Retry');
    await expect(page.getByText('Developer tier')).toBeVisible();
    expect(shop.charges.at(-1)).toEqual(shop.charges.at(-2));
  });

  await test.step('a second install restores with the mailed code', async () => {
    await openSettings(page, second);
    await press(page, 'Restore purchase');
    await type(page, 'E-mail address', EMAIL.toUpperCase());
    await press(sheet(page), 'Send code');
    const { code } = await shop.inbox.take(EMAIL);
    await type(page, 'Restore code', code.toLowerCase().replaceAll('-', ' '));
    await press(sheet(page), 'Restore');
    await expect(page.getByText('Developer tier')).toBeVisible();
  });

  await test.step('four relatives fill the family', async () => {
    await press(page, /^Family/);
    const shown = sheet(page).getByText(/^\w{4}-\w{4}-\w{4}$/);
    const codes = [];
    while (codes.length < relatives.length) {
      await press(sheet(page), 'Invite');
      await expect(shown).not.toHaveText(codes.at(-1) ?? '');
      codes.push(await shown.textContent());
    }
    for (const [index, link] of relatives.entries()) {
      await openSettings(page, link);
      await press(page, /^Family/);
      await press(sheet(page), 'Join a family');
      await type(page, 'Invitation code', codes[index]);
      await type(page, 'Name of this device', `Tablet ${index + 1}`);
      await press(sheet(page), 'Join');
      await expect(sheet(page)).toContainText(`${index + 3} of 6 installs`);
    }
  });

  await test.step('the buyer removes an install, which then loses the tier', async () => {
    await openSettings(page, first);
    await press(page, /^Family/);
    await expect(sheet(page)).toContainText('6 of 6 installs');
    await expect(sheet(page).getByRole('button', { name: 'Invite' })).toBeHidden();
    await press(sheet(page), 'Remove Tablet 1');
    await press(sheet(page), 'Remove install');
    await expect(sheet(page)).toContainText('5 of 6 installs');

    await openSettings(page, relatives[0]);
    await press(page, 'Family, Shared with you');
    await expect(sheet(page)).toContainText('This install has no purchase');
    await expect(page.getByText('Free tier')).toBeVisible();
  });

  await test.step('the server hears of screens and crashes only once the toggles are on', async () => {
    const events = async () =>
      (await shop.database.query('select event from telemetry')).map(({ event }) => event);
    await openSettings(page, first);
    expect(await events()).toEqual([]);
    for (const name of ['Analytics', 'Diagnostics']) {
      await page.getByRole('switch', { name }).click();
      await expect(page.getByRole('switch', { name })).toBeChecked();
    }
    await goTo(page, 'Overview');
    await expect.poll(events).toMatchObject([{ type: 'screen_view', screen: 'overview' }]);
    await page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new TypeError('taxes.pdf') })));
    await expect
      .poll(events)
      .toContainEqual(expect.objectContaining({ source: 'screen', errorName: 'TypeError' }));
  });
});
