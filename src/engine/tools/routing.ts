import type { Site } from '../../model/cleanup-run';
import { toolAt } from '../../model/tool';
import type { Remover } from '../removal/remover';
import type { Check } from '../removal/verdict';

const isOfTool = ({ path }: Site) => toolAt(path) !== undefined;

/** A check that looks at the items of one sort, and passes the others. */
export function only(sort: 'files' | 'objects', check: Check): Check {
  return async (candidates, signal) => {
    const own = candidates.filter(({ site }) => isOfTool(site) === (sort === 'objects'));
    const objections = own.length > 0 ? await check(own, signal) : [];
    const byItem = new Map(own.map((item, index) => [item, objections[index]]));
    return candidates.map((item) => byItem.get(item));
  };
}

/** Sends a tool's objects to their tool, and everything else to the app trash. */
export function routed(trash: Remover, tools: Omit<Remover, 'measure' | 'tidy'>): Remover {
  const at = (site: Site) => (isOfTool(site) ? tools : trash);
  return {
    canReach: (site) => at(site).canReach(site),
    stage: (item) => at(item.site).stage(item),
    locate: (item) => at(item.site).locate(item),
    restore: (item, ...rest) => at(item.site).restore(item, ...rest),
    purge: (item, ...rest) => at(item.site).purge(item, ...rest),
    exists: (item, path) => at(item.site).exists(item, path),
    examine: (item, path) => at(item.site).examine(item, path),
    measure: (places) => trash.measure(places),
    tidy: (site) => trash.tidy(site),
  };
}
