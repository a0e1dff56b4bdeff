import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { foldPath, type RawPath } from '../../model/path';
import { fileProblemOf } from '../../model/problem';
import type { ScanPorts } from '../ports';
import type { CompareJob, Comparer, Reached, Readings } from '../ports/comparer';
import { mix } from '../tree/stamp';
import { HEAD_BYTES, identityOf, isAsScanned } from './as-scanned';

/** 2 MiB as base64. Each read opens the file anew, so a step should be long. */
const STEP_BYTES = 1536 * 1024;
/** Android reads and encodes them on several cores. */
const STEPS_AT_ONCE = 3;

/** Finds the groups in sets of any size. */
export const comparerForSets = (ports: ScanPorts) => ports.comparer ?? byHashes(ports);

/** Proves, byte for byte, that the two files of a pair are identical. */
export const comparerForPairs = (ports: ScanPorts) => ports.comparer ?? byBytes(ports);

/** By the first bytes, and then by the SHA-256 of all of them, which native code works out. */
function byHashes(ports: ScanPorts): Comparer {
  const { files } = ports;
  async function readOn(path: RawPath, { offset, length }: CompareJob): Promise<Reached> {
    if (offset > 0 || length < SMALLEST_DUPLICATE) return { offset: length, hash: await files.hash(path) };
    const head = await files.read(path, 0, HEAD_BYTES);
    return { offset: HEAD_BYTES, hash: String(head.reduce(mix, 1)) };
  }

  return {
    jobsAtOnce: 2,
    async advance(job, signal) {
      const readings: Readings = [];
      for (const file of job.files) {
        if (signal.aborted) break;
        const reading = readOn(file.path, job).then((reached) => ifAsScanned(ports, file, reached));
        readings.push(await reading.catch(fileProblemOf));
      }
      return readings;
    },
  };
}

/**
 * Equal bytes have equal base64, so the text is compared as it comes. Hermes does that in native code, whereas
 * a loop over a video's bytes would keep the screens' thread busy for minutes.
 */
function byBytes(ports: ScanPorts): Comparer {
  async function isAlikeAt(offset: number, { files, length }: CompareJob): Promise<boolean> {
    const steps = await Promise.all(
      files.map(({ path }) => ports.files.readBase64(path, offset, STEP_BYTES)),
    );
    return steps[0] === steps[1] && bytesIn(steps[0]) === Math.min(STEP_BYTES, length - offset);
  }

  return {
    jobsAtOnce: 2,
    async advance(job, signal) {
      for (let offset = 0; offset < job.length;) {
        const steps: Promise<boolean>[] = [];
        for (; steps.length < STEPS_AT_ONCE && offset < job.length; offset += STEP_BYTES)
          steps.push(isAlikeAt(offset, job));
        if ((await Promise.all(steps)).includes(false) || signal.aborted)
          return job.files.map(() => 'changed');
      }
      return Promise.all(job.files.map((file) => ifAsScanned(ports, file, { offset: job.length, hash: '' })));
    },
  };
}

function bytesIn(base64: string): number {
  const padding = base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0;
  return (base64.length / 4) * 3 - padding;
}

/** What was read counts only if the path still leads to the file that was scanned. */
async function ifAsScanned(
  { files, device }: ScanPorts,
  { path, stamp }: CompareJob['files'][number],
  reached: Reached,
): Promise<Readings[number]> {
  const entry = await files.stat(path);
  // Android gives no inode, and its storage ignores case: a grant still works after `Inbox` has become `inbox`.
  const identity = device.platform === 'android' ? foldPath(path) : identityOf(entry);
  return isAsScanned(entry, stamp) ? { ...reached, identity } : 'changed';
}
