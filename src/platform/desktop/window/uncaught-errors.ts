import { createTRPCClient, type TRPCLink } from '@trpc/client';
import type { Api } from '../../../engine/api/router';
import { crashOf } from '../../../model/telemetry';

/** Tells the engine of the errors that React does not catch, such as those of event handlers. */
export function reportUncaughtErrors(link: TRPCLink<Api>): void {
  const { crash } = createTRPCClient<Api>({ links: [link] }).telemetry;
  const report = (error: unknown) => void crash.mutate(crashOf(error)).catch(() => undefined);
  addEventListener('error', (event) => report(event.error));
  addEventListener('unhandledrejection', (event) => report(event.reason));
}
