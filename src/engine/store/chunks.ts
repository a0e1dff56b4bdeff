import {
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  type RxCollection,
  type RxJsonSchema,
} from 'rxdb/plugins/core';

const CHUNK_BYTES = 1 << 20;

export interface ChunkDocument {
  key: string;
  ownerId: string;
  /** The length of the whole part that this chunk is a piece of. */
  partBytes: number;
  bytes: Uint8Array;
}

export const CHUNK_SCHEMA: RxJsonSchema<ChunkDocument> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: {
    key: { type: 'string', maxLength: 250 },
    ownerId: { type: 'string' },
    partBytes: { type: 'integer' },
    bytes: { type: 'object' },
  },
  required: ['key', 'ownerId', 'partBytes'],
};

/** The large, named parts of snapshots and reports. Each is written once, in pieces that keep every call short. */
export class Chunks {
  constructor(private readonly collection: RxCollection<ChunkDocument>) {}

  async write(ownerId: string, part: string, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset === 0 || offset < bytes.length; offset += CHUNK_BYTES) {
      const piece = bytes.subarray(offset, offset + CHUNK_BYTES);
      const document = {
        key: `${ownerId}/${part}/${offset}`,
        ownerId,
        partBytes: bytes.length,
        bytes: piece,
        _deleted: false,
        _attachments: {},
        _meta: getDefaultRxDocumentMeta(),
        _rev: getDefaultRevision(),
      };
      // `insert` would leave the bytes in RxDB's cache, and removing the chunk would then clone them one by one.
      const { error } = await this.collection.storageInstance.bulkWrite([{ document }], 'chunk');
      if (error.length > 0) throw new Error(`The chunk ${document.key} was written before.`);
    }
  }

  /** Gives nothing unless the part is there whole. */
  async read(ownerId: string, part: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    let bytes: Uint8Array<ArrayBuffer> | undefined;
    for (let offset = 0; !bytes || offset < bytes.length; offset += CHUNK_BYTES) {
      // Asking the storage keeps the chunk out of RxDB's caches.
      const [chunk] = await this.collection.storageInstance.findDocumentsById(
        [`${ownerId}/${part}/${offset}`],
        false,
      );
      if (!chunk) return undefined;
      (bytes ??= new Uint8Array(chunk.partBytes)).set(chunk.bytes, offset);
    }
    return bytes;
  }

  writeJson(ownerId: string, part: string, value: unknown): Promise<void> {
    return this.write(ownerId, part, new TextEncoder().encode(JSON.stringify(value)));
  }

  async readJson(ownerId: string, part: string): Promise<unknown> {
    const bytes = await this.read(ownerId, part);
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  }

  async keepOnly(isKept: (ownerId: string) => boolean): Promise<void> {
    const chunks = await this.collection.find().exec();
    await this.collection.bulkRemove(chunks.filter(({ ownerId }) => !isKept(ownerId)));
  }
}
