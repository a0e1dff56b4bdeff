import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  CheckMark,
  Column,
  NameText,
  Pair,
  PathText,
  type Press,
  Pressable,
  RiskBadge,
  Row,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { Caveats } from '../items/caveats';
import { ItemMenu } from '../items/item-menu';
import { NodeIcon, Thumbnail } from '../items/node-icon';
import { useSizeWords } from '../items/use-size-words';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { displayName } from '../words/names';
import { RISK_NAMES } from '../words/risks';
import { useInlinePath } from '../words/use-inline-path';
import { useRefusalText } from '../words/use-refusal-text';
import type { LargeFile } from './use-large-files';

export const COLUMNS = StyleSheet.create({
  age: { minWidth: 96, justifyContent: 'flex-end' },
  risk: { minWidth: 84 },
  size: { minWidth: 64, justifyContent: 'flex-end' },
});

interface LargeFileRowProps {
  file: LargeFile;
  isPlanned: boolean;
  isInPlannedFolder: boolean;
  onCheck: (file: LargeFile, isChecked: boolean, press: Press) => void;
}

export const LargeFileRow = memo(function LargeFileRow({
  file,
  isPlanned,
  isInPlannedFolder,
  onCheck,
}: LargeFileRowProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const refusalText = useRefusalText();
  const isChecked = isPlanned || isInPlannedFolder;
  const disabled = isInPlannedFolder || file.refusal !== undefined;

  return (
    <Row style={[{ paddingEnd: isWide ? 8 : 0 }, isChecked && { backgroundColor: colors.selected }]}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        disabled={disabled}
        label={[
          displayName(file.name),
          format.size(file.sizeBytes),
          t(RISK_NAMES[file.risk]),
          inlinePath(file.path),
          format.ago(file.modifiedAt),
          isInPlannedFolder && t`Its folder is in the plan`,
          file.refusal && refusalText(file.refusal),
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={(press) => onCheck(file, !isChecked, press)}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          minHeight: 50,
          paddingVertical: isWide ? 6 : 10,
          paddingStart: isWide ? 16 : 13,
          paddingEnd: isWide ? 4 : 0,
          userSelect: 'none',
        }}
      >
        <CheckMark checked={isChecked} disabled={disabled} />
        <Details file={file} isInPlannedFolder={isInPlannedFolder} />
      </Pressable>
      <ItemMenu node={file} />
    </Row>
  );
});

/** It stays as it is when rows are checked, which makes "Select all" quick. */
const Details = memo(function Details({
  file,
  isInPlannedFolder,
}: Pick<LargeFileRowProps, 'file' | 'isInPlannedFolder'>) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const { size, length } = useSizeWords(file);
  const remark = dotted(length, isInPlannedFolder && t`Its folder is in the plan`);
  const age = (
    <Text variant="caption" color="text3" tabular>
      {format.ago(file.modifiedAt)}
    </Text>
  );
  const sizeText = (
    <Text weight={600} tabular style={{ flexShrink: 0 }}>
      {size}
    </Text>
  );

  return (
    <>
      {isWide ? <NodeIcon node={file} /> : <Thumbnail node={file} size={48} />}
      <Column grow gap={isWide ? 0 : 2}>
        <Pair>
          <NameText name={file.name} weight={600} />
          {!isWide && sizeText}
        </Pair>
        <PathText path={file.path} variant="caption" muted />
        {!isWide && (
          <Row wrap gap={8} style={{ marginVertical: 2 }}>
            <RiskBadge risk={file.risk} short />
            {age}
          </Row>
        )}
        {remark !== '' && (
          <Text variant="caption" color="text2">
            {remark}
          </Text>
        )}
        <Caveats gap={file.gap} refusal={file.refusal} />
      </Column>
      {isWide && (
        <>
          <Row style={COLUMNS.age}>{age}</Row>
          <Row style={COLUMNS.risk}>
            <RiskBadge risk={file.risk} short />
          </Row>
          <Row style={COLUMNS.size}>{sizeText}</Row>
        </>
      )}
    </>
  );
});
