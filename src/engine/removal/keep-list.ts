import { comparable, type RawPath } from '../../model/path';
import { rulesOfKind, type PathRule } from '../../model/path-rule';
import type { Core } from '../core';
import { Guarded } from '../refusals/guarded';

/** The paths that the user has marked "Always keep". */
export class KeepList {
  constructor(private readonly core: Core) {}

  all(): PathRule[] {
    return rulesOfKind(this.core.store.pathRules, 'keep');
  }

  async add(path: RawPath): Promise<void> {
    if (this.all().some((rule) => rule.path === path)) return;
    await this.core.store.pathRules.put({ id: this.core.ports.device.newId(), kind: 'keep', path });
    this.core.changes.next('all');
  }

  async remove(id: string): Promise<void> {
    await this.core.store.pathRules.removeWhere((rule) => rule.kind === 'keep' && rule.id === id);
    this.core.changes.next('all');
  }

  /** Tells whether a path is kept, lies in a kept folder, or holds something kept. */
  matcher(): (path: RawPath) => boolean {
    const paths = this.all().map(({ path }) => path);
    const kept = new Guarded().add('always_keep', 'withContents', paths);
    return (raw) => {
      const path = comparable(raw);
      return paths.length > 0 && (kept.covering(path) ?? kept.heldBy(path)) !== undefined;
    };
  }
}
