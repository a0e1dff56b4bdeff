import { expect } from '@playwright/test';
import { chmodSync } from 'node:fs';
import { bundle, supportOf } from '../../apps/fixtures';
import { dockerEngine } from '../../support/docker-engine';
import { MB, writeFiles } from '../../support/folder';
import { SIMULATOR_FILES, standInXcode } from '../../support/xcode';
import { standInDesktop } from '../support/stand-in-desktop';
import { button, text } from '../support/steps';

const OTHER_HOME = '../disk/Users/guest';
const SOCKET = '.docker/desktop/docker.sock';
const DOCKER = {
  images: {
    api: { tags: ['shop/api:2.4'], layers: { api: 3 * MB } },
    db: { tags: ['postgres:16'], layers: { db: 5 * MB } },
  },
  containers: { migrate: { image: 'api', bytes: MB }, db: { image: 'db', bytes: MB, state: 'running' } },
  volumes: { 'shop-db': { bytes: 2 * MB } },
};
/** Behind a link, since a socket's own path must be short. */
const socketOf = (app) => app.path('../engine.sock');

async function applicationsAlone({ app, page, sheet, t, start, words, go, press, stop, peek }) {
  const { folder, variables } = standInDesktop(app);
  standInXcode(folder, app.home);
  await app.open({
    staged: ['mac'],
    variables: { ...variables, MSC_DEV_DOCKER_SOCKET: app.path(SOCKET) },
    files: {
      ...SIMULATOR_FILES,
      ...bundle('Applications/Store/Shop.app', 'org.example.shop'),
      ...supportOf('org.example.ledger'),
      'Applications/Closed/': null,
      '.npm/_cacache/a': 1000,
      '.docker/desktop/vms/0/data/Docker.raw': 16 * MB,
      [SOCKET]: { link: socketOf(app) },
    },
  });
  chmodSync(app.path('Applications/Store'), 0o555);
  chmodSync(app.path('Applications/Closed'), 0);
  await press(t('Add a location and scan'));
  await stop('full disk access', button(sheet, t('Open System Settings')));
  await page.keyboard.press('Escape');

  await app.scan('Applications');
  await expect(button(page, t('Scan again'))).toBeVisible();
  await peek('not scanned on a Mac', start('Not scanned'), () => expect(text(sheet, 'tmutil')).toBeVisible());
  await go('Clean', 'App Uninstaller');
  await stop('an app that cannot go', words('It cannot be removed from here'));
  await go('Clean', 'Dev Cleanup');
  await stop('tools that are not added', words('{tool} is not among your locations'));
  await peek('known folders', /npm/);
}

async function tools({ app, page, t, words, go, press, stop }) {
  const docker = await dockerEngine(socketOf(app), DOCKER);
  try {
    for (const { id, kind } of await app.api.locations.places.query())
      if (kind === 'tool') await app.api.locations.addPlace.mutate({ id });
    await docker.stop();
    await app.scan();
    await stop('simulators', page.getByRole('checkbox', { name: 'iOS' }).first());
    await go('Overview');
    await button(page, t('Try again')).scrollIntoViewIfNeeded();
    await stop('silent tool', words('{tool} is not running, or not installed'));

    await docker.start();
    await press(t('Try again'));
    await expect(button(page, t('Try again'))).toBeHidden();
    await go('Clean', 'Dev Cleanup');
    // Until Docker's answer is in, its 16 MB are one item and not 6, and another card would open first.
    await page.getByRole('tab', { name: /Docker.*16.*6/ }).click();
    await stop('docker', page.getByRole('checkbox', { name: 'postgres:16' }));
  } finally {
    await docker.stop();
  }
  await go('Clean', 'App Leftovers');
  await stop('unknown apps', words('Not all installed apps are known'));
  writeFiles(app.path(OTHER_HOME), supportOf('org.example.ledger'));
  await app.scan(OTHER_HOME);
  await stop('uncertain leftovers', words('Check that the app is gone'));
}

export const macWithTools = [applicationsAlone, tools];
