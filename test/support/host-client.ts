import { createTRPCClient, createWSClient, wsLink } from '@trpc/client';
import { WebSocket } from 'ws';

export function apiUrl(link) {
  const { host, search } = new URL(link);
  return `ws://${host}/api${search}`;
}

/** Calls a host's API as a window does. */
export function hostClient(link) {
  const client = createWSClient({ url: apiUrl(link), WebSocket });
  return { api: createTRPCClient({ links: [wsLink({ client })] }), close: () => client.close() };
}
