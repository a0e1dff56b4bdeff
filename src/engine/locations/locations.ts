import { dateTime } from '../../model/basics';
import type { Location } from '../../model/location';
import { baseName, pathText, type RawPath } from '../../model/path';
import { fileProblemOf, Problem } from '../../model/problem';
import type { Core } from '../core';
import { within } from '../ports/clock';

/** Long enough for a sleeping disk to spin up. A dead network mount never answers. */
const PATIENCE_MS = 15_000;
const LAUNCH_PATIENCE_MS = 2000;

/** The folders that the user has granted. */
export class Locations {
  constructor(private readonly core: Core) {}

  all(): Location[] {
    return this.core.store.locations.all().sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
  }

  require(id: string): Location {
    const location = this.core.store.locations.get(id);
    if (!location) throw new Problem('unknown_item');
    return location;
  }

  /** Adding a folder again switches its location on, and renews its access. */
  async add(uri: string): Promise<Location> {
    const { device, clock } = this.core.ports;
    const path = await this.resolve(uri);
    const known = this.all().find((location) => location.path === path);
    const fresh = {
      id: device.newId(),
      displayName: pathText(baseName(path)),
      addedAt: dateTime(clock.now()),
    };
    return this.save({ ...(known ?? fresh), uri, path, enabled: true, accessState: 'granted' });
  }

  async setEnabled(id: string, enabled: boolean): Promise<void> {
    await this.save({ ...this.require(id), enabled });
  }

  async remove(id: string): Promise<void> {
    await this.core.store.locations.remove(id);
    this.core.changes.next('all');
  }

  /** Regains access to each location, as a phone must at every launch. A slow disk does not hold that up. */
  async regain(): Promise<void> {
    const checks = Promise.all(this.all().map((location) => this.check(location)));
    await within(this.core.ports.clock, LAUNCH_PATIENCE_MS, checks);
  }

  /** The enabled locations that can be read now. */
  async targets(): Promise<Location[]> {
    const enabled = this.all().filter((location) => location.enabled);
    const checked = await Promise.all(enabled.map((location) => this.check(location)));
    return checked.filter((location) => location.accessState === 'granted');
  }

  async check(location: Location): Promise<Location> {
    const access = await this.resolve(location.uri).then(
      (path) => ({ path, accessState: 'granted' as const }),
      (error: unknown) => ({
        path: location.path,
        accessState: ['permission', 'sandbox'].includes(fileProblemOf(error))
          ? ('blocked' as const)
          : ('revoked' as const),
      }),
    );
    const latest = this.core.store.locations.get(location.id);
    const isSame = latest?.path === access.path && latest.accessState === access.accessState;
    return latest && !isSame ? this.save({ ...latest, ...access }) : { ...location, ...access };
  }

  private async resolve(uri: string): Promise<RawPath> {
    const { files, clock } = this.core.ports;
    const path = await within(clock, PATIENCE_MS, files.resolve(uri));
    if (path === undefined) throw new Problem('io_error');
    return path;
  }

  private async save(location: Location): Promise<Location> {
    await this.core.store.locations.put(location);
    this.core.changes.next('all');
    return location;
  }
}
