import { useLingui } from '@lingui/react/macro';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  Column,
  IconButton,
  NameText,
  Note,
  PathText,
  Pending,
  RiskBadge,
  Row,
  Scroll,
  SIZE,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { Caveats } from '../items/caveats';
import { CategoryName, Fact } from '../items/fact';
import { ItemMenu } from '../items/item-menu';
import { NodeIcon } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';
import { LargestInside } from './largest-inside';
import type { Browsing, Tile } from './use-disk-map';
import { type Inspected, useInspected, useInspector } from './use-inspector';
import { useTileName } from './use-tile-name';

interface DockedInspectorProps {
  folder: Tile;
  browsing: Browsing;
}

/** It never closes, since the tiles would move between two clicks. With no selection it shows the open folder. */
export function DockedInspector(props: DockedInspectorProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const selected = useInspected(props.browsing.selectedId ?? props.folder.id);
  const folder = useInspected(props.folder.id);
  const node = selected.data === null ? folder.data : selected.data;
  return (
    <Column
      role="region"
      aria-label={t`Inspector`}
      style={{
        width: SIZE.inspector,
        borderStartWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.subtle,
      }}
    >
      {node ? <Details {...props} node={node} /> : <Pending query={selected} />}
    </Column>
  );
}

function Details({ node, folder, browsing }: DockedInspectorProps & { node: Inspected }) {
  const { t } = useLingui();
  const format = useFormat();
  const { isLow } = useLayout();
  const nameOf = useTileName();
  const { size, length, items, reason, toggle, reveal, copyPath, keep } = useInspector(node);
  const isOpenFolder = node.id === folder.id;
  const isOnDisk = node.parentId !== undefined;
  // Nobody has asked to remove the open folder, so one that cannot go needs no warning.
  const isOffered = !isOpenFolder || !node.refusal;

  function shareOf(whole: Tile) {
    const [percent, name] = [format.percent(node.sizeBytes / whole.sizeBytes), nameOf(whole)];
    return (
      !isOpenFolder && node.sizeBytes > 0 && node.folderIds.includes(whole.id) && t`${percent} of ${name}`
    );
  }
  const shares = dotted(length, shareOf(node.parent), node.parent.id !== folder.id && shareOf(folder));

  const actions = (
    <Column gap={8} style={isLow ? { marginBottom: 16 } : { padding: 20, paddingTop: 8 }}>
      {isOffered ? (
        <>
          <Button {...toggle} />
          <Row gap={4}>
            <Button {...(reveal ?? keep)} style={{ flex: 1 }} />
            <ItemMenu node={node} />
          </Row>
        </>
      ) : (
        <Note
          icon={MousePointerClick}
        >{t`Choose an item to inspect it, and choose it again to open it.`}</Note>
      )}
    </Column>
  );

  return (
    <>
      <Scroll contentContainerStyle={{ padding: 20, paddingBottom: 8 }}>
        <Row gap={10}>
          <NodeIcon node={node} />
          <Column grow>
            <NameText name={nameOf(node)} variant="heading" level={2} numberOfLines={3} />
            <Text variant="caption" color="text3">
              {dotted(node.isDir ? t`Folder` : t`File`, node.about?.name)}
            </Text>
          </Column>
          {!isOpenFolder && (
            <IconButton
              icon={X}
              label={t`Close`}
              onPress={() => browsing.select(undefined)}
              style={{ marginEnd: -8 }}
            />
          )}
        </Row>
        <Column gap={2} style={{ marginVertical: 16 }}>
          <Text variant="figure">{size}</Text>
          {shares !== '' && (
            <Text variant="caption" color="text3">
              {shares}
            </Text>
          )}
        </Column>
        {isLow && actions}
        {isOnDisk && (
          <Fact label={t`Path`}>
            <Row style={{ flexShrink: 1, paddingVertical: 9 }}>
              <PathText path={node.path} wraps />
              <IconButton {...copyPath} color="text3" style={{ marginEnd: -8, marginVertical: -8 }} />
            </Row>
          </Fact>
        )}
        <Fact label={t`Items`}>{items}</Fact>
        <Fact label={t`Category`}>
          <CategoryName category={node.category} />
        </Fact>
        <Fact label={t`Modified`}>{dotted(format.date(node.modifiedAt), format.ago(node.modifiedAt))}</Fact>
        {isOffered && (
          <Fact label={t`Risk`}>
            <RiskBadge risk={node.risk} />
          </Fact>
        )}
        <Column gap={10} style={{ marginBottom: isOffered || node.gap ? 16 : 0 }}>
          {isOffered && <Text color="text2">{reason}</Text>}
          <Caveats gap={node.gap} refusal={isOffered ? node.refusal : undefined} />
        </Column>
        {node.isDir && <LargestInside node={node} isOpen={isOpenFolder} browsing={browsing} />}
      </Scroll>
      {!isLow && actions}
    </>
  );
}
