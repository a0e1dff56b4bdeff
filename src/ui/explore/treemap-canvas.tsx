import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { scaleOrdinal } from 'd3-scale';
import { memo } from 'react';
import { CATEGORIES } from '../../model/category';
import { RADIUS, useLayout, useTheme } from '../design';
import type { Cell } from './treemap-layout';

interface TreemapCanvasProps {
  cells: readonly Cell[];
  width: number;
  height: number;
}

/** The one file that needs Skia, which on the desktop must be loaded before this is imported. */
export default memo(function TreemapCanvas({ cells, width, height }: TreemapCanvasProps) {
  const { colors, categories } = useTheme();
  const { direction } = useLayout();
  const fills = CATEGORIES.map((category) => categories[category].fill);
  const fillOf = scaleOrdinal<string, string>(CATEGORIES, fills).unknown(colors.control);
  return (
    <Canvas style={{ width, height }}>
      <Group transform={direction === 'rtl' ? [{ translateX: width }, { scaleX: -1 }] : []}>
        {cells.map(({ key, x, y, isGroup, node, ...cell }) => (
          <RoundedRect
            key={key}
            {...{ x, y, width: cell.width, height: cell.height }}
            r={isGroup ? RADIUS.button : RADIUS.tile}
            opacity={node ? 1 : 0.24}
            color={isGroup ? colors.fill : fillOf(node?.category ?? 'rest')}
          />
        ))}
      </Group>
    </Canvas>
  );
});
