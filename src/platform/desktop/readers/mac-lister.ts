import { constants } from 'node:os';
import type { RawPath } from '../../../model/path';
import { errnoOf, systemError } from '../files/errors';
import { bind, checked, cString } from '../files/libc';
import type { Lister } from './lister';
import { attributeRequest, MacRecord } from './mac-record';
import { cName, NO_FOLDER, type OpenFolder } from './open-folder';
import { referenceLister } from './reference-lister';
import { Reply } from './reply';

const { EINVAL, EIO, ENOSYS, ENOTSUP } = constants.errno;
const NO_FOLLOW = 0x1;
const EXTENDED_ATTRIBUTES = 0x20;

/** The two calls, which throw the system's error. */
export interface MacCalls {
  /** Gives the number of records, which is 0 at the end of the folder. */
  readMany(folder: OpenFolder, request: Uint8Array, reply: Uint8Array, options: number): number;
  readOne(
    folder: OpenFolder,
    name: Uint8Array,
    request: Uint8Array,
    reply: Uint8Array,
    options: number,
  ): number;
}

export function macCalls(): MacCalls {
  const many = bind<[number, Uint8Array, Uint8Array, number, number]>(
    'int getattrlistbulk(int, void *, void *, size_t, uint64_t)',
  );
  const one = bind<[number, Uint8Array, Uint8Array, Uint8Array, number, number]>(
    'int getattrlistat(int, const void *, void *, void *, size_t, ulong)',
  );
  return {
    readMany: ({ descriptor }, request, reply, options) =>
      checked(() => many(descriptor, request, reply, reply.length, options)),
    readOne: ({ descriptor }, name, request, reply, options) =>
      checked(() => one(descriptor, name, request, reply, reply.length, options)),
  };
}

const requestsFor = (clones: boolean) => ({
  many: attributeRequest({ errors: true, clones }),
  one: attributeRequest({ errors: false, clones }),
  options: clones ? NO_FOLLOW | EXTENDED_ATTRIBUTES : NO_FOLLOW,
});
/** A volume that has no clones may refuse a request that asks about them. */
const REQUESTS = [requestsFor(true), requestsFor(false)];

/** Gives nothing if the volume supports no form of the call. */
function ask(call: (requests: (typeof REQUESTS)[number]) => number): number | undefined {
  for (const requests of REQUESTS) {
    try {
      return call(requests);
    } catch (error) {
      if (![EINVAL, ENOSYS, ENOTSUP].includes(errnoOf(error))) throw error;
    }
  }
  return undefined;
}

/** One call gives the names and sizes of a thousand entries. */
export function macLister(calls: MacCalls): Lister {
  const reply = new Reply(128 * 1024);
  const record = new MacRecord(reply);
  return {
    list(folder, batch, parent) {
      const first = batch.count;
      const read = () => ask(({ many, options }) => calls.readMany(folder, many, reply.bytes, options));
      for (let count = read(); count !== 0; count = read()) {
        if (count === undefined) {
          batch.dropFrom(first);
          return referenceLister().list(folder, batch, parent);
        }
        for (let at = 0; count > 0; count--) {
          at = record.moveTo(at);
          if (!record.hasName) throw systemError(record.errno || EIO);
          const row = record.addName(batch, parent);
          if (!record.errno && !record.isFirmlink) record.describe(batch, row);
        }
      }
    },
    size(folder, batch, row) {
      const answer = ask(({ one, options }) =>
        calls.readOne(folder, cName(batch, row), one, reply.bytes, options),
      );
      if (answer === undefined) return referenceLister().size(folder, batch, row);
      record.moveTo(0);
      record.describe(batch, row);
    },
  };
}

/** What deleting each file frees at once. A scan does not ask, since that would slow it by half. */
export function privateSizes(calls: MacCalls, files: readonly RawPath[]): (number | undefined)[] {
  const request = attributeRequest({ errors: false, clones: true, privateSize: true });
  const reply = new Reply(4096);
  const record = new MacRecord(reply);
  return files.map((file) => {
    try {
      calls.readOne(NO_FOLDER, cString(file), request, reply.bytes, NO_FOLLOW | EXTENDED_ATTRIBUTES);
    } catch (error) {
      return void errnoOf(error);
    }
    record.moveTo(0);
    return record.privateBytes;
  });
}
