import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, RADIUS, useTheme } from '../design';
import type { Signal } from '../design/signal';
import { useFocusOn } from '../design/use-focus-on';
import { useFormat } from '../language/use-format';
import { CATEGORY_NAMES } from '../words/categories';
import { displayName } from '../words/names';
import { roomIn, TileLabel } from './tile-label';
import type { Cell } from './treemap-layout';

interface TileButtonProps {
  cell: Cell;
  isSelected: boolean;
  isPlanned: boolean;
  /** The map is one stop for the Tab key, and the arrows lead on from there. */
  isTabStop: boolean;
  hovered: Signal<Cell | undefined>;
  onPress: (cell: Cell) => void;
}

/** Lies over a cell of the canvas, with its label as real text, so that every script renders. */
export const TileButton = memo(function TileButton({
  cell,
  isSelected,
  isPlanned,
  isTabStop,
  hovered,
  onPress,
}: TileButtonProps) {
  const { t } = useLingui();
  const { colors, categories } = useTheme();
  const format = useFormat();
  const ref = useFocusOn(isSelected);
  const { node, count, isGroup, width, height } = cell;
  const name = node
    ? displayName(node.name)
    : t`${plural(count, { one: '# smaller item', other: '# smaller items' })}`;
  const folder = cell.groupName && displayName(cell.groupName);
  const size = format.size(cell.sizeBytes);
  const color = !node ? colors.text2 : isGroup ? colors.text : categories[node.category].label;
  const borderRadius = isGroup ? RADIUS.button : RADIUS.tile;

  return (
    <Pressable
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => onPress(cell)}
      onHoverIn={() => hovered.set(cell)}
      onHoverOut={() => hovered.set(undefined)}
      ref={ref}
      label={[
        name,
        size,
        node && t(CATEGORY_NAMES[node.category]),
        node?.isDir && t`Folder`,
        folder && t`Inside ${folder}`,
        isPlanned && t`In the plan`,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-current={isSelected}
      style={[styles.cell, { start: cell.x, top: cell.y, width, height, borderRadius }]}
    >
      <TileLabel
        {...roomIn(cell, isPlanned)}
        name={name}
        isFileName={Boolean(node)}
        size={size}
        color={color}
      />
      {isPlanned && (
        <View aria-hidden style={[styles.mark, isGroup ? { top: 6 } : { bottom: 5 }]}>
          <CircleCheck size={14} color={color} />
        </View>
      )}
      {isSelected && (
        <View style={[styles.ring, { borderColor: colors.text, borderRadius: borderRadius + 3 }]} />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', outlineOffset: 1, userSelect: 'none' },
  mark: { position: 'absolute', end: 5 },
  ring: { position: 'absolute', inset: -3, borderWidth: 2, pointerEvents: 'none' },
});
