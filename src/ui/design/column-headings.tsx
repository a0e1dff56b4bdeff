import type { ViewStyle } from 'react-native';
import { Row } from './stack';
import { Text } from './text';

/** The names over a long list's columns, each in the style that lays its column out. */
export function ColumnHeadings({ headings }: { headings: readonly (readonly [string, ViewStyle?])[] }) {
  return headings.map(([heading, style]) => (
    <Row key={heading} style={style}>
      <Text variant="caption" weight={500} color="text2">
        {heading}
      </Text>
    </Row>
  ));
}
