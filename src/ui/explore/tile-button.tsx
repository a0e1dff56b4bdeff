import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameText, Pressable, RADIUS, Row, Text, useTheme } from '../design';
import type { TextProps } from '../design/text';
import type { Signal } from '../design/signal';
import { useFocusOn } from '../design/use-focus-on';
import { useFormat } from '../language/use-format';
import { CATEGORY_NAMES } from '../words/categories';
import { displayName } from '../words/names';
import { type Cell, HEADER } from './treemap-layout';

/** A tile cannot grow with its text. The list, which can, shows the same items. */
const LABEL = { maxFontSizeMultiplier: 1.3 };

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
  const isSmall = !isGroup && width < 72;
  const text = [isSmall ? styles.smallText : styles.text, { color }];
  // A name is cut at its own end, whichever way the language runs.
  const title = (props: TextProps) =>
    node ? (
      <NameText {...LABEL} {...props} dir="ltr" name={node.name} />
    ) : (
      <Text {...LABEL} {...props}>
        {name}
      </Text>
    );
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
      {isGroup ? (
        <Row wrap style={[styles.header, isPlanned && { paddingEnd: 26 }]}>
          {title({ weight: 600, style: [text, styles.headerText] })}
          <Text {...LABEL} color="text2" style={[styles.text, styles.headerText]}>
            {size}
          </Text>
        </Row>
      ) : (
        width >= 40 && (
          <View
            style={{
              alignItems: 'flex-start',
              paddingHorizontal: isSmall ? 5 : 7,
              paddingTop: height < 44 ? 4 : 7,
              marginEnd: isPlanned && height < 56 ? 16 : 0,
            }}
          >
            {title({ weight: 600, numberOfLines: height >= 64 && width >= 80 ? 2 : 1, style: text })}
            {height >= 40 && width >= 52 && (
              <Text {...LABEL} numberOfLines={1} style={text}>
                {size}
              </Text>
            )}
          </View>
        )
      )}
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
  // A size that has no room beside the name wraps out of sight.
  header: { height: HEADER, paddingHorizontal: 10, columnGap: 6, overflow: 'hidden' },
  headerText: { lineHeight: HEADER },
  text: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  smallText: { fontSize: 11, lineHeight: 16 },
  mark: { position: 'absolute', end: 5 },
  ring: { position: 'absolute', inset: -3, borderWidth: 2, pointerEvents: 'none' },
});
