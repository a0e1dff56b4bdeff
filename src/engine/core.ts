import { Changes } from './changes';
import type { Ports } from './ports';
import { CurrentSettings } from './settings';
import { openStore, type Store } from './store/store';

/** What nearly every part of the engine works with. */
export interface Core {
  ports: Ports;
  store: Store;
  settings: CurrentSettings;
  changes: Changes;
}

export async function openCore(ports: Ports): Promise<Core> {
  const changes = new Changes();
  const store = await openStore(ports.database);
  return { ports, store, settings: new CurrentSettings(store, changes), changes };
}
