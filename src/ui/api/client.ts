import { isTRPCClientError } from '@trpc/client';
import { createTRPCReact } from '@trpc/react-query';
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import type { Api } from '../../engine/api/router';

export const api = createTRPCReact<Api>();

export type Inputs = inferRouterInputs<Api>;
export type Outputs = inferRouterOutputs<Api>;

/** A failed mutation shows its sentence as a notice, unless it has these options or an `onError`. */
export const SHOWS_OWN_ERROR = { onError: () => undefined };

/** Options for a query whose answer can change without the engine knowing, such as a folder's access. */
export const FROM_OUTSIDE = { staleTime: 0, refetchOnWindowFocus: true };

/** Options for an infinite query of a paged list. */
export const PAGED = { getNextPageParam: (page: { nextCursor: number | null }) => page.nextCursor };

/** The engine's reason for a failed call, if it gave one. */
export function problemOf(error: unknown) {
  return isTRPCClientError<Api>(error) ? error.data?.problem : undefined;
}
