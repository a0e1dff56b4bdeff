import { homedir } from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';
import { LaunchError } from './launch-error';

export const APP_NAME = 'mac-storage-cleaner';

export function dataFolderOf(appName: string): string {
  const folder = process.env.MSC_DATA_DIR?.replace(/^~(?=$|\/)/, homedir);
  return path.resolve(folder || envPaths(appName, { suffix: '' }).data);
}

/** Where an entry keeps its data and listens, unless `MSC_DATA_DIR` or `MSC_PORT` says otherwise. */
export function launchSettings(appName: string, usualPort: number) {
  const port = process.env.MSC_PORT?.trim();
  return {
    dataFolder: dataFolderOf(appName),
    ports: port ? [portNumber(port)] : [usualPort, 0],
  };
}

function portNumber(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new LaunchError(`MSC_PORT must be a number from 0 to 65535, not "${text}".`);
}
