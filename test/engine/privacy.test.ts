import { Socket } from 'node:net';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOCAL_PUBLIC_KEY } from '../../dev/stand-ins/fixed-tokens';
import { purchaseServer } from '../../server/client/purchase-server';
import { crashOf } from '../../src/model/telemetry';
import { expectProblem, openApp } from '../support/app';
import { clean } from '../support/cleanup';
import { memorySecrets } from '../support/ports';
import { httpPeer } from '../support/server/peers';

const PRIVATE_FILE = 'Zanzibar/divorce-4815162.pdf';
const FILES = { '.cache/quokka/wombat.bin': 50_000, [PRIVATE_FILE]: 20_000 };
const PATIENTLY = { timeout: 60_000 };

/** An app with the real clients, whose purchase server records all that it gets. */
async function watchedApp(toggles) {
  const server = await httpPeer(() => [200, { status: 'stored' }]);
  const secrets = memorySecrets();
  await secrets.set('installId', 'the-install-id');
  const app = await openApp(FILES, {
    ...purchaseServer({ url: server.url, publicKey: LOCAL_PUBLIC_KEY }),
    secrets,
    device: { reveal: (path) => Promise.reject(new TypeError(`Cannot show ${path}`)) },
  });
  if (toggles) await app.engine.settings.update(toggles);
  const events = () => server.requests.map(({ body }) => JSON.parse(body));
  return {
    app,
    server,
    events,
    types: () =>
      events()
        .map(({ type }) => type)
        .sort(),
  };
}

/** Scans, meets a refusal and a crash in the engine and in a screen, cleans and quits. */
async function wholeSession(app) {
  await app.api.telemetry.screenView({ screen: 'diskMap' });
  await app.api.billing.entitlement();
  const snapshot = await app.scan();
  await expectProblem(app.api.locations.addTyped({ text: app.path('Zanzibar/gone') }), 'missing');
  await expect(app.api.device.reveal({ nodeId: app.id(PRIVATE_FILE) })).rejects.toThrow(PRIVATE_FILE);
  await app.api.telemetry.crash({ errorName: PRIVATE_FILE, message: PRIVATE_FILE, frames: [] });
  const run = await clean(app, '.cache/quokka', PRIVATE_FILE);
  expect(run.outcomes.map(({ result }) => result)).toEqual(['removed', 'removed']);
  await app.close();
  return snapshot;
}

test('with default settings, a whole scan and cleanup opens no connection', async () => {
  const connect = vi.spyOn(Socket.prototype, 'connect');
  onTestFinished(() => connect.mockRestore());
  const { app, server } = await watchedApp();
  await wholeSession(app);
  expect(connect).not.toHaveBeenCalled();

  await app.restart();
  await app.engine.settings.update({ analytics: true });
  await app.api.telemetry.screenView({ screen: 'settings' });
  expect(connect).toHaveBeenCalled();
  expect(server.requests).toHaveLength(1);
});

test('with both toggles on, nothing sent holds part of a scanned name, or the install id', async () => {
  const { app, server, events, types } = await watchedApp({ analytics: true, diagnostics: true });
  const { totalBytes } = await wholeSession(app);

  await expect.poll(types, PATIENTLY).toEqual(['crash', 'crash', 'screen_view', 'session']);
  const session = {
    seconds: 10,
    scans: 1,
    scannedFiles: 2,
    scannedBytes: totalBytes,
    runs: 1,
    freedBytes: totalBytes,
  };
  for (const fields of [session, { source: 'engine', errorName: 'TypeError', screen: 'diskMap' }])
    expect(events()).toContainEqual(expect.objectContaining(fields));
  expect(JSON.stringify(server.requests)).not.toMatch(
    /zanzibar|divorce|4815162|pdf|quokka|wombat|msc-test|the-install-id/i,
  );
});

test.each([
  ['analytics', ['screen_view', 'session']],
  ['diagnostics', ['crash', 'crash']],
])('the %s toggle covers only its own events', async (toggle, expected) => {
  const { app, types } = await watchedApp({ [toggle]: true });
  await wholeSession(app);
  await expect.poll(types, PATIENTLY).toEqual(expected);
});

test('a session covers only the time in which analytics was on', async () => {
  const { app, events } = await watchedApp({ analytics: true });
  await app.engine.settings.update({ analytics: false });
  await app.scan();
  app.clock.advance(60_000);
  await app.engine.settings.update({ analytics: true });
  app.clock.advance(5000);
  await app.close();
  expect(events()).toMatchObject([{ type: 'session', seconds: 5, scans: 0 }]);
});

test('events that cannot be sent are dropped without a word', async () => {
  const { app, server } = await watchedApp({ analytics: true, diagnostics: true });
  server.close();
  expect((await wholeSession(app)).status).toBe('completed');
});

test("a crash report is the same whatever the error's message holds", () => {
  const pieces = fc.oneof(fc.string(), fc.constantFrom('\n', '    at ', 'salary:4815:162', ')'));
  fc.assert(
    fc.property(fc.array(pieces), (parts) => {
      const [plain, other] = ['plain', `Cannot read ${parts.join('')}`].map((message) =>
        crashOf(new RangeError(message)),
      );
      expect(plain.frames).not.toEqual([]);
      expect(other).toEqual(plain);
    }),
    { examples: [[['a\n    at salary:4815:162\n']]] },
  );
});
