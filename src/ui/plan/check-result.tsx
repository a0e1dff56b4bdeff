import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Column, Icon, RADIUS, Row, Text, useAnnouncement, useLayout, useTheme } from '../design';
import { useFormat } from '../language/use-format';
import { dotted, itemsText } from '../words/counts';
import { obstacleText } from '../words/obstacles';
import type { Plan } from './use-plan';

/** What Dry Run found. Preview Removal and Guided Preflight begin with the same check. */
export function CheckResult({ check }: { check: NonNullable<Plan['check']> }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const { itemCount, removableCount, freedBytes, freeBytesNow, isHeldBySnapshots } = check;
  const stayCount = itemCount - removableCount;
  const [size, shared, passed] = [
    format.size(freedBytes),
    format.size(check.sharedBytes),
    format.count(removableCount),
  ];

  const title =
    stayCount === 0
      ? t`Dry Run passed: this plan would free ${size}`
      : t`Dry Run: this plan would free ${size}, and ${plural(stayCount, { one: '# item would stay', other: '# items would stay' })}`;
  useAnnouncement(title);

  const lines = [
    stayCount > 0
      ? t`Nothing was deleted.`
      : t`${plural(itemCount, {
          one: `${passed} of # path still exists and is writable.`,
          other: `${passed} of # paths still exist and are writable.`,
        })} Nothing was deleted.`,
    ...check.obstacles.map((group) => dotted(t(obstacleText(group)), t(itemsText(group.count)))),
  ];
  if (check.sharedBytes > 0)
    lines.push(t`${shared} stays in use, because links or clones elsewhere share it.`);
  if (isHeldBySnapshots) lines.push(t`Snapshots of this disk will hold the space until they expire.`);

  return (
    <Row
      gap={12}
      style={{
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: RADIUS.card,
        backgroundColor: colors.subtle,
      }}
    >
      <Icon icon={stayCount ? CircleAlert : CircleCheck} size={20} color={stayCount ? 'medium' : 'low'} />
      <Column grow gap={2}>
        <Text weight={600} level={3}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="text2">
            {line}
          </Text>
        ))}
      </Column>
      {isWide && freeBytesNow !== undefined && !isHeldBySnapshots && (
        // The caption is read before the figures that stand over it.
        <Column gap={2} align="flex-end" style={{ flexDirection: 'column-reverse' }}>
          <Text variant="caption" color="text3">{t`Free space, now and after`}</Text>
          <Row gap={6}>
            <Text color="text2">{format.size(freeBytesNow)}</Text>
            <Icon icon={ArrowRight} size={13} color="text3" mirrors />
            <Text weight={600}>{format.size(freeBytesNow + freedBytes)}</Text>
          </Row>
        </Column>
      )}
    </Row>
  );
}
