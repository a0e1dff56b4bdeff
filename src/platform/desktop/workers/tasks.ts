import { createRequire } from 'node:module';
import type { ListJob, SizeJob } from '../../../engine/ports/folder-reader';
import { parentPath, rawPath, type RawPath } from '../../../model/path';
import { forbidDownloads, IS_MAC, keepOwnDescriptors } from '../files/libc';
import { chooseLister } from '../readers/choose-lister';
import { linuxLister } from '../readers/linux-lister';
import { macCalls, macLister, privateSizes } from '../readers/mac-lister';
import { compareFiles } from './compare-task';
import { purgeEntries, type PurgeJob } from './purge-task';
import { listFolders, sizeEntries } from './read-tasks';

/** A small folder of files and folders that is always there and never changes. */
const SAMPLE = parentPath(rawPath(createRequire(import.meta.filename).resolve('koffi')));

forbidDownloads();
const lister = chooseLister(() => (IS_MAC ? macLister(macCalls()) : linuxLister()), SAMPLE);

/** What a worker thread can do. A task blocks its thread, and must be safe to start again. */
export const tasks = {
  list: (job: ListJob) => {
    keepOwnDescriptors();
    return listFolders(job, lister());
  },
  size: (job: SizeJob) => sizeEntries(job, lister()),
  compare: compareFiles,
  privateSizes: (files: RawPath[]) => privateSizes(macCalls(), files),
  purge: (job: PurgeJob) => purgeEntries(job, lister()),
};

export type Task = keyof typeof tasks;
export type JobOf<Name extends Task> = Parameters<(typeof tasks)[Name]>[0];
export type ResultOf<Name extends Task> = ReturnType<(typeof tasks)[Name]>;
export type Answer = { result: unknown } | { error: Error };
