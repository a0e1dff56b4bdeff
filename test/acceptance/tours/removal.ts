import { expect } from '@playwright/test';
import { appendFileSync, rmSync } from 'node:fs';
import { bundle, cacheOf, supportOf } from '../../apps/fixtures';
import { MB } from '../../support/folder';
import { DISGUISED_NAME } from '../support/guide';
import { button, text } from '../support/steps';

const INVOICE = `Work/${DISGUISED_NAME}`;
const handbook = Buffer.alloc(2 * MB, 'handbook');
const files = {
  [INVOICE]: 6 * MB,
  'Work/draft.txt': 'draft',
  'Work/Handbook.pdf': handbook,
  'Downloads/Handbook (1).pdf': { content: handbook, daysOld: 30 },
  'Projects/shop/package.json': '{}',
  'Projects/shop/package-lock.json': '{}',
  'Projects/shop/node_modules/react/index.js': 3 * MB,
  'Work/.msc-trash-abcdef123456-0-notes.txt': 'notes',
  ...bundle('Applications/Draw.app', 'org.example.draw'),
  ...cacheOf('org.example.draw'),
  ...cacheOf('org.example.ledger'),
  ...supportOf('org.example.ledger'),
};

async function plan({ api }, ...names) {
  for (const name of names) {
    const { items } = await api.explore.find.query({ text: name });
    await api.plan.add.mutate({ nodeIds: items.map(({ id }) => id) });
  }
}

async function confirmStep({ api }) {
  await api.plan.confirmStep.mutate({ stepId: (await api.plan.nextStep.query()).step.id });
}

async function review({ app, page, sheet, t, words, press, openPlan, stop, peek }) {
  await app.start({ files, tier: 'developer', staged: ['heldCountdown'] });
  await app.scan();
  await plan(app, 'draft.txt');
  await page.goto(app.link);
  await openPlan();
  rmSync(app.path('Work/draft.txt'));
  await app.scan();
  await stop('a plan that a scan has emptied', words('The plan is empty', sheet));

  await plan(app, 'invoice', 'Handbook (1)', 'node_modules', 'org.example');
  await press(t('Dry Run'), sheet);
  await stop('removal plan', words('Dry Run passed: this plan would free {size}', sheet));
  await peek('guided preflight', t('Guided Preflight'), async () => {
    await confirmStep(app);
    await stop('guided preflight of an app', words('Suspected app', sheet));
  });
  await confirmStep(app);
  await expect(words('Review finished. Nothing is removed until you press Run.', sheet)).toBeVisible();
  appendFileSync(app.path(INVOICE), 'changed');
  await press(t('Preview Removal'), sheet);
  await stop('preview removal', words('Will stay', sheet));
}

async function run({ app, page, sheet, t, words, go, press, stop }) {
  // The result then stays in view, however long a look takes.
  await page.clock.setFixedTime(Date.now());
  await press(t('Run'), sheet);
  await expect(button(page, t('Undo'))).toBeVisible();
  await expect(words('Moving to app trash…')).toBeHidden();
  await stop('undo', button(page, t('Undo')));
  await go('Reports', 'History');
  await stop('stray trash', button(page, /notes\.txt/));
  await app.letRunEnd();
  await expect(button(page, t('Receipt'))).toBeVisible();
  await text(page, 'invoice').scrollIntoViewIfNeeded();
  await stop('receipt', text(page, 'invoice'));
}

async function undo({ app, page, t, words, press, stop }) {
  await plan(app, 'package-lock');
  await confirmStep(app);
  await app.api.plan.run.mutate({ version: (await app.api.plan.current.query()).version });
  await expect.poll(() => app.has('Projects/shop/package-lock.json')).toBe(false);
  await press(t('Undo'));
  await words('Restored', page.getByRole('listitem')).scrollIntoViewIfNeeded();
  await stop('undone', button(page, t('Receipt')));
}

export const removal = [review, run, undo];
