import type { RawPath } from '../../model/path';
import type { FileProblem } from '../../model/problem';
import type { WalkProgress } from '../../model/scan-progress';
import { untilStopped } from '../jobs';
import { pacer, takeSteps } from '../pace';
import type { ScanPorts } from '../ports';
import { Flag } from '../tree/flags';
import { tallySteps } from '../tree/tally';
import { TOP, type Tree } from '../tree/tree';
import { listingReader } from './listing-reader';
import { privacyOf } from './privacy';
import { GrowingTree } from './growing-tree';
import { Walker } from './walker';

/** The most files and folders that one walk takes. A node needs about 70 bytes. */
const MAX_NODES = { macos: 30_000_000, linux: 30_000_000, ios: 2_000_000, android: 2_000_000 };
/** Names count too, so that a tree of very long ones cannot outgrow the memory first. */
const NAME_BYTES_PER_NODE = 48;

export interface WalkOptions {
  /** Folders that are left unread. */
  skipped?: ReadonlySet<RawPath>;
  signal?: AbortSignal;
  maxNodes?: number;
  onProgress?(progress: WalkProgress): void;
}

export interface Walk {
  /** Tallied. The children of `TOP` are the roots, in the order given. */
  tree: Tree;
  /** What could not be read, and why. */
  problems: Map<number, FileProblem>;
}

/** Reads files or folders, with everything below them, into a tree. Stopping keeps what was read. */
export async function walk(
  roots: readonly RawPath[],
  ports: ScanPorts,
  options: WalkOptions = {},
): Promise<Walk> {
  const { skipped = new Set(), maxNodes = MAX_NODES[ports.device.platform] } = options;
  const pace = pacer(ports.clock);
  const reader = ports.folderReader ?? listingReader(ports.files, pace);
  const growing = new GrowingTree(roots, reader.rowsPerJob);
  const { tree, problems } = growing;
  const isTooLarge = () => Math.max(tree.count, tree.nameStart(tree.count) / NAME_BYTES_PER_NODE) > maxNodes;

  await untilStopped(options.signal, async (stopper) => {
    const walker = new Walker(growing, reader, await privacyOf(ports.device), skipped, stopper.signal);
    await walker.run(() => {
      if (!stopper.signal.aborted) options.onProgress?.(walker.progress);
      if (isTooLarge()) stopper.abort();
      return ports.folderReader ? undefined : pace();
    });
  });

  growing.close();
  await takeSteps(tallySteps(tree), pace);
  for (const root of isTooLarge() ? tree.children(TOP) : []) {
    if (tree.has(root, Flag.Incomplete)) problems.set(root, 'too_large');
  }
  return { tree, problems };
}
