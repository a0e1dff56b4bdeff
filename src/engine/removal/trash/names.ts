import { baseName, joinPath, type RawPath } from '../../../model/path';

export const TRASH_PREFIX = '.msc-trash-';
const ITEM_NAME = /^\.msc-trash-(\w+-\d+)-([^]*)$/;
/** eCryptfs allows the shortest names of all the usual file systems. */
const SAFE_NAME_BYTES = 143;
const EXTENSION = /(?!^)\.\w{1,16}$/;

/** Cuts between UTF-8 characters, and leaves no final dot or space, which FAT would drop. */
function shortened(name: string, bytes: number): string {
  if (name.length <= bytes) return name;
  let end = bytes;
  while (end > bytes - 3 && (name.charCodeAt(end) & 0xc0) === 0x80) end--;
  return name.slice(0, end).replace(/[. ]+$/, '');
}

const runTag = (runId: string) => runId.replace(/\W/g, '').slice(-12);

/** Tells one item of one run from all others. */
export const itemTag = (runId: string, index: number) => `${runTag(runId)}-${index}`;

/** Whether this is an item in the app trash, or a folder made to hold such items. */
export const isTrashName = (name: string) => name.startsWith(TRASH_PREFIX);

export const isInAppTrash = (path: RawPath) => path.includes(`/${TRASH_PREFIX}`);

export const dataTrashFolder = (dataFolder: RawPath) => joinPath(dataFolder, 'trash');

export const locationTrashFolder = (location: RawPath, runId: string) =>
  joinPath(location, TRASH_PREFIX + runTag(runId));

export const trashName = (tag: string, path: RawPath) =>
  shortened(`${TRASH_PREFIX}${tag}-${baseName(path)}`, SAFE_NAME_BYTES);

export function parseTrashName(name: string): { tag: string; ownName: string } | undefined {
  const match = ITEM_NAME.exec(name);
  return match ? { tag: match[1], ownName: /^\.*$/.test(match[2]) ? match[1] : match[2] } : undefined;
}

/** `report.pdf`, then `report (2).pdf`, and so on. */
export function numberedName(name: string, number: number): string {
  if (number === 1) return name;
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const ending = ` (${number})${extension}`;
  const stem = name.slice(0, name.length - extension.length);
  return shortened(stem, Math.max(name.length, SAFE_NAME_BYTES) - ending.length) + ending;
}
