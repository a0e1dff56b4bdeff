import type { App, AppListGap, AppSystem } from '../../model/app';
import { joinPath, pathText, rawPath, type RawPath } from '../../model/path';
import { APP_FOLDERS, BUNDLE_NAME, FLATPAK_INSTALLATIONS, REGISTERS } from '../../rules/installed-apps';
import { variableFolder } from '../classify/anchors';
import { expand } from '../classify/glob';
import { isLack, type Lack } from '../classify/lookups';
import type { Disk } from './disk';
import { keyOf } from './keys';

/** Applications, a vendor's folder in it, and a product's folder in that. */
const LEVELS = 3;
const SYSTEM_VOLUME = /^(\.|com\.apple\.)/;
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
    const registers = system === 'phone' ? [] : list.places(REGISTERS[system]);
    await Promise.all(registers.map((folder) => list.readRegister(folder)));
    if (system === 'mac') await list.searchAppFolders();
    else if (system === 'phone' || !list.isOwn) list.gap = { cause: 'no_list', path: home };
    else if (system === 'flatpak') await list.readInstallations();
    return list;
  }

  /** Whether the scan covers the home's Applications folder. */
  get isScanned(): boolean {
    return this.places(['{~,}/Applications']).some((folder) => this.disk.nodeAt(folder) !== undefined);
  }

  /** Adds the apps on the other disks that are attached. */
  async searchVolumes(): Promise<void> {
    for (const path of this.isOwn ? this.places(['/Volumes']) : []) {
      const searched = this.disk.list(path).then((entries) => {
        const volumes = this.known(path, entries)?.filter(
          ({ name, kind }) => kind === 'folder' && !SYSTEM_VOLUME.test(name),
        );
        return Promise.all(volumes?.map(({ name }) => this.searchVolume(joinPath(path, name))) ?? []);
      });
      if (!(await this.disk.patiently(searched))) this.gap ??= { cause: 'not_scanned', path };
    }
  }

  private async searchVolume(path: RawPath): Promise<void> {
    const { disk } = this;
    // Without Full Disk Access, macOS would ask about a disk that the user has not added.
    const mayLook = disk.isRead(path) || ((await disk.ports.device.fullDiskAccess?.isGranted()) ?? true);
    const entries = mayLook ? await disk.list(path) : 'unknown';
    if (isLack(entries)) this.gap ??= { cause: 'not_scanned', path };
    // The apps on another Mac's disk, and on an installer's disk image, are not installed here.
    else if (!entries.some(({ name, kind }) => name === (kind === 'link' ? 'Applications' : 'Users')))
      await Promise.all([this.search(path, 1), this.follow(joinPath(path, 'Applications'), LEVELS)]);
  }

  private async searchAppFolders(): Promise<void> {
    await Promise.all(this.places(APP_FOLDERS).map((folder) => this.follow(folder, LEVELS)));
    if (this.isOwn || this.isScanned) return;
    const path = joinPath(diskOf(this.home) ?? this.home, 'Applications');
    this.gap = {
      cause: (await this.disk.lookups.stat(path)) === 'missing' ? 'no_list' : 'not_scanned',
      path,
    };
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
    const target = this.known(path, (await this.disk.patiently(this.disk.lookups.target(path))) ?? 'unknown');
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
