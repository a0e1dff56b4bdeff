import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRxDatabase, type RxCollection } from 'rxdb/plugins/core';
import * as v from 'valibot';
import { SeenApp } from '../../model/app';
import { Count, groupBy, Id } from '../../model/basics';
import { BlockedPath } from '../../model/blocked-path';
import { CleanupRun } from '../../model/cleanup-run';
import { Location } from '../../model/location';
import { PathRule } from '../../model/path-rule';
import { RemovalPlan } from '../../model/removal-plan';
import { Report } from '../../model/report';
import { Settings } from '../../model/settings';
import { Snapshot } from '../../model/snapshot';
import { KeeperChoice } from '../duplicates/keeper-choice';
import type { Database } from '../ports/database';
import { CHUNK_SCHEMA, Chunks, type ChunkDocument } from './chunks';
import { RECORD_SCHEMA, Records, type RecordDocument } from './records';
import { Rows } from './rows';
import { sqliteStorage } from './rx-storage';

export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(sqlite: Database) {
  const rows = await Rows.open(sqlite);
  const database = await createRxDatabase<{
    records: RxCollection<RecordDocument>;
    chunks: RxCollection<ChunkDocument>;
  }>({
    name: 'cleaner',
    storage: sqliteStorage(rows),
    multiInstance: false,
    // Hermes has no Web Crypto. RxDB hashes only its schemas here, which are text.
    hashFunction: (text) => Promise.resolve(bytesToHex(sha256(utf8ToBytes(text as string)))),
  });
  await database.addCollections({ records: { schema: RECORD_SCHEMA }, chunks: { schema: CHUNK_SCHEMA } });
  const stored = groupBy(await database.records.find().exec(), (document) => document.kind);
  const unreadable: string[] = [];

  function records<Item extends { id: string }>(kind: string, schema: v.GenericSchema<unknown, Item>) {
    const items = (stored.get(kind) ?? []).flatMap((document) => {
      const item = v.safeParse(schema, document.toJSON().value);
      if (!item.success) unreadable.push(document.key);
      return item.success ? [item.output] : [];
    });
    return new Records(database.records, kind, schema, items);
  }

  const collections = {
    settings: records('settings', v.object({ id: Id, ...Settings.entries })),
    locations: records('location', Location),
    pathRules: records('pathRule', PathRule),
    snapshots: records('snapshot', Snapshot),
    /** One for each snapshot whose tree is saved, under that snapshot's id. */
    savedTrees: records(
      'savedTree',
      v.object({ id: Id, removedNodes: v.array(Count), keeperChoice: v.optional(KeeperChoice) }),
    ),
    reports: records('report', Report),
    blockedPaths: records('blockedPath', BlockedPath),
    seenApps: records('seenApp', SeenApp),
    plans: records('plan', RemovalPlan),
    runs: records('run', CleanupRun),
    /** What the user has yet to be told. */
    notices: records('notice', v.object({ id: v.literal('records_lost') })),
  };
  if (rows.hasLostRecords || unreadable.length > 0) {
    await collections.notices.put({ id: 'records_lost' });
    await database.records.bulkRemove(unreadable);
  }
  const mirrorAll = () => Promise.all(Object.values(collections).map((collection) => collection.mirror()));

  return {
    ...collections,
    chunks: new Chunks(database.chunks),
    /** Whether the disk has refused something that is still only in memory. */
    hasUnsaved: () => rows.hasUnsaved,
    /** Rejects unless every record would outlast a crash. */
    flush: () => mirrorAll().then(() => rows.flush()),
    async close(): Promise<void> {
      await mirrorAll();
      await database.close();
      await rows.close();
    },
  };
}
