import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs';
import { join, resolve } from 'node:path';
import { parse } from 'plist';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { LANGUAGES } from '../../src/model/settings';
import { makeScratch, removeScratch } from '../support/folder';

const root = makeScratch();
const project = join(root, 'apps/phone');
// Expo leaves its template in the temporary folder, and keeps settings in the home.
const env = { ...process.env, HOME: root, TMPDIR: root, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const run = (tool, ...values) =>
  execFileSync(resolve('node_modules/.bin', tool), values, { cwd: project, env, stdio: 'pipe' });
const generated = (name) => fs.readFileSync(join(project, name), 'utf8');

function linkedLibraries() {
  const ask = (command) =>
    JSON.parse(run('expo-modules-autolinking', command, '--platform=android', '--json'));
  const expoModules = ask('resolve').modules.map(({ packageName }) => packageName);
  return [...Object.keys(ask('react-native-config').dependencies), ...expoModules];
}

let linked;

beforeAll(() => {
  const filter = (path) => !/^apps\/phone\/(ios|android|dist|\.expo)$/.test(path);
  fs.cpSync('apps/phone', project, { recursive: true, filter });
  for (const shared of ['node_modules', 'apps/purchase-settings.ts'])
    fs.symlinkSync(resolve(shared), join(root, shared));
  run('expo', 'prebuild', '--no-install');
  linked = linkedLibraries();
});

afterAll(() => removeScratch(root));

test('prebuild finds no package to install a second time', () => {
  expect(generated('package.json')).toBe(fs.readFileSync('apps/phone/package.json', 'utf8'));
});

test("a build takes the purchase server's public key, and refuses its private one", () => {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = keys.publicKey.export({ format: 'der', type: 'spki' }).toString('base64');
  const url = 'https://shop.example/';
  const configWith = (key) =>
    execFileSync(resolve('node_modules/.bin/expo'), ['config', '--json', 'apps/phone'], {
      env: { ...env, PURCHASE_SERVER_URL: url, PURCHASE_PUBLIC_KEY: key },
      stdio: 'pipe',
    });
  expect(JSON.parse(configWith(publicKey)).extra.purchaseServer).toEqual({ url, publicKey });
  expect(() => configWith(keys.privateKey.export({ format: 'pem', type: 'pkcs8' }))).toThrow(/private key/);
});

test('every dependency with native code is linked from the entry folder', () => {
  const native = Object.keys(dependencies).filter((name) =>
    fs.existsSync(`node_modules/${name}/android/src`),
  );
  expect(native).toContain('react-native-file-access');
  expect(linked).toEqual(expect.arrayContaining(native));
});

test('with its libraries merged in, the Android app asks only for the network', () => {
  const manifests = [join(project, 'android/app'), ...linked.map((name) => `node_modules/${name}/android`)]
    .map((folder) => `${folder}/src/main/AndroidManifest.xml`)
    .filter((path) => fs.existsSync(path));
  const tags = manifests.flatMap(
    (path) => fs.readFileSync(path, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameOf = (tag) => /name="(?:android\.permission\.)?([^"]+)/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
  expect(asked).toEqual(new Set(['ACCESS_NETWORK_STATE', 'INTERNET']));
});

test('the Android app is not backed up, and turns with the phone', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(generated('android/app/build.gradle')).toContain("applicationId 'app.macstoragecleaner'");
});

test('the iOS app asks for nothing, and follows the language, theme and rotation', () => {
  const info = parse(generated('ios/MacStorageCleaner/Info.plist'));
  expect(Object.keys(info).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  expect(new Set(info.CFBundleLocalizations)).toEqual(new Set(LANGUAGES));
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Mac Storage Cleaner',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    UIRequiresFullScreen: false,
    UISupportedInterfaceOrientations: expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
    UIUserInterfaceStyle: 'Automatic',
  });
});
