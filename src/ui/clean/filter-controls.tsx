import { useLingui } from '@lingui/react/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { Button, Column, Select, SelectIcon, SwitchMark, Text, useLayout } from '../design';
import { RISK_NAMES } from '../words/risks';
import type { Findings } from './use-findings';
import { useTotalText } from './use-total-text';

const UNTOUCHED_DAYS = 30;

export function FilterControls({ filter, setMinAgeDays, setSort }: Findings) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const untouched = t`Untouched for 30+ days`;
  const isOn = filter.minAgeDays > 0;
  const order = {
    label: t`Sort`,
    value: filter.sort,
    options: [
      { value: 'size', label: t`Largest first` },
      { value: 'age', label: t`Oldest first` },
      { value: 'name', label: t`By name` },
    ],
    onChange: setSort,
  } as const;

  return isWide ? (
    <>
      <Button
        role="switch"
        aria-checked={isOn}
        icon={Clock}
        label={untouched}
        onPress={() => setMinAgeDays(isOn ? 0 : UNTOUCHED_DAYS)}
        style={{ gap: 8 }}
      >
        <SwitchMark checked={isOn} />
      </Button>
      <Select {...order} />
    </>
  ) : (
    <>
      <SelectIcon
        icon={ListFilter}
        label={t`Filter by age`}
        value={filter.minAgeDays}
        options={[
          { value: 0, label: t`Any age` },
          { value: UNTOUCHED_DAYS, label: untouched },
        ]}
        onChange={setMinAgeDays}
      />
      <SelectIcon icon={ArrowUpDown} {...order} />
    </>
  );
}

/** Says what the filter hides. */
export function FilterNote({ list, filter, showAll }: Findings) {
  const { t } = useLingui();
  const totalText = useTotalText();
  const hidden = list.data?.hidden.count ? totalText(list.data.hidden) : undefined;
  const risk = filter.risk && t(RISK_NAMES[filter.risk]);
  if (!hidden && !risk) return null;
  return (
    <Column align="flex-start" style={{ paddingHorizontal: 4 }}>
      {risk !== undefined && <Text variant="caption" color="text3">{t`Showing only: ${risk}`}</Text>}
      {hidden !== undefined && (
        <Text variant="caption" color="text3">{t`Hidden by the filter: ${hidden}`}</Text>
      )}
      <Button kind="link" label={t`Show all`} onPress={showAll} />
    </Column>
  );
}
