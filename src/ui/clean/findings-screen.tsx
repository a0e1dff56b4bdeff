import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { Button, EmptyState, Pending, Row, Screen, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { PhoneLimits } from '../scan/phone-limits';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from '../scan/unread-link';
import { useScan } from '../scan/use-scan';
import { EcosystemChips, EcosystemPane } from './ecosystem-picker';
import { FilterControls, FilterNote } from './filter-controls';
import { FindingList } from './finding-list';
import { SilentTools, UnaddedTools } from './tool-tasks';
import { UnscannedStores } from './unscanned-stores';
import { type Filter, type Findings, useFindings } from './use-findings';
import { useTotalText } from './use-total-text';

export function DevCleanupScreen() {
  return <Scanned>{() => <FindingsScreen category="dev" />}</Scanned>;
}

export function CachesScreen() {
  return <Scanned>{() => <FindingsScreen category="cache" />}</Scanned>;
}

function FindingsScreen({ category }: Pick<Filter, 'category'>) {
  const { t } = useLingui();
  const { isRoomy, isLow } = useLayout();
  const format = useFormat();
  const totalText = useTotalText();
  const findings = useFindings(category);
  const { list, group, filter, isFiltered } = findings;
  if (!list.data) {
    return (
      <Screen>
        <Pending query={list} />
      </Screen>
    );
  }

  const { count } = list.data;
  const size = format.size(list.data.bytes);
  const header = {
    subtitle: isFiltered
      ? t`${plural(count, { one: `# item · ${size} matches the filter`, other: `# items · ${size} match the filter` })}`
      : totalText(list.data),
    actions: <FilterControls {...findings} />,
  };
  const notListed = (
    <>
      {category === 'dev' && <SilentTools />}
      {category === 'dev' && <UnaddedTools />}
      <UnscannedStores category={category} />
    </>
  );
  if (!group) {
    return (
      <Screen narrow {...(isFiltered && header)}>
        <NoFindings {...findings} />
        {notListed}
        <PhoneLimits />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} {...header} toolbar={!isRoomy && <EcosystemChips {...findings} />}>
      <Row grow align="stretch">
        {isRoomy && <EcosystemPane {...findings} />}
        {/* In a low window the chips are in the list, and a new list would take the focus from them. */}
        <FindingList key={isLow ? undefined : group.ecosystem} group={group} filter={filter}>
          {!isRoomy && <FilterNote {...findings} />}
          {notListed}
          <UnreadLink />
        </FindingList>
      </Row>
    </Screen>
  );
}

function NoFindings({ filter, isFiltered, showAll }: Findings) {
  const { t } = useLingui();
  const scan = useScan();
  if (isFiltered) {
    return (
      <EmptyState icon={ListFilter} title={t`Nothing matches the filter`}>
        <Button label={t`Show all`} onPress={showAll} />
      </EmptyState>
    );
  }
  const [title, message] =
    filter.category === 'dev'
      ? [
          t`No developer data found`,
          t`The scan saw no build outputs or tool caches. Add the folders that hold your projects.`,
        ]
      : [
          t`No caches found`,
          t`The scan saw no caches, logs or temporary files. Add more locations to look further.`,
        ];
  return (
    <EmptyState icon={CircleCheck} title={title} message={message}>
      <Button label={t`Locations`} onPress={scan.setUp} />
      <UnreadLink />
    </EmptyState>
  );
}
