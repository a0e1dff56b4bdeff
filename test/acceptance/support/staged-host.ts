/** The dev host, in circumstances that a test cannot bring about on every machine. Each is staged at a port. */
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { runDevHost } from '../../../dev/desktop/run-host';
import { UNDO_MS } from '../../../src/model/cleanup-run';
import { Problem } from '../../../src/model/problem';
import { macos } from '../../../src/platform/desktop/device/macos';
import { simulators } from '../../../src/platform/desktop/tools/simulators';

const CIRCUMSTANCES = {
  /** The Mac's own adapters, which call the programs of `standInDesktop`. */
  async mac({ device, tools, removability }) {
    Object.assign(device, await macos(homedir()), { places: device.places });
    device.fullDiskAccess.isGranted = async () => false;
    removability.hasSnapshots = async () => true;
    tools.Simulator = simulators(homedir(), process.env.PROGRAMS);
  },

  /** Another volume is mounted at each folder that is called Backup. */
  mount(ports) {
    const { list } = ports.files;
    ports.folderReader = undefined;
    ports.files.list = async (folder) =>
      (await list(folder)).map((entry) => (entry.name === 'Backup' ? { ...entry, isMount: true } : entry));
  },

  fullDisk({ files }) {
    const { volume } = files;
    files.volume = async (path) => ({ ...(await volume(path)), freeBytes: 0 });
  },

  /** The duplicates stage lasts until it is stopped. */
  endlessComparison({ comparer }) {
    comparer.advance = (_, signal) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  },

  /** Undo stays possible past its 10 seconds, on a machine of any speed, until `app.letRunEnd()`. */
  heldCountdown({ clock }) {
    const { after } = clock;
    clock.after = (milliseconds, action) => {
      if (milliseconds !== UNDO_MS) return after(milliseconds, action);
      const end = () => (existsSync(process.env.COUNTDOWN_MAY_END) ? action() : (cancel = after(100, end)));
      let cancel = after(UNDO_MS, end);
      return () => cancel();
    };
  },

  /** Every payment is declined, and the first question about the family gets no answer. */
  failingShop({ payments }) {
    payments.confirm = () => Promise.reject(new Problem('declined', { reason: 'The card has expired.' }));
    const { family } = payments;
    payments.family = () => {
      payments.family = family;
      return Promise.reject(new Problem('server_unavailable'));
    };
  },
};

await runDevHost(join(import.meta.dirname, '../screens'), async (ports) => {
  for (const name of process.env.STAGED.split(',')) await CIRCUMSTANCES[name](ports);
  return ports;
});
