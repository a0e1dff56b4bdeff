import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNDO_MS } from '../../model/cleanup-run';
import { api, type Outputs } from '../api/client';
import { Spinner, useLayout } from '../design';
import { useIsUncovered } from '../design/overlay';
import { Signal } from '../design/signal';
import { useFocusOn } from '../design/use-focus-on';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { useKeys } from '../navigation/use-keys';
import { dotted } from '../words/counts';
import { Ring } from './ring';
import { Toast } from './toast';
import { type Run, useRunWords } from './use-run-words';

type ActiveRun = Outputs['runs']['active'][number];

const TICK_MS = 200;
const NEW_MS = 2000;
/** How long the result of a run stays in view. */
const RESULT_MS = 6000;

/** The run whose result has led to its receipt. It is no state of the toast, which each section mounts anew. */
const openedRun = new Signal<string | undefined>(undefined);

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
  // Run's own button has gone with the plan, so the keyboard carries on from Undo.
  const [isNew] = useState(() => Date.now() - Date.parse(run.startedAt) < NEW_MS);
  const ref = useFocusOn(useIsUncovered() && isNew);
  const undo = { ref, label: t`Undo`, onPress: () => isPending || mutate({ runId: run.id }) };
  useKeys(({ key, command, shift, typing }) => {
    const isUndo = key === 'z' && command && !shift && !typing;
    if (isUndo) undo.onPress();
    return isUndo;
  });

  const isMoving = run.state === 'moving';
  const isComparing = run.hasCopies && (isMoving || left === 0);
  const { headline } = useRunWords(run);
  const waiting = run.hasToolObjects
    ? t`${plural(count, { one: '# item will be removed', other: '# items will be removed' })}`
    : t`${plural(count, { one: '# item moved to app trash', other: '# items moved to app trash' })}`;
  const countdown = dotted(
    format.size(run.movedBytes),
    t`${plural(seconds, { one: '# second left to undo', other: '# seconds left to undo' })}`,
  );
  return (
    <Toast
      title={isMoving ? headline : waiting}
      detail={isComparing ? t`Comparing each copy with the one that stays` : isMoving ? undefined : countdown}
      action={undo}
    >
      {isMoving || isComparing ? (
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
  const isOpened = useSyncExternalStore(openedRun.subscribe, openedRun.get) === run.id;
  function open() {
    openedRun.set(run.id);
    go('history');
  }
  return (
    useTimeLeft(until) > 0 &&
    !isOpened && <Toast title={headline} detail={outcome} action={{ label: t`Receipt`, onPress: open }} />
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', paddingHorizontal: 16, pointerEvents: 'box-none' },
  floating: { position: 'absolute', bottom: '100%', start: 0, end: 0 },
});
