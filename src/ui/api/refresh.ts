import type { QueryClient } from '@tanstack/react-query';
import type { Topic } from '../../model/topic';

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
      // tRPC keys a query by its procedure's path.
      queryKey: topic === 'all' ? undefined : [[topic]],
      predicate: (query) => {
        if (query.state.fetchStatus !== 'idle') overtaken.add(query);
        return !overtaken.has(query);
      },
    });
}
