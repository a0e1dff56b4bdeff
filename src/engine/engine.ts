import { Changes } from './changes';
import type { Ports } from './ports';

export type Engine = Awaited<ReturnType<typeof openEngine>>;

/** Wires the engine's parts together. */
export async function openEngine(ports: Ports) {
  const changes = new Changes();
  return { ports, changes, close: () => ports.database.close() };
}
