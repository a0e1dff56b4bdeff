import { build, buildBinary } from 'plist';
import { describe, expect, it } from 'vitest';
import { isDependedOn, stepKeyOf, tierOf } from '../../src/engine/classify/item';
import { project, scanDisk } from './disk';

describe('names that a person knows', () => {
  const derived = 'Library/Developer/Xcode/DerivedData/Shop-abcdefghijklmnopqrstuvwxyzab';
  const info = { WorkspacePath: '/Users/me/code/Café Atlas.xcworkspace' };
  const labelOf = async (item, file, content) =>
    (await scanDisk({ [`${item}/${file}`]: content })).finding(item).about.label;

  it.each([
    ['XML', build(info), 'Café Atlas'],
    ['binary', buildBinary(info), 'Café Atlas'],
    ['cut-off binary', buildBinary(info).slice(0, 40), 'Shop'],
    ['cut-off XML', build(info).slice(0, 200), 'Shop'],
    ['empty', '', 'Shop'],
    ['list, not a dictionary', build(['x']), 'Shop'],
    ['huge', build({ ...info, filler: 'x'.repeat(2e6) }), 'Shop'],
  ])('names the project of DerivedData whose record is %s', async (_, content, label) => {
    expect(await labelOf(derived, 'info.plist', content)).toBe(label);
  });

  it('names a simulator’s model and system', async () => {
    const device = { name: 'iPhone 15', runtime: 'com.apple.CoreSimulator.SimRuntime.iOS-17-2', state: 1 };
    const folder = 'Library/Developer/CoreSimulator/Devices/0A1B2C3D-0000-4000-8000-000000000001';
    expect(await labelOf(folder, 'device.plist', buildBinary(device))).toBe('iPhone 15 · iOS 17.2');
  });

  it('names a backup’s device from either of its records', async () => {
    const backup = 'Library/Application Support/MobileSync/Backup/0001';
    expect(await labelOf(backup, 'Info.plist', build({ 'Device Name': 'Work phone' }))).toBe('Work phone');
    expect(
      await labelOf(backup, 'Manifest.plist', buildBinary({ Lockdown: { DeviceName: 'Old phone' } })),
    ).toBe('Old phone');
  });
});

describe('what is known of an item', () => {
  it('makes a workspace’s outputs one step, with the command that its lock file calls for', async () => {
    const disk = await scanDisk({
      ...project('shop'),
      ...project('shop/packages/ui'),
      'shop/pnpm-lock.yaml': '',
      ...project('blog'),
    });
    const [blog, shop, ui] = disk.offered.map((name) => stepKeyOf(disk.inventory, disk.node(name)));
    expect(shop).toBe(ui);
    expect(blog).not.toBe(shop);
    expect(disk.offered.map((name) => disk.finding(name).about.restoreCommand)).toEqual([
      'npm install',
      'pnpm install',
      'pnpm install',
    ]);
  });

  it('keeps a name as text in a command', async () => {
    const version = ".pyenv/versions/3.9; echo 'hi'";
    expect((await scanDisk({ [`${version}/x`]: 'x' })).finding(version).about.restoreCommand).toBe(
      `pyenv install '3.9; echo '\\''hi'\\'''`,
    );
  });

  it('needs Developer for dev findings, their parts and their stores, but not for a whole project', async () => {
    const disk = await scanDisk({
      ...project('shop'),
      '.npm/_cacache/x': 'x',
      '.npm/stamp': 'x',
      '.cache/viewer/x': 'x',
    });
    const tiers = ['shop/node_modules', 'shop/node_modules/a', '.npm', 'shop', '.cache/viewer'].map((name) =>
      tierOf(disk.inventory, disk.node(name)),
    );
    expect(tiers).toEqual(['developer', 'developer', 'developer', 'core', 'core']);
  });

  it('tells which files something depends on where they lie', async () => {
    const needed = [
      'Chat.app/Contents/a',
      'repo/assets/a',
      '.cargo/bin/a',
      '.Trash/a',
      'Library/Application Support/App/a',
    ];
    const free = ['Downloads/a', 'Library/Mobile Documents/com~apple~CloudDocs/a'];
    const files = Object.fromEntries(
      [...needed, ...free, 'repo/.git/HEAD', '.git/HEAD', 'Downloads/Makefile'].map((name) => [name, 'x']),
    );
    const disk = await scanDisk(files);
    expect([...needed, ...free].filter((name) => isDependedOn(disk.inventory, disk.node(name)))).toEqual(
      needed,
    );
  });
});
