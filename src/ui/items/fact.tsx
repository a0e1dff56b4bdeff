import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Category } from '../../model/category';
import { Column, Pair, Row, Swatch, Text, useLayout, useTheme } from '../design';
import { CATEGORY_NAMES } from '../words/categories';

interface FactProps {
  label: string;
  /** The label stands over the value, for facts side by side. */
  stacked?: boolean;
  children: ReactNode;
}

export function Fact({ label, stacked, children }: FactProps) {
  const { colors } = useTheme();
  const { isTouch } = useLayout();
  const value = typeof children === 'string' ? <Text>{children}</Text> : children;
  return stacked ? (
    <Column accessible gap={2} style={{ flexGrow: 1, flexShrink: 1, minWidth: '28%' }}>
      <Text variant="caption" color="text3">
        {label}
      </Text>
      {value}
    </Column>
  ) : (
    <Pair
      style={{
        columnGap: 16,
        alignContent: 'center',
        minHeight: isTouch ? 44 : 38,
        borderTopWidth: 1,
        borderColor: colors.border,
      }}
    >
      <Text color="text3" style={{ flexShrink: 0 }}>
        {label}
      </Text>
      {value}
    </Pair>
  );
}

export function CategoryName({ category }: { category: Category }) {
  const { t } = useLingui();
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      <Swatch category={category} />
      <Text>{t(CATEGORY_NAMES[category])}</Text>
    </Row>
  );
}
