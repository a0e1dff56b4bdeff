import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  randomToken,
  RXDB_VERSION,
  type EventBulk,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import * as v from 'valibot';
import type { Row, Rows } from './rows';

type WithBytes = Pick<Row, 'bytes'>;

/** What RxDB needs of every document. */
const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    _rev: v.string(),
    _deleted: v.boolean(),
    _attachments: v.object({}),
    _meta: v.looseObject({ lwt: v.number() }),
  }),
);

/**
 * RxDB's storage interface over SQLite, since its own free one stops at 500 documents.
 * A document's `bytes` field is kept as a BLOB, and only a look-up by id returns it: RxDB holds on to query
 * results and change events. Nothing replicates, so a deleted document leaves no tombstone.
 */
export function sqliteStorage(rows: Rows): RxStorage<Rows, unknown> {
  return {
    // RxDB takes two databases with the same name and the same storage name for one.
    name: `sqlite-${randomToken()}`,
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: (params) => storageInstance(rows, params),
  };
}

async function storageInstance<Document>(
  rows: Rows,
  { databaseName, collectionName, schema }: RxStorageInstanceCreationParams<Document, unknown>,
): Promise<RxStorageInstance<Document, Rows, unknown>> {
  type Stored = RxDocumentData<Document>;
  const collection = `${collectionName}-${schema.version}`;
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const idOf = (document: Document) => (document as Record<string, string>)[primaryKey];
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Document>, unknown>>();

  async function read(selection?: Parameters<Rows['read']>[1]): Promise<Stored[]> {
    const documents: Stored[] = [];
    for (const row of await rows.read(collection, selection)) {
      const { success, output } = v.safeParse(Envelope, row.json);
      if (success && output[primaryKey] === row.id)
        documents.push({ ...(output as unknown as Stored), ...(row.bytes && { bytes: row.bytes }) });
      else if (row.json !== null) await rows.discard(row);
    }
    return documents;
  }

  // Held in memory, less their bytes, so that no write has to read first: a failing disk must not stop a cleanup.
  const stored = new Map((await read()).map((document) => [idOf(document), document]));

  const instance: RxStorageInstance<Document, Rows, unknown> = {
    databaseName,
    collectionName,
    schema,
    internals: rows,
    options: {},
    async bulkWrite(writes, context) {
      const bytes = new Map(writes.map(({ document }) => [idOf(document), (document as WithBytes).bytes]));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows<Document>(
        instance,
        primaryKey as never,
        stored,
        writes.map((write) => ({ ...write, document: { ...write.document, bytes: undefined } })),
        context,
      );
      const written = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
      for (const document of written) {
        if (document._deleted) stored.delete(idOf(document));
        else stored.set(idOf(document), document);
      }
      await rows.write(
        written.map((document) => ({
          collection,
          id: idOf(document),
          json: document._deleted ? null : JSON.stringify(document),
          bytes: bytes.get(idOf(document)),
        })),
      );
      if (eventBulk.events.length > 0) changes.next(eventBulk);
      return { error: errors };
    },
    findDocumentsById: (ids) =>
      'bytes' in schema.properties
        ? read({ ids, withBytes: true })
        : Promise.resolve(ids.flatMap((id) => stored.get(id) ?? [])),
    query({ query }) {
      const matches = [...stored.values()]
        .filter(getQueryMatcher(schema, query))
        .sort(getSortComparator(schema, query));
      return Promise.resolve({
        documents: matches.slice(query.skip, query.skip + (query.limit ?? Infinity)),
      });
    },
    count: async (query) => ({ count: (await instance.query(query)).documents.length, mode: 'slow' }),
    getAttachmentData: () => Promise.reject(new Error('No collection has attachments')),
    changeStream: () => changes,
    cleanup: () => Promise.resolve(true),
    close: () => Promise.resolve(changes.complete()),
    remove: async () => rows.write((await rows.read(collection)).map((row) => ({ ...row, json: null }))),
  };
  return instance;
}
