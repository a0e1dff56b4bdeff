import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from '../language/use-format';

const NAMED = 2;

/** Names the first few and counts the rest: "A, B and 3 more". */
export function useShortList() {
  const { t } = useLingui();
  const format = useFormat();
  return (names: readonly string[], total = names.length) => {
    const named = names.slice(0, total === NAMED + 1 ? total : NAMED);
    const rest = total - named.length;
    const others = t({
      message: plural(rest, { one: '# more', other: '# more' }),
      context: 'last in a list: A, B and 3 more',
    });
    return format.list(rest > 0 ? [...named, others] : named);
  };
}
