import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useDevice } from '../api/use-device';
import {
  Button,
  EmptyState,
  Note,
  Pending,
  Screen,
  Select,
  SelectIcon,
  TaskCard,
  useLayout,
} from '../design';
import { useGo } from '../navigation/use-go';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from '../scan/unread-link';
import { useScan } from '../scan/use-scan';
import { displayName } from '../words/names';
import { useRefusalText } from '../words/use-refusal-text';
import type { CardExtras } from './app-card';
import { AppCards } from './app-cards';
import type { AppGroup } from './groups';
import { Immovable } from './immovable';
import { useAppsText } from './use-apps-text';
import { useUninstaller } from './use-uninstaller';

export function UninstallerScreen() {
  return <Scanned>{() => <Uninstaller />}</Scanned>;
}

function Uninstaller() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const scan = useScan();
  const appsText = useAppsText();
  const refusalText = useRefusalText();
  const { query, sort, setSort, stateOf, check } = useUninstaller();
  const list = query.data?.pages[0];
  if (!list?.total) return <Screen narrow>{list ? <NoApps /> : <Pending query={query} />}</Screen>;

  function extrasOf(group: AppGroup): CardExtras {
    const { obstacle, isRunning } = stateOf(group) ?? {};
    const bundle = group.files.find(({ id }) => id === group.id);
    const app = displayName(group.name);
    if (!bundle || obstacle === 'missing')
      return { badge: t`Removed`, notice: <Note>{t`The app is gone, so its files can go now.`}</Note> };
    if (bundle.refusal) return { isLocked: true, notice: <Note>{refusalText(bundle.refusal)}</Note> };
    if (obstacle) return { isLocked: true, notice: <Immovable bundle={bundle} obstacle={obstacle} /> };
    const notice = <Note>{t`${app} is running. Quit it before you run the plan.`}</Note>;
    return isRunning ? { badge: t`In use`, notice } : {};
  }

  const order = {
    label: t`Sort`,
    value: sort,
    options: [
      { value: 'size', label: t`Largest first` },
      { value: 'name', label: t`By name` },
    ],
    onChange: setSort,
  } as const;
  return (
    <Screen
      scroll={false}
      subtitle={appsText(list)}
      actions={isWide ? <Select {...order} /> : <SelectIcon icon={ArrowUpDown} {...order} />}
    >
      <AppCards query={query} extrasOf={extrasOf} onCheck={check}>
        {!list.hasSeenAppData && (
          <TaskCard
            icon={FolderSearch}
            title={t`The files of these apps were not scanned`}
            message={t`Add your home folder to see what belongs to each app.`}
          >
            <Button label={t`Locations`} onPress={scan.setUp} />
          </TaskCard>
        )}
      </AppCards>
    </Screen>
  );
}

function NoApps() {
  const { t } = useLingui();
  const { platform, isPhone } = useDevice();
  const scan = useScan();
  const go = useGo();
  const [title, message] = isPhone
    ? [
        t`Only the system can remove apps here`,
        t`Touch and hold an app’s icon to remove it. Then scan again, and look in App Leftovers.`,
      ]
    : platform === 'linux'
      ? [
          t`No Mac apps in the scan`,
          t`On Linux, remove an app with your package manager, Flatpak or Snap. Then scan again, and look in App Leftovers. For the apps on a Mac’s disk, add that disk as a location.`,
        ]
      : [
          t`No Mac apps in the scan`,
          t`Add Applications and your home folder as locations, to see each app with all that belongs to it.`,
        ];
  return (
    <EmptyState icon={AppWindow} title={title} message={message}>
      {!isPhone && <Button label={t`Locations`} onPress={scan.setUp} />}
      {platform !== 'macos' && <Button label={t`See leftovers`} onPress={() => go('leftovers')} />}
      {!isPhone && <UnreadLink />}
    </EmptyState>
  );
}
