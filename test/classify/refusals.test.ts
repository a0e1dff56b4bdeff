import { chmodSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { HOME, scanDisk } from './disk';

/** Puts a file in each folder, and expects each folder's refusal. */
async function expectRefusals(codes, options) {
  const names = Object.keys(codes);
  const disk = await scanDisk(Object.fromEntries(names.map((name) => [`${name}/file`, 'x'])), options);
  expect(Object.fromEntries(names.map((name) => [name, disk.refusal(name)?.code]))).toEqual(codes);
  return disk;
}

describe('refusals', () => {
  it('cover roots and system paths, but not temporary folders or removable media', () =>
    expectRefusals(
      {
        '/Users': 'root',
        '/Applications': 'root',
        '/tmp': 'root',
        '/usr/share/doc': 'system',
        '/Library/Caches/org.example.viewer': 'system',
        '/private/var/vm': 'system',
        '/var/lib/postgresql': 'system',
        '/System/Volumes/Data/opt/x': 'system',
        '/tmp/build': undefined,
        '/private/var/folders/ab/k2/T/build': undefined,
        '/private/var/folders/ab/k2/T': 'system',
        '/private/var/folders/ab/k2/0/com.apple.notificationcenter': 'system',
        '/private/var/folders/ab/k2/0/T/db': 'system',
        '/private/var/folders/ab/k2/C/org.example.viewer': 'system',
        '/private/var/folders/ab': 'system',
        '/run/media/me/Card/old': undefined,
        '/library-scans': undefined,
        '/private/var/mobile/Containers/Shared/old': undefined,
        '/Applications/Chat.app': undefined,
      },
      { locations: ['/'] },
    ));

  it('cover a system path that is granted', () =>
    expectRefusals({ '/usr/share/doc': 'system' }, { locations: ['/usr/share'] }));

  it('cover granted folders and what holds them', () =>
    expectRefusals(
      { 'work/site': 'location', work: 'location', 'work/site/old': undefined },
      { locations: ['.', 'work/site'] },
    ));

  it('cover the home and its standard folders, but not those of an old copy', () =>
    expectRefusals(
      {
        [HOME]: 'standard_folder',
        Library: 'standard_folder',
        'Library/Some Tool': 'standard_folder',
        downloads: 'standard_folder',
        '.cache': 'standard_folder',
        'Library/Some Tool/old': undefined,
        'copy/Downloads': undefined,
        'copy/.ssh': undefined,
      },
      { locations: ['/'] },
    ));

  it('cover credentials and what holds them, but for the caches that a profile names', async () => {
    const disk = await expectRefusals({
      '.ssh/old': 'credentials',
      '.kube/cache': 'credentials',
      '.kube/cache/http': undefined,
      '.gradle/gradle.properties': 'credentials',
      '.gradle': 'credentials',
      '.cargo': undefined,
    });
    expect(disk.refusal('.gradle').path).toBe(`${HOME}/.gradle/gradle.properties`);
  });

  it('cover credentials when the location lies inside them', () =>
    expectRefusals({ '.ssh/keys/old': 'credentials' }, { locations: ['.ssh/keys'] }));

  it('know the home by its second name on a Mac', () => {
    const home = `/System/Volumes/Data${HOME}`;
    return expectRefusals(
      {
        [`${home}/Documents`]: 'standard_folder',
        [`${home}/.ssh`]: 'credentials',
        [`${home}/kept`]: 'always_keep',
        [`${home}/old`]: undefined,
      },
      { locations: [home], keep: ['kept'] },
    );
  });

  it.each(['', 'copy/'])('cover the state of iCloud sync in the home "%s"', (home) =>
    expectRefusals({
      [`${home}Library/Caches/CloudKit`]: 'live_state',
      [`${home}Library/Caches/com.apple.bird/x`]: 'live_state',
      [`${home}Library/Caches/org.example.viewer`]: undefined,
    }),
  );

  it('cover the inside of a package, but not of a folder that is only named like one', () =>
    expectRefusals({
      'Pictures/Album.photoslibrary/originals': 'inside_package',
      'Chat.APP/Contents': 'inside_package',
      'Pictures/Album.photoslibrary': undefined,
      'Library/Caches/org.example.app/tiles': undefined,
      'shop.app/.git': undefined,
      'shop.app/old': undefined,
    }));

  it('cover the inside of a package that holds the location', () =>
    expectRefusals(
      { 'Album.photoslibrary/originals/0': 'inside_package' },
      { locations: ['Album.photoslibrary/originals'] },
    ));

  it('cover this app’s data', () =>
    expectRefusals(
      { 'apps/cleaner/journals': 'app_data', apps: 'app_data' },
      { dataFolder: `${HOME}/apps/cleaner` },
    ));

  it('cover a kept path, what is in it and what holds it', async () => {
    const cache = 'Library/Caches/org.example.stats';
    const disk = await expectRefusals(
      {
        [cache]: 'always_keep',
        [`${cache}/lib/keep/pkg`]: 'always_keep',
        [`${cache}/lib/keeper`]: undefined,
      },
      { keep: [`${cache}/lib/keep`] },
    );
    expect(disk.refusal(cache).path).toBe(`${HOME}/${cache}/lib/keep`);
  });

  it.each([
    ['NFD', 'NFC'],
    ['NFC', 'NFD'],
  ])('cover a name stored in %s and kept in %s, in any letter case', (stored, kept) =>
    expectRefusals({ ['café'.normalize(stored)]: 'always_keep' }, { keep: ['CAFÉ'.normalize(kept)] }),
  );

  it('leave a container engine’s data to its own tool', async () => {
    const disk = await expectRefusals({ '.local/share/containers/storage/overlay': 'tool_managed' });
    expect(disk.refusal('.local/share/containers/storage').command).toBe('podman image prune');
  });

  it.each([
    ['a mount', 'media/far', { far: { isMount: true } }, 'mount'],
    ['a cloud-only folder', 'media/far', { far: { isCloudOnly: true } }, 'cloud_only'],
    ['a cloud-only file', 'media/far/a.mov', { 'a.mov': { isCloudOnly: true } }, 'cloud_only'],
  ])('cover %s and the folder that holds it', async (_, name, traits, code) => {
    const disk = await scanDisk({ 'media/far/a.mov': 'x', 'media/near/b.mov': 'x' }, { traits });
    expect(disk.refusal(name)).toEqual({ code });
    expect(disk.refusal('media')).toEqual({ code: 'not_seen_whole' });
    expect(disk.refusal('media/near')).toBeUndefined();
  });

  it('cover a folder that the scan did not see whole', async () => {
    const files = { '.cache/viewer/closed/x': 'x', '.cache/viewer/open/x': 'x' };
    const disk = await scanDisk(files, { prepare: (home) => chmodSync(`${home}/.cache/viewer/closed`, 0) });
    expect(disk.refusal('.cache/viewer')).toEqual({ code: 'not_seen_whole' });
    expect(disk.refusal('.cache/viewer/open')).toBeUndefined();
  });
});
