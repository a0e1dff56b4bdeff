import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet } from 'react-native';
import { ColumnHeadings, Divider, Icon, Row, Text, useTheme } from '../design';

/** The table of a roomy window. A group's row and its copies' rows share the columns. */
export const COLUMNS = StyleSheet.create({
  name: { flex: 1 },
  modified: { width: 104, justifyContent: 'flex-end' },
  risk: { width: 100, paddingStart: 12 },
  keeper: { width: 168 },
  count: { width: 76, justifyContent: 'flex-end' },
  size: { width: 84, justifyContent: 'flex-end' },
  end: { width: 44, justifyContent: 'center' },
});

export function Headings() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const headings = [
    [t`Group`, COLUMNS.name],
    [t`Modified`, COLUMNS.modified],
    [t`Risk`, COLUMNS.risk],
    [t`Keeper`, COLUMNS.keeper],
    [t`Count`, COLUMNS.count],
    [t`Size each`, COLUMNS.size],
  ] as const;
  return (
    <>
      <Row aria-hidden style={{ minHeight: 36, paddingStart: 16, backgroundColor: colors.subtle }}>
        <ColumnHeadings headings={headings} />
        <Row gap={2} style={COLUMNS.size}>
          <Icon icon={ArrowDown} size={12} />
          <Text variant="caption" weight={500}>{t`Wasted`}</Text>
        </Row>
        <Row style={COLUMNS.end} />
      </Row>
      <Divider />
    </>
  );
}
