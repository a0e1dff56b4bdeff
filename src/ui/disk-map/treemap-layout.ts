import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';
import { scaleLinear } from 'd3-scale';
import type { DiskMap, Tile } from './use-disk-map';

export const HEADER = 26;
const GROUP_GAP = 6;
const GROUP_PADDING = 3;
const TILE_GAP = 2;
/** A folder with less room than this is one tile, without a header and contents. */
const SMALLEST_GROUP = 60;

export interface Box {
  /** From the side where a line of text starts. */
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A node, or else the items of `folderId` that are too small for tiles of their own. */
interface Part {
  key: string;
  node?: Tile;
  folderId: string;
  count: number;
  sizeBytes: number;
}

export interface Cell extends Box, Part {
  /** It has a header, and other cells lie on it. */
  isGroup?: boolean;
  /** The name of the group that it lies on. */
  groupName?: string;
}

function partsOf(folderId: string, nodes: readonly Tile[], rest: DiskMap['rest']): Part[] {
  const parts = nodes.map((node) => ({ key: node.id, node, folderId, count: 1, sizeBytes: node.sizeBytes }));
  return rest.sizeBytes > 0 ? [...parts, { key: `${folderId}+`, folderId, ...rest }] : parts;
}

function squarify(parts: Part[], box: Box, gap: number, stretch: number): Cell[] {
  const [width, height] = [box.width + gap, box.height + gap];
  const x = scaleLinear([0, width], [box.x, box.x + width]);
  const y = scaleLinear([0, height / stretch], [box.y, box.y + height]);
  const root = hierarchy<{ sizeBytes: number; children?: Part[] }>({ sizeBytes: 0, children: parts });
  const layout = treemap<typeof root.data>()
    .tile(treemapSquarify.ratio(1))
    .size([width, height / stretch]);
  return (layout(root.sum((part) => part.sizeBytes)).children ?? []).map(({ x0, x1, y0, y1 }, index) => {
    const [start, end, top, bottom] = [x(x0), x(x1), y(y0), y(y1)].map(Math.round);
    // A sliver takes its width from the gap before it, so that nothing with a size is invisible.
    const size = {
      width: Math.max(TILE_GAP, end - start - gap),
      height: Math.max(TILE_GAP, bottom - top - gap),
    };
    return { ...parts[index], ...size, x: end - gap - size.width, y: bottom - gap - size.height };
  });
}

/**
 * Lays out two levels, each group before the cells on it. They are arranged as for `usualHeight`, so when a
 * panel takes some of the room they shrink where they are, and do not change places under a finger.
 */
export function layOut(map: DiskMap, width: number, height: number, usualHeight: number): Cell[] {
  const stretch = height / usualHeight;
  const outer = squarify(
    partsOf(map.folder.id, map.groups, map.rest),
    { x: 0, y: 0, width, height },
    GROUP_GAP,
    stretch,
  );
  return outer.flatMap((cell, index) => {
    const group = map.groups.at(index);
    if (!group?.tiles.length || Math.min(cell.width, cell.height) < SMALLEST_GROUP) return cell;
    const inside = {
      x: cell.x + GROUP_PADDING,
      y: cell.y + HEADER,
      width: cell.width - 2 * GROUP_PADDING,
      height: cell.height - HEADER - GROUP_PADDING,
    };
    return [
      { ...cell, isGroup: true },
      ...squarify(partsOf(group.id, group.tiles, group.rest), inside, TILE_GAP, stretch).map((tile) => ({
        ...tile,
        groupName: group.name,
      })),
    ];
  });
}

/** The nearest cell one step along `x` or `y`. A group counts as its header. */
export function neighbour(
  cells: readonly Cell[],
  from: Cell,
  axis: 'x' | 'y',
  step: number,
): Cell | undefined {
  function spans({ x, y, width, height, isGroup }: Cell) {
    const both = [
      [x, x + width],
      [y, y + (isGroup ? HEADER : height)],
    ];
    return axis === 'x' ? both : both.reverse();
  }
  const [[near, far], [low, high]] = spans(from);
  const candidates = cells.flatMap((cell) => {
    const [along, across] = spans(cell);
    const ahead = step > 0 ? along[0] - far : near - along[1];
    const aside = Math.max(0, across[0] - high + GROUP_GAP, low - across[1] + GROUP_GAP);
    return ahead < 0 ? [] : { cell, distance: ahead + 4 * aside + Math.abs(across[0] - low) / 100 };
  });
  return candidates.sort((a, b) => a.distance - b.distance).at(0)?.cell;
}
