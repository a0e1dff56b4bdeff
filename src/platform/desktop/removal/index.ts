import type { RemovalPorts } from '../../../engine/ports';
import { crewPids } from '../workers/child-threads';
import { linuxPrograms } from './linux-programs';
import { macPrivateBytes } from './mac-private-bytes';
import { macPrograms } from './mac-programs';
import { nodeJournals } from './node-journals';
import { nodeRemovability } from './node-removability';

export function nodeRemovalPorts(dataFolder: string): RemovalPorts {
  const isOwn = (pid: number) => pid === process.pid || crewPids.has(pid);
  const isMac = process.platform === 'darwin';
  return {
    journals: nodeJournals(dataFolder),
    removability: { ...nodeRemovability(), privateBytes: isMac ? macPrivateBytes() : undefined },
    programs: (isMac ? macPrograms : linuxPrograms)(isOwn),
  };
}
