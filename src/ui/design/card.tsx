import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';

interface CardProps extends ViewProps {
  /** No padding, for rows that reach its edges. */
  flush?: boolean;
  /** The quieter ground of a task or a note. */
  subtle?: boolean;
  gap?: number;
}

export function Card({ flush, subtle, gap, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const { isWide, padding, cardRadius } = useLayout();
  return (
    <View
      {...props}
      style={[
        {
          gap,
          padding: flush ? 0 : padding,
          borderRadius: cardRadius,
          borderWidth: 1,
          borderColor: colors.border,
          // A phone's page is itself the subtle colour.
          backgroundColor: subtle && isWide ? colors.subtle : colors.surface,
          overflow: 'hidden',
        },
        style,
      ]}
    />
  );
}

interface ListCardProps {
  title?: string;
  /** A note under the card. */
  caption?: string;
  /** Where the lines between rows start. The default clears a row's icon. */
  inset?: number;
  children: ReactNode;
}

/** A card of rows, with a line between each two. */
export function ListCard({ title, caption, inset = 46, children }: ListCardProps) {
  return (
    <View style={{ gap: 8 }}>
      {title !== undefined && (
        <Text
          variant="caption"
          weight={500}
          color="text2"
          level={2}
          style={{ marginHorizontal: 16, marginTop: 4 }}
        >
          {title}
        </Text>
      )}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider inset={inset} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {caption !== undefined && (
        <Text variant="caption" color="text3" style={{ marginHorizontal: 16 }}>
          {caption}
        </Text>
      )}
    </View>
  );
}
