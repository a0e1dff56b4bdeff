import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';

/** "6 apps · 2.1 GB". */
export function useAppsText() {
  const { t } = useLingui();
  const format = useFormat();
  return ({ total: count, bytes }: { total: number; bytes: number }) =>
    dotted(t`${plural(count, { one: '# app', other: '# apps' })}`, format.size(bytes));
}
