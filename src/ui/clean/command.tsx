import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Terminal from 'lucide-react-native/icons/terminal';
import { Column, Directed, Icon, IconButton, RADIUS, Text, useTheme } from '../design';
import { useCopy } from '../items/use-item-actions';
import { displayName } from '../words/names';

/** A terminal command to copy, under the words that say what it does. */
export function Command({ label, command }: { label: string; command: string | undefined }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const copy = useCopy();
  return (
    <Column gap={6}>
      <Text variant="caption" color="text2">
        {label}
      </Text>
      {command !== undefined && (
        <Directed
          direction="ltr"
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 8,
            paddingStart: 10,
            borderRadius: RADIUS.button,
            backgroundColor: colors.fill,
          }}
        >
          <Icon icon={Terminal} size={14} />
          <Text dir="ltr" selectable grow style={{ paddingVertical: 6 }}>
            {displayName(command)}
          </Text>
          <IconButton icon={Copy} label={t`Copy command`} onPress={() => copy(command)} />
        </Directed>
      )}
    </Column>
  );
}
