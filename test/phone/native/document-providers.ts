import { isAtOrBelow } from '../../support/disk';
import { nativeError, phone, PLACES } from './phone';

const LOCAL = 'com.android.externalstorage.documents';
const CLOUD = 'org.example.cloud.documents';
const VOLUMES = { primary: PLACES.android.storage, '1A2B-3C4D': PLACES.android.card };

/** The local provider's ids spell out the path. A cloud provider's say nothing. */
function idOf(path) {
  for (const [volume, root] of Object.entries(VOLUMES)) {
    if (isAtOrBelow(path, root)) return encodeURIComponent(`${volume}:${path.slice(root.length + 1)}`);
  }
  return Buffer.from(path).toString('hex');
}

function pathOf(provider, id) {
  if (provider === CLOUD) return Buffer.from(id, 'hex').toString();
  const [, volume, rest] = /^(.*?):(.*)$/s.exec(decodeURIComponent(id));
  return rest ? `${VOLUMES[volume]}/${rest}` : VOLUMES[volume];
}

export const treeUriOf = (folder) =>
  `content://${isAtOrBelow(folder, phone.cloud) ? CLOUD : LOCAL}/tree/${idOf(folder)}`;

export const uriOf = (tree, path) => `${tree}/document/${idOf(path)}`;

/** An address with no document in it means the granted folder itself. */
export function documentAt(uri) {
  const [, tree, provider, treeId, id = treeId] =
    /^(content:\/\/([^/]+)\/tree\/([^/]+))(?:\/document\/([^/]+)$)?/.exec(uri);
  const [root, path] = [pathOf(provider, treeId), pathOf(provider, id)];
  if (phone.grants.has(root) && isAtOrBelow(path, root)) return { tree, path };
  throw nativeError('EUNSPECIFIED', `Permission Denial: reading ${provider} uri ${uri}`);
}
