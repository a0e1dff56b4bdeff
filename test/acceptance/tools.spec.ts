import { spawn } from 'node:child_process';
import { dockerEngine } from '../support/docker-engine';
import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, dialog, goTo, reviewPlan, text } from './support/steps';

const CONTENTS = {
  images: {
    api: { tags: ['shop/api:2.4'], layers: { base: 4 * MB, api: 3 * MB } },
    web: { tags: ['shop/web:1.9', 'shop/web:latest'], layers: { base: 4 * MB, web: 2 * MB } },
    db: { tags: ['postgres:16'], layers: { db: 5 * MB } },
  },
  containers: { migrate: { image: 'api', bytes: MB }, db: { image: 'db', bytes: MB, state: 'running' } },
  volumes: { 'shop-db': { bytes: 6 * MB } },
  cache: { 'mount / from exec /bin/sh -c npm ci': { bytes: 7 * MB } },
};

test(
  'Docker is added, reviewed item by item and cleaned through its engine',
  { tag: '@desktop' },
  async ({ app, page }) => {
    // Behind a link, since a socket's own path must be short.
    const socket = app.path('../engine.sock');
    await app.open({
      tier: 'developer',
      staged: ['heldCountdown'],
      files: {
        '.docker/desktop/vms/0/data/Docker.raw': 40 * MB,
        '.docker/desktop/log/vm.log': MB,
        '.docker/desktop/docker.sock': { link: socket },
      },
      variables: { MSC_DEV_DOCKER_SOCKET: app.path('.docker/desktop/docker.sock') },
    });
    const engine = await dockerEngine(socket, CONTENTS);
    const logReader = spawn('sleep', ['600'], { cwd: app.path('.docker/desktop/log') });
    try {
      await app.scan();
      await goTo(page, 'Clean', 'Dev Cleanup');
      await expect(text(page, /^In use$/)).toBeVisible();
      await expect(text(page, 'In use by sleep')).toBeVisible();
      await expect(text(page, 'docker builder prune && docker image prune')).toBeVisible();

      await button(page, /^Docker is not among your locations/).click();
      await button(dialog(page, 'Scan Setup'), 'Add Docker').click();
      await expect(page.getByRole('switch', { name: 'Scan Docker' })).toBeChecked();
      expect(engine.calls).toEqual([]);
      await engine.stop();
      await button(page, 'Start').click();
      await expect(text(page, 'Docker is not running, or not installed')).toBeVisible();
      await engine.start();
      await button(page, 'Try again').click();

      await goTo(page, 'Clean', 'Dev Cleanup');
      await button(page, /^Docker images/).click();
      await button(page, /^Docker Desktop disks, 1 item, 11\sMB/).click();
      await expect(text(page, /^Whole size at the scan: 40\sMB/)).toBeVisible();
      await expect(page.getByRole('checkbox', { name: /^postgres:16/ })).toBeDisabled();
      await expect(text(page, 'It can only go together with what uses it: migrate')).toBeVisible();
      await expect(page.getByRole('main')).not.toContainText('Docker/images');
      await page.getByRole('checkbox', { name: /^shop\/web/ }).click();
      await page.getByRole('checkbox', { name: /^Docker build cache/ }).click();
      const plan = await reviewPlan(page);
      await expect(text(plan, /^Remove 2 items/)).toBeVisible();
      await button(plan, 'Guided Preflight').click();
      await expect(dialog(page, 'Guided Preflight').getByRole('heading', { name: 'web:1.9' })).toBeVisible();
      await page.keyboard.press('ArrowRight');
      await expect(dialog(page, 'Guided Preflight')).toBeHidden();
      await expect(plan).not.toContainText('app trash');
      await button(plan, 'Run').click();
      await expect(text(page, '2 items will be removed')).toBeVisible();
      expect(engine.changes()).toEqual([]);

      await app.letRunEnd();
      await goTo(page, 'Reports', 'History');
      await expect(text(page, /9\sMB freed/)).toBeVisible();
      expect([Object.keys(engine.images), engine.cache]).toEqual([['api', 'db'], {}]);
    } finally {
      logReader.kill();
      await engine.stop();
    }
  },
);
