import type { QueryClient } from '@tanstack/react-query';
import type { Topic } from '../../model/topic';

const PROCEDURES: Record<Topic, RegExp> = {
  scan: /^scan\./,
  // A list of findings counts those that are in the plan, and a planned app lets go of shared files.
  plan: /^plan\.|^findings\.list$|^apps\.installed$/,
  runs: /^runs\./,
  all: /./,
};

/**
 * Gives the function that refetches a topic's queries. A query that is under way is asked once more when it
 * ends, however many changes come meanwhile, so requests never pile up and the last answer is never stale.
 */
export function refresher(client: QueryClient): (topic: Topic) => void {
  const overtaken = new WeakSet<object>();

  client.getQueryCache().subscribe(({ query }) => {
    if (query.state.fetchStatus === 'idle' && overtaken.delete(query)) {
      void client.invalidateQueries({ predicate: (other) => other === query });
    }
  });

  return (topic) =>
    void client.invalidateQueries({
      predicate: (query) => {
        // tRPC keys a query by its procedure's path.
        if (!PROCEDURES[topic].test((query.queryKey[0] as string[]).join('.'))) return false;
        if (query.state.fetchStatus !== 'idle') overtaken.add(query);
        return !overtaken.has(query);
      },
    });
}
