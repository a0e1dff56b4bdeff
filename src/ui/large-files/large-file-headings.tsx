import { useLingui } from '@lingui/react/macro';
import { Checkbox, type Checked, ColumnHeadings, Row, Text, useLayout, useTheme } from '../design';
import { COLUMNS } from './large-file-row';

interface LargeFileHeadingsProps {
  /** What the list comes to. */
  listed: string;
  checked: Checked;
  disabled: boolean;
  onChange: (isChecked: boolean) => void;
}

/** "Select all", and the names of the columns where there are any. */
export function LargeFileHeadings({ listed, ...box }: LargeFileHeadingsProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, target } = useLayout();
  const headings = isWide
    ? ([
        [t`Modified`, COLUMNS.age],
        [t`Risk`, COLUMNS.risk],
        [t`Size`, COLUMNS.size],
      ] as const)
    : ([[listed]] as const);

  return (
    <Row
      wrap
      justify="flex-end"
      style={{
        columnGap: 12,
        alignContent: 'center',
        minHeight: 36,
        paddingStart: isWide ? 8 : 2,
        paddingEnd: isWide ? target + 12 : 16,
        backgroundColor: colors.subtle,
      }}
    >
      <Row style={{ flexGrow: 1 }}>
        <Checkbox label={t`Select all`} {...box}>
          <Text variant="caption" weight={500} color="text2" style={{ marginStart: 4 }}>{t`Select all`}</Text>
        </Checkbox>
      </Row>
      <ColumnHeadings headings={headings} />
    </Row>
  );
}
