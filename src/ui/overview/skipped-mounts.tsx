import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { api } from '../api/client';
import { Button, Column, PathText, Sheet, TaskLink, Text, useOpenSheet } from '../design';
import { useScan } from '../scan/use-scan';
import { useInlinePath } from '../words/use-inline-path';
import { useShortList } from '../words/use-short-list';

export function SkippedMounts() {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const mounts = api.overview.skippedMounts.useQuery().data ?? [];
  const count = mounts.length;
  const paths = useShortList()(mounts.map(useInlinePath()));
  if (count === 0) return null;
  const title = t`${plural(count, { one: '# other volume was skipped', other: '# other volumes were skipped' })}`;
  return (
    <TaskLink
      icon={HardDrive}
      title={title}
      message={paths}
      onPress={() => openSheet(MountsSheet, { title, mounts })}
    />
  );
}

function MountsSheet({ title, mounts, onClose }: { title: string; mounts: string[]; onClose: () => void }) {
  const { t } = useLingui();
  const scan = useScan();
  function addLocation() {
    onClose();
    scan.setUp();
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t`Add location`} onPress={addLocation} />}>
      <Text color="text2">{t`A scan stays on the volume where it starts. To scan one of these, add it as a location.`}</Text>
      <Column gap={8}>
        {mounts.map((path) => (
          <PathText key={path} path={path} wraps />
        ))}
      </Column>
    </Sheet>
  );
}
