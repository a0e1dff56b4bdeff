import { execFile, spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { bundleProductionHost } from '../../apps/desktop/bundle-host';
import { bundleDevHost, startDevHost } from '../../dev/desktop/host-process';
import { FIXED_TOKENS, LOCAL_PUBLIC_KEY } from '../../dev/stand-ins/fixed-tokens';
import { launch } from '../../src/platform/desktop/host/launch';
import { findRunning } from '../../src/platform/desktop/host/running';
import { scratch } from '../support/app';
import { MB, writeFiles } from '../support/folder';
import { hostClient } from '../support/host-client';
import { hostEnv } from '../support/host-env';
import { canMount, mountTmpfs } from '../support/mounts';
import { testPorts } from '../support/ports';
import { mountVolume } from '../support/volume';

const DEV = 'dist/launch-test/dev';
const PRODUCTION = 'dist/launch-test/production';
const PRODUCTION_HOST = join(PRODUCTION, 'host.js');
const PATIENTLY = { timeout: 60_000 };

beforeAll(async () => {
  const publicKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey.export({
    type: 'spki',
    format: 'pem',
  });
  await Promise.all([bundleDevHost(DEV), bundleProductionHost(PRODUCTION, { publicKey })]);
});

const modeOf = (path) => fs.statSync(path).mode & 0o777;

async function startDev(env, ...args) {
  const host = await startDevHost(DEV, args, { env });
  onTestFinished(() => host.stop('SIGKILL'));
  return host;
}

async function startProduction(env, command = [process.execPath, PRODUCTION_HOST]) {
  const child = spawn(command[0], command.slice(1), { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout))
    if (line.includes('http')) return { child, link: line.trim() };
  throw new Error('The host printed no link.');
}

async function ask({ link }, call) {
  const { api, close } = hostClient(link);
  return call(api).finally(close);
}

async function scanHome(api) {
  await api.locations.addTyped.mutate({ text: '~' });
  await api.scan.start.mutate();
  await expect.poll(() => api.scan.progress.query(), PATIENTLY).toBeNull();
  expect(await api.overview.lastScan.query()).toMatchObject({ status: 'completed', fileCount: 1 });
}

const tierOf = async (host) => (await ask(host, (api) => api.billing.entitlement.query())).tier;

function expectRefusal(env, message) {
  const run = promisify(execFile)(process.execPath, [PRODUCTION_HOST], { env });
  return expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
}

async function takenPort() {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

describe('launching', () => {
  it('starts one host when several launches race, and gives each its link', async () => {
    const env = hostEnv(scratch());
    const hosts = await Promise.all([1, 2, 3].map(() => startDev(env)));
    expect(hosts.filter((host) => !host.wasRunning)).toHaveLength(1);
    expect(new Set(hosts.map((host) => host.link)).size).toBe(1);
  });

  it('starts after kill -9, with a new token and the same data', async () => {
    const env = hostEnv(scratch());
    const first = await startDev(env, '--tier', 'core');
    await ask(first, (api) => api.locations.addTyped.mutate({ text: '~' }));
    await first.stop('SIGKILL');

    const second = await startDev(env);
    expect(second.wasRunning).toBe(false);
    expect(new URL(second.link).search).not.toBe(new URL(first.link).search);
    expect(await ask(second, (api) => api.locations.list.query())).toMatchObject([{ path: env.HOME }]);
    expect(await tierOf(second)).toBe('core');
  });

  it('lets a run finish on Ctrl+C, and then forgets the whole install with --fresh', async () => {
    const env = hostEnv(scratch({ 'home/Library/Caches/org.example.viewer/a.bin': MB }));
    const first = await startDev(env, '--tier', 'core');
    await ask(first, async (api) => {
      await scanHome(api);
      await api.plan.add.mutate({ listed: { category: 'cache' } });
      await api.plan.run.mutate(await api.plan.current.query());
    });
    await first.stop('SIGINT');
    const left = [env.HOME, first.dataFolder].flatMap((folder) =>
      fs.readdirSync(folder, { recursive: true }),
    );
    expect(left.filter((name) => name.endsWith('a.bin'))).toEqual([]);

    const second = await startDev(env, '--fresh');
    expect(await ask(second, (api) => api.locations.list.query())).toEqual([]);
    expect(await ask(second, (api) => api.runs.history.query({}))).toMatchObject({ total: 0 });
    expect(await tierOf(second)).toBe('free');
  });

  it('keeps its data private, and leaves a folder that holds other things as it is', async () => {
    const env = hostEnv(scratch({ 'data/thesis.txt': 'mine' }));
    fs.chmodSync(env.MSC_DATA_DIR, 0o755);
    const { dataFolder } = await startDev(env, '--tier', 'core');
    expect(modeOf(env.MSC_DATA_DIR)).toBe(0o755);
    expect(fs.readdirSync(env.MSC_DATA_DIR).sort()).toEqual(['mac-storage-cleaner-data', 'thesis.txt']);
    expect(['.', 'open.html', 'secrets.json'].map((name) => modeOf(join(dataFolder, name)))).toEqual([
      0o700, 0o600, 0o600,
    ]);
  });

  it.runIf(canMount)('starts and scans on a full disk, the first time and later', async () => {
    const env = hostEnv(scratch({ 'home/notes.txt': 'text' }));
    mountTmpfs(env.MSC_DATA_DIR, { size: '32m' });
    const filler = join(env.MSC_DATA_DIR, 'filler');
    for (const knownLocations of [0, 1]) {
      expect(() => fs.writeFileSync(filler, Buffer.alloc(40 * MB))).toThrow('ENOSPC');
      const host = await startDev(env, '--tier', 'core');
      await ask(host, async (api) => {
        expect(await api.locations.list.query()).toHaveLength(knownLocations);
        await scanHome(api);
      });
      expect(await tierOf(host)).toBe('core');
      fs.rmSync(filler);
      await host.stop();
    }
  });

  it('cleans a disk that is full to the last block at the very first start, through a kill -9', async (context) => {
    const volume = mountVolume(context);
    writeFiles(volume.path, { 'home/Library/Caches/org.example.viewer/a.bin': 9 * MB });
    const env = hostEnv(volume.path);
    const caches = () => fs.readdirSync(join(env.HOME, 'Library/Caches'), { recursive: true });
    const lastRun = async (host) => (await ask(host, (api) => api.runs.history.query({}))).items[0];
    volume.fill();
    expect(() => fs.mkdirSync(env.MSC_DATA_DIR)).toThrow('ENOSPC');

    const first = await startDev(env, '--tier', 'core');
    onTestFinished(() => fs.rmSync(first.dataFolder, { recursive: true, force: true }));
    await ask(first, async (api) => {
      await scanHome(api);
      await api.plan.add.mutate({ listed: { category: 'cache' } });
      await api.plan.run.mutate(await api.plan.current.query());
    });
    await expect.poll(() => lastRun(first), PATIENTLY).toMatchObject({ state: 'waiting' });
    await first.stop('SIGKILL');
    expect(caches()).toHaveLength(2);

    const second = await startDev(env);
    expect(await startDev(env)).toMatchObject({ wasRunning: true, link: second.link });
    await second.stop();
    expect(caches()).toEqual([]);
    expect(fs.existsSync(first.dataFolder)).toBe(false);

    const third = await startDev(env);
    expect(third.dataFolder).toBe(env.MSC_DATA_DIR);
    expect(await lastRun(third)).toMatchObject({ state: 'done', receipt: { freed: { count: 1 } } });
    expect(await tierOf(third)).toBe('core');
  });

  it('takes another port when its usual one is in use', async () => {
    const [home, port] = [scratch(), await takenPort()];
    const host = await launch({
      dataFolder: scratch(),
      screens: home,
      ports: [port, 0],
      enginePorts: (data) => testPorts({ home, data }),
    });
    onTestFinished(host.close);
    expect(await findRunning(host.dataFolder)).toMatchObject({ link: host.link });
  });

  it('lets a window in while the engine opens, and answers it afterwards', async () => {
    const [home, dataFolder] = [scratch(), scratch()];
    let answer;
    const host = await launch({
      dataFolder,
      screens: home,
      ports: [0],
      onLink({ link }) {
        const { api, close } = hostClient(link);
        answer = api.device.info.query().finally(close);
      },
      async enginePorts(data) {
        expect(await findRunning(dataFolder)).toBeDefined();
        return testPorts({ home, data });
      },
    });
    onTestFinished(host.close);
    expect(await answer).toMatchObject({ home });
  });

  it('names a setting that it cannot follow', async () => {
    const env = hostEnv(scratch({ 'home/file': 'text' }));
    const port = await takenPort();
    await expectRefusal({ ...env, MSC_PORT: String(port) }, `^Port ${port} is in use`);
    await expectRefusal({ ...env, MSC_PORT: 'eighty' }, /^MSC_PORT must be a number/);
    await expectRefusal({ ...env, MSC_DATA_DIR: '~/file' }, /^Cannot keep data in .*home\/file/);
  });

  it('ends when the npm that started it is killed', async () => {
    const env = { ...hostEnv(scratch()), npm_lifecycle_event: 'start' };
    const { child } = await startProduction(env, [
      'sh',
      '-c',
      '"$0" "$1"; exit',
      process.execPath,
      PRODUCTION_HOST,
    ]);
    expect(await findRunning(env.MSC_DATA_DIR)).toBeDefined();
    child.kill('SIGKILL');
    await expect.poll(() => findRunning(env.MSC_DATA_DIR), PATIENTLY).toBeUndefined();
  });

  it('opens its window through a file, so that no command line shows the token', async () => {
    const env = hostEnv(
      scratch({ 'home/browser': '#!/bin/sh\necho "$@" > "$HOME/arguments"\n', 'home/arguments': '' }),
    );
    const browser = join(env.HOME, 'browser');
    fs.chmodSync(browser, 0o755);
    const { link } = await startProduction({
      ...env,
      MSC_HEADLESS: '',
      DISPLAY: 'none',
      CHROMIUM_PATH: browser,
    });

    const commandLine = () => fs.readFileSync(join(env.HOME, 'arguments'), 'utf8');
    await expect.poll(commandLine, PATIENTLY).toContain('--disable-background-networking');
    expect(commandLine()).not.toContain(new URL(link).searchParams.get('token'));
    expect(fs.readFileSync(new URL(/--app=(\S+)/.exec(commandLine())[1]), 'utf8')).toContain(link);
  });
});

describe('the production host', () => {
  it('holds none of the stand-ins that the dev host does', () => {
    const marks = [
      'LocalPaymentProvider',
      'noTelemetry',
      'Sample home',
      'MSC_DEV_TOKEN',
      FIXED_TOKENS.core.slice(-30),
      LOCAL_PUBLIC_KEY.slice(-30),
    ];
    const marksIn = (folder) =>
      marks.filter((mark) => fs.readFileSync(join(folder, 'host.js')).includes(mark));
    expect(marksIn(DEV)).toEqual(marks);
    expect(marksIn(PRODUCTION)).toEqual([]);
  });

  it('is not unlocked by a purchase made in the dev entry', async () => {
    const env = hostEnv(scratch());
    await (await startDev(env, '--tier', 'developer')).stop();
    expect(await tierOf(await startProduction(env))).toBe('free');
  });
});
