import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { Outputs } from '../api/client';
import {
  Chevron,
  Column,
  Icon,
  NameText,
  PathText,
  Pressable,
  Row,
  Swatch,
  Text,
  UsageFill,
  useLayout,
  useTheme,
} from '../design';
import type { PressableProps } from '../design/pressable';
import { useFocusOn } from '../design/use-focus-on';
import { usePlan } from '../plan/use-plan';
import { CATEGORY_NAMES } from '../words/categories';
import { dotted, filesText } from '../words/counts';
import { displayName } from '../words/names';
import { useInlinePath } from '../words/use-inline-path';
import { NodeIcon } from './node-icon';
import { useSizeWords } from './use-size-words';

export type Listed = Outputs['explore']['children']['items'][number];

interface NodeRowProps extends Omit<PressableProps, 'label'> {
  node: Listed;
  isSelected?: boolean;
  /** The size of the folder that is listed. Without it the rows come from anywhere, and show their paths. */
  folderBytes?: number;
}

export function NodeRow({ node, isSelected, folderBytes, ...props }: NodeRowProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, hasLargeText } = useLayout();
  const inlinePath = useInlinePath();
  // The focus follows the selection, which also scrolls it into view.
  const ref = useFocusOn(isSelected);
  const isPlanned = usePlan().has(node.id);
  const { size, length } = useSizeWords(node);
  const detail =
    folderBytes === undefined
      ? inlinePath(node.path)
      : dotted(
          t(CATEGORY_NAMES[node.category]),
          node.isDir && node.itemCount > 0 && t(filesText(node.itemCount)),
          length,
        );

  const sizeText = (
    <Text tabular color={node.sizeBytes > 0 ? 'text' : 'text3'}>
      {size}
    </Text>
  );
  return (
    <Pressable
      {...props}
      ref={ref}
      label={[displayName(node.name), size, detail, isPlanned && t`In the plan`].filter(Boolean).join(', ')}
      aria-current={isSelected}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: 48,
          paddingVertical: 6,
          paddingStart: 12,
          paddingEnd: 8,
        },
        isSelected && { backgroundColor: colors.selected },
      ]}
    >
      <NodeIcon node={node} />
      <Column grow>
        <NameText name={node.name} weight={500} />
        {hasLargeText && sizeText}
        {folderBytes === undefined ? (
          <PathText path={node.path} variant="caption" muted />
        ) : (
          <Row gap={6}>
            <Swatch category={node.category} />
            <Text variant="caption" color="text3">
              {detail}
            </Text>
          </Row>
        )}
      </Column>
      {isPlanned && <Icon icon={CircleCheck} color="link" />}
      {isWide && folderBytes !== undefined && node.sizeBytes > 0 && (
        <View style={{ width: '20%', borderRadius: 3, backgroundColor: colors.fill }}>
          <UsageFill
            usage={node.category}
            style={{
              width: `${(100 * node.sizeBytes) / folderBytes}%`,
              minWidth: 3,
              height: 6,
              borderRadius: 3,
            }}
          />
        </View>
      )}
      <Row justify="flex-end" gap={4} style={{ minWidth: isWide ? 84 : 0 }}>
        {!hasLargeText && sizeText}
        <View style={{ width: 16 }}>{node.isDir && <Chevron />}</View>
      </Row>
    </Pressable>
  );
}
