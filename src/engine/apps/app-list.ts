import type { App, AppListGap, AppSystem } from '../../model/app';
import { joinPath, pathText, rawPath, type RawPath } from '../../model/path';
import { APP_FOLDERS, BUNDLE_NAME, FLATPAK_INSTALLATIONS, REGISTERS } from '../../rules/installed-apps';
import { variableFolder } from '../classify/anchors';
import { expand } from '../classify/glob';
import { isLack, type Lack } from '../classify/lookups';
import { within } from '../ports/clock';
import type { Disk } from './disk';
import { keyOf } from './keys';

/** Applications, a vendor's folder in it, and a product's folder in that. */
const LEVELS = 3;
/** A share whose server is gone never answers. */
const VOLUME_PATIENCE_MS = 3000;
const ROOT = rawPath('/');

/** The top of the Mac disk that a home is on, if its path tells. */
export function diskOf(home: RawPath): RawPath | undefined {
  const top = /^(.*)\/Users\/[^/]+$/.exec(home)?.[1];
  return top === '' ? ROOT : (top as RawPath | undefined);
}

/** Looks up what is installed for one home, in the usual places. Without a `gap`, the list is complete. */
export class AppList {
  readonly bundles = new Set<RawPath>();
  /** What is known by its entry in a register alone. */
  readonly registered: App[] = [];
  gap?: AppListGap;
  private readonly isOwn: boolean;

  private constructor(
    private readonly disk: Disk,
    private readonly home: RawPath,
  ) {
    this.isOwn = home === disk.ports.device.home;
  }

  static async of(disk: Disk, system: AppSystem, home: RawPath): Promise<AppList> {
    const list = new AppList(disk, home);
    if (system === 'mac' && !list.isOwn && !list.isScanned) {
      list.gap = { cause: 'not_scanned', path: joinPath(diskOf(home) ?? home, 'Applications') };
    } else if (system === 'phone' || (system !== 'mac' && !list.isOwn)) {
      list.gap = { cause: 'no_list', path: home };
    } else if (system === 'mac') {
      await Promise.all(list.places(APP_FOLDERS).map((folder) => list.follow(folder, LEVELS)));
    } else if (system === 'flatpak') await list.readInstallations();
    if (system !== 'phone' && list.gap?.cause !== 'not_scanned')
      await Promise.all(list.places(REGISTERS[system]).map((folder) => list.readRegister(folder)));
    return list;
  }

  /** Whether the scan covers the home's Applications folder. */
  get isScanned(): boolean {
    return this.places(['{~,}/Applications']).some((folder) => this.disk.nodeAt(folder) !== undefined);
  }

  /** Adds the apps on the other disks that are attached. */
  async searchVolumes(): Promise<void> {
    const { clock, device } = this.disk.ports;
    const search = async (volumes: RawPath) => {
      for (const { name, kind } of this.known(volumes, await this.disk.list(volumes)) ?? []) {
        const path = joinPath(volumes, name);
        if (kind !== 'folder' || /^(\.|com\.apple\.)/.test(name)) continue;
        // Without Full Disk Access, macOS would ask about a disk that the user has not added.
        const mayLook = this.disk.isRead(path) || ((await device.fullDiskAccess?.isGranted()) ?? true);
        if (!mayLook || isLack(await this.disk.list(path))) this.gap ??= { cause: 'not_scanned', path };
        else await Promise.all([this.search(path, 1), this.follow(joinPath(path, 'Applications'), LEVELS)]);
      }
      return true;
    };
    for (const path of this.isOwn ? this.places(['/Volumes']) : [])
      if (!(await within(clock, VOLUME_PATIENCE_MS, search(path))))
        this.gap ??= { cause: 'not_scanned', path };
  }

  private places(patterns: string[]): RawPath[] {
    const { home, isOwn, disk } = this;
    const starts = (start: string) => {
      if (start === '~') return [home];
      if (start === '') return [diskOf(home), isOwn && ROOT];
      return [isOwn && variableFolder(disk.ports.device, start.slice(1))];
    };
    const paths = patterns.flatMap(expand).flatMap((pattern) => {
      const [start, ...names] = pattern.split('/');
      return starts(start).flatMap((folder) => (folder ? joinPath(folder, names.join('/')) : []));
    });
    return [...new Set(paths)];
  }

  /** "Cannot look" is not "nothing there". */
  private known<Answer>(path: RawPath, answer: Answer | Lack): Answer | undefined {
    if (answer === 'unknown') this.gap = { cause: 'unreadable', path };
    return isLack(answer) ? undefined : answer;
  }

  /** Goes by the real path, so that an app with a link to it is not taken for two. */
  private async follow(path: RawPath, levels: number): Promise<void> {
    const target = this.known(path, await this.disk.lookups.target(path));
    if (target) await this.search(target.path, levels);
  }

  private async search(path: RawPath, levels: number): Promise<void> {
    if (BUNDLE_NAME.test(path)) return void this.bundles.add(path);
    const entries = (levels > 0 && this.known(path, await this.disk.list(path))) || [];
    await Promise.all(
      entries.map(async ({ name, kind }) => {
        // Hidden folders are trash and backups.
        if (name.startsWith('.')) return;
        if (kind === 'folder') await this.search(joinPath(path, name), levels - 1);
        if (kind === 'link') await this.follow(joinPath(path, name), levels - 1);
      }),
    );
  }

  private async readRegister(folder: RawPath): Promise<void> {
    for (const entry of this.known(folder, await this.disk.list(folder)) ?? []) {
      const name = pathText(entry.name);
      const id = keyOf(name);
      this.registered.push({ path: joinPath(folder, entry.name), name, id, helperIds: [], names: [id] });
    }
  }

  private async readInstallations(): Promise<void> {
    const { lookups } = this.disk;
    const folder = rawPath(FLATPAK_INSTALLATIONS);
    for (const { name } of this.known(folder, await this.disk.list(folder)) ?? []) {
      const file = joinPath(folder, name);
      const settings = name.endsWith('.conf') ? this.known(file, await lookups.text(file)) : undefined;
      for (const [, text] of settings?.text.matchAll(/^Path\s*=\s*(\/.*?)\s*$/gm) ?? []) {
        const path = rawPath(text);
        if (isLack(await lookups.stat(path))) this.gap ??= { cause: 'not_scanned', path };
        else await this.readRegister(joinPath(path, 'app'));
      }
    }
  }
}
