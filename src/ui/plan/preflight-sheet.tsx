import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { toolAt } from '../../model/tool';
import { api } from '../api/client';
import {
  Button,
  Column,
  EmptyState,
  Pending,
  ProgressBar,
  Row,
  Sheet,
  Text,
  useAnnouncement,
  useLayout,
} from '../design';
import { useIsLate } from '../design/use-is-late';
import { useFormat } from '../language/use-format';
import { useKeys } from '../navigation/use-keys';
import { dotted } from '../words/counts';
import { PreflightStep, type Step } from './preflight-step';
import { SwipeCard } from './swipe-card';

/** For this long, a new step takes no taps: the second half of a double click must not answer what was not seen. */
const SETTLE_MS = 350;

export function PreflightSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [keptCount, setKeptCount] = useState(0);
  const next = api.plan.nextStep.useQuery(undefined, { gcTime: 0 });
  const confirm = api.plan.confirmStep.useMutation();
  const keep = api.plan.keepStep.useMutation({ onSuccess: () => setKeptCount((count) => count + 1) });
  const step = next.data?.step;
  const answer = (isConfirmed: boolean) => step && (isConfirmed ? confirm : keep).mutate({ stepId: step.id });

  return (
    <Sheet
      title={t`Guided Preflight`}
      tall
      onClose={onClose}
      footer={step && <Answers key={step.id} step={step} onAnswer={answer} />}
    >
      {!next.data && <Pending query={next} />}
      {next.data && !step && <Finished onClose={onClose} />}
      {next.data && step && (
        <>
          <Progress {...next.data} keptCount={keptCount} />
          <SwipeCard key={step.id} onAnswer={answer}>
            <PreflightStep step={step} />
          </SwipeCard>
        </>
      )}
    </Sheet>
  );
}

function Progress({
  stepCount,
  confirmedCount,
  keptCount,
}: Record<'stepCount' | 'confirmedCount' | 'keptCount', number>) {
  const { t } = useLingui();
  const format = useFormat();
  // A kept step has left the plan, and still counts here.
  const [place, count] = [confirmedCount + keptCount + 1, stepCount + keptCount];
  const [number, total] = [format.count(place), format.count(count)];
  const label = t`Item ${number} of ${total}`;
  useAnnouncement(label);
  return (
    <Column gap={8}>
      <ProgressBar label={label} percent={(100 * place) / count} steps={count} height={4} />
      <Row wrap justify="space-between" gap={8}>
        <Text variant="caption" weight={600}>
          {label}
        </Text>
        <Text variant="caption" color="text3">
          {dotted(
            t`${plural(confirmedCount, { one: '# confirmed', other: '# confirmed' })}`,
            t`${plural(keptCount, { one: '# kept', other: '# kept' })}`,
          )}
        </Text>
      </Row>
    </Column>
  );
}

function Answers({ step, onAnswer }: { step: Step; onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useLingui();
  const { direction, isTouch } = useLayout();
  const isSettled = useIsLate(SETTLE_MS);
  const keys = direction === 'rtl' ? ['ArrowRight', 'ArrowLeft'] : ['ArrowLeft', 'ArrowRight'];
  const [back, forward] = direction === 'rtl' ? '→←' : '←→';
  useKeys(({ key, repeat, command, alt }) => {
    if (!keys.includes(key) || command || alt) return false;
    if (!repeat) onAnswer(key === keys[1]);
    return true;
  });

  const [{ isDir, path }] = step.items;
  const keepOne = toolAt(path) ? t`Keep this item` : isDir ? t`Keep this folder` : t`Keep this file`;
  return (
    <Column gap={10} style={{ flexGrow: 1, flexShrink: 1, pointerEvents: isSettled ? 'auto' : 'none' }}>
      <Row gap={8} align="stretch">
        <Button
          large
          label={step.itemCount > 1 ? t`Keep these` : keepOne}
          onPress={() => onAnswer(false)}
          style={{ flex: 1 }}
        />
        <Button
          large
          kind="primary"
          label={t`Confirm removal`}
          onPress={() => onAnswer(true)}
          style={{ flex: 1 }}
        />
      </Row>
      <Text variant="caption" color="text3" center>
        {isTouch
          ? t`Nothing is removed until you run the plan.`
          : t`Press ${back} to keep or ${forward} to confirm. Nothing is removed until you run the plan.`}
      </Text>
    </Column>
  );
}

/** Leads back to the plan, where Run is pressed on the list as it now stands. */
function Finished({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const isSettled = useIsLate(SETTLE_MS);
  useEffect(() => {
    if (isSettled) onClose();
  }, [isSettled, onClose]);
  return <EmptyState icon={CircleCheck} title={t`All reviewed`} />;
}
