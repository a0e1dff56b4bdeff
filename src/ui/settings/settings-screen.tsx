import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { LANGUAGES, type Settings } from '../../model/settings';
import { ListCard, Screen, SelectRow } from '../design';
import { LANGUAGE_NAMES } from '../language/languages';
import { useSettings } from './use-settings';

export function SettingsScreen() {
  const { t } = useLingui();
  const [settings, update] = useSettings();
  return (
    <Screen narrow>
      <ListCard>
        <SelectRow<Settings['language']>
          icon={Languages}
          label={t`Language`}
          value={settings.language}
          options={[
            { value: 'system', label: t`System` },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          onChange={(language) => update({ language })}
        />
        <SelectRow<Settings['theme']>
          icon={SunMoon}
          label={t`Theme`}
          value={settings.theme}
          options={[
            { value: 'system', label: t`System` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
          onChange={(theme) => update({ theme })}
        />
      </ListCard>
    </Screen>
  );
}
