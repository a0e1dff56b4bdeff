import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {
  Checkbox,
  checkedOf,
  IconButton,
  NameText,
  PathText,
  type Press,
  Pressable,
  RADIUS,
  Row,
  Text,
  useLayout,
} from '../design';
import { ItemMenu } from '../explore/item-menu';
import { Thumbnail } from '../explore/node-icon';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { displayName } from '../words/names';
import { refusalText } from '../words/refusals';
import { riskReasonText } from '../words/risk-reasons';
import { RISK_NAMES } from '../words/risks';
import { useInlinePath } from '../words/use-inline-path';
import { useShortList } from '../words/use-short-list';
import { CardSlice } from './card-slice';
import { Summary } from './summary';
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
  const { isWide, isTouch } = useLayout();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const { row, isLast } = line;
  const notes = useNotes(line);
  const name = displayName(row.label);
  const isSelected = plannedParts > 0;
  const [part] = row.parts;

  return (
    <CardSlice isLast={isLast} isSelected={isSelected}>
      <Row style={{ paddingStart: isTouch ? 2 : 8, paddingEnd: isWide ? 8 : 0 }}>
        <Checkbox
          label={[
            name,
            format.size(row.sizeBytes),
            t(RISK_NAMES[row.risk]),
            inlinePath(row.path),
            ...notes,
          ].join(', ')}
          checked={checkedOf(plannedParts, row.nodeIds.length)}
          disabled={row.nodeIds.length === 0}
          onChange={onCheck}
        />
        <Pressable
          label={t`${name}, details`}
          aria-haspopup="dialog"
          onPress={onOpen}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            minHeight: isTouch ? 44 : 39,
            paddingVertical: isTouch ? 10 : 6,
            paddingHorizontal: isWide ? 4 : 0,
            borderRadius: RADIUS.tile,
          }}
        >
          <Thumbnail node={part} size={48} />
          <Summary
            isSelected={isSelected}
            title={
              <NameText
                name={row.label}
                weight={500}
                style={isWide && { minWidth: '19%', maxWidth: '50%', flexShrink: 0, paddingEnd: 4 }}
              />
            }
            path={<PathText path={row.path} variant="caption" muted grow={isWide} />}
            facts={
              <Text
                variant="caption"
                color="text2"
                tabular
                style={{ flexShrink: 0, marginStart: isWide ? 8 : 0 }}
              >
                {format.age(row.modifiedAt)}
              </Text>
            }
            notes={notes}
            risk={row.risk}
            bytes={row.sizeBytes}
          />
        </Pressable>
        {row.partCount === 1 ? (
          <ItemMenu node={{ ...part, name: row.label }} />
        ) : (
          <IconButton icon={Ellipsis} label={t`More for ${name}`} onPress={onOpen} />
        )}
      </Row>
    </CardSlice>
  );
}

/** What a row has to say beyond its card. */
function useNotes({ row, card, program }: RowLine): string[] {
  const { t } = useLingui();
  const format = useFormat();
  const parts = useShortList()(
    row.parts.map((part) => displayName(part.name)),
    row.partCount,
  );
  const when = format.ago(row.modifiedAt);
  const app = program && displayName(program);
  return [
    // The path of a row with several parts is a folder that stays, so the row has to say what goes.
    dotted(row.partCount > 1 && t`Only ${parts}`, row.isProject && t`Sources last changed: ${when}`),
    app && t`In use by ${app}. Quit it before you run the plan.`,
    row.refusal && !card.isReportOnly && t(refusalText(row.refusal)),
    !row.refusal && row.risk === 'high' && t(riskReasonText(row)),
  ].flatMap((note) => note || []);
}
