import { lstatSync, readdirSync } from 'node:fs';
import { constants } from 'node:os';
import { systemError } from '../../src/platform/desktop/files/errors';

const u32 = (...words) => Buffer.from(Uint32Array.from(words, Number).buffer);
const u64 = (...longs) => Buffer.from(BigInt64Array.from(longs, BigInt).buffer);
const [COMMON, FOLDER, FILE, EXTENDED] = [0, 2, 3, 4];

/** One record, as getattrlist(2) and getattrlistbulk(2) lay it out. */
function record(
  request,
  options,
  name,
  { error, flags = 0, mountStatus = 0, cloneId, privateSize, ...stats },
) {
  const type = { 0o100000: 1, 0o040000: 2, 0o120000: 5 }[Number(stats.mode) & 0o170000] ?? 7;
  const wanted = new Uint32Array(request.buffer, 4);
  const fields = [
    [COMMON, 0x20000000, error && u32(error)],
    [COMMON, 0x1, u32(0, name.length + 1)],
    [COMMON, 0x2, u32(stats.dev)],
    [COMMON, 0x8, u32(type)],
    [COMMON, 0x400, u64(stats.mtimeNs / 10n ** 9n, stats.mtimeNs % 10n ** 9n)],
    [COMMON, 0x800, u64(1, 1)],
    [COMMON, 0x40000, u32(flags)],
    [COMMON, 0x2000000, u64(stats.ino)],
    [FOLDER, 0x4, type === 2 && u32(mountStatus)],
    [FILE, 0x1, type !== 2 && u32(stats.nlink)],
    [FILE, 0x4, type !== 2 && u64(stats.blocks * 512n)],
    [FILE, 0x200, type !== 2 && u64(stats.size)],
    [EXTENDED, 0x8, options & 0x20 && type === 1 && u64(privateSize ?? stats.blocks * 512n)],
    [EXTENDED, 0x100, options & 0x20 && type === 1 && u64(cloneId ?? stats.ino)],
    [EXTENDED, 0x200, options & 0x20 && u64(cloneId ? 1 : 0)],
  ]
    .slice(0, error ? 2 : undefined)
    .filter(([group, bit, bytes]) => bytes && wanted[group] & bit);

  const returned = [0x80000000, 0, 0, 0, 0];
  for (const [group, bit] of fields) returned[group] += bit;
  const fixed = Buffer.concat([u32(0, ...returned), ...fields.map(([, , bytes]) => bytes)]);
  const whole = Buffer.concat([fixed, name], Math.ceil((fixed.length + name.length + 1) / 8) * 8);
  const nameField = error ? 28 : 24;
  whole.writeUInt32LE(whole.length);
  whole.writeInt32LE(fixed.length - nameField, nameField);
  return whole;
}

/**
 * Answers the two calls from real folders. `traits` gives entries, by name, what only a Mac's disk has.
 * `inBulk` there holds what differs when the entry is read with its folder.
 */
export function macKernel(traits = {}, { hasClones = true } = {}) {
  const unread = new WeakMap();
  const describe = (folder, name) => {
    const path = Buffer.concat([Buffer.from(folder.path && `${folder.path}/`, 'latin1'), name]);
    return { ...lstatSync(path, { bigint: true }), ...traits[String(name).split('/').at(-1)] };
  };
  const check = (request, options) => {
    const [groups, common, volume] = new Uint32Array(request.buffer);
    const isValid = request.length === 24 && groups === 5 && common & 0x80000000 && common & 1 && !volume;
    if (!isValid || (options & 0x20 && !hasClones)) throw systemError(constants.errno.EINVAL);
  };
  return {
    readMany(folder, request, reply, options) {
      check(request, options);
      // Unlike a plain listing, it needs the right to search the folder.
      describe(folder, Buffer.from('.'));
      if (!unread.has(folder)) unread.set(folder, readdirSync(Buffer.from(folder.path, 'latin1'), 'buffer'));
      const names = unread.get(folder).splice(0, 4);
      const records = names.map((name) =>
        record(request, options, name, { ...describe(folder, name), ...traits[name]?.inBulk }),
      );
      reply.set(Buffer.concat(records));
      return names.length;
    },
    readOne(folder, cName, request, reply, options) {
      check(request, options);
      const name = Buffer.from(cName.subarray(0, cName.indexOf(0)));
      if (traits[name]?.error) throw systemError(traits[name].error);
      reply.set(record(request, options, name, describe(folder, name)));
      return 0;
    },
  };
}
