import { riskOf } from '../../src/engine/classify/risk';
import { refusalsOf } from '../../src/engine/refusals/refusals';
import { rootsOf } from '../../src/engine/scan/roots';
import { newSnapshot, scan } from '../../src/engine/scan/scan';
import { pathText, rawPath } from '../../src/model/path';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { scratch } from '../support/app';
import { manualClock } from '../support/clock';
import { writeFiles } from '../support/folder';

export const HOME = '/Users/me';

const absolute = (name) => (name.startsWith('/') ? name : name === '.' ? HOME : `${HOME}/${name}`);

/**
 * Scans real files in a scratch folder that stands for a whole disk, so that system paths can be tried too.
 * Names that are not absolute are in the user's home. `traits` adds to what is listed for a name.
 */
export async function scanDisk(
  files,
  { locations = ['.'], keep = [], prepare, traits = {}, ...device } = {},
) {
  const disk = scratch();
  writeFiles(disk, Object.fromEntries(Object.entries(files).map(([name, value]) => [absolute(name), value])));
  await prepare?.(disk + HOME);
  const real = nodeFiles();
  const onDisk =
    (method) =>
    (path, ...rest) =>
      real[method](path.startsWith(rawPath(disk)) ? path : rawPath(disk) + path, ...rest);
  const ports = {
    clock: manualClock(),
    files: {
      ...Object.fromEntries(['stat', 'read', 'volume'].map((method) => [method, onDisk(method)])),
      list: async (folder) =>
        (await onDisk('list')(folder)).map((entry) => ({ ...entry, ...traits[entry.name] })),
      resolve: async (path) => (await real.resolve(disk + path)).slice(rawPath(disk).length),
    },
    device: {
      platform: 'linux',
      home: HOME,
      dataFolder: `${HOME}/.local/share/cleaner`,
      variables: {},
      ...device,
    },
  };
  const granted = locations.map((name) => rawPath(absolute(name)));
  const roots = await rootsOf(
    granted.map((path) => ({ id: path, path })),
    ports,
  );
  const { inventory } = await scan(
    {
      snapshot: newSnapshot('s', Date.now(), roots),
      roots,
      granted,
      largeThresholdBytes: 1e8,
      findDuplicates: false,
    },
    ports,
  );
  const store = {
    pathRules: { all: () => keep.map((name) => ({ kind: 'keep', path: rawPath(absolute(name)) })) },
    locations: { all: () => granted.map((path) => ({ path })) },
  };
  const refusalOf = refusalsOf(inventory, { ports, store });
  const nameOf = (node) => pathText(inventory.tree.path(node)).replace(`${HOME}/`, '');
  function node(name) {
    const found = inventory.tree.find(rawPath(absolute(name)));
    if (found === undefined) throw new Error(`${name} was not scanned`);
    return found;
  }
  return {
    inventory,
    node,
    offered: inventory.findings
      .all()
      .map((finding) => nameOf(finding.node))
      .sort(),
    finding: (name) => inventory.findings.at(node(name)),
    risk: (name) => riskOf(inventory, node(name)),
    refusal: (name) => refusalOf(node(name)),
  };
}

export const project = (folder) => ({
  [`${folder}/package.json`]: '{}',
  [`${folder}/node_modules/a/index.js`]: 'x',
});
