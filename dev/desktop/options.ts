import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { Tier } from '../../src/model/entitlement';
import { LaunchError } from '../../src/platform/desktop/host/launch-error';
import { launchSettings } from '../../src/platform/desktop/host/launch-settings';

export const USAGE = `Usage: npm run dev -- [--fresh] [--tier free|core|developer] [--offline]

  --fresh    Start as a new install
  --tier     Start as a buyer of that tier
  --offline  Start without a connection`;

const OPTIONS = {
  fresh: { type: 'boolean' },
  tier: { type: 'string' },
  offline: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

export const devSettings = () => launchSettings('mac-storage-cleaner-dev', 47_811);

export function devOptions() {
  try {
    const { values } = parseArgs({ options: OPTIONS });
    const tier = values.tier?.toLowerCase();
    if (!v.is(v.optional(Tier), tier)) throw new Error(`There is no tier "${values.tier}".`);
    return { ...values, tier };
  } catch (error) {
    throw new LaunchError(`${(error as Error).message}\n\n${USAGE}`);
  }
}
