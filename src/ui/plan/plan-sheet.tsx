import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { api } from '../api/client';
import { useDevice } from '../api/use-device';
import { useTier } from '../billing/use-tier';
import {
  Button,
  EmptyState,
  Icon,
  Note,
  Pending,
  Row,
  Sheet,
  Text,
  useAnnouncement,
  useDescription,
  useLayout,
} from '../design';
import { afterDot } from '../words/counts';
import { CheckResult } from './check-result';
import { PlanList } from './plan-list';
import type { Plan } from './use-plan';
import { type PlanActions, usePlanActions } from './use-plan-actions';
import { useSummary } from './use-summary';

export function PlanSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const query = api.plan.current.useQuery();
  const plan = query.data;
  const summary = useSummary(plan);
  const actions = usePlanActions(plan, onClose);
  const { isPreview } = actions;
  const droppedCount = plan?.droppedCount ?? 0;

  return (
    <Sheet
      title={isPreview ? t`Preview Removal` : t`Removal Plan`}
      headline={summary}
      width={800}
      scroll={false}
      onClose={onClose}
      back={isPreview ? { label: t`Back to the plan`, onPress: actions.leavePreview } : undefined}
      footer={plan && summary && <Actions {...actions} plan={plan} />}
    >
      {!plan && <Pending query={query} />}
      {droppedCount > 0 && (
        <Note>
          {t`${plural(droppedCount, {
            one: 'The last scan took # item out of the plan: it is gone, is now protected, or is no longer an extra copy.',
            other:
              'The last scan took # items out of the plan: they are gone, are now protected, or are no longer extra copies.',
          })}`}
        </Note>
      )}
      {plan && !summary && (
        <EmptyState
          icon={ListChecks}
          title={t`The plan is empty`}
          message={t`Choose what to remove in Explore or Clean.`}
        />
      )}
      {plan && summary && (
        <PlanList plan={plan} isPreview={isPreview} note={<UndoNote {...plan} />}>
          {plan.check && <CheckResult check={plan.check} />}
          {plan.stepCount > 0 && !plan.needsReview && <Reviewed />}
        </PlanList>
      )}
    </Sheet>
  );
}

function Reviewed() {
  const { t } = useLingui();
  const message = t`Review finished. Nothing is removed until you press Run.`;
  useAnnouncement(message);
  return (
    <Row gap={8}>
      <Icon icon={ListChecks} color="low" />
      <Text weight={600}>{message}</Text>
    </Row>
  );
}

function UndoNote({ hasToolObjects }: Plan) {
  const { t } = useLingui();
  const { isPhone } = useDevice();
  if (hasToolObjects)
    return (
      <Note
        icon={Undo}
      >{t`After Run, you have 10 seconds to undo; then these items are removed for good.`}</Note>
    );
  return (
    <Note icon={Undo}>
      {isPhone
        ? t`Run moves these items to the app trash. You have 10 seconds to undo; then they are removed for good. Nothing goes to the gallery’s bin or Recently Deleted.`
        : t`Run moves these items to the app trash. You have 10 seconds to undo; then they are removed for good.`}
    </Note>
  );
}

function Actions({
  isPreview,
  dryRun,
  preview,
  preflight,
  run,
  plan: { stepsToReview, neededTier },
}: PlanActions & { plan: Plan }) {
  const { t } = useLingui();
  const { isWide, isLow, hasLargeText } = useLayout();
  const isUnlocked = useTier().has(neededTier);
  const clear = api.plan.clear.useMutation();
  const style = !isWide && { flexGrow: 1 };
  const toReview = t`${plural(stepsToReview, { one: '# to review', other: '# to review' })}`;
  // Where room is short, the count would cost the list another row of buttons.
  const showsCount = stepsToReview > 0 && !hasLargeText && !isLow;
  const { id, described } = useDescription(showsCount ? toReview : undefined);
  return (
    <>
      <Row wrap gap={8} grow={isWide}>
        {(isWide || !isPreview) && (
          <Button {...dryRun} icon={FlaskConical} label={t`Dry Run`} style={style} />
        )}
        {!isPreview && <Button {...preview} icon={Eye} label={t`Preview Removal`} style={style} />}
        <Button {...preflight} {...described} icon={ListChecks} label={t`Guided Preflight`} style={style}>
          {showsCount && (
            <Text id={id} color="text3">
              {afterDot(toReview)}
            </Text>
          )}
        </Button>
      </Row>
      <Row gap={8}>
        {!isWide && <Button kind="quiet" label={t`Clear`} onPress={() => clear.mutate()} />}
        <Button
          {...run}
          kind="run"
          icon={isUnlocked ? Trash : Lock}
          label={t`Run`}
          style={[style, { paddingHorizontal: 20 }]}
        />
      </Row>
    </>
  );
}
