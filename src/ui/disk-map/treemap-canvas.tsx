import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { scaleOrdinal } from 'd3-scale';
import { memo } from 'react';
import { groupBy } from '../../model/basics';
import { CATEGORIES } from '../../model/category';
import { RADIUS, useLayout, useTheme } from '../design';
import type { Cell } from './treemap-layout';

interface TreemapCanvasProps {
  cells: readonly Cell[];
  width: number;
  height: number;
}

const shapeOf = ({ key, x, y, width, height, isGroup }: Cell) => (
  <RoundedRect key={key} {...{ x, y, width, height }} r={isGroup ? RADIUS.button : RADIUS.tile} />
);

/** The one file that needs Skia, which on the desktop must be loaded before this is imported. */
export default memo(function TreemapCanvas({ cells, width, height }: TreemapCanvasProps) {
  const { colors, categories } = useTheme();
  const { direction } = useLayout();
  const fills = CATEGORIES.map((category) => categories[category].fill);
  const fillOf = scaleOrdinal<string, string>(CATEGORIES, fills).unknown(colors.control);
  // Skia makes a paint for each element that has a colour of its own.
  const byCategory = groupBy(
    cells.filter((cell) => !cell.isGroup),
    ({ node }) => node?.category ?? 'rest',
  );
  return (
    <Canvas style={{ width, height }}>
      <Group transform={direction === 'rtl' ? [{ translateX: width }, { scaleX: -1 }] : []}>
        <Group color={colors.fill}>{cells.filter((cell) => cell.isGroup).map(shapeOf)}</Group>
        {[...byCategory].map(([category, tiles]) => (
          <Group key={category} color={fillOf(category)} opacity={category === 'rest' ? 0.24 : 1}>
            {tiles.map(shapeOf)}
          </Group>
        ))}
      </Group>
    </Canvas>
  );
});
