import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { Button, type Glyph, ListRow, PathText } from '../design';

interface SuggestionRowProps {
  icon: Glyph;
  name: string;
  path: string | undefined;
  isBusy: boolean;
  onAdd: () => void;
}

/** A folder that could become a location. */
export function SuggestionRow({ icon, name, path, isBusy, onAdd }: SuggestionRowProps) {
  const { t } = useLingui();
  return (
    <ListRow
      icon={icon}
      title={name}
      detail={path !== undefined && <PathText path={path} variant="caption" muted />}
    >
      <Button
        kind="link"
        icon={Plus}
        label={t`Add`}
        spokenLabel={t`Add ${name}`}
        busy={isBusy}
        onPress={onAdd}
        style={{ marginHorizontal: 0, flexShrink: 0 }}
      />
    </ListRow>
  );
}
