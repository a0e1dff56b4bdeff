import { existsSync } from 'node:fs';
import { openApp } from '../support/app';
import { historyOf, pass } from '../support/cleanup';
import { bundle, cacheOf, CACHES, SUPPORT, supportOf } from './fixtures';

export const ID = 'org.example.shop';
export const APP = 'Applications/Shop.app';
export const DATA = `${SUPPORT}/${ID}`;
export const CACHE = `${CACHES}/${ID}`;
export const SHOP = {
  ...bundle(APP, ID, { CFBundleShortVersionString: '2.1' }),
  ...supportOf(ID),
  ...cacheOf(ID),
};

export async function scanned(files, options) {
  const app = await openApp(files, { tier: 'core', ...options });
  await app.scan();
  return app;
}

export const uninstall = (app, path, ...names) =>
  app.api.apps.plan({ appId: app.id(path), nodeIds: names.map(app.id) });
export const staying = (app, ...names) => names.filter((name) => existsSync(app.path(name)));

export async function outcomesOf(app, runId) {
  await pass(app);
  const { outcomes } = await historyOf(app, runId);
  return Object.fromEntries(
    outcomes.map(({ path, result, error }) => [path.replace(`${app.home}/`, ''), error ?? result]),
  );
}
