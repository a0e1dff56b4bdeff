import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useDevice } from '../api/use-device';
import { Button, Card, Column, IconTile, Row, Screen, Text, useLayout } from '../design';
import { useScan } from '../scan/use-scan';
import { LostRecords } from './lost-records';
import { UnfinishedScan } from './unfinished-scan';
import { Volumes } from './volumes';

const PROMISES = [
  { icon: ScanSearch, title: msg`A scan only reads`, detail: msg`You see each path, its size and its risk.` },
  {
    icon: ListChecks,
    title: msg`You make the final choice`,
    detail: msg`Nothing is removed until you run a plan.`,
  },
  {
    icon: Lock,
    title: msg`Results stay on this device`,
    detail: msg`File names and paths are never uploaded.`,
  },
];

const ON_A_DESKTOP = msg`Nothing has been scanned yet. Choose your home folder or a whole disk to begin.`;

const INVITATIONS = {
  macos: ON_A_DESKTOP,
  linux: ON_A_DESKTOP,
  android: msg`Nothing has been scanned yet. Choose a folder such as DCIM, Movies or Documents to begin.`,
  ios: msg`Nothing has been scanned yet. Choose a folder under On My iPhone or On My iPad, such as Downloads, to begin.`,
};

export function FirstLaunch() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const { platform } = useDevice();
  const { setUp } = useScan();

  const introduction = (
    <Column gap={24}>
      <Column gap={8}>
        <Text variant="title" level={2}>{t`See what is using your space`}</Text>
        <Text color="text2">{platform && t(INVITATIONS[platform])}</Text>
      </Column>
      {PROMISES.map(({ icon, title, detail }) => (
        <Row key={title.id} gap={12}>
          <IconTile icon={icon} size={36} />
          <Column grow>
            <Text weight={600}>{t(title)}</Text>
            <Text variant="caption" color="text2">
              {t(detail)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
  const callToAction = (
    <Column gap={12}>
      <Button kind="primary" large icon={FolderPlus} label={t`Add a location and scan`} onPress={setUp} />
      <Text variant="caption" color="text3" center>{t`Scanning and inspecting are free.`}</Text>
    </Column>
  );

  return (
    <Screen footer={!isWide && callToAction}>
      <Volumes />
      <LostRecords />
      <UnfinishedScan />
      {isWide ? (
        <Card style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
          <Column gap={32} style={{ maxWidth: 360 }}>
            {introduction}
            {callToAction}
          </Column>
        </Card>
      ) : (
        <Column justify="center" style={{ flexGrow: 0.6, paddingHorizontal: 4, paddingVertical: 12 }}>
          {introduction}
        </Column>
      )}
    </Screen>
  );
}
