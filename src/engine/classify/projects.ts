import { TOP } from '../tree/tree';
import { Mark } from './marks';
import type { Search } from './search';

/** Says which project an output belongs to, and when a person last worked on that. */
export class Projects {
  private readonly modified = new Map<number, number>();

  constructor(
    private readonly search: Search,
    private readonly outputs: ReadonlySet<number>,
  ) {}

  /** The modules of one repository or workspace are one project. */
  async around(folder: number): Promise<{ node: number; modifiedSeconds: number }> {
    const { tree, marks } = this.search;
    let node = folder;
    while (
      tree.parent[node] !== TOP &&
      marks[tree.parent[node]] & Mark.Project &&
      !(marks[node] & Mark.WorkTree)
    )
      node = tree.parent[node];
    const modifiedSeconds = this.modified.get(node) ?? (await this.newestSource(node));
    this.modified.set(node, modifiedSeconds);
    return { node, modifiedSeconds };
  }

  private async newestSource(project: number): Promise<number> {
    const { tree, pace } = this.search;
    let newest = 0;
    const folders = [project];
    for (let folder = folders.pop(); folder !== undefined; folder = folders.pop()) {
      // A folder's time is the newest in it, so most folders need no visit.
      if (tree.modified[folder] <= newest) continue;
      for (const node of tree.children(folder)) {
        if (tree.modified[node] <= newest || this.outputs.has(node)) continue;
        if (tree.isNamed(node, '.git') || tree.isNamed(node, '.DS_Store')) continue;
        if (tree.isFolder(node)) folders.push(node);
        else newest = tree.modified[node];
      }
      await pace();
    }
    return newest || tree.modified[project];
  }
}
