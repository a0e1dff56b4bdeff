import { expect } from '@playwright/test';
import { MAX_INSTALLS } from '../../../src/model/family';
import { text } from '../support/steps';

const BUY = 'Buy {tierName} · {price}';

async function offline({ app, page, sheet, t, words, go, press, stop }) {
  await app.start({ files: { '.npm/_cacache/a': 900_000, '.cache/viewer/a': 400_000 }, offline: true });
  await app.scan();
  await page.goto(app.link);
  await go('Reports', 'Compare');
  await stop('locked compare', words('Compare is locked'));
  await press(t('Unlock Compare'));
  await press(t(BUY), sheet);
  await stop('paywall, offline', sheet.getByRole('alert'));
  await app.quit();
}

async function refused({ app, page, sheet, t, start, words, go, press, stop, peek }) {
  await app.open({ staged: ['failingShop'] });
  await go('Settings');
  await peek('paywall', start('Free tier'), () =>
    peek('confirm purchase', t(BUY), async () => {
      await sheet.getByRole('textbox').fill('buyer@example.org');
      await page.keyboard.press('Enter');
      await stop('declined', text(sheet, 'The card has expired.'));
    }),
  );
  await press(start('Family'));
  await stop('family out of reach', words('This could not be shown', sheet));
}

async function restored({ app, page, sheet, t, start, words, press, stop, peek }) {
  await press(t('Try again'), sheet);
  await stop('no family', words('This install has no purchase', sheet));
  await peek('join a family', t('Join a family'));
  await page.keyboard.press('Escape');
  await press(t('Restore purchase'));
  await stop('restore', sheet.getByRole('textbox'));
  await press(t('I have a code'), sheet);
  await press(t('Back'), sheet);
  await sheet.getByRole('textbox', { name: t('E-mail address') }).fill('buyer@example.org');
  await press(t('Send code'), sheet);
  await sheet.getByRole('textbox', { name: t('Restore code') }).press('Enter');
  await stop('restore with a wrong code', sheet.getByRole('alert'));
  await sheet.getByRole('textbox').fill('TEST-TEST-TEST');
  await page.keyboard.press('Enter');
  await expect(sheet).toBeHidden();
  await peek('family', start('Family'), async () => {
    await press(t('Invite'), sheet);
    await stop('invitation', text(sheet, 'TEST-TEST-TEST'));
    await peek('remove an install', new RegExp(t('This device')));
    for (let seats = 2; seats < MAX_INSTALLS; seats++) await app.api.billing.invite.mutate();
    await press(t('Refresh'), sheet);
    await stop('full family', words('Every place is taken. Remove an install to invite another.', sheet));
  });
}

export const purchases = [offline, refused, restored];
