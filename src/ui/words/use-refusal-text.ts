import { useLingui } from '@lingui/react/macro';
import type { Refusal } from '../../model/refusal';
import { refusalText } from './refusals';
import { useInlinePath } from './use-inline-path';

/** Gives the sentence that says why an item cannot be removed. */
export function useRefusalText() {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  return (refusal: Refusal) => t(refusalText({ ...refusal, path: refusal.path && inlinePath(refusal.path) }));
}
