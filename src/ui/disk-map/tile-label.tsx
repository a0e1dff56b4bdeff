import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../design';
import { cutTo } from '../design/path-text';
import { type Cell, HEADER } from './treemap-layout';

/** A tile cannot grow with its text. The list, which can, shows the same items. */
const LABEL = { maxFontSizeMultiplier: 1.3 };
/** A better place for a long name to break than wherever the line is full. */
const BEFORE_ENDING = /\b(?=\.\w+$)/;

/** What a cell has room for. It stays the same when the cell moves or grows a little, and so does its label. */
export function roomIn({ isGroup = false, width, height }: Cell, isPlanned: boolean) {
  return {
    isGroup,
    nameLines: width < 40 ? 0 : !isGroup && height >= 64 && width >= 80 ? 2 : 1,
    hasSize: height >= 40 && width >= 52,
    isNarrow: !isGroup && width < 72,
    isLow: height < 44,
    isBesideMark: isPlanned && (isGroup || height < 56),
  };
}

interface TileLabelProps extends ReturnType<typeof roomIn> {
  name: string;
  /** A file's name is cut at its own end, whichever way the language runs. */
  isFileName: boolean;
  size: string;
  color: string;
}

export const TileLabel = memo(function TileLabel({ name, isFileName, size, color, ...room }: TileLabelProps) {
  if (room.nameLines === 0) return null;
  const text = [room.isNarrow ? styles.smallText : styles.text, room.isGroup && styles.headerText];
  const title = (
    <Text
      {...LABEL}
      dir={isFileName ? 'ltr' : undefined}
      {...cutTo(room.nameLines)}
      weight={600}
      style={[text, { color }]}
    >
      {room.nameLines > 1 ? name.replace(BEFORE_ENDING, '\u200B') : name}
    </Text>
  );

  return room.isGroup ? (
    <Row wrap style={[styles.header, room.isBesideMark && { paddingEnd: 26 }]}>
      {title}
      <Text {...LABEL} color="text2" style={text}>
        {size}
      </Text>
    </Row>
  ) : (
    <Column
      align="flex-start"
      style={{
        paddingHorizontal: room.isNarrow ? 5 : 7,
        paddingTop: room.isLow ? 4 : 7,
        marginEnd: room.isBesideMark ? 16 : 0,
      }}
    >
      {title}
      {room.hasSize && (
        <Text {...LABEL} numberOfLines={1} style={[text, { color }]}>
          {size}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  // A size that has no room beside the name wraps out of sight.
  header: { height: HEADER, paddingHorizontal: 10, columnGap: 6, overflow: 'hidden' },
  headerText: { minWidth: 0, lineHeight: HEADER },
  text: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  smallText: { fontSize: 11, lineHeight: 16 },
});
