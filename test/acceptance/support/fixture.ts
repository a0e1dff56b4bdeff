import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startDevHost } from '../../../dev/desktop/host-process';
import { writeSampleHome } from '../../../dev/sample-home/sample-home';
import { makeScratch, removeScratch, writeFiles } from '../../support/folder';
import { hostClient } from '../../support/host-client';
import { hostEnv } from '../../support/host-env';
import { BUNDLE, STAGED_BUNDLE } from './bundle';

export { expect };

/** `app` is the real host on a scratch home, shown in `page`. A page error or an outside request fails the test. */
export const test = base.extend({
  async context({ context }, provide) {
    await context.addInitScript(waitOutBusyButtons);
    await provide(context);
  },

  async app({ page, context }, provide, info) {
    const folder = makeScratch();
    const env = hostEnv(folder);
    const mayEnd = resolve(folder, 'countdown-may-end');
    const hosts = new Set();
    const faults = watchFaults(context, page, hosts);
    let host, client;

    const app = {
      home: env.HOME,
      link: undefined,
      /** The host's API, for setting a scene and for checking behind the screens. */
      api: undefined,
      path: (name) => resolve(env.HOME, name),
      has: (name) => existsSync(app.path(name)),
      /** Takes the faults that the page has had so far, for a test that causes one. */
      takeFaults: () => faults.splice(0),
      /** `files` are those of `writeFiles`, and `staged` names circumstances of `staged-host.ts`. */
      async start({ files = {}, sampleHome = false, tier, offline = false, variables, staged } = {}) {
        writeFiles(env.HOME, files);
        if (sampleHome) await writeSampleHome(env.HOME);
        const args = [...(tier ? ['--tier', tier] : []), ...(offline ? ['--offline'] : [])];
        host = await startDevHost(staged ? STAGED_BUNDLE : BUNDLE, args, {
          env: { ...env, ...variables, STAGED: staged?.join(), COUNTDOWN_MAY_END: mayEnd },
        });
        client = hostClient(host.link);
        Object.assign(app, { link: host.link, api: client.api });
        hosts.add(new URL(host.link).host);
      },
      /** Starts the host, and opens its link. */
      async open(options) {
        await app.start(options);
        await page.goto(app.link);
      },
      /** Scans folders of the home, or all of it, without going through the screens. */
      async scan(...names) {
        for (const name of names.length > 0 ? names : ['.'])
          await app.api.locations.addTyped.mutate({ text: app.path(name) });
        await app.api.scan.start.mutate();
        await expect.poll(() => app.api.scan.progress.query(), { intervals: [50] }).toBeNull();
      },
      /** Lets a held countdown run out, and waits for the end of its run. */
      async letRunEnd() {
        writeFileSync(mayEnd, '');
        await expect.poll(() => app.api.runs.active.query(), { intervals: [100] }).toEqual([]);
        rmSync(mayEnd);
      },
      async quit(signal) {
        await client?.close();
        await host?.stop(signal);
      },
    };
    await provide(app);
    // Ending the host cuts off whatever the page is still loading, which is no fault of the test's.
    const faultsOfTest = app.takeFaults();
    // A normal quit would wait for a countdown. Only a failed test can have a scan left to end.
    writeFileSync(mayEnd, '');
    await app.quit(info.status === 'passed' ? 'SIGKILL' : 'SIGTERM');
    removeScratch(folder);
    expect(faultsOfTest).toEqual([]);
  },
});

/** Runs in the page. A busy button ignores a press, and Playwright waits only for one that it cannot hit. */
function waitOutBusyButtons() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[role=button][aria-busy=true] { &, * { pointer-events: none !important } }');
  document.adoptedStyleSheets.push(sheet);
}

export function watchFaults(context, page, hosts) {
  const faults = [];
  const checkAddress = (url) =>
    /^(http|ws)/.test(url) && !hosts.has(new URL(url).host) && faults.push(`Request to ${url}`);
  context.on('request', (request) => checkAddress(request.url()));
  page.on('websocket', (socket) => checkAddress(socket.url()));
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    // The browser logs each attempt to reach a host that has quit, or that refuses an old token.
    const isAboutConnection =
      /^WebSocket connection/.test(message.text()) || message.location().url.includes('/session?');
    if (message.type() === 'error' && !isAboutConnection)
      faults.push(`${message.text()} (${message.location().url})`);
  });
  return faults;
}
