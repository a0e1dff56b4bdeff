import { groupBy } from '../../model/basics';
import type { Site } from '../../model/cleanup-run';
import type { Obstacle } from '../../model/obstacle';
import type { RawPath } from '../../model/path';
import { fileProblemOf, Problem } from '../../model/problem';
import { objectKey } from '../../model/tool';
import type { ScanPorts } from '../ports';
import type { LiveObject } from '../ports/tool';
import type { KeepList } from '../removal/keep-list';
import { inPurgeOrder, type Item, type Remover } from '../removal/remover';
import type { Check } from '../removal/verdict';
import { Turns } from '../turns';
import { listTool } from './inquiry';
import { keyAt, stampOfObject } from './object-nodes';

/** A listing can take longer than many removals, so they share one for this long. */
const FRESH_MS = 10_000;

interface Sight {
  at: number;
  objects: Map<string, LiveObject>;
  storedIn: RawPath[];
}

/**
 * A tool has no trash, so its objects stay as they are until the purge, and only the journal says that they are
 * staged. That outlasts a crash, and Undo needs nothing of the tool.
 */
export class ToolRemover implements Omit<Remover, 'measure' | 'tidy'> {
  private readonly sights = new WeakMap<Site, Sight>();
  /** The tools that fell silent during a purge. What became of their objects is unknown until they answer. */
  private readonly lost = new WeakSet<Site>();
  private readonly removed = new WeakSet<Item['outcome']>();
  private readonly turns = new Turns();

  constructor(
    private readonly ports: ScanPorts,
    private readonly keep: KeepList,
  ) {}

  /** Asks each tool anew: the object is as it was reviewed, and nothing that stays needs it. */
  readonly check: Check = async (candidates) => {
    const obstacles = new Map<Item, Obstacle | undefined>();
    for (const [site, items] of groupBy(candidates, (item) => item.site)) {
      const sight = await this.look(site).catch(() => undefined);
      const judged = sight && this.judge(items, sight);
      for (const item of items) obstacles.set(item, judged ? judged.get(item) : 'tool_silent');
    }
    return candidates.map((item) => obstacles.get(item)).map((error) => error && { error });
  };

  async canReach(site: Site): Promise<boolean> {
    if (this.lost.has(site)) await this.look(site).catch(fileProblemOf);
    return !this.lost.has(site);
  }

  stage = () => Promise.resolve(undefined);

  restore = () => Promise.resolve();

  locate({ outcome }: Item): Promise<RawPath | undefined> {
    return Promise.resolve(outcome.isAway && !this.removed.has(outcome) ? outcome.path : undefined);
  }

  exists({ outcome }: Item): Promise<boolean> {
    return Promise.resolve(!this.removed.has(outcome));
  }

  async examine(item: Item) {
    return (await this.exists(item)) ? { isWhole: true, sizeBytes: item.outcome.sizeBytes } : undefined;
  }

  purge({ outcome, site }: Item): Promise<void> {
    return this.turns.take(async () => {
      const object = (await this.recentSight(site)).objects.get(keyAt(outcome.path));
      // After a crash the purge goes on without a check, and any time may have passed.
      if (object && (object.isRunning || !object.remove)) throw new Problem('busy');
      if (object && stampOfObject(object) !== outcome.stamp) throw new Problem('exists');
      try {
        await object?.remove?.();
      } catch (error) {
        // Short of a clear refusal, the call may have taken effect.
        if (fileProblemOf(error) !== 'busy') this.sights.delete(site);
        throw error;
      }
      this.removed.add(outcome);
    });
  }

  private judge(items: readonly Item[], { objects, storedIn }: Sight): Map<Item, Obstacle | undefined> {
    const isKept = this.keep.matcher();
    const going = new Set<string>();
    function obstacleTo({ outcome }: Item): Obstacle | undefined {
      const object = objects.get(keyAt(outcome.path));
      if (!object) return 'missing';
      if (object.isRunning) return 'in_use';
      if (stampOfObject(object) !== outcome.stamp) return 'changed';
      if ([outcome.path, ...(object.storedAs ? [object.storedAs] : storedIn)].some(isKept)) return 'kept';
      if (object.neededBy?.some((key) => !going.has(key))) return 'needed';
      going.add(objectKey(object));
      return undefined;
    }
    return new Map(inPurgeOrder(items).map((item) => [item, obstacleTo(item)]));
  }

  private async recentSight(site: Site): Promise<Sight> {
    const sight = this.sights.get(site);
    if (sight && this.ports.clock.now() - sight.at < FRESH_MS) return sight;
    if (this.lost.has(site)) throw new Problem('tool_error');
    return this.look(site).catch((error: unknown) => {
      this.lost.add(site);
      throw error;
    });
  }

  private async look(site: Site): Promise<Sight> {
    const { objects, storedIn, address } = await listTool(this.ports, site.path);
    // Another engine may answer in place of the one whose objects were reviewed.
    if (address !== site.uri) throw new Problem('missing');
    const byKey = new Map(objects.map((object) => [objectKey(object), object]));
    const sight = { at: this.ports.clock.now(), objects: byKey, storedIn };
    this.sights.set(site, sight);
    this.lost.delete(site);
    return sight;
  }
}
