import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { Note } from '../design';
import type { Inspected } from '../disk-map/use-inspector';
import { GAPS } from '../words/gaps';
import { useRefusalText } from '../words/use-refusal-text';

/** What a node's size leaves out, and why it cannot be removed. */
export function Caveats({ gap, refusal }: Pick<Inspected, 'gap' | 'refusal'>) {
  const { t } = useLingui();
  const refusalText = useRefusalText();
  return (
    <>
      {gap && <Note>{t(GAPS[gap].sentence)}</Note>}
      {refusal && refusal.code !== gap && <Note icon={Lock}>{refusalText(refusal)}</Note>}
    </>
  );
}
