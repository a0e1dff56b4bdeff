import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  Badge,
  Chevron,
  Column,
  NameText,
  PathText,
  Pressable,
  Row,
  SizeText,
  Text,
  useLayout,
} from '../design';
import { NodeIcon } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import { usePlan } from '../plan/use-plan';
import { dotted, filesText, plannedText } from '../words/counts';
import { displayName } from '../words/names';
import { COLUMNS } from './columns';
import { CopyList } from './copy-list';
import type { Group } from './use-duplicates';

interface GroupRowProps {
  group: Group;
  isOpen: boolean;
  onToggle: (group: Group) => void;
}

export function GroupRow({ group, isOpen, onToggle }: GroupRowProps) {
  const { t } = useLingui();
  const { isRoomy } = useLayout();
  const format = useFormat();
  const { keeper, fileIds } = group;
  const plannedCount = fileIds.filter(usePlan().has).length;
  const [count, fileCount] = [fileIds.length, keeper.itemCount];
  const [size, sizeOfOne] = [format.size(group.wastedBytes), format.size(group.sizeBytes)];
  const copies = keeper.isDir
    ? t`${plural(count, { one: '# folder', other: '# folders' })}`
    : t(filesText(count));
  const [each, wasted] = [t`${sizeOfOne} each`, t`${size} wasted`];
  const planned = plannedCount > 0 && t(plannedText(plannedCount));
  const shared = group.sharesStorage && t`Shared storage`;

  const title = (
    <Row wrap style={{ columnGap: 12, rowGap: 2 }}>
      <NameText name={keeper.name} weight={600} />
      {keeper.isDir && <Badge label={t`Duplicate folder`} />}
      {keeper.isDir && (
        <Text variant="caption" color="text3">
          {t`${plural(fileCount, { one: '# file matches', other: 'All # files match' })}`}
        </Text>
      )}
      {shared && <Badge label={shared} />}
      {planned && (
        <Text variant="caption" color="link">
          {planned}
        </Text>
      )}
    </Row>
  );

  return (
    <>
      <Pressable
        aria-expanded={isOpen}
        label={[displayName(keeper.name), copies, each, wasted, shared, planned].filter(Boolean).join(', ')}
        onPress={() => onToggle(group)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          minHeight: 50,
          paddingVertical: isRoomy ? 8 : 12,
          paddingStart: 16,
        }}
      >
        <NodeIcon node={keeper} size={isRoomy ? 32 : 36} />
        <Column grow gap={2} style={{ marginStart: 12 }}>
          {title}
          {!isRoomy && (
            <Text variant="caption" color="text2">
              {dotted(copies, each, wasted)}
            </Text>
          )}
        </Column>
        {isRoomy && (
          <>
            <Row style={[COLUMNS.keeper, { marginStart: 12 }]}>
              <PathText path={group.keeperFolder} muted />
            </Row>
            <Row style={COLUMNS.count}>
              <Text color="text2">{copies}</Text>
            </Row>
            <SizeText bytes={group.sizeBytes} width={COLUMNS.size.width} color="text2" />
            <SizeText bytes={group.wastedBytes} width={COLUMNS.size.width} weight={600} />
          </>
        )}
        <Row style={COLUMNS.end}>
          <Chevron expanded={isOpen} />
        </Row>
      </Pressable>
      {isOpen && <CopyList group={group} />}
    </>
  );
}
