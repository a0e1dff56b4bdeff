import type { ReactNode } from 'react';
import { Card } from './card';
import { Pressable, type PressableProps } from './pressable';
import { Column, Divider, Row } from './stack';
import { Text, type TextProps } from './text';
import { useLayout } from './theme';
import { RADIUS } from './tokens';

interface TableProps {
  title: string;
  /** Makes the heading a column, so that `head` lines up with all the others. */
  titleWidth?: number;
  /** At the heading's end: column names, or a link. */
  head?: ReactNode;
  children: ReactNode;
}

/** A card of lines under a heading. */
export function Table({ title, titleWidth, head, children }: TableProps) {
  const { isWide } = useLayout();
  return (
    <Card style={{ paddingVertical: 0, flexGrow: 1 }}>
      <Row
        wrap
        justify="space-between"
        style={{ minHeight: isWide ? 48 : 42, columnGap: 10, paddingVertical: 8, alignContent: 'center' }}
      >
        <Text variant={isWide ? 'heading' : 'body'} weight={600} level={2} style={{ width: titleWidth }}>
          {title}
        </Text>
        <Row gap={10} grow={titleWidth !== undefined}>
          {head}
        </Row>
      </Row>
      <Column role="list">{children}</Column>
    </Card>
  );
}

export function Line({ children }: { children: ReactNode }) {
  const { isTouch } = useLayout();
  return (
    <Column role="listitem">
      <Divider />
      <Row accessible gap={10} style={{ minHeight: isTouch ? 44 : 32, paddingVertical: 4 }}>
        {children}
      </Row>
    </Column>
  );
}

/** A figure, or its column's name, lined up at the column's end. */
export function Cell(props: TextProps) {
  return (
    <Row justify="flex-end" style={{ minWidth: 68 }}>
      <Text tabular {...props} />
    </Row>
  );
}

/** Cards side by side where there is room, and one under the other where there is not. */
export function SideBySide({ children }: { children: ReactNode[] }) {
  const { gap } = useLayout();
  return (
    <Row wrap align="stretch" gap={gap}>
      {children.map(
        (child, index) =>
          child && (
            <Column key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 400 }}>
              {child}
            </Column>
          ),
      )}
    </Row>
  );
}

/** A line that leads somewhere. */
export function LinkLine(props: PressableProps) {
  return (
    <Column role="listitem">
      <Divider />
      <Pressable
        {...props}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: 45,
          marginHorizontal: -8,
          paddingHorizontal: 8,
          borderRadius: RADIUS.button,
        }}
      />
    </Column>
  );
}
