import type { RawPath } from '../../model/path';
import { Mark } from '../classify/marks';
import type { Search } from '../classify/search';
import { holds } from '../classify/select';
import { inSteps, takeSteps } from '../pace';
import { isSystemPath } from '../refusals/system-paths';
import { isInAppTrash } from '../removal/trash/names';
import { Flag } from '../tree/flags';

export interface ScannedBundle {
  node: number;
  path: RawPath;
  /** An `accessory` can run and own data, but is a part of something else: a build, a tool, or an app's data. */
  role: 'app' | 'accessory' | 'trashed';
}

/** Every Mac app that the scan came across, but for those in a backup or waiting as an update. */
export async function scannedBundles({ tree, marks, ports, pace }: Search): Promise<ScannedBundle[]> {
  const bundles: ScannedBundle[] = [];
  function consider(node: number): void {
    if (!/\.app$/i.test(tree.name(node)) || tree.has(node, Flag.Removed | Flag.CloudOnly)) return;
    if (!tree.has(node, Flag.Unread) && !holds(tree, node, '{Contents,Wrapper}')) return;
    const path = tree.path(node);
    // The system's own apps have Apple's ids, under which nothing is ever offered.
    if (path.startsWith('/System/') || path.includes('/Library/Caches/')) return;
    const isTrashed = marks[node] & Mark.Trash || isInAppTrash(path);
    const isPart = marks[node] & (Mark.ToolFolder | Mark.AppData | Mark.Project);
    const isAccessory = (isPart && !path.includes('/Applications/')) || isSystemPath(path, ports.device.home);
    bundles.push({ node, path, role: isTrashed ? 'trashed' : isAccessory ? 'accessory' : 'app' });
  }
  function sweep(from: number, to: number): void {
    for (let node = from; node < to; node++)
      if ((marks[node] & (Mark.Package | Mark.InPackage | Mark.Sealed)) === Mark.Package) consider(node);
  }
  await takeSteps(inSteps(tree.count, sweep), pace);
  return bundles;
}
