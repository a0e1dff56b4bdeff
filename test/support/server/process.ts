import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv } from 'node:util';

const command = (script: string) => ['--import', 'tsx', `server/${script}.ts`];

/** Runs `npm run server:keys`, and gives the two settings that it prints. */
export function makeKeys(folder: string) {
  const printed = execFileSync(process.execPath, [...command('make-keys'), join(folder, 'key.pem')], {
    stdio: 'pipe',
  });
  return parseEnv(String(printed)) as { SIGNING_KEY_FILE: string; PURCHASE_PUBLIC_KEY: string };
}

/** Runs `npm run server` with these settings alone. Rejects with what it printed if it does not start. */
export async function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, command('main'), { env: { NODE_ENV: 'production', ...settings } });
  let complaint = '';
  child.stderr.on('data', (text) => (complaint += String(text)));
  const ended = once(child, 'close').then(() => child.exitCode);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const found = /listening at ([^"]+)/.exec(line);
      if (found) resolve(found[1]);
    });
    void ended.then(() => reject(new Error(complaint)));
  });
  return {
    url,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
