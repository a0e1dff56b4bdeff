import { useLingui } from '@lingui/react/macro';
import { keepPreviousData } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { api, type Outputs } from '../api/client';
import type { ButtonProps } from '../design/button';
import { useItemActions } from '../items/use-item-actions';
import { useSizeWords } from '../items/use-size-words';
import { useFormat } from '../language/use-format';
import { useKeys } from '../navigation/use-keys';
import { usePlan } from '../plan/use-plan';
import { riskSentences } from '../words/risk-reasons';

export type Inspected = NonNullable<Outputs['explore']['inspect']>;

export function useInspected(nodeId: string) {
  return api.explore.inspect.useQuery({ nodeId }, { placeholderData: keepPreviousData });
}

/** The words, actions and shortcuts that the docked and the bottom inspector share. */
export function useInspector(node: Inspected) {
  const { t } = useLingui();
  const format = useFormat();
  const plan = usePlan();
  const actions = useItemActions(node);
  const isPlanned = plan.has(node.id);
  const onPress = () => plan.set([node.id], !isPlanned);
  const toggle: ButtonProps = isPlanned
    ? { label: t`Take out of plan`, icon: Minus, onPress }
    : node.folderIds.some(plan.has)
      ? { label: t`Its folder is in the plan`, icon: Check, disabled: true, onPress }
      : { label: t`Add to plan`, icon: Plus, kind: 'primary', disabled: node.refusal !== undefined, onPress };

  // Finder's own keys for Quick Look and Move to Trash.
  useKeys(({ key, command, typing }) => {
    const action = command && !typing && { y: actions.quickLook, Backspace: toggle }[key];
    if (action) action.onPress({ shift: false });
    return Boolean(action);
  });

  return {
    ...actions,
    ...useSizeWords(node),
    toggle,
    items: node.gap && node.itemCount === 0 ? t`Unknown` : format.count(node.itemCount),
    reason: riskSentences(node, node.about)
      .map((sentence) => t(sentence))
      .join(' '),
  };
}
