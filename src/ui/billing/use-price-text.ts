import { useLingui } from '@lingui/react';
import type { Price } from '../../model/purchase';

export function usePriceText() {
  const { i18n } = useLingui();
  return ({ amount, currency }: Price) => {
    const format = new Intl.NumberFormat(i18n.locales ?? i18n.locale, { style: 'currency', currency });
    const { maximumFractionDigits = 2 } = format.resolvedOptions();
    // In Arabic, the sign that ends “US$” would change sides.
    return format.format(amount / 10 ** maximumFractionDigits).replace(/[A-Z]\$$/, '$&\u200E');
  };
}
