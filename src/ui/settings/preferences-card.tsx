import { useLingui } from '@lingui/react/macro';
import File from 'lucide-react-native/icons/file';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { LANGUAGES, type Settings } from '../../model/settings';
import { ListCard, SelectRow } from '../design';
import { LANGUAGE_NAMES } from '../language/languages';
import { useSettings } from './use-settings';
import { useThresholdChoice } from './use-threshold-choice';

export function PreferencesCard() {
  const { t } = useLingui();
  const [settings, update] = useSettings();
  const threshold = useThresholdChoice();
  const system = {
    value: 'system',
    label: t({ message: 'System', context: 'follow the system’s choice' }),
  } as const;
  return (
    <ListCard>
      <SelectRow<Settings['language']>
        icon={Languages}
        label={t`Language`}
        value={settings.language}
        options={[system, ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
        onChange={(language) => update({ language })}
      />
      <SelectRow<Settings['theme']>
        icon={SunMoon}
        label={t`Theme`}
        value={settings.theme}
        options={[system, { value: 'light', label: t`Light` }, { value: 'dark', label: t`Dark` }]}
        onChange={(theme) => update({ theme })}
      />
      <SelectRow icon={File} {...threshold} />
    </ListCard>
  );
}
