import type { InstalledApp } from '../../model/app';
import { dateTime, DAY_MS } from '../../model/basics';
import type { Core } from '../core';
import { digest } from '../digest';

const MEMORY_MS = 365 * DAY_MS;

/** An unplugged disk makes its apps look removed, and a removed app no longer tells its name. */
export async function rememberApps({ store, ports }: Core, apps: readonly InstalledApp[]): Promise<void> {
  const now = ports.clock.now();
  await Promise.all([
    store.seenApps.put(
      apps
        .filter(({ isOwn }) => isOwn)
        .map(({ app }) => ({ id: digest([app.path, app.id]), app, seenAt: dateTime(now) })),
    ),
    store.seenApps.removeWhere(({ seenAt }) => now - Date.parse(seenAt) > MEMORY_MS),
  ]);
}
