import { build } from 'plist';

export const SUPPORT = 'Library/Application Support';
export const CACHES = 'Library/Caches';

/** The files of an app, or of a helper inside one. */
export function bundle(path, id, info = {}) {
  return {
    [`${path}/Contents/Info.plist`]: build({ CFBundleIdentifier: id, ...info }),
    [`${path}/Contents/MacOS/main`]: 5000,
  };
}

export const supportOf = (id) => ({ [`${SUPPORT}/${id}/book.db`]: 3000 });
export const cacheOf = (id) => ({ [`${CACHES}/${id}/x`]: 2000 });

/** What a list shows, as the sorted paths in the home under each app's name. */
export function filesByApp(app, { items }) {
  const shortened = ({ path }) => path.replace(`${app.home}/`, '');
  return Object.fromEntries(items.map(({ name, files }) => [name, files.map(shortened).sort()]));
}
