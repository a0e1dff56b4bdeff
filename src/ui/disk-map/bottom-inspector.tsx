import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  IconButton,
  NameText,
  Pair,
  PathText,
  Pending,
  RiskBadge,
  Row,
  Scroll,
  Text,
  useLayout,
} from '../design';
import { BottomPanel } from '../design/bottom-panel';
import { Caveats } from '../items/caveats';
import { CategoryName, Fact } from '../items/fact';
import { ItemMenu } from '../items/item-menu';
import { Thumbnail } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import type { Browsing } from './use-disk-map';
import { type Inspected, useInspected, useInspector } from './use-inspector';

const SMALL_PHONE_HEIGHT = 700;
/** The page around it already keeps clear of the screen's edges. */
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The inspector of a narrow window. It covers nothing: the map stays in use above it. */
export function BottomInspector({ nodeId, browsing }: { nodeId: string; browsing: Browsing }) {
  const { t } = useLingui();
  const { hasLargeText } = useLayout();
  const isTight = useWindowDimensions().height < SMALL_PHONE_HEIGHT || hasLargeText;
  const query = useInspected(nodeId);
  const node = query.data;
  // While it loads it takes no room, or the map would be laid out twice.
  if (!node && !query.error) return null;
  return (
    <Column role="region" aria-label={t`Inspector`} style={{ maxHeight: isTight ? '72%' : '55%' }}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        {node ? (
          <Panel node={node} browsing={browsing} />
        ) : (
          <Scroll>
            <Pending query={query} />
          </Scroll>
        )}
      </SafeAreaInsetsContext>
    </Column>
  );
}

function Panel({ node, browsing }: { node: Inspected; browsing: Browsing }) {
  const { t } = useLingui();
  const { margin, isLow } = useLayout();
  const format = useFormat();
  const { size, length, items, reason, toggle } = useInspector(node);
  const close = () => browsing.select(undefined);

  const sizeText = <Text variant="title">{size}</Text>;
  const path = <PathText path={node.path} variant="caption" muted wraps />;
  const title = (
    <Row gap={10} style={{ paddingStart: margin, paddingEnd: margin - 12 }}>
      <Thumbnail node={node} size={56} />
      <Column grow>
        <Pair>
          <NameText name={node.name} variant="heading" level={2} />
          {!isLow && sizeText}
        </Pair>
        {!isLow && path}
      </Column>
      <IconButton
        icon={X}
        label={t`Close`}
        onPress={close}
        style={{ alignSelf: 'flex-start', marginStart: -8, marginTop: -9 }}
      />
    </Row>
  );

  return (
    <BottomPanel handle={title} onClose={close}>
      <Scroll contentContainerStyle={{ gap: 12, paddingHorizontal: margin, paddingTop: 12 }}>
        {isLow && (
          <Column>
            {sizeText}
            {path}
          </Column>
        )}
        <Row wrap gap={8} align="flex-start">
          <Fact stacked label={t`Items`}>
            {items}
          </Fact>
          <Fact stacked label={t`Category`}>
            <CategoryName category={node.category} />
          </Fact>
          <Fact stacked label={t`Modified`}>
            {format.ago(node.modifiedAt)}
          </Fact>
          {length && (
            <Fact stacked label={t`Length`}>
              {format.size(node.lengthBytes)}
            </Fact>
          )}
        </Row>
        <Caveats gap={node.gap} refusal={node.refusal} />
        <Row wrap style={{ columnGap: 10, rowGap: 4 }}>
          <RiskBadge risk={node.risk} />
          <Text variant="caption" color="text2" style={{ flexGrow: 1, flexBasis: 200 }}>
            {reason}
          </Text>
        </Row>
      </Scroll>
      <Row gap={8} style={{ paddingVertical: 12, paddingStart: margin, paddingEnd: margin - 12 }}>
        {node.isDir && <Button label={t`Open`} onPress={() => browsing.open(node.id)} />}
        <Button {...toggle} style={{ flex: 1, marginEnd: -4 }} />
        <ItemMenu node={node} />
      </Row>
    </BottomPanel>
  );
}
