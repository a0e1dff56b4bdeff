import Disc from 'lucide-react-native/icons/disc-3';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Picture from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useState } from 'react';
import { Image } from 'react-native';
import { type FileKind, fileKindOf } from '../../model/file-kind';
import type { Node } from '../../model/node';
import { type Glyph, IconTile, RADIUS } from '../design';
import { usePlatform } from '../platform';

const GLYPHS: Record<FileKind, Glyph> = {
  video: Film,
  picture: Picture,
  audio: Music,
  archive: FileArchive,
  disk_image: Disc,
  document: FileText,
  other: File,
};

export function glyphOf({ name, isDir }: Pick<Node, 'name' | 'isDir'>): Glyph {
  return isDir ? Folder : GLYPHS[fileKindOf(name)];
}

type Pictured = Pick<Node, 'name' | 'isDir' | 'path'> & { gap?: string };

/** A picture's own thumbnail where the platform gives one, and else `children`. */
export function Thumbnail({ node, size, children }: { node: Pictured; size: number; children?: ReactNode }) {
  const platform = usePlatform();
  const [broken, setBroken] = useState<string>();
  // Loading a cloud-only picture would download it.
  const uri =
    glyphOf(node) === Picture && node.gap !== 'cloud_only' ? platform.thumbnail?.(node.path) : undefined;
  if (uri === undefined || uri === broken) return children;
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMethod="resize"
      onError={() => setBroken(uri)}
      style={{ width: size, height: size, borderRadius: RADIUS.button }}
    />
  );
}

export function NodeIcon({
  node,
  size = 32,
  pictureSize = size,
}: {
  node: Pictured;
  size?: number;
  pictureSize?: number;
}) {
  return (
    <Thumbnail node={node} size={pictureSize}>
      <IconTile icon={glyphOf(node)} size={size} />
    </Thumbnail>
  );
}
