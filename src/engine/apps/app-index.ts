import type { App, Belonging } from '../../model/app';
import { groupBy } from '../../model/basics';
import { isWithin } from '../../model/path';
import type { DataEntry } from './entries';
import { idsAbove, idsOf, nameIn, squeezed, vendorOf } from './keys';

export interface Claim {
  /** The apps that the entry is named for. */
  owners: App[];
  /** Other apps that may use it too. */
  sharers: App[];
  evidence: Belonging['evidence'];
  /** Any app with one of these ids or names would have as good a claim. */
  keys: string[];
}

function indexBy(apps: readonly App[], keysOf: (app: App) => string[]): (key: string) => App[] {
  const pairs = apps.flatMap((app) => [...new Set(keysOf(app))].map((key) => ({ key, app })));
  const index = groupBy(pairs, ({ key }) => key);
  return (key) => index.get(key)?.map(({ app }) => app) ?? [];
}

/** Says which of some apps an entry belongs to. Ids match whole labels, and the longest one wins. */
export class AppIndex {
  private readonly withId;
  private readonly withName;
  private readonly ofVendor;
  private readonly akinTo;

  constructor(private readonly apps: readonly App[]) {
    this.withId = indexBy(apps, idsOf);
    this.withName = indexBy(apps, ({ names }) => names);
    this.ofVendor = indexBy(apps, ({ id }) => (id ? [vendorOf(id)] : []));
    this.akinTo = indexBy(apps, (app) => [...idsOf(app).flatMap(idsAbove), ...app.names.map(squeezed)]);
  }

  claimOn({ key, also, program }: DataEntry): Claim | undefined {
    if (program) {
      const owners = this.apps.filter(({ path }) => isWithin(program, path));
      return owners.length > 0 ? { owners, sharers: [], evidence: 'program', keys: [] } : undefined;
    }
    const ids = idsAbove(key);
    const keys = ids.slice(0, ids.findIndex((id) => this.withId(id).length > 0) + 1);
    if (keys.length === 0) {
      const owners = also === 'name' ? this.withName(key) : [];
      return owners.length > 0 ? { owners, sharers: [], evidence: 'name', keys: [key] } : undefined;
    }
    const owners = this.withId(keys[keys.length - 1]);
    // Only an app's signature says which groups it is in, so any app of the vendor may be.
    if (also === 'group') return { owners, sharers: this.ofVendor(vendorOf(key)), evidence: also, keys };
    // An app of the same name whose id cannot be read may be a copy.
    const sharers = owners.flatMap(({ names }) => names.flatMap(this.withName)).filter(({ id }) => !id);
    return { owners, sharers, evidence: also === 'known' ? also : 'id', keys };
  }

  /** Wider than a claim: it takes in another edition of the app, and an app that has changed its id. */
  couldOwn(entry: DataEntry): boolean {
    const kin = idsAbove(entry.key).flatMap((id) => [id, squeezed(nameIn(id))]);
    return (
      this.claimOn(entry) !== undefined ||
      kin.some((key) => this.akinTo(key).length > 0) ||
      (entry.also === 'group' && this.ofVendor(vendorOf(entry.key)).length > 0)
    );
  }
}
