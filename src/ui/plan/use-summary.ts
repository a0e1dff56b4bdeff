import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import type { Plan } from './use-plan';

/** A count at the end of a line would seem to belong to the size before it. */
const unbroken = (fact: string) => fact.replace(' ', '\u00A0');

/** The plan in one line: "Remove 42 items · 3.1 GB · 2 medium risk". An empty plan has none. */
export function useSummary(plan: Plan | undefined): string | undefined {
  const { t } = useLingui();
  const format = useFormat();
  if (!plan?.itemCount) return undefined;
  const { itemCount, totalBytes, mediumCount, highCount } = plan;
  return dotted(
    t`${plural(itemCount, { one: 'Remove # item', other: 'Remove # items' })}`,
    format.size(totalBytes),
    mediumCount > 0 && unbroken(t`${plural(mediumCount, { one: '# medium risk', other: '# medium risk' })}`),
    highCount > 0 && unbroken(t`${plural(highCount, { one: '# high risk', other: '# high risk' })}`),
  );
}
