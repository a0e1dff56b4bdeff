import { groupBy } from '../../model/basics';
import type { AppIndex } from './app-index';
import type { DataEntry } from './entries';
import { idsAbove, isAppId, nameIn, squeezed, vendorOf } from './keys';

/** The app that some orphaned entries seem to be from. */
export interface Suspect {
  id: string;
  name: string;
  /** The app itself was seen, by an earlier scan or in the Trash. */
  wasSeen: boolean;
}

export const standsForApp = ({ system, also, key }: DataEntry) =>
  system === 'snap' || (also !== 'group' && also !== 'known' && isAppId(key));

/**
 * Groups orphaned entries by app, and leaves out those that nothing ties to one. Only an id, or an app that
 * was seen, makes a suspect. A plain name can join one, but proves nothing by itself.
 */
export function suspectsOf(orphans: readonly DataEntry[], former: AppIndex): [Suspect, DataEntry[]][] {
  const byId = new Map<string, Suspect>();
  const ofEntry = new Map<DataEntry, Suspect>();
  const above = (key: string) => idsAbove(key).flatMap((id) => byId.get(id) ?? []);
  function note(entry: DataEntry, suspect: Suspect): void {
    if (!byId.has(suspect.id)) byId.set(suspect.id, suspect);
    ofEntry.set(entry, byId.get(suspect.id) ?? suspect);
  }

  for (const entry of orphans) {
    const app = former.claimOn(entry)?.owners.find(({ id }) => id);
    if (app?.id) note(entry, { id: app.id, name: app.name, wasSeen: true });
  }
  for (const entry of orphans.filter(standsForApp).sort((a, b) => a.key.length - b.key.length)) {
    const name = nameIn(entry.label).replace(/^[a-z](?=[^A-Z]*$)/, (first) => first.toUpperCase());
    if (!ofEntry.has(entry)) note(entry, above(entry.key).at(0) ?? { id: entry.key, name, wasSeen: false });
  }

  // A folder with the vendor's name can hold the data of the vendor's other apps.
  const named = [...byId.values()].filter(({ id }) => nameIn(id) !== nameIn(vendorOf(id)));
  const byName = new Map(named.map((suspect) => [squeezed(nameIn(suspect.id)), suspect]));
  const groups = groupBy(
    orphans,
    (entry) =>
      ofEntry.get(entry) ??
      (entry.also === 'name' ? byName.get(squeezed(entry.key)) : above(entry.key).at(0)),
  );
  return [...groups].flatMap(([suspect, entries]) => (suspect ? [[suspect, entries]] : []));
}
