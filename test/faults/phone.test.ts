import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { bundleBare } from '../phone/bare/bundle';

/** Every so many points are tried. With STRIDE=1 all are, which takes long. */
const STRIDE = process.env.STRIDE ?? '149';

const [trials, victim] = await Promise.all(['fault-trials', 'fault-victim'].map(bundleBare));

test.each(['ios', 'android'])('the five promises hold on %s', { timeout: 3_600_000 }, async (system) => {
  const env = { ...process.env, PHONE_SYSTEM: system };
  const { stdout } = await promisify(execFile)(process.execPath, [trials, victim, STRIDE], { env });
  const { reached, failures } = JSON.parse(stdout);
  expect(failures).toEqual([]);
  expect(reached['kill -9']).toBeGreaterThan(0);
});
