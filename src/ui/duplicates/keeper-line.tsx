import { useLingui } from '@lingui/react/macro';
import { Text } from '../design';
import { useInlinePath } from '../words/use-inline-path';

/** Under a duplicate in the plan: where the copy that stays is. */
export function KeeperLine(keeper: { path?: string }) {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  if (keeper.path === undefined) return null;
  const path = inlinePath(keeper.path);
  return <Text variant="caption" color="text2">{t`An identical copy stays at ${path}`}</Text>;
}
