import type { ReactNode } from 'react';
import { Column, useLayout, useTheme } from '../design';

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
    <Column style={isLast && { paddingBottom: 8 }}>
      <Column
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
      </Column>
    </Column>
  );
}
