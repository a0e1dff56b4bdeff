import { chmod, mkdir, readdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DATABASE_FILE } from '../database';
import { run } from '../device/run';
import { LaunchError } from './launch-error';
import { LOCK_FILE } from './lock';

/** Makes the folder, for the user alone and outside backups, and gives its real path. */
export async function prepareDataFolder(wanted: string): Promise<string> {
  try {
    const folder = await realpath(await ownFolder(wanted));
    await chmod(folder, 0o700);
    await writeFile(path.join(folder, LOCK_FILE), '', { flag: 'a', mode: 0o600 });
    // A full disk or a file system without attributes must not stop the app. The next launch tries again.
    await keepOutOfBackups(folder).catch(() => {});
    return folder;
  } catch (error) {
    throw new LaunchError(
      `Cannot keep data in ${wanted} (${(error as Error).message}). Set MSC_DATA_DIR to another folder.`,
    );
  }
}

/** A folder that holds other things must keep its permissions and its backups, so the data goes one below. */
async function ownFolder(folder: string): Promise<string> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  const isOwn = names.length === 0 || names.includes(LOCK_FILE) || names.includes(DATABASE_FILE);
  return isOwn ? folder : ownFolder(path.join(folder, 'mac-storage-cleaner-data'));
}

/** `com.apple.backupd` as a binary property list. `tmutil addexclusion` writes the same, but takes seconds. */
const TIME_MACHINE_EXCLUSION =
  '62706C69737430305F1011636F6D2E6170706C652E6261636B75706408000000000000010100000000000000010000000000000000000000000000001C';

function keepOutOfBackups(folder: string): Promise<unknown> {
  return process.platform === 'darwin'
    ? run('xattr', ['-wx', 'com.apple.metadata:com_apple_backup_excludeItem', TIME_MACHINE_EXCLUSION, folder])
    : // The mark that Déjà Dup, Borg, restic and tar know.
      writeFile(path.join(folder, 'CACHEDIR.TAG'), 'Signature: 8a477f597d28d172789f06886806bc55\n');
}
