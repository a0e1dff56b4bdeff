import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import type { CategorySums } from '../../model/category';
import { FIXED_TEXT_GROWTH, Row, Swatch, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { ranked } from '../overview/use-volumes';
import { UnreadLink } from '../scan/unread-link';
import { CATEGORY_NAMES } from '../words/categories';

const COLUMN_GAP = 28;

/** The categories of the folder on the map. They add up to its size. */
export function Legend({ sums }: { sums: CategorySums }) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const cell = isWide
    ? ({ minWidth: '25%', minHeight: 24, paddingEnd: COLUMN_GAP } as const)
    : { minHeight: 20, paddingEnd: 14 };

  return (
    <Row wrap role="group" aria-label={t`Legend`} style={isWide ? styles.wide : styles.narrow}>
      {ranked(sums).map(({ category, bytes }) => (
        <Row key={category} accessible gap={6} style={cell}>
          <Swatch category={category} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={FIXED_TEXT_GROWTH}
            color="text2"
            style={{ flexGrow: 1 }}
          >
            {t(CATEGORY_NAMES[category])}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={FIXED_TEXT_GROWTH}
            color={isWide ? 'text' : 'text3'}
            tabular
          >
            {format.size(bytes)}
          </Text>
        </Row>
      ))}
      <UnreadLink />
    </Row>
  );
}

const styles = StyleSheet.create({
  // It has room for both its lines in every folder, so that the map keeps its size.
  wide: { minHeight: 72, paddingVertical: 12, marginEnd: -COLUMN_GAP },
  narrow: { paddingVertical: 10, marginStart: 4 },
});
