import { describe, expect, it } from 'vitest';
import { scanDisk } from './disk';

const project = (folder, content = 'x') => ({
  [`${folder}/package.json`]: '{}',
  [`${folder}/node_modules/a/index.js`]: content,
});
const fresh = { content: 'x', daysOld: 6.9 };

describe('risk', () => {
  it('is high for a build folder with a key in it, and names the key', async () => {
    const disk = await scanDisk({
      'demo/Cargo.toml': '',
      'demo/target/debug/a.o': fresh,
      'demo/target/deploy/demo-keypair.json': '[]',
    });
    for (const name of ['demo/target', 'demo/target/debug/a.o', 'demo'])
      expect(disk.risk(name)).toEqual({
        risk: 'high',
        riskReason: 'precious',
        riskDetail: 'deploy/demo-keypair.json',
      });
  });

  it.each([
    'Documents',
    'Desktop',
    'Dokumente',
    'Рабочий стол',
    'Área de Trabalho'.normalize('NFD'),
    'ドキュメント',
    'old/Documents',
  ])('is high under %s, wherever the location starts', async (folder) => {
    for (const location of ['.', folder, `${folder}/demo`]) {
      const disk = await scanDisk(project(`${folder}/demo`), { locations: [location] });
      expect(disk.risk(`${folder}/demo/node_modules`)).toEqual({ risk: 'high', riskReason: 'documents' });
    }
  });

  it('follows the desktop’s own choice of documents folder, unless that is the home', async () => {
    const disk = await scanDisk({
      '.config/user-dirs.dirs': 'XDG_DESKTOP_DIR="$HOME/"\nXDG_DOCUMENTS_DIR="$HOME/Tài liệu"\n',
      'Tài liệu/a.txt': 'x',
      ...project('apps/desktop'),
    });
    expect(disk.risk('Tài liệu/a.txt').riskReason).toBe('documents');
    expect(disk.refusal('Tài liệu')).toEqual({ code: 'standard_folder' });
    expect(disk.risk('apps/desktop/node_modules').risk).toBe('low');
  });

  it.each(['.stfolder/', '.dropbox', '.sync/ID', '.nextcloudsync.log'])(
    'is high in a folder that %s marks as synced',
    async (marker) => {
      for (const location of ['.', 'TeamSync/films']) {
        const disk = await scanDisk(
          { [`TeamSync/${marker}`]: 'x', 'TeamSync/films/plan.mov': 'x' },
          { locations: [location] },
        );
        expect(disk.risk('TeamSync/films/plan.mov')).toEqual({ risk: 'high', riskReason: 'synced' });
      }
    },
  );

  it('knows synced folders by path, and does not take Dropbox’s settings for a marker', async () => {
    const disk = await scanDisk({
      'Library/CloudStorage/Drive/a': 'x',
      'OneDrive - Work/a': 'x',
      '.dropbox/info.json': '',
      a: 'x',
    });
    expect(
      ['Library/CloudStorage/Drive/a', 'OneDrive - Work/a', 'a'].map((name) => disk.risk(name).riskReason),
    ).toEqual(['synced', 'synced', 'unknown']);
  });

  it('is high for all of a finding when one file in it changed in the last 7 days', async () => {
    const disk = await scanDisk({
      ...project('new'),
      'new/node_modules/b/index.js': fresh,
      ...project('old', { content: 'x', daysOld: 7.1 }),
    });
    expect(disk.risk('new/node_modules/a/index.js')).toEqual({ risk: 'high', riskReason: 'recent' });
    expect(disk.risk('old/node_modules')).toEqual({ risk: 'low', riskReason: 'rebuildable' });
  });

  it('is the same for all parts of a store that must go whole', async () => {
    const disk = await scanDisk({ '.cache/pre-commit/db.db': fresh, '.cache/pre-commit/repo1/x': 'x' });
    expect(disk.risk('.cache/pre-commit/repo1').riskReason).toBe('recent');
  });

  it('is not raised by pictures or a Documents folder inside a finding', async () => {
    const disk = await scanDisk({ '.npm/_cacache/Documents/logo.png': 'x' });
    expect(['.npm', '.npm/_cacache/Documents/logo.png'].map((name) => disk.risk(name).risk)).toEqual([
      'low',
      'low',
    ]);
  });

  it('is medium for a store that projects link into', async () => {
    const disk = await scanDisk({ 'Library/pnpm/store/v10/links/a': 'x' });
    expect(disk.risk('Library/pnpm/store/v10').risk).toBe('medium');
    expect(disk.finding('Library/pnpm/store/v10').about.consequence).toBe('linked_projects_break');
  });

  it('is high for media, medium for the rest, and for a folder the highest inside it', async () => {
    const disk = await scanDisk({
      'a/b/IMG.HEIC': 'x',
      'a/c/data.bin': 'x',
      'a/c/main.ts': 'x',
      'empty/': null,
    });
    expect(['a/b/IMG.HEIC', 'a', 'a/c', 'empty'].map((name) => disk.risk(name).riskReason)).toEqual([
      'media',
      'media',
      'unknown',
      'unknown',
    ]);
  });
});
