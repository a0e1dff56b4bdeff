import { useLingui } from '@lingui/react/macro';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Column, Icon, Menu, Pressable, RADIUS, Text, useLayout, useTheme } from '../design';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import type { SavedReport } from './use-reports';

interface ReportPickerProps {
  label: string;
  value: SavedReport;
  options: SavedReport[];
  onChange: (id: string) => void;
}

export function ReportPicker({ label, value, options, onChange }: ReportPickerProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const scanned = format.size(value.totalBytes);
  const items = options.map(({ id, createdAt, totalBytes }) => ({
    label: dotted(format.dateTime(createdAt), format.size(totalBytes)),
    checked: id === value.id,
    onPress: () => onChange(id),
  }));
  return (
    <Menu title={label} items={items}>
      {(trigger) => (
        <Pressable
          {...trigger}
          label={`${label}, ${format.dateTime(value.createdAt)}`}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 4,
            paddingHorizontal: isWide ? 16 : 12,
            paddingVertical: 10,
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surface,
          }}
        >
          <Column grow gap={2}>
            <Text variant="caption" color="text3">
              {label}
            </Text>
            <Text variant={isWide ? 'body' : 'caption'} weight={600}>
              {format.dateTime(value.createdAt)}
            </Text>
            <Text variant="caption" color="text2">{t`${scanned} scanned`}</Text>
          </Column>
          <Icon icon={ChevronsUpDown} color="text3" />
        </Pressable>
      )}
    </Menu>
  );
}
