import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { objectIdIn, toolAt } from '../../model/tool';
import { IconButton, type Press } from '../design';
import { ItemMenu } from '../items/item-menu';
import { Thumbnail } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { GAPS } from '../words/gaps';
import { displayName } from '../words/names';
import { riskReasonText } from '../words/risk-reasons';
import { useRefusalText } from '../words/use-refusal-text';
import { useShortList } from '../words/use-short-list';
import { CheckRow } from './check-row';
import type { FindingRow } from './use-findings';

interface Noted {
  row: FindingRow;
  isReportOnly: boolean;
  /** A running program that uses it. */
  program?: string;
}

interface FindingLineProps extends Noted {
  isLast: boolean;
  onCheck: (row: FindingRow, isChecked: boolean, press: Press) => void;
  onOpen: (row: FindingRow) => void;
}

export const FindingLine = memo(function FindingLine({
  isLast,
  onCheck,
  onOpen,
  ...noted
}: FindingLineProps) {
  const { t } = useLingui();
  const { row } = noted;
  const notes = useNotes(noted);
  const open = () => onOpen(row);
  const name = displayName(row.label);
  const [part] = row.parts;

  return (
    <CheckRow
      // A tool's object lies at no path. Its id is what the tool itself shows.
      row={toolAt(row.path) ? { ...row, path: objectIdIn(part.name) } : row}
      notes={notes}
      isLast={isLast}
      disabled={row.nodeIds.length === 0}
      onCheck={(isChecked, press) => onCheck(row, isChecked, press)}
      onOpen={open}
      picture={<Thumbnail node={part} size={48} />}
      menu={
        row.partCount === 1 ? (
          <ItemMenu node={{ ...part, name: row.label }} />
        ) : (
          <IconButton icon={Ellipsis} label={t`More for ${name}`} onPress={open} />
        )
      }
    />
  );
});

/** What a row has to say beyond its card. */
function useNotes({ row, isReportOnly, program }: Noted): string[] {
  const { t } = useLingui();
  const format = useFormat();
  const shortList = useShortList();
  const refusalText = useRefusalText();
  const users = shortList(row.neededBy.map(displayName));
  const parts = shortList(
    row.parts.map((part) => displayName(part.name)),
    row.partCount,
  );
  const size = row.wholeBytes !== undefined && format.size(row.wholeBytes);
  const when = format.ago(row.modifiedAt);
  const app = program && displayName(program);
  const others = row.partCount - 1;
  // The path of a row with several parts is one of them or a folder that stays, so the row has to say what goes.
  const whatGoes = row.isScattered
    ? t`${plural(others, { one: 'And # more path', other: 'And # more paths' })}`
    : t`Only ${parts}`;
  return [
    dotted(others > 0 && whatGoes, row.isProject && t`Sources last changed: ${when}`),
    app && t`In use by ${app}. Quit it before you run the plan.`,
    row.refusal && !isReportOnly && refusalText(row.refusal),
    !row.refusal && row.risk === 'high' && t(riskReasonText(row)),
    !row.refusal && row.neededBy.length > 0 && t`It can only go together with what uses it: ${users}`,
    size && t(GAPS.remainder.sentence),
    size && t`Whole size at the scan: ${size}`,
  ].flatMap((note) => note || []);
}
