import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNDO_MS } from '../../model/cleanup-run';
import { api, type Outputs } from '../api/client';
import {
  Column,
  Pressable,
  RADIUS,
  Row,
  SHADOW,
  Spinner,
  Text,
  useAnnouncement,
  useLayout,
  useTheme,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { useKeys } from '../navigation/use-keys';
import { dotted } from '../words/counts';
import { Ring } from './ring';
import { type Run, useRunWords } from './use-run-words';

type ActiveRun = Outputs['runs']['active'][number];

const TICK_MS = 200;
/** How long the result of a run stays in view. */
const RESULT_MS = 6000;

/** Follows each run from the move, through its countdown and its purge, to its result. */
export function UndoToast() {
  const { isWide } = useLayout();
  const active = api.runs.active.useQuery().data?.filter((run) => !run.waitsForDisk && !run.finishedAt);
  const newest = api.runs.history.useQuery({ limit: 1 }).data?.items.at(0);
  return (
    // On a phone it takes room of its own, since it would cover a screen's main button.
    <View style={[styles.stack, isWide && styles.floating]}>
      {active?.map((run) =>
        run.canUndo ? <Countdown key={run.id} run={run} /> : <Working key={run.id} run={run} />,
      )}
      {newest?.finishedAt && (
        <Result key={newest.id} run={newest} until={Date.parse(newest.finishedAt) + RESULT_MS} />
      )}
    </View>
  );
}

/** The time comes from the engine's record, so it is the same after a reload and in every window. */
function useTimeLeft(until: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= until) return undefined;
    const timer = setTimeout(() => setNow(Date.now()), TICK_MS);
    return () => clearTimeout(timer);
  }, [now, until]);
  return Math.max(0, until - now);
}

function Countdown({ run }: { run: ActiveRun }) {
  const { t } = useLingui();
  const format = useFormat();
  const left = Math.min(useTimeLeft(run.undoDeadline ? Date.parse(run.undoDeadline) : Infinity), UNDO_MS);
  const [seconds, count] = [Math.ceil(left / 1000), run.movedCount];
  const { mutate, isPending } = api.runs.undo.useMutation();
  const undo = { label: t`Undo`, onPress: () => isPending || mutate({ runId: run.id }) };
  useKeys(({ key, command, shift, typing }) => {
    const isUndo = key === 'z' && command && !shift && !typing;
    if (isUndo) undo.onPress();
    return isUndo;
  });

  const isMoving = run.state === 'moving';
  return (
    <Toast
      title={
        isMoving
          ? t`Moving to app trash…`
          : t`${plural(count, { one: '# item moved to app trash', other: '# items moved to app trash' })}`
      }
      detail={dotted(
        format.size(run.movedBytes),
        !isMoving && t`${plural(seconds, { one: '# second left to undo', other: '# seconds left to undo' })}`,
      )}
      action={undo}
    >
      {isMoving ? (
        <Spinner size={36} color="toastLink" />
      ) : (
        <Ring fraction={left / UNDO_MS} label={format.count(seconds)} />
      )}
    </Toast>
  );
}

function Working({ run }: { run: ActiveRun }) {
  const { t } = useLingui();
  const format = useFormat();
  const { headline } = useRunWords(run);
  const [done, total] = [format.count(run.filesDeleted), run.filesTotal];
  return run.state === 'purging' && total > 0 ? (
    <Toast
      title={headline}
      detail={t`${plural(total, { one: `${done} of # file`, other: `${done} of # files` })}`}
    >
      <Ring fraction={run.filesDeleted / total} />
    </Toast>
  ) : (
    <Toast title={headline}>
      <Spinner size={36} color="toastLink" />
    </Toast>
  );
}

function Result({ run, until }: { run: Run; until: number }) {
  const { t } = useLingui();
  const go = useGo();
  const { headline, outcome } = useRunWords(run);
  return (
    useTimeLeft(until) > 0 && (
      <Toast title={headline} detail={outcome} action={{ label: t`Receipt`, onPress: () => go('history') }} />
    )
  );
}

interface ToastProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

function Toast({ title, detail, action, children }: ToastProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Row gap={12} style={[styles.toast, { backgroundColor: colors.toast }]}>
      {children}
      <Column grow>
        <Text color="onAccent" weight={600}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="onAccent" tabular>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Pressable {...action} style={[styles.action, { outlineColor: colors.toastLink }]}>
          <Text color="toastLink" weight={600}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', paddingHorizontal: 16, pointerEvents: 'box-none' },
  floating: { position: 'absolute', bottom: '100%', start: 0, end: 0 },
  toast: {
    width: '100%',
    maxWidth: 400,
    minHeight: 64,
    marginBottom: 12,
    paddingVertical: 8,
    paddingStart: 14,
    paddingEnd: 8,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.toast,
  },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADIUS.card },
});
