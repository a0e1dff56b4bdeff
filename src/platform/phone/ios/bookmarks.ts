import { readDir } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pickDirectory } from '@react-native-documents/picker';
import { parentPath, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { problemAt } from '../entries';
import { enginePath, nativePath } from './storage';

/** Gives the folder's `file:` address. After a `#` comes the bookmark that opens it again after a restart. */
export async function pickFolder(): Promise<string | undefined> {
  try {
    const picked = await pickDirectory({ requestLongTermAccess: true });
    // Without a bookmark the folder can still be used until the app ends. Then it becomes a task.
    return picked.bookmarkStatus === 'success' ? `${picked.uri}#${picked.bookmark}` : picked.uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw new Problem('io_error', {}, { cause: error });
  }
}

/** Regains access to picked folders. Each use of a bookmark holds a system resource, so it is the last resort. */
export class Bookmarks {
  private readonly movedTo = new Map<string, RawPath>();

  async open(uri: string): Promise<RawPath> {
    const [address, bookmark] = uri.split('#');
    const known = this.movedTo.get(uri) ?? enginePath(decodeURIComponent(address.slice('file://'.length)));
    if (await canList(known)) return known;

    // The library never tells where a bookmark led, but the paths in the listing do.
    const listing = bookmark ? await readDir(`bookmark://${bookmark}`).catch(() => []) : [];
    const path = listing.length > 0 ? parentPath(enginePath(listing[0].path)) : known;
    // Deleted or revoked, the remedy is to pick it again.
    if (!(await canList(path))) throw problemAt(path, 'missing');
    this.movedTo.set(uri, path);
    return path;
  }
}

function canList(folder: RawPath): Promise<boolean> {
  return readDir(nativePath(folder)).then(
    () => true,
    () => false,
  );
}
