import type { ReactNode } from 'react';
import { Card } from './card';
import { Chevron, type Glyph, IconTile } from './icon';
import { Pressable } from './pressable';
import { Column, Row } from './stack';
import { Text } from './text';
import { useLayout } from './theme';

interface TaskText {
  icon: Glyph;
  /** Text, or an element such as a path. */
  title: ReactNode;
  message?: string;
}

/** Something to know or do, told calmly. Its buttons stand beside it, or under it where room is short. */
export function TaskCard({ children, ...text }: TaskText & { children?: ReactNode }) {
  const { padding } = useLayout();
  return (
    <Card subtle flush>
      <Row wrap gap={12} justify="flex-end" style={{ paddingHorizontal: padding, paddingVertical: 14 }}>
        <Summary {...text} level={2} />
        {children ? (
          <Row wrap gap={8} justify="flex-end" style={{ flexShrink: 1 }}>
            {children}
          </Row>
        ) : null}
      </Row>
    </Card>
  );
}

/** A task that is one button as a whole. */
export function TaskLink({ onPress, ...text }: TaskText & { title: string; onPress: () => void }) {
  const { padding, cardRadius } = useLayout();
  return (
    <Card subtle flush>
      <Pressable
        label={[text.title, text.message].filter(Boolean).join(', ')}
        onPress={onPress}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          paddingStart: padding,
          paddingEnd: 12,
          paddingVertical: 14,
          borderRadius: cardRadius,
        }}
      >
        <Summary {...text} />
        <Chevron />
      </Pressable>
    </Card>
  );
}

function Summary({ icon, title, message, level }: TaskText & { level?: 2 }) {
  return (
    <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
      <IconTile icon={icon} />
      <Column grow>
        {typeof title === 'string' ? (
          <Text weight={600} level={level}>
            {title}
          </Text>
        ) : (
          title
        )}
        {message !== undefined && (
          <Text variant="caption" color="text2">
            {message}
          </Text>
        )}
      </Column>
    </Row>
  );
}
