import { useLingui } from '@lingui/react/macro';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { api } from '../api/client';
import {
  announce,
  Button,
  BAR_TEXT_GROWTH,
  Icon,
  Pressable,
  Row,
  Text,
  useLayout,
  useOpenSheet,
  useTheme,
} from '../design';
import { PlanSheet } from './plan-sheet';
import { useSummary } from './use-summary';

export function PlanBar() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, isRoomy, hasLargeText, margin } = useLayout();
  const openSheet = useOpenSheet();
  const plan = api.plan.current.useQuery().data;
  const summary = useSummary(plan);
  // In large text the risks would take a quarter of the screen. The plan's sheet opens on them.
  const shown = useSummary(plan && hasLargeText ? { ...plan, mediumCount: 0, highCount: 0 } : plan);
  const clear = api.plan.clear.useMutation({ onSuccess: () => announce(t`The plan is empty`) });
  if (!summary) return null;

  const review = () => openSheet(PlanSheet, {});
  const bar = {
    paddingHorizontal: margin,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  };
  const line = (
    <>
      <Icon icon={ListChecks} size={18} color="link" />
      <Text weight={600} grow={!isRoomy} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {shown}
      </Text>
    </>
  );

  return isWide ? (
    <Row
      role="region"
      aria-label={t`Removal Plan`}
      gap={10}
      style={[bar, { minHeight: 56, backgroundColor: colors.subtle }]}
    >
      {line}
      {isRoomy && (
        <Text color="text3" grow style={{ marginStart: 4 }}>
          {t`Nothing is removed until you run the plan.`}
        </Text>
      )}
      <Button kind="quiet" label={t`Clear`} onPress={() => clear.mutate()} />
      <Button kind="primary" label={t`Review plan`} onPress={review} />
    </Row>
  ) : (
    <Pressable
      label={t`Review plan: ${summary}`}
      onPress={review}
      style={[
        bar,
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          minHeight: 52,
          backgroundColor: colors.surface,
        },
      ]}
    >
      {line}
      <Icon icon={ChevronUp} size={20} color="link" />
    </Pressable>
  );
}
