import type { BlockedPath } from '../../model/blocked-path';
import { byPath, isWithin, type RawPath } from '../../model/path';
import { rulesOfKind, type PathRule } from '../../model/path-rule';
import { isPhone } from '../../model/platform';
import { isAbsence, Problem } from '../../model/problem';
import type { Core } from '../core';
import type { Snapshots } from '../inventory/snapshots';
import { finishedStatus } from '../scan/blocked';
import type { Scans } from '../scan/scans';
import type { Locations } from './locations';

/** A missing permission, as something for the user to do. Its id is its location's or its blocked path's. */
export interface Task {
  id: string;
  kind: 'location' | 'path';
  path: RawPath;
  reason: BlockedPath['reason'] | 'revoked';
  /** What can help. */
  remedy: 'pick_again' | 'full_disk_access' | 'change_permissions' | 'check_disk';
}

export class Permissions {
  constructor(
    private readonly core: Core,
    private readonly locations: Locations,
    private readonly snapshots: Snapshots,
    private readonly scans: Scans,
  ) {}

  tasks(): Task[] {
    const lost = this.locations
      .all()
      .filter(({ enabled, accessState }) => enabled && accessState !== 'granted')
      .map(
        ({ id, path, accessState }) =>
          ({
            id,
            path,
            kind: 'location',
            reason: accessState === 'blocked' ? 'permission' : 'revoked',
          }) as const,
      );
    const blocked = this.blockedPaths()
      .filter(({ resolution }) => resolution === 'open')
      .sort(byPath)
      .map(({ id, path, reason }) => ({ id, path, kind: 'path', reason }) as const);
    return [...lost, ...blocked].map((task) => ({ ...task, remedy: this.remedyFor(task.reason) }));
  }

  exclusions(): PathRule[] {
    return rulesOfKind(this.core.store.pathRules, 'exclude');
  }

  /** Tries the task's remedy, reads what has opened, and tells whether the path can be read now. */
  async grant(id: string): Promise<boolean> {
    const { device } = this.core.ports;
    const task = this.require(id);
    if (!(await this.isResolved(task))) {
      if (task.remedy === 'full_disk_access') await device.fullDiskAccess?.openSettings();
      if (task.remedy === 'pick_again') await this.pickAgain(task);
      if (!(await this.isResolved(task))) return false;
    }
    if (task.kind === 'path') {
      await this.resolve(new Set([task.path]), 'granted');
      await this.scans.idle();
      await this.scans.refresh([task.path]);
      // If that was stopped or failed, the snapshot still lacks the path.
      await this.resolve(new Set([task.path]), 'open');
    }
    return true;
  }

  async exclude(ids: readonly string[]): Promise<void> {
    const wanted = new Set(ids);
    const tasks = this.tasks().filter(({ id }) => wanted.has(id));
    for (const { kind, id } of tasks) if (kind === 'location') await this.locations.setEnabled(id, false);
    const paths = tasks.flatMap(({ kind, path }) => (kind === 'path' ? [path] : []));
    await this.core.store.pathRules.put(
      paths.map((path) => ({ id: this.core.ports.device.newId(), kind: 'exclude', path })),
    );
    await this.resolve(new Set(paths), 'excluded');
  }

  /** Takes an exclusion back. */
  async include(ruleId: string): Promise<void> {
    const rule = this.exclusions().find(({ id }) => id === ruleId);
    if (!rule) throw new Problem('unknown_item');
    await this.core.store.pathRules.remove(rule.id);
    await this.resolve(new Set([rule.path]), 'open');
  }

  private require(id: string): Task {
    const task = this.tasks().find((candidate) => candidate.id === id);
    if (!task) throw new Problem('unknown_item');
    return task;
  }

  private blockedPaths(): BlockedPath[] {
    const currentId = this.snapshots.current?.snapshot.id;
    return this.core.store.blockedPaths.all().filter(({ snapshotId }) => snapshotId === currentId);
  }

  private remedyFor(reason: Task['reason']): Task['remedy'] {
    const { device } = this.core.ports;
    if (isPhone(device.platform)) return 'pick_again';
    if (reason === 'revoked') return device.pickFolder ? 'pick_again' : 'check_disk';
    if (reason === 'io_error') return 'check_disk';
    return reason === 'sandbox' && device.fullDiskAccess ? 'full_disk_access' : 'change_permissions';
  }

  private async isResolved({ kind, id, path }: Task): Promise<boolean> {
    const { store, ports } = this.core;
    if (kind === 'path')
      return ports.files.list(path).then(
        () => true,
        (error: unknown) => isAbsence(error),
      );
    const location = store.locations.get(id);
    return !location || (await this.locations.check(location)).accessState === 'granted';
  }

  private async pickAgain(task: Task): Promise<void> {
    const uri = await this.core.ports.device.pickFolder?.(task.path);
    if (uri === undefined) return;
    const picked = await this.locations.add(uri);
    // A folder that has moved is picked at its new place, which takes over from the old one.
    if (task.kind === 'location' && !isWithin(picked.path, task.path)) await this.locations.remove(task.id);
  }

  private async resolve(paths: ReadonlySet<RawPath>, resolution: BlockedPath['resolution']): Promise<void> {
    const changed = this.blockedPaths().filter(({ path }) => paths.has(path));
    await this.core.store.blockedPaths.put(changed.map((blocked) => ({ ...blocked, resolution })));
    const { current } = this.snapshots;
    if (current && ['partial', 'completed'].includes(current.snapshot.status)) {
      await this.snapshots.update(current, { status: finishedStatus(this.blockedPaths()) });
    }
    this.core.changes.next('all');
  }
}
