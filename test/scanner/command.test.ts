import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { Snapshot } from '../../src/model/snapshot';
import { scratch } from '../support/app';
import { bytesOnDisk } from '../support/folder';
import { canMountDead, mountDead } from '../support/mounts';
import { hasStuckThread } from './processes';

function start(home, args, [program, ...before] = [process.execPath, resolve('apps/scan/start.cjs')]) {
  return spawn(program, [...before, ...args], { cwd: home, env: { PATH: process.env.PATH, HOME: home } });
}

async function run(...how) {
  const child = start(...how);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, status };
}

it('prints the snapshot, findings and blocked paths as JSON, and saves nothing', async () => {
  const home = scratch({
    'code/demo/package.json': '{}',
    'code/demo/node_modules/a/index.js': 50_000,
    'closed/': null,
  });
  const [totalBytes, before] = [bytesOnDisk(home), fs.readdirSync(home, { recursive: true })];
  fs.chmodSync(`${home}/closed`, 0);
  const { stdout, status } = await run(home, ['~', `"${home}/code/"`, '.', '--json']);
  fs.chmodSync(`${home}/closed`, 0o700);

  const { snapshot, categorySums, findings, blocked } = JSON.parse(stdout);
  const path = `${home}/code/demo/node_modules`;
  expect(v.parse(Snapshot, snapshot)).toMatchObject({ status: 'partial', totalBytes, fileCount: 2 });
  expect(categorySums).toMatchObject({ dev: bytesOnDisk(path), other: totalBytes - bytesOnDisk(path) });
  expect(findings).toMatchObject([{ path, sizeBytes: bytesOnDisk(path), category: 'dev' }]);
  expect(blocked).toEqual([{ path: `${home}/closed`, reason: 'permission' }]);
  expect([status, fs.readdirSync(home, { recursive: true })]).toEqual([0, before]);
});

it('takes a relative path from where npm was run', async () => {
  const home = scratch({ 'src/only': 1 });
  const npm = ['npm', '--prefix', resolve('.'), '--no-update-notifier', 'run', '-s', 'scan', '--'];
  expect(JSON.parse((await run(home, ['src', '--json'], npm)).stdout).snapshot.fileCount).toBe(1);
});

it('lets no name steer the terminal', async () => {
  const { stdout } = await run(scratch({ 'a\x1b[2J\nb\u009b\u202e': 5e6 }), ['.']);
  expect(stdout).toContain('5 MB in 1 file,');
  expect(stdout).toContain('/a␛[2J␊b‹U+009B›‹U+202E›\n');
});

it.each([
  [[], 2, 'Name a folder'],
  [['.', '--fast'], 2, "Unknown option '--fast'"],
  [['.', 'gone'], 1, '/gone": there is no such folder.'],
  [['file'], 1, '/file": it is not a folder.'],
])('refuses %j with its cause', async (args, status, message) => {
  expect(await run(scratch({ file: 1 }), args)).toEqual({
    stdout: '',
    stderr: expect.stringContaining(message),
    status,
  });
});

it('ends quietly when its reader has gone', async () => {
  const child = start(scratch({ a: 1 }), ['.']);
  child.stdout.destroy();
  expect(await Promise.all([text(child.stderr), once(child, 'exit')])).toEqual(['', [0, null]]);
});

it.runIf(canMountDead).each(['SIGINT', 'SIGKILL'])('ends at %s on a dead mount', async (signal) => {
  const home = scratch();
  mountDead(`${home}/remote`);
  const child = start(home, ['remote']);
  await expect.poll(() => hasStuckThread(child.pid), { timeout: 60_000 }).toBe(true);
  child.kill(signal);
  expect(await once(child, 'exit')).toEqual([null, signal]);
});
