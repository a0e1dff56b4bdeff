import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';
import * as v from 'valibot';
import { Turns } from '../turns';

export interface RecordDocument {
  key: string;
  kind: string;
  value: object;
}

export const RECORD_SCHEMA: RxJsonSchema<RecordDocument> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: {
    key: { type: 'string', maxLength: 250 },
    kind: { type: 'string' },
    value: { type: 'object' },
  },
  required: ['key', 'kind', 'value'],
};

/**
 * The records of one kind, held in memory and mirrored to the database. They are validated on the way in and
 * on the way out. Reads see a write at once, and a full disk does not make a write fail.
 */
export class Records<Item extends { id: string }> {
  private readonly items = new Map<string, Item>();
  private readonly changedIds = new Set<string>();
  private readonly turns = new Turns();

  constructor(
    private readonly collection: RxCollection<RecordDocument>,
    private readonly kind: string,
    private readonly schema: v.GenericSchema<unknown, Item>,
    stored: Item[],
  ) {
    for (const item of stored) this.items.set(item.id, item);
  }

  all(): Item[] {
    return [...this.items.values()];
  }

  get(id: string): Item | undefined {
    return this.items.get(id);
  }

  put(items: Item | Item[]): Promise<void> {
    for (const item of v.parse(v.array(this.schema), [items].flat())) {
      this.items.set(item.id, item);
      this.changedIds.add(item.id);
    }
    return this.mirror();
  }

  remove(ids: string | string[]): Promise<void> {
    for (const id of [ids].flat()) if (this.items.delete(id)) this.changedIds.add(id);
    return this.mirror();
  }

  removeWhere(matches: (item: Item) => boolean): Promise<void> {
    return this.remove(
      this.all()
        .filter(matches)
        .map((item) => item.id),
    );
  }

  /** Resolves when every change so far has been handed to the database. */
  mirror(): Promise<void> {
    return this.turns.take(async () => {
      const changed = [...this.changedIds].map((id) => ({
        key: `${this.kind}/${id}`,
        value: this.items.get(id),
      }));
      this.changedIds.clear();
      const kept = changed.flatMap(({ key, value }) => (value ? [{ key, kind: this.kind, value }] : []));
      const removed = changed.flatMap(({ key, value }) => (value ? [] : [key]));
      if (kept.length > 0) await this.collection.bulkUpsert(kept);
      if (removed.length > 0) await this.collection.bulkRemove(removed);
    });
  }
}
