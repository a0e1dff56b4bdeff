import { Dirs } from 'react-native-file-access';
import { isWithin, pathText, rawPath, type RawPath } from '../../../model/path';

/** Android leaves `no_backup` out of cloud backups and out of transfers to a new phone. */
export const DATA_FOLDER = rawPath(`${Dirs.MainBundleDir}/no_backup/cleaner`);
export const SHARED_STORAGE = rawPath('/storage/emulated/0');

/** The provider of the phone's own storage, cards and drives. Any other may keep its files in a cloud. */
export const LOCAL_PROVIDER = 'com.android.externalstorage.documents';

const ROOTS: Record<string, string | undefined> = {
  primary: SHARED_STORAGE,
  home: `${SHARED_STORAGE}/Documents`,
};

export function isLocal(path: RawPath): boolean {
  return isWithin(path, '/storage');
}

/** The local provider's document ids are a volume, a colon, and the path on that volume. */
export function localPathOf(documentId: string): RawPath {
  const colon = documentId.indexOf(':');
  const [volume, rest] = [documentId.slice(0, colon), documentId.slice(colon + 1)];
  return rawPath(`${ROOTS[volume] ?? `/storage/${volume}`}/${rest}`.replace(/\/$/, ''));
}

/** An address at which the picker can open. It gives no access. */
export function pickerUriOf(path: RawPath): string | undefined {
  if (!isLocal(path)) return undefined;
  const [, , volume, ...names] = pathText(path).replace(SHARED_STORAGE, '/storage/primary').split('/');
  return `content://${LOCAL_PROVIDER}/document/${encodeURIComponent(`${volume}:${names.join('/')}`)}`;
}

/** The path as a file manager shows it. */
export function shortPath(text: string): string {
  return text.replace(/^\/storage\/(emulated\/0\/)?|^\/providers\/[^/]+\/[^/]+\//, '');
}
