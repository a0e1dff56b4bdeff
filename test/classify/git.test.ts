import { execFileSync } from 'node:child_process';
import { readFileSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readGitIndex } from '../../src/engine/classify/git-index';
import { scratch } from '../support/app';
import { writeFiles } from '../support/folder';
import { scanDisk } from './disk';

const SETTINGS = ['user.name=Test', 'user.email=test@example.org', 'protocol.file.allow=always'];
const git = (cwd, command) =>
  execFileSync('git', [...SETTINGS.flatMap((setting) => ['-c', setting]), ...command.split(' ')], {
    cwd,
    stdio: 'pipe',
    env: { PATH: process.env.PATH, GIT_CONFIG_NOSYSTEM: '1' },
  });

const FILES = {
  'repo/kept/package.json': '{}',
  'repo/kept/node_modules/patched/index.js': 'x',
  'repo/free/package.json': '{}',
  'repo/free/node_modules/a/index.js': 'x',
  'repo/free/node_modules-notes/a.md': 'x',
};
const ADD = 'add kept free/package.json free/node_modules-notes';

async function offeredAfter(commands, { after, ...options } = {}) {
  function prepare(home) {
    for (const command of commands) git(`${home}/repo`, command);
    after?.(`${home}/repo`);
  }
  return (await scanDisk(FILES, { prepare, ...options })).offered;
}

describe('what Git tracks is not offered', () => {
  it.each([
    ['version 2', ['init', ADD]],
    ['version 3', ['init', ADD.replace('add', 'add -N')]],
    ['version 4', ['init', ADD, 'update-index --index-version 4']],
    ['SHA-256', ['init --object-format=sha256', ADD, 'commit -m x']],
    ['SHA-256 and version 4', ['init --object-format=sha256', ADD, 'update-index --index-version 4']],
    ['a split index', ['init', ADD, 'update-index --split-index']],
    ['a Git folder elsewhere', ['init --separate-git-dir ../store', ADD]],
  ])('with %s', async (_, commands) => {
    expect(await offeredAfter(commands)).toEqual(['repo/free/node_modules']);
  });

  it('in a folder that a sparse index names only as a whole', async () => {
    const commands = ['init', ADD, 'commit -m x', 'sparse-checkout set --cone --sparse-index free'];
    function after(repo) {
      expect(git(repo, 'ls-files --sparse').toString().split('\n')).toContain('kept/');
      writeFiles(repo, { 'kept/package.json': '{}', 'kept/node_modules/patched/index.js': 'x' });
    }
    expect(await offeredAfter(commands, { after })).toEqual(['repo/free/node_modules']);
  });

  it('in a linked work tree', async () => {
    const after = (repo) => renameSync(`${repo}/free/node_modules`, `${repo}/../linked/free/node_modules`);
    const commands = ['init', ADD, 'commit -m x', 'worktree add ../linked'];
    expect(await offeredAfter(commands, { after })).toEqual(['linked/free/node_modules']);
  });

  it('in a submodule', async () => {
    const inner = (name, paths) => [
      `-C ${name} init`,
      `-C ${name} add ${paths}`,
      `-C ${name} commit -m x`,
      `submodule add ./${name} ${name}`,
    ];
    const commands = [
      'init',
      ...inner('kept', '.'),
      ...inner('free', 'package.json'),
      'submodule absorbgitdirs',
    ];
    expect(await offeredAfter(commands)).toEqual(['repo/free/node_modules']);
  });

  it('in a repository above the location', async () => {
    expect(await offeredAfter(['init', ADD], { locations: ['repo/kept', 'repo/free'] })).toEqual([
      'repo/free/node_modules',
    ]);
  });

  it('so all is offered in a repository to which nothing was added', async () => {
    expect(await offeredAfter(['init'])).toHaveLength(2);
  });

  it.each([
    ['cut off', (repo) => truncateSync(`${repo}/.git/index`, 150)],
    [
      'not an index',
      (repo) => writeFileSync(`${repo}/.git/index`, 'DIRC but no more than that, for a while'),
    ],
    ['huge', (repo) => truncateSync(`${repo}/.git/index`, 2e9)],
  ])('and nothing is where the index is %s', async (_, after) => {
    expect(await offeredAfter(['init', ADD], { after })).toEqual([]);
  });

  it('and nothing is where a work tree has lost its repository', async () => {
    expect(
      (await scanDisk({ ...FILES, 'repo/.git': 'gitdir: /gone/.git/worktrees/repo\n' })).offered,
    ).toEqual([]);
  });
});

it('offers a build folder only if Git ignores it and it is no checkout itself', async () => {
  const app = (name, more) => ({
    [`repo/${name}/package.json`]: '{"scripts":{"build":"tsc"}}',
    [`repo/${name}/dist/a.js`]: 'x',
    ...more,
  });
  const disk = await scanDisk({
    'repo/.git/HEAD': '',
    'repo/.gitignore': '# outputs\r\ndist/\r\n',
    ...app('ignored'),
    ...app('wanted', { 'repo/wanted/.gitignore': '!dist' }),
    ...app('pages', { 'repo/pages/dist/.git/HEAD': '' }),
  });
  expect(disk.offered).toEqual(['repo/ignored/dist']);
});

it.each([2, 4])('reads the paths of a version %i index, and survives any damage to it', async (version) => {
  const names = ['a', `deep/${'x'.repeat(200)}/b`, 'deep/é', 'z z'];
  const folder = scratch(Object.fromEntries(names.map((name) => [name, 'x'])));
  for (const command of ['init', 'add .', `update-index --index-version ${version}`]) git(folder, command);
  const bytes = readFileSync(`${folder}/.git/index`);
  const pace = () => undefined;
  const paths = git(folder, 'ls-files -z').toString('latin1').split('\0').slice(0, -1);
  expect((await readGitIndex(bytes, pace)).paths).toEqual(paths);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, byte) => {
      expect(await readGitIndex(bytes.subarray(0, at), pace)).toBeUndefined();
      const changed = await readGitIndex(Uint8Array.from(bytes).fill(byte, at, at + 1), pace);
      expect(changed?.paths.length ?? names.length).toBe(names.length);
    }),
  );
});
