import type { RemovalPorts } from '../../../engine/ports';
import { crewPids } from '../workers/crew';
import { linuxPrograms } from './linux-programs';
import { macPrograms } from './mac-programs';
import { nodeJournals } from './node-journals';
import { nodeRemovability } from './node-removability';

export function nodeRemovalPorts(dataFolder: string): RemovalPorts {
  const isOwn = (pid: number) => pid === process.pid || crewPids.has(pid);
  return {
    journals: nodeJournals(dataFolder),
    removability: nodeRemovability(),
    programs: (process.platform === 'darwin' ? macPrograms : linuxPrograms)(isOwn),
  };
}
