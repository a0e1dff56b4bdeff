import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import {
  Checkbox,
  Column,
  Icon,
  PathText,
  type Press,
  Radio,
  RiskBadge,
  Row,
  SizeText,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { Caveats } from '../items/caveats';
import { ItemMenu } from '../items/item-menu';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { RISK_NAMES } from '../words/risks';
import { useInlinePath } from '../words/use-inline-path';
import { COLUMNS } from './columns';
import type { Copy, Group } from './use-duplicates';

/** Between the copies' panel and the edge of the card. */
export const INSET = 8;

interface CopyRowProps {
  copy: Copy;
  group: Group;
  isPlanned: boolean;
  isInPlannedFolder: boolean;
  onCheck: (copy: Copy, isChecked: boolean, press: Press) => void;
  onKeep: () => void;
}

export function CopyRow({ copy, group, isPlanned, isInPlannedFolder, onCheck, onKeep }: CopyRowProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isRoomy, isTouch, target } = useLayout();
  const format = useFormat();
  const path = useInlinePath()(copy.path);
  const { isKeeper } = copy;
  const isInPlan = isPlanned || isInPlannedFolder;
  const isChecked = isInPlan && !isKeeper;
  const role = isKeeper ? t`Keeper` : t`Keep instead`;
  const remark = dotted(
    copy.sharesStorage && t`Shares its storage with a clone or a hard link`,
    isKeeper && group.staysWithFolder && t`Its folder is the keeper of a duplicate folder`,
    isKeeper && isInPlan && t`In the plan, but goes only if another copy stays`,
    !isKeeper && isInPlannedFolder && t`Its folder is in the plan`,
  );

  const modified = (
    <Text variant="caption" color="text3" tabular>
      {format.date(copy.modifiedAt)}
    </Text>
  );
  const risk = !isKeeper && <RiskBadge risk={copy.risk} short onSelected={isChecked} />;
  const keep = copy.canKeep && (
    <Column style={{ flexShrink: 1, marginStart: isTouch ? -11 : -8 }}>
      <Radio label={`${role}, ${path}`} checked={isKeeper} onChange={onKeep}>
        <Text weight={isKeeper ? 600 : 400} color={isKeeper ? 'text' : 'text3'}>
          {role}
        </Text>
      </Radio>
    </Column>
  );

  return (
    <Column style={{ backgroundColor: isChecked ? colors.selected : colors.subtle }}>
      <Row align={isRoomy ? 'center' : 'flex-start'} style={{ minHeight: 35 }}>
        {isKeeper ? (
          <Row justify="center" style={{ width: target, height: target }}>
            <Icon icon={Lock} color="text3" />
          </Row>
        ) : (
          <Checkbox
            label={`${path}, ${t(RISK_NAMES[copy.risk])}`}
            checked={isChecked}
            disabled={isInPlannedFolder || copy.refusal !== undefined}
            onChange={(checked, press) => onCheck(copy, checked, press)}
          />
        )}
        <Column grow gap={2} style={isRoomy ? { padding: 4 } : { paddingTop: isTouch ? 12 : 7 }}>
          <PathText path={copy.path} wraps />
          {!isRoomy && modified}
          {remark !== '' && (
            <Text variant="caption" color="text2">
              {remark}
            </Text>
          )}
          {!isKeeper && <Caveats gap={undefined} refusal={copy.refusal} />}
        </Column>
        {isRoomy && (
          <>
            <Row style={COLUMNS.modified}>{modified}</Row>
            <Row style={COLUMNS.risk}>{risk}</Row>
            <Row style={{ width: COLUMNS.keeper.width + COLUMNS.count.width }}>{keep}</Row>
            <SizeText bytes={group.sizeBytes} width={COLUMNS.size.width} color="text2" />
            <Row style={COLUMNS.size}>
              {isKeeper ? <Text color="text3">{t`Kept`}</Text> : <SizeText bytes={copy.freesBytes} />}
            </Row>
          </>
        )}
        <Row justify="flex-end" style={{ minWidth: COLUMNS.end.width - INSET }}>
          <ItemMenu node={copy} />
        </Row>
      </Row>
      {!isRoomy && (
        <Row wrap justify="space-between" style={{ minHeight: target, columnGap: 12, paddingStart: target }}>
          <Row>{risk}</Row>
          {keep}
        </Row>
      )}
    </Column>
  );
}
