import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { homedir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import open from 'open';
import { hasDisplay } from '../device/display';
import { firstInstalled } from '../device/run';
import { publishedLink, redirectFile } from './redirect-file';
import type { Running } from './running';

const MAC_BROWSERS = ['Google Chrome', 'Chromium', 'Microsoft Edge', 'Brave Browser'].flatMap((name) =>
  ['/', homedir()].map((root) => path.join(root, `Applications/${name}.app/Contents/MacOS/${name}`)),
);
const BROWSERS_ON_PATH = [
  'google-chrome',
  'google-chrome-stable',
  'chromium',
  'chromium-browser',
  'microsoft-edge',
  'brave-browser',
];

/** The browser that `CHROMIUM_PATH` names, or else the first Chromium-like one that is installed. */
export function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM_PATH;
  return firstInstalled(chosen ? [chosen] : [...MAC_BROWSERS, ...BROWSERS_ON_PATH]);
}

/** Prints the link and, where there is a display, opens it. Settles when that window's browser has ended. */
export async function showApp({ link, dataFolder, wasRunning }: Running): Promise<void> {
  console.log(`Mac Storage Cleaner is ${wasRunning ? 'already running' : 'running'} at\n\n  ${link}\n`);
  if (!wasRunning)
    console.log('The link is the key to your files: keep it to yourself. Press Ctrl+C to quit.');
  if (!hasDisplay() || (await publishedLink(dataFolder)) !== link) return;

  const chromium = findChromium();
  if (!chromium || !(await runAppWindow(chromium, dataFolder))) await open(redirectFile(dataFolder));
}

async function runAppWindow(chromium: string, dataFolder: string): Promise<boolean> {
  const flags = [
    `--app=${pathToFileURL(redirectFile(dataFolder)).href}`,
    `--user-data-dir=${path.join(dataFolder, 'window')}`,
    '--window-size=1280,800',
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-domain-reliability',
    '--disable-extensions',
    '--disable-sync',
    '--disable-features=Translate,MediaRouter,OptimizationHints',
    // Some of Chromium's services go online despite the switches above. They now find no address.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    // Without this, the switch above puts a warning bar across the window.
    '--test-type',
    // The window stores no password, so it has no reason to ask for the keychain.
    '--password-store=basic',
    '--use-mock-keychain',
    // Chromium quits when this pipe closes, so the window ends with this process even if that is killed.
    '--remote-debugging-pipe',
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  const browser = spawn(chromium, flags, { stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'] });
  await once(browser, 'exit').catch(() => {});
  return !browser.exitCode;
}
