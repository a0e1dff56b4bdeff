import { Billing } from './billing/billing';
import { Changes } from './changes';
import type { Ports } from './ports';

export type Engine = Awaited<ReturnType<typeof openEngine>>;

/** Wires the engine's parts together. */
export async function openEngine(ports: Ports) {
  const changes = new Changes();
  const billing = await Billing.open(ports, changes);
  return { ports, changes, billing, close: () => billing.close().then(() => ports.database.close()) };
}
