import { useLingui } from '@lingui/react/macro';
import { useFormat } from '../language/use-format';
import { dotted, itemsText } from '../words/counts';

/** "13 items · 27.0 GB". */
export function useTotalText() {
  const { t } = useLingui();
  const format = useFormat();
  return ({ count, bytes }: { count: number; bytes: number }) =>
    dotted(t(itemsText(count)), format.size(bytes));
}
