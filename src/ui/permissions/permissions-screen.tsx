import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import { api } from '../api/client';
import { Button, Column, PathText, Pending, Row, Screen, TaskCard, Text } from '../design';
import { PhoneLimits } from '../scan/phone-limits';
import { PathRuleList } from '../settings/path-rule-list';
import { useInlinePath } from '../words/use-inline-path';
import { useProblemSentence } from '../words/use-problem-text';
import { FullDiskAccess } from './full-disk-access';
import { useGrant } from './use-grant';
import { type Task, useTasks } from './use-tasks';

export function PermissionsScreen() {
  const { t } = useLingui();
  const { query, tasks, total } = useTasks();
  const exclusions = api.permissions.exclusions.useQuery();
  const excludeAll = api.permissions.exclude.useMutation();
  const include = api.permissions.include.useMutation();
  return (
    <Screen narrow>
      <FullDiskAccess />
      <Row wrap gap={8} style={{ marginHorizontal: 4 }}>
        <Text variant="heading" level={2}>{t`Blocked Paths`}</Text>
        <Text color="text3" style={{ flexGrow: 1 }}>
          {total > 0 && t`${plural(total, { one: '# folder', other: '# folders' })}`}
        </Text>
        {total > 1 && <Button kind="link" label={t`Exclude all`} onPress={() => excludeAll.mutate({})} />}
      </Row>
      {!query.data && <Pending query={query} />}
      {query.data && total === 0 && (
        <TaskCard
          icon={FolderCheck}
          title={t`Nothing is blocked`}
          message={t`A folder that a scan cannot read appears here, with the way to open it.`}
        />
      )}
      {tasks.map((task) => (
        <BlockedPath key={task.id} task={task} />
      ))}
      {query.hasNextPage && (
        <Button
          label={t`Show more`}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {exclusions.isLoadingError && <Pending query={exclusions} />}
      <PathRuleList
        title={t`Excluded from target`}
        caption={t`Scans leave these out, and they count as Not scanned.`}
        icon={FolderMinus}
        rules={exclusions.data ?? []}
        undoLabel={t`Include again`}
        onUndo={(id) => include.mutate({ id })}
      />
      <PhoneLimits />
    </Screen>
  );
}

function BlockedPath({ task }: { task: Task }) {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  const sentenceOf = useProblemSentence();
  const grant = useGrant();
  const exclude = api.permissions.exclude.useMutation();
  return (
    <Column role="group" aria-label={inlinePath(task.path)}>
      <TaskCard
        icon={FolderLock}
        title={<PathText path={task.path} wraps />}
        message={
          task.reason === 'revoked'
            ? t`Access to this location has ended, or it was moved or disconnected.`
            : sentenceOf(task.reason)
        }
      >
        <Button
          kind="quiet"
          label={t`Exclude from target`}
          onPress={() => exclude.mutate({ ids: [task.id] })}
        />
        {task.reason !== 'too_large' && (
          <Button label={t`Grant access`} busy={grant.isBusy} onPress={() => grant.ask(task)} />
        )}
      </TaskCard>
    </Column>
  );
}
