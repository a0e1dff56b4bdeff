/**
 * A collection that is held in memory and mirrored to the database. Reads see a write at once.
 * A write that the database refuses, as on a full disk, does not reject: it is tried again with the next one.
 */
export interface Records<Item extends { id: string }> {
  all(): Item[];
  get(id: string): Item | undefined;
  put(...items: Item[]): Promise<void>;
  remove(...ids: string[]): Promise<void>;
}
