import { FileSystem, type FileStat } from 'react-native-file-access';
import { isWithin, joinPath, pathText, rawPath, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { problemAt } from '../entries';
import { isLocal, LOCAL_PROVIDER, localPathOf } from './storage';

/** Maps the engine's paths to the addresses of documents in granted folders. */
export class Documents {
  private readonly granted = new Map<RawPath, string>();
  /**
   * The addresses that listings returned. The local provider's are their folder's address plus their name,
   * and are kept only where they differ from that, which saves tens of megabytes.
   */
  private readonly listed = new Map<RawPath, string>();

  /** Checks the access to a picked folder, and gives its path. */
  async open(treeUri: string): Promise<RawPath> {
    const [, , provider, , treeId] = treeUri.split('/');
    const root = await FileSystem.stat(treeUri).catch(() => undefined);
    if (!root) {
      for (const [path, uri] of this.granted) if (uri.startsWith(`${treeUri}/`)) this.granted.delete(path);
      // Deleted or revoked, the remedy is to pick it again.
      throw new Problem('missing', { path: decodeURIComponent(treeId ?? '') });
    }
    const path =
      provider === LOCAL_PROVIDER
        ? localPathOf(decodeURIComponent(treeId))
        : joinPath(rawPath(`/providers/${provider}/${treeId}`), nameOf(root));
    if (root.type !== 'directory') throw problemAt(path, 'not_folder');
    this.granted.set(path, root.path);
    return path;
  }

  find(path: RawPath): string | undefined {
    const known = this.listed.get(path) ?? this.granted.get(path);
    if (known || !isLocal(path)) return known;
    for (const [root, uri] of this.granted) {
      if (isWithin(path, root)) return below(uri, pathText(path.slice(root.length + 1) as RawPath));
    }
    return undefined;
  }

  uriOf(path: RawPath): string {
    const uri = this.find(path);
    if (!uri) throw problemAt(path, 'sandbox');
    return uri;
  }

  isGrantedFolder(path: RawPath): boolean {
    return this.granted.has(path);
  }

  /** Gives the function that names each item of one listing of `folder`, and notes its address. */
  namer(folder: RawPath, folderUri: string): (item: FileStat) => RawPath {
    const followsNames = isLocal(folder);
    const taken = new Set<string>();
    return (item) => {
      let name = nameOf(item);
      if (followsNames && item.path === below(folderUri, item.filename)) return name;
      // A cloud folder can hold two items of one name.
      for (let copy = 2; taken.has(name); copy++) name = `${nameOf(item)} (${copy})` as RawPath;
      taken.add(name);
      this.listed.set(joinPath(folder, name), item.path);
      return name;
    };
  }
}

/** A cloud provider allows a slash in a name. It is shown as a division slash. */
function nameOf({ filename }: FileStat): RawPath {
  return rawPath(filename.replaceAll('/', '\u2215'));
}

function below(folderUri: string, relativePath: string): string {
  const isVolumeRoot = /\/document\/[^%]+%3A$/.test(folderUri);
  return folderUri + encodeURIComponent(isVolumeRoot ? relativePath : `/${relativePath}`);
}
