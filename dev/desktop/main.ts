import path from 'node:path';
import { showApp } from '../../src/platform/desktop/host/app-window';
import { newToken } from '../../src/platform/desktop/host/guard';
import { findRunning } from '../../src/platform/desktop/host/running';
import { exitWith, LaunchError } from '../../src/platform/desktop/host/launch-error';
import { closeOnQuit } from '../../src/platform/desktop/host/quit';
import { watchEdits } from './edits';
import { bundleDevEntry, startDevHost, type HostProcess } from './host-process';
import { devOptions, devSettings, USAGE } from './options';

const ROOT = path.resolve(import.meta.dirname, '../..');
const OUTPUT = path.join(ROOT, 'dist/dev');

let host: HostProcess | undefined;

async function start(args: string[], env: NodeJS.ProcessEnv) {
  host = await startDevHost(OUTPUT, args, { env });
  host.onCrash(() => exitWith(new LaunchError('Mac Storage Cleaner has ended.')));
  return host;
}

async function develop(offline?: boolean) {
  // The token and the port last across restarts, so that the open windows reload by themselves.
  const env = { ...process.env, MSC_DEV_TOKEN: newToken() };
  const nextEdits = watchEdits(ROOT, [
    'src',
    'apps/desktop',
    'dev/desktop',
    'dev/stand-ins',
    'dev/sample-home',
  ]);
  console.log('Bundling the app. The first time takes a minute or two.');
  await bundleDevEntry(OUTPUT);
  const first = await start(process.argv.slice(2), env);
  if (first.wasRunning) return showApp(first);
  showApp(first).catch(console.error);

  for (;;) {
    const edited = await nextEdits();
    try {
      await bundleDevEntry(OUTPUT);
      await host?.stop();
      await start(offline ? ['--offline'] : [], { ...env, MSC_PORT: new URL(first.link).port });
      console.log(`Reloaded for ${edited.length === 1 ? edited[0] : `${edited.length} files`}.`);
    } catch (error) {
      console.error((error as Error).message);
    }
  }
}

try {
  const { help, fresh, tier, offline } = devOptions();
  closeOnQuit(async () => host?.stop());
  const running = await findRunning(devSettings().dataFolder);
  if (help) console.log(USAGE);
  else if (!running) await develop(offline);
  else if (fresh || tier || offline)
    throw new LaunchError('The app is already running. Quit it first to start it with these options.');
  else await showApp(running);
  process.exit();
} catch (error) {
  exitWith(error);
}
