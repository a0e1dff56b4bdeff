import { useFormat } from '../language/use-format';
import { Row } from './stack';
import { Text, type TextProps } from './text';

/** A size in a column: tabular figures, lined up at the row's end. */
export function SizeText({
  bytes,
  width = 64,
  ...props
}: Omit<TextProps, 'children'> & { bytes: number; width?: number }) {
  const format = useFormat();
  return (
    <Row justify="flex-end" style={{ minWidth: width }}>
      <Text tabular {...props}>
        {format.size(bytes)}
      </Text>
    </Row>
  );
}
