import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { refresher } from '../../src/ui/api/refresh';

/** A query on screen, whose requests wait until the test answers them. */
function watch(client, path) {
  const requests = [];
  const observer = new QueryObserver(client, {
    queryKey: [path.split('.'), { type: 'query' }],
    queryFn: () => new Promise((answer) => requests.push(answer)),
    staleTime: Infinity,
  });
  onTestFinished(observer.subscribe(() => {}));
  const shown = () => observer.getCurrentResult().data;
  async function answer(value) {
    requests.at(-1)(value);
    await vi.waitFor(() => expect(shown()).toBe(value), 30_000);
  }
  return { requests, shown, answer };
}

describe('refetching after a change', () => {
  it('asks again for the topic alone, and shows the old answer meanwhile', async () => {
    const client = new QueryClient();
    const refresh = refresher(client);
    const [plan, settings] = [watch(client, 'plan.current'), watch(client, 'settings.get')];
    await plan.answer('old');
    await settings.answer('old');

    refresh('plan');
    expect([plan.requests.length, settings.requests.length]).toEqual([2, 1]);
    expect(plan.shown()).toBe('old');

    refresh('all');
    expect(settings.requests).toHaveLength(2);
  });

  it('sends one more request for any number of changes that overtake a slow one', async () => {
    const client = new QueryClient();
    const refresh = refresher(client);
    const progress = watch(client, 'scan.progress');
    for (let change = 0; change < 100; change++) refresh('scan');
    expect(progress.requests).toHaveLength(1);

    await progress.answer('from before the changes');
    expect(progress.requests).toHaveLength(2);
    await progress.answer('fresh');
    expect(progress.requests).toHaveLength(2);
  });
});
