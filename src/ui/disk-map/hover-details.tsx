import { useLingui } from '@lingui/react/macro';
import { useSyncExternalStore } from 'react';
import { Column, NameText, RADIUS, SHADOW, Text, useTheme } from '../design';
import type { Signal } from '../design/signal';
import { useFormat } from '../language/use-format';
import { useKeys } from '../navigation/use-keys';
import { CATEGORY_NAMES } from '../words/categories';
import { dotted, filesText } from '../words/counts';
import { type Cell, HEADER } from './treemap-layout';

const MAX_WIDTH = 280;
const USUAL_HEIGHT = 56;
const LABEL_HEIGHT = 42;

interface HoverDetailsProps {
  hovered: Signal<Cell | undefined>;
  cells: readonly Cell[];
  width: number;
  height: number;
}

/** The whole name and the figures of the tile under the pointer. Only this renders as the pointer moves. */
export function HoverDetails({ hovered, cells, width, height }: HoverDetailsProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const format = useFormat();
  const cell = useSyncExternalStore(hovered.subscribe, hovered.get);
  useKeys(() => {
    hovered.set(undefined);
    return false;
  });
  if (!cell?.node || !cells.includes(cell)) return null;

  const { node, x, y } = cell;
  const top = y + (cell.isGroup ? HEADER : Math.min(cell.height, LABEL_HEIGHT)) + 4;
  return (
    <Column
      aria-hidden
      gap={2}
      style={[
        top + USUAL_HEIGHT < height ? { top } : { bottom: height - y + 4 },
        x + MAX_WIDTH < width
          ? { start: x + 6 }
          : { end: Math.min(width - x - cell.width + 6, width - MAX_WIDTH) },
        {
          position: 'absolute',
          maxWidth: MAX_WIDTH,
          paddingHorizontal: 10,
          paddingVertical: 7,
          borderRadius: RADIUS.button,
          backgroundColor: colors.toast,
          boxShadow: SHADOW.toast,
          pointerEvents: 'none',
        },
      ]}
    >
      <NameText name={node.name} numberOfLines={3} color="onAccent" weight={600} />
      <Text variant="caption" color="onAccent">
        {dotted(
          format.size(node.sizeBytes),
          node.isDir && t(filesText(node.itemCount)),
          t(CATEGORY_NAMES[node.category]),
        )}
      </Text>
    </Column>
  );
}
