import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Risk } from '../../model/risk';
import { Column, RiskBadge, Row, SizeText, useLayout, useTheme } from '../design';

interface CardSliceProps {
  isFirst?: boolean;
  isLast?: boolean;
  isSelected?: boolean;
  children: ReactNode;
}

/** A card's rows are separate items of a long list, so each draws its own share of the outline. */
export function CardSlice({ isFirst, isLast, isSelected, children }: CardSliceProps) {
  const { colors } = useTheme();
  const { cardRadius } = useLayout();
  return (
    <View style={isLast && { paddingBottom: 8 }}>
      <View
        style={[
          {
            borderWidth: 1,
            borderBottomWidth: isLast ? 1 : 0,
            borderColor: colors.border,
            backgroundColor: isSelected ? colors.selected : colors.surface,
            overflow: 'hidden',
          },
          isFirst && { borderTopStartRadius: cardRadius, borderTopEndRadius: cardRadius },
          isLast && { borderBottomStartRadius: cardRadius, borderBottomEndRadius: cardRadius },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

interface RiskAndSizeProps {
  risk: Risk;
  bytes: number;
  isTotal?: boolean;
  isSelected?: boolean;
}

/** The last columns of a card and of its rows, which line up. */
export function RiskAndSize({ risk, bytes, isTotal, isSelected }: RiskAndSizeProps) {
  const { isWide } = useLayout();
  const badge = <RiskBadge risk={risk} short onSelected={isSelected} />;
  const size = <SizeText bytes={bytes} weight={isTotal ? 600 : 400} />;
  return isWide ? (
    <Row>
      <Row style={{ minWidth: 88 }}>{badge}</Row>
      {size}
    </Row>
  ) : (
    <Column align="flex-end" gap={2}>
      {size}
      {badge}
    </Column>
  );
}
