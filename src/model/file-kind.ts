import * as v from 'valibot';

export const FILE_KINDS = [
  'video',
  'picture',
  'audio',
  'archive',
  'disk_image',
  'document',
  'other',
] as const;

export const FileKind = v.picklist(FILE_KINDS);
export type FileKind = v.InferOutput<typeof FileKind>;

/** `.ts` and `.mts` are left out of video: far more often they are TypeScript. */
const EXTENSIONS: Record<FileKind, string> = {
  video: '3gp avi braw flv m2ts m4v mkv mov mp4 mpeg mpg mxf ogv r3d vob webm wmv',
  picture: 'arw avif bmp cr2 cr3 dng gif heic heif jpeg jpg jxl nef orf png psd raf rw2 tif tiff webp',
  audio: 'aac aif aiff amr caf flac m4a m4b mp3 ogg opus wav wma',
  archive: '7z bz2 gz lz4 rar tar tbz tgz txz xip xz zip zst',
  disk_image: 'apk appimage deb dmg img ipa ipsw iso msi ova pkg qcow2 rpm sparseimage vdi vhd vhdx vmdk',
  document: 'csv doc docx epub key md numbers odp ods odt pages pdf ppt pptx rtf txt xls xlsx',
  other: '',
};

export const KIND_OF_EXTENSION: ReadonlyMap<string, FileKind> = new Map(
  FILE_KINDS.flatMap((kind) => EXTENSIONS[kind].split(' ').map((extension) => [extension, kind] as const)),
);

export function fileKindOf(name: string): FileKind {
  const dot = name.lastIndexOf('.');
  return KIND_OF_EXTENSION.get(dot > 0 ? name.slice(dot + 1).toLowerCase() : '') ?? 'other';
}
