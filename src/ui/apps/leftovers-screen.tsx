import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { api, type Outputs, PAGED } from '../api/client';
import { useDevice } from '../api/use-device';
import { Button, EmptyState, Pending, Screen, TaskCard } from '../design';
import { usePlan } from '../plan/use-plan';
import { PhoneLimits } from '../scan/phone-limits';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from '../scan/unread-link';
import { useScan } from '../scan/use-scan';
import { useInlinePath } from '../words/use-inline-path';
import { AppCards } from './app-cards';
import { useAppsText } from './use-apps-text';

type Gap = NonNullable<Outputs['apps']['leftovers']['gap']>;

export function LeftoversScreen() {
  return <Scanned>{() => <Leftovers />}</Scanned>;
}

function Leftovers() {
  const plan = usePlan();
  const appsText = useAppsText();
  const query = api.apps.leftovers.useInfiniteQuery({}, PAGED);
  const list = query.data?.pages[0];
  if (!list?.total) {
    return <Screen narrow>{list ? <NoLeftovers gap={list.gap} /> : <Pending query={query} />}</Screen>;
  }
  return (
    <Screen scroll={false} subtitle={appsText(list)}>
      <AppCards
        query={query}
        onCheck={(_, files, isChecked) =>
          plan.set(
            files.map(({ id }) => id),
            isChecked,
          )
        }
      >
        {list.gap && <GapNotice gap={list.gap} as={TaskCard} />}
      </AppCards>
    </Screen>
  );
}

/** Why the list of installed apps is not complete, and how to complete it. */
function GapNotice({ gap, as: Notice }: { gap: Gap; as: typeof TaskCard | typeof EmptyState }) {
  const { t } = useLingui();
  const scan = useScan();
  const path = useInlinePath()(gap.path);
  const isUnreadable = gap.cause === 'unreadable';
  return (
    <Notice
      icon={FolderSearch}
      title={t`Not all installed apps are known`}
      message={
        isUnreadable
          ? t`${path} could not be read, so data that looks left over may still be in use. Repair it or make it readable, then scan again.`
          : t`${path} was not scanned, and may hold apps. Add it as a location to tell leftovers from data that is in use.`
      }
    >
      {isUnreadable ? (
        <Button label={t`Scan again`} busy={scan.isStarting || scan.isRunning} onPress={scan.again} />
      ) : (
        <Button label={t`Locations`} onPress={scan.setUp} />
      )}
    </Notice>
  );
}

function NoLeftovers({ gap }: { gap?: Gap }) {
  const { t } = useLingui();
  const { platform, isPhone } = useDevice();
  const scan = useScan();
  if (gap) return <GapNotice gap={gap} as={EmptyState} />;
  const message = isPhone
    ? t`A phone does not tell which apps are installed. Folders named with an app’s ID are listed here once they have not changed for 90 days.`
    : platform === 'linux'
      ? t`The scan saw no data of removed Flatpak, Snap or Mac apps. Apps keep it in your home folder, so include that in the scan.`
      : t`The scan saw no data of removed apps. Apps keep it in your home folder, so include that in the scan.`;
  return (
    <>
      <EmptyState icon={CircleCheck} title={t`No leftovers found`} message={message}>
        <Button label={t`Locations`} onPress={scan.setUp} />
        <UnreadLink />
      </EmptyState>
      <PhoneLimits />
    </>
  );
}
