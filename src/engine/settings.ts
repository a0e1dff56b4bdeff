import * as v from 'valibot';
import { DEFAULT_SETTINGS, Settings } from '../model/settings';
import type { Changes } from './changes';
import type { Store } from './store/store';

const ID = 'settings';

type Listener = (settings: Settings) => void | Promise<void>;

export class CurrentSettings {
  value: Settings;
  private readonly listeners: Listener[] = [];

  constructor(
    private readonly store: Store,
    private readonly changes: Changes,
  ) {
    this.value = v.parse(Settings, store.settings.get(ID) ?? DEFAULT_SETTINGS);
  }

  /** An update is done when its listeners are. */
  onChange(listener: Listener): void {
    this.listeners.push(listener);
  }

  async update(change: Partial<Settings>): Promise<void> {
    this.value = v.parse(Settings, { ...this.value, ...change });
    await this.store.settings.put({ id: ID, ...this.value });
    for (const listener of this.listeners) await listener(this.value);
    this.changes.next('all');
  }
}
