import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { api } from '../api/client';
import {
  Button,
  Card,
  Column,
  PathText,
  ProgressBar,
  Row,
  Sheet,
  TaskCard,
  TaskLink,
  Text,
  useLayout,
  useOpenSheet,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { useGrant } from '../permissions/use-grant';
import { useTasks } from '../permissions/use-tasks';
import { percentOf } from '../scan/stages';
import { StopButton } from '../scan/stop-button';
import { useInlinePath } from '../words/use-inline-path';
import { useShortList } from '../words/use-short-list';

/** The stages that go on while the result can be browsed. */
export function LastStages() {
  const { t } = useLingui();
  const format = useFormat();
  const progress = api.scan.progress.useQuery().data;
  if (!progress) return null;
  const percent = format.percent(percentOf(progress) / 100);
  return (
    <Card subtle style={{ paddingVertical: 14 }}>
      <Row gap={16}>
        <Column grow gap={8}>
          <Row wrap style={{ columnGap: 8 }}>
            <Text weight={600} tabular>
              {progress.stage === 'duplicates'
                ? t`Looking for duplicates · ${percent}`
                : t`Finishing the scan`}
            </Text>
            <Text variant="caption" color="text2">{t`You can already look through the rest.`}</Text>
          </Row>
          <ProgressBar label={t`Scan progress`} percent={percentOf(progress)} height={4} />
        </Column>
        <StopButton />
      </Row>
    </Card>
  );
}

export function UnfinishedScan() {
  const { t } = useLingui();
  const last = api.overview.lastScan.useQuery().data;
  const shown = api.overview.current.useQuery().data?.snapshot;
  if (last?.status !== 'stopped' && last?.status !== 'failed') return null;
  const withoutResult = shown
    ? t`These figures are from the scan before it.`
    : t`It ended before it had a result. Nothing was changed.`;
  return (
    <TaskCard
      icon={CircleStop}
      title={last.status === 'stopped' ? t`The scan was stopped` : t`The scan did not finish`}
      message={
        last.id === shown?.id
          ? t`These figures cover only what it had read. Scan again to see everything.`
          : withoutResult
      }
    />
  );
}

export function BlockedPaths() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const go = useGo();
  const { tasks, total } = useTasks();
  const inlinePath = useInlinePath();
  const paths = useShortList()(
    tasks.map((task) => inlinePath(task.path)),
    total,
  );
  const grant = useGrant();
  const exclude = api.permissions.exclude.useMutation();
  if (total === 0) return null;

  const text = {
    icon: FolderLock,
    title: t`${plural(total, { one: '# folder could not be read', other: '# folders could not be read' })}`,
  };
  if (!isWide)
    return (
      <TaskLink
        {...text}
        message={t`Grant access to ${paths}, or exclude from target.`}
        onPress={() => go('permissions')}
      />
    );
  return (
    <TaskCard
      {...text}
      message={t`${plural(total, {
        one: `${paths} needs your permission. Until then it counts as Not scanned.`,
        other: `${paths} need your permission. Until then they count as Not scanned.`,
      })}`}
    >
      <Button kind="quiet" label={t`Exclude from target`} onPress={() => exclude.mutate({})} />
      <Button
        label={t`Grant access`}
        busy={grant.isBusy}
        onPress={() =>
          total === 1 && tasks[0].reason !== 'too_large' ? grant.ask(tasks[0]) : go('permissions')
        }
      />
    </TaskCard>
  );
}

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
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="text2">{t`A scan stays on the volume where it starts. To scan one of these, add it as a location.`}</Text>
      <Column gap={8}>
        {mounts.map((path) => (
          <PathText key={path} path={path} wraps />
        ))}
      </Column>
    </Sheet>
  );
}
