import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { bundleProductionHost } from '../../../apps/desktop/bundle-host';
import { purchaseSettings } from '../../../apps/purchase-settings';
import { makeScratch, removeScratch } from '../../support/folder';
import { hostEnv } from '../../support/host-env';
import { makeDatabase } from '../../support/server/database';
import { listenHttp } from '../../support/server/http';
import { openInbox } from '../../support/server/inbox';
import { makeKeys, spawnServer } from '../../support/server/process';
import { BUNDLE } from './bundle';
import { test as base, expect, watchFaults } from './fixture';

/** `shop` is the real purchase server with its database, mail and billing service, and a production build for it. */
export const test = base.extend({
  async shop({ context, page }, provide) {
    const folder = makeScratch();
    const [database, inbox] = await Promise.all([makeDatabase(), openInbox()]);
    const verdicts = [];
    const billing = await listenHttp(() => verdicts.shift() ?? [200, { status: 'paid' }]);
    const keys = makeKeys(folder);
    const server = await spawnServer({
      ...keys,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'shop@example.org',
      SETTLEMENT: billing.url,
      PORT: '0',
    });
    const build = mkdtempSync(`${BUNDLE}-production-`);
    await bundleProductionHost(build, purchaseSettings({ ...keys, PURCHASE_SERVER_URL: server.url }));
    symlinkSync(resolve(BUNDLE, 'screens'), join(build, 'screens'));

    const hosts = new Set();
    const faults = watchFaults(context, page, hosts);
    const installs = [];
    /** Starts the build as a new install, and gives its link. */
    async function install() {
      const env = hostEnv(join(folder, String(installs.length)));
      const host = spawn(process.execPath, [join(build, 'host.js')], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      installs.push(host);
      for await (const line of createInterface(host.stdout)) {
        if (!URL.canParse(line)) continue;
        hosts.add(new URL(line).host);
        return line.trim();
      }
      throw new Error('The production host did not start.');
    }

    await provide({ install, database, inbox, verdicts, charges: billing.requests });
    const faultsOfTest = faults.splice(0);
    await Promise.all(installs.map((host) => host.kill('SIGKILL') && once(host, 'exit')));
    await server.stop();
    await Promise.all([database.close(), inbox.close(), billing.close()]);
    rmSync(build, { recursive: true });
    removeScratch(folder);
    expect(faultsOfTest).toEqual([]);
  },
});
