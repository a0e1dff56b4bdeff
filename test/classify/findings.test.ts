import { build } from 'plist';
import { describe, expect, it } from 'vitest';
import { programsOf } from '../../src/engine/classify/item';
import { HOME, project, scanDisk } from './disk';

const offered = async (files, options) => (await scanDisk(files, options)).offered;

describe('a cache that is not one', () => {
  it('lists an unknown tool’s cache apart, and leaves its other folders alone', async () => {
    const disk = await scanDisk({ '.toolbox/cache/blob': 'x', '.toolbox/projects/demo/notes/plan.md': 'x' });
    expect(disk.offered).toEqual(['.toolbox/cache']);
    expect(disk.finding('.toolbox/cache')).toMatchObject({
      isUnproven: true,
      about: { ecosystem: 'looks_like_cache', label: '.toolbox' },
    });
    expect(disk.risk('.toolbox/cache').risk).toBe('medium');
  });

  it('does not take the .cache of a project for that of a home, when the project is the location', async () => {
    const files = { ...project('shop'), 'shop/.cache/uploads/a': 'x' };
    expect(await offered(files, { locations: ['shop'] })).toEqual(['shop/node_modules']);
  });

  it('offers nothing in a backup that is a plain copy', async () => {
    const backups = ['disk/daily.0/shop', 'disk/backintime/laptop/me/1/20250301-120000-417/backup/shop'];
    const files = Object.assign({}, ...[...backups, 'daily.news'].map(project));
    expect(await offered(files)).toEqual(['daily.news/node_modules']);
  });

  it('does not treat Poetry’s environments as its cache', async () => {
    const poetry = 'Library/Caches/pypoetry';
    const disk = await scanDisk({
      [`${poetry}/artifacts/a.whl`]: 'x',
      [`${poetry}/virtualenvs/demo/pyvenv.cfg`]: 'x',
    });
    expect(disk.offered.map((name) => [name, disk.risk(name).risk])).toEqual([
      [`${poetry}/artifacts`, 'low'],
      [`${poetry}/virtualenvs/demo`, 'medium'],
    ]);
  });

  it.each([
    '.editor/extensions/lint',
    'Apps/Chat.app/Contents/Resources',
    'Apps/editor-linux/resources/app',
    'Library/Some Tool',
    'prefix/lib/node_modules/tool',
    'go/pkg/mod/example.org/lib@v1/web',
    'Backups.backupdb/Mac/2025-01-01/code/demo',
    'disk/2025-01-01-120000.backup/Data/code/demo',
    'Dropbox/demo',
    '.Trash/demo',
  ])('offers no project output in %s', async (folder) => {
    const names = await offered({ ...project(folder), ...project('code/demo') });
    expect(names.filter((name) => name.endsWith('node_modules'))).toEqual(['code/demo/node_modules']);
  });

  it.each(['.editor/extensions', 'Apps/Chat.app/Contents', 'Backups.backupdb/Mac'])(
    'offers none either when the location lies inside %s',
    async (folder) => {
      expect(await offered(project(`${folder}/lint`), { locations: [folder] })).toEqual([]);
    },
  );

  it('offers a viewer’s cache, and none of the stateful ones beside it', async () => {
    const names = [
      'CloudKit',
      'com.apple.bird',
      'com.1password.1password',
      'com.crowdstrike.falcon',
      'Adobe Camera Raw',
      'JetBrains/Toolbox',
      'Google/Other',
      'org.example.ml/com.apple.e5rt.e5bundlecache',
      'org.example.viewer',
    ];
    const files = Object.fromEntries(names.map((name) => [`Library/Caches/${name}/x`, 'x']));
    expect(await offered(files)).toEqual(['Library/Caches/org.example.viewer']);
  });

  it('takes no folder named cache in a project, a known tool’s folder or beside credentials', async () => {
    const files = {
      'site/go.mod': '',
      'site/internal/cache/lru.go': 'x',
      '.cargo/cache/x': 'x',
      '.aws/sso/cache/token.json': 'x',
    };
    expect(await offered(files)).toEqual([]);
  });

  it('prefers what is known inside a folder named cache', async () => {
    expect(await offered(project('cache/demo'))).toEqual(['cache/demo/node_modules']);
  });

  it('tells installers from documents in a very large folder', async () => {
    const files = Object.fromEntries(
      Array.from({ length: 1100 }, (_, index) => [`Downloads/${index}.pdf`, '']),
    );
    expect(await offered({ ...files, 'Downloads/viewer.pkg': 'x' })).toEqual(['Downloads/viewer.pkg']);
  });

  it('offers no link', async () => {
    expect(
      await offered({ 'real/x': 'x', 'demo/package.json': '{}', 'demo/node_modules': { link: '../real' } }),
    ).toEqual([]);
  });

  it('offers no encrypted disk image as an installer', async () => {
    expect(await offered({ 'Downloads/Safe.dmg': 'encrcdsa…', 'Downloads/App.dmg': 'x' })).toEqual([
      'Downloads/App.dmg',
    ]);
  });

  it('uses the phone’s loose rules on Android only', async () => {
    const files = { 'notes/a.tmp': 'x', 'notes/run.log': 'x' };
    expect(await offered(files)).toEqual([]);
    expect(await offered(files, { platform: 'android', home: undefined })).toHaveLength(2);
  });
});

describe('homes', () => {
  const caches = (home) => ({
    [`${home}/Library/Caches/org.example.viewer/x`]: 'x',
    [`${home}/.npm/_cacache/x`]: 'x',
  });

  it('understands a Mac’s disk from anywhere, and holds no program here to use it', async () => {
    const disk = await scanDisk(caches('/mnt/old/Users/kim'), { locations: ['/mnt/old'] });
    expect(disk.offered).toEqual([
      '/mnt/old/Users/kim/.npm/_cacache',
      '/mnt/old/Users/kim/Library/Caches/org.example.viewer',
    ]);
    expect(programsOf(disk.inventory, disk.node('/mnt/old'))).toEqual([]);
  });

  it('takes a granted folder as a home, even inside another location', async () => {
    const files = { 'copy/.npm/_cacache/x': 'x' };
    expect(await offered(files)).toEqual([]);
    expect(await offered(files, { locations: ['.', 'copy'] })).toEqual(['copy/.npm/_cacache']);
  });

  it.each(['Library', 'Library/Caches'])('finds caches when only %s is granted', async (folder) => {
    for (const home of [HOME, '/mnt/old/kim'])
      expect(await offered(caches(home), { locations: [`${home}/${folder}`] })).toHaveLength(1);
  });

  it('needs the letter case of a Mac’s Library', async () => {
    const disk = await scanDisk({ 'books/library/caches/org.example.viewer/x': 'x' });
    expect(disk.risk('books/library/caches/org.example.viewer').risk).toBe('medium');
  });

  it('takes neither a running simulator nor a system container for a home', async () => {
    const device = 'Library/Developer/CoreSimulator/Devices/0A1B2C3D-0000-4000-8000-000000000001';
    const files = {
      [`${device}/device.plist`]: build({ state: 3 }),
      ...caches(`${device}/data`),
      ...caches('Library/Containers/com.apple.Notes/Data'),
    };
    expect(await offered(files)).toEqual([]);
  });

  it('leaves other users’ homes and temporary folders alone, unless they are granted', async () => {
    const files = {
      ...caches('/Users/kim'),
      ...project('/tmp/demo'),
      ...project('/usr/src/demo'),
      ...project('demo'),
    };
    expect(await offered(files, { locations: ['/'] })).toEqual(['demo/node_modules']);
    expect(await offered(files, { locations: ['/Users/kim', '/tmp/demo', '/usr/src'] })).toHaveLength(3);
  });
});

describe('variables that move a store', () => {
  const layout = (folder) => ({ [`${folder}/trim.txt`]: 'x', [`${folder}/0a/entry`]: 'x' });

  it('checks the default place as well', async () => {
    const files = { ...layout('big/go'), ...layout('.cache/go-build') };
    expect(await offered(files, { variables: { GOCACHE: `${HOME}/big/go` } })).toEqual([
      '.cache/go-build',
      'big/go',
    ]);
  });

  it.each([
    ['is relative', { GOCACHE: 'big/go' }, layout('big/go')],
    ['lacks the layout', { GOCACHE: `${HOME}/notes` }, { 'notes/plan.md': 'x' }],
    ['holds other files too', { GOCACHE: `${HOME}/big` }, { ...layout('big'), 'big/plan.md': 'x' }],
    ['is the home', { PIP_CACHE_DIR: HOME }, { 'http-v2/a/x': 'x' }],
    ['holds credentials', { PIP_CACHE_DIR: `${HOME}/.ssh` }, { '.ssh/http-v2/a/x': 'x' }],
    ['is no cache folder', { XDG_CACHE_HOME: `${HOME}/code` }, { 'code/electron/main.cc': 'x' }],
  ])('ignores one whose folder %s', async (_, variables, files) => {
    expect(await offered(files, { variables })).toEqual([]);
  });

  it('moves every rule with XDG_CACHE_HOME, those that protect too', async () => {
    const files = { 'big/xdg-cache/pip/x': 'x', 'big/xdg-cache/rclone/x': 'x' };
    expect(await offered(files, { variables: { XDG_CACHE_HOME: `${HOME}/big/xdg-cache` } })).toEqual([
      'big/xdg-cache/pip',
    ]);
  });
});

describe('versions', () => {
  const versions = (folder, ...names) =>
    Object.fromEntries(names.map((name) => [`${folder}/${name}/bin/tool`, 'x']));
  const nvm = versions('.nvm/versions/node', 'v2.5.0', 'v20.9.0', 'v22.1.0');
  const names = async (...scan) => (await offered(...scan)).map((path) => path.split('/').at(-1));

  it.each([
    [{ '.nvm/alias/default': '2\n' }, ['v20.9.0', 'v22.1.0']],
    [{ '.nvm/alias/default': 'node' }, ['v2.5.0', 'v20.9.0']],
    [
      { '.nvm/alias/default': 'lts/*', '.nvm/alias/lts/*': 'lts/iron', '.nvm/alias/lts/iron': 'v20.9.0' },
      ['v2.5.0', 'v22.1.0'],
    ],
    [{ '.nvm/alias/default': { link: 'elsewhere' } }, []],
  ])('keeps what nvm’s default may name: %j', async (aliases, expected) => {
    expect(await names({ ...nvm, ...aliases })).toEqual(expected);
  });

  it('keeps the version that is on PATH', async () => {
    const PATH = `/usr/bin:${HOME}/.nvm/versions/node/v20.9.0/bin`;
    expect(await names(nvm, { variables: { PATH } })).toEqual(['v2.5.0', 'v22.1.0']);
  });

  it('keeps rustup’s default and its overrides', async () => {
    const files = {
      ...versions('.rustup/toolchains', 'stable-arm', 'nightly-arm', '1.70.0-arm'),
      '.rustup/settings.toml':
        'default_toolchain = "stable-arm"\nversion = "12"\n[overrides]\n"/code/a" = "nightly-arm"',
    };
    expect(await names(files)).toEqual(['1.70.0-arm']);
  });

  it('keeps the target of a link', async () => {
    const files = {
      ...versions('.sdkman/candidates/java', '17', '21'),
      '.sdkman/candidates/java/current': { link: '17' },
    };
    expect(await names(files)).toEqual(['21']);
  });
});
