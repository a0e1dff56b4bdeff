import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { Note } from '../design';
import { GAPS } from '../words/gaps';
import { refusalText } from '../words/refusals';
import { useInlinePath } from '../words/use-inline-path';
import type { Inspected } from './use-inspector';

/** What a node's size leaves out, and why it cannot be removed. */
export function Caveats({ gap, refusal }: Pick<Inspected, 'gap' | 'refusal'>) {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  return (
    <>
      {gap && <Note>{t(GAPS[gap].sentence)}</Note>}
      {refusal && refusal.code !== gap && (
        <Note icon={Lock}>
          {t(refusalText({ ...refusal, path: refusal.path && inlinePath(refusal.path) }))}
        </Note>
      )}
    </>
  );
}
