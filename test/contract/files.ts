import { rawPath } from '../../src/model/path';

const text = (bytes) => new TextDecoder().decode(bytes);

/**
 * What every adapter of the `Files` port must do, under any test runner.
 * `open(contents)` writes `{ 'relative/path': text }` into a granted folder. It gives the adapter as `files`,
 * the folder's `uri`, and `dataFolder`, the raw path of the app's own folder.
 */
export function filesContract({ it, expect }, open) {
  const test = (name, contents, check) =>
    it(name, async () => {
      const { files, uri, dataFolder } = await open(contents);
      const root = await files.resolve(uri);
      const at = (relative) => `${root}/${rawPath(relative)}`;
      const read = async (relative) => text(await files.read(at(relative), 0, 1000));
      const names = async (folder = root) => (await files.list(folder)).map((entry) => entry.name).sort();
      await check({ files, root, dataFolder, at, read, names });
    });
  const fails = (call, code) => expect(call).rejects.toMatchObject({ code });

  test(
    'lists names, kinds, lengths and times',
    { 'a.txt': 'hello', 'box/b.txt': 'b' },
    async ({ files, root }) => {
      const entries = (await files.list(root)).sort((a, b) => (a.name < b.name ? -1 : 1));
      expect(entries).toMatchObject([
        { name: 'a.txt', kind: 'file', lengthBytes: 5 },
        { name: 'box', kind: 'folder', lengthBytes: 0, sizeBytes: 0 },
      ]);
      expect(entries[0].modifiedSeconds).toBeGreaterThan(Date.parse('2020-01-01') / 1000);
      expect(entries[0].modifiedSeconds).toBeLessThan(Date.now() / 1000 + 60);
    },
  );

  test('describes a file alone as its folder does', { 'a.txt': 'hello' }, async ({ files, root, at }) => {
    expect([await files.stat(at('a.txt'))]).toEqual(await files.list(root));
  });

  const oddNames = ['.hidden', 'two  spaces', '100% #1 a+b&c', '%41', 'café', '写真', '🎉'];
  test(
    'keeps unusual names exactly',
    Object.fromEntries(oddNames.map((name) => [`${name}/${name}`, name])),
    async ({ at, read, names }) => {
      expect(await names()).toEqual(oddNames.map(rawPath).sort());
      for (const name of oddNames) {
        expect(await names(at(name))).toEqual([rawPath(name)]);
        expect(await read(`${name}/${name}`)).toBe(name);
      }
    },
  );

  test('reads a range, and less only at the end', { a: '0123456789' }, async ({ files, at }) => {
    const ranges = [
      [2, 3],
      [8, 100],
      [10, 5],
      [50, 5],
      [3, 0],
    ];
    const parts = await Promise.all(ranges.map(([offset, length]) => files.read(at('a'), offset, length)));
    expect(parts.map(text)).toEqual(['234', '89', '', '', '']);
    const encoded = await Promise.all(ranges.map((range) => files.readBase64(at('a'), ...range)));
    expect(encoded).toEqual(['MjM0', 'ODk=', '', '', '']);
  });

  test('hashes a file, and nothing else', { 'box/a': 'abc' }, async ({ files, at }) => {
    expect(await files.hash(at('box/a'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
    await fails(files.hash(at('box')), 'io_error');
    await fails(files.hash(at('gone')), 'missing');
  });

  test('says that a missing item is missing', { a: 'a' }, async ({ files, at }) => {
    await fails(files.list(at('gone')), 'missing');
    await fails(files.stat(at('gone')), 'missing');
    await fails(files.read(at('gone'), 0, 1), 'missing');
    await fails(files.rename(at('gone'), at('b')), 'missing');
  });

  test('neither lists a file nor reads a folder', { 'box/a': 'a' }, async ({ files, at }) => {
    await fails(files.list(at('box/a')), 'not_folder');
    await fails(files.read(at('box'), 0, 1), 'io_error');
  });

  test('renames files and folders', { a: 'a', 'box/b': 'b' }, async ({ files, at, read, names }) => {
    await files.rename(at('a'), at('.moved-a'));
    await files.rename(at('box'), at('.moved-box'));
    expect(await names()).toEqual(['.moved-a', '.moved-box']);
    expect([await read('.moved-a'), await read('.moved-box/b')]).toEqual(['a', 'b']);
  });

  test(
    'never replaces by a rename',
    { a: 'a', b: 'b', 'box/c': 'c', 'empty/d': 'd' },
    async ({ files, at, read, names }) => {
      await files.purge(at('empty/d'));
      for (const [from, to] of [
        ['a', 'b'],
        ['a', 'box'],
        ['box', 'a'],
        ['box', 'empty'],
      ]) {
        await fails(files.rename(at(from), at(to)), 'exists');
      }
      expect([await read('a'), await read('b'), await read('box/c')]).toEqual(['a', 'b', 'c']);
      expect(await names(at('empty'))).toEqual([]);
    },
  );

  test(
    'purges an item and nothing beside it, and may be asked twice',
    { a: 'a', 'box/in/b': 'b', 'box 2/c': 'c' },
    async ({ files, at, read, names }) => {
      for (const name of ['a', 'box', 'box']) await files.purge(at(name));
      expect(await names()).toEqual(['box 2']);
      expect(await read('box 2/c')).toBe('c');
    },
  );

  test('makes a folder only where there is none', { a: 'a' }, async ({ files, dataFolder }) => {
    await files.makeFolder(`${dataFolder}/new`);
    expect(await files.list(`${dataFolder}/new`)).toEqual([]);
    await fails(files.makeFolder(`${dataFolder}/new`), 'exists');
    await fails(files.makeFolder(`${dataFolder}/gone/new`), 'missing');
  });

  test('puts a folder and what is in it on one volume', { 'box/a': 'a' }, async ({ files, root, at }) => {
    const volume = await files.volume(root);
    expect((await files.volume(at('box/a'))).id).toBe(volume.id);
    expect(volume.name).not.toBe('');
    expect(volume.freeBytes).toBeGreaterThan(0);
    expect(volume.freeBytes).toBeLessThanOrEqual(volume.totalBytes);
  });
}
