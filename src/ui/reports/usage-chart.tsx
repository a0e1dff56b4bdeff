import { useLingui } from '@lingui/react/macro';
import { scaleLinear } from 'd3-scale';
import { CATEGORIES } from '../../model/category';
import {
  Card,
  Column,
  Divider,
  FIXED_TEXT_GROWTH,
  Pressable,
  RADIUS,
  Row,
  Swatch,
  Text,
  UsageFill,
  useLayout,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { CATEGORY_NAMES } from '../words/categories';
import type { SavedReport } from './use-reports';

const HEIGHT = 140;

/** A stacked column for each of the last scans, oldest first. */
export function UsageChart({ reports }: { reports: SavedReport[] }) {
  const { t } = useLingui();
  const { isWide, isRoomy, hasLargeText } = useLayout();
  const format = useFormat();
  const go = useGo();
  const shown = reports.slice(0, isRoomy ? 12 : isWide ? 8 : hasLargeText ? 3 : 5).reverse();
  if (shown.length < 2) return null;
  const heightOf = scaleLinear([0, Math.max(1, ...shown.map((report) => report.totalBytes))], [0, HEIGHT]);
  const categories = CATEGORIES.filter((category) =>
    shown.some((report) => report.categorySums[category] > 0),
  );
  return (
    <Card gap={12}>
      <Text variant="heading" level={2}>{t`Use over time`}</Text>
      <Row align="stretch">
        {shown.map(({ id, createdAt, totalBytes, categorySums }) => (
          <Pressable
            key={id}
            label={`${format.size(totalBytes)}, ${format.dateTime(createdAt)}`}
            onPress={() => go('report', { id })}
            style={{ flex: 1, paddingVertical: 4, borderRadius: RADIUS.button }}
          >
            <Column grow align="center" justify="flex-end" gap={4}>
              <Text variant="caption" weight={500} tabular center maxFontSizeMultiplier={FIXED_TEXT_GROWTH}>
                {format.size(totalBytes)}
              </Text>
              <Column
                style={{
                  flexDirection: 'column-reverse',
                  width: '60%',
                  maxWidth: 56,
                  borderTopStartRadius: 4,
                  borderTopEndRadius: 4,
                  overflow: 'hidden',
                }}
              >
                {categories.map((category) => (
                  <UsageFill
                    key={category}
                    usage={category}
                    style={{ height: heightOf(categorySums[category]) }}
                  />
                ))}
              </Column>
            </Column>
            <Divider />
            <Text
              variant="caption"
              color="text3"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_TEXT_GROWTH}
              style={{ marginTop: 6 }}
            >
              {format.isToday(createdAt) ? format.time(createdAt) : format.date(createdAt)}
            </Text>
          </Pressable>
        ))}
      </Row>
      <Row aria-hidden wrap style={{ columnGap: 20, rowGap: 6 }}>
        {categories.map((category) => (
          <Row key={category} gap={6}>
            <Swatch category={category} />
            <Text variant="caption" color="text2">
              {t(CATEGORY_NAMES[category])}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
