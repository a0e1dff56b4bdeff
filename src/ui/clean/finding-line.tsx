import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { checkedOf, IconButton, type Press } from '../design';
import { ItemMenu } from '../explore/item-menu';
import { Thumbnail } from '../explore/node-icon';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { GAPS } from '../words/gaps';
import { displayName } from '../words/names';
import { refusalText } from '../words/refusals';
import { riskReasonText } from '../words/risk-reasons';
import { useShortList } from '../words/use-short-list';
import { CheckRow } from './check-row';
import type { Line } from './use-lines';

type RowLine = Extract<Line, { type: 'row' }>;

interface FindingLineProps {
  line: RowLine;
  plannedParts: number;
  onCheck: (isChecked: boolean, press: Press) => void;
  onOpen: () => void;
}

export function FindingLine({ line, plannedParts, onCheck, onOpen }: FindingLineProps) {
  const { t } = useLingui();
  const { row, isLast } = line;
  const notes = useNotes(line);
  const name = displayName(row.label);
  const [part] = row.parts;

  return (
    <CheckRow
      row={row}
      notes={notes}
      isLast={isLast}
      checked={checkedOf(plannedParts, row.nodeIds.length)}
      disabled={row.nodeIds.length === 0}
      onCheck={onCheck}
      onOpen={onOpen}
      picture={<Thumbnail node={part} size={48} />}
      menu={
        row.partCount === 1 ? (
          <ItemMenu node={{ ...part, name: row.label }} />
        ) : (
          <IconButton icon={Ellipsis} label={t`More for ${name}`} onPress={onOpen} />
        )
      }
    />
  );
}

/** What a row has to say beyond its card. */
function useNotes({ row, card, program }: RowLine): string[] {
  const { t } = useLingui();
  const format = useFormat();
  const shortList = useShortList();
  const users = shortList(row.neededBy.map(displayName));
  const parts = shortList(
    row.parts.map((part) => displayName(part.name)),
    row.partCount,
  );
  const size = row.wholeBytes !== undefined && format.size(row.wholeBytes);
  const when = format.ago(row.modifiedAt);
  const app = program && displayName(program);
  return [
    // The path of a row with several parts is a folder that stays, so the row has to say what goes.
    dotted(row.partCount > 1 && t`Only ${parts}`, row.isProject && t`Sources last changed: ${when}`),
    app && t`In use by ${app}. Quit it before you run the plan.`,
    row.refusal && !card.isReportOnly && t(refusalText(row.refusal)),
    !row.refusal && row.risk === 'high' && t(riskReasonText(row)),
    !row.refusal && row.neededBy.length > 0 && t`It can only go together with what uses it: ${users}`,
    size && t(GAPS.remainder.sentence),
    size && t`Whole size at the scan: ${size}`,
  ].flatMap((note) => note || []);
}
