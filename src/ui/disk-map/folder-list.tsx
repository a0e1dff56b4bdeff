import { useLingui } from '@lingui/react/macro';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';
import type { WebKeyEvent } from 'react-native';
import { api, PAGED } from '../api/client';
import { Card, Divider, EmptyState, FocusArea, itemsOf, PagedList, Pending } from '../design';
import { NodeRow } from '../items/node-row';
import { GAPS } from '../words/gaps';
import type { Browsing, DiskMap, Tile } from './use-disk-map';
import { useTileName } from './use-tile-name';

interface FolderListProps {
  folder: Tile & Partial<Pick<DiskMap['folder'], 'gap'>>;
  browsing: Pick<Browsing, 'selectedId' | 'select'> & { press: (node: Tile) => void };
  /** What to do about a folder that could not be read. */
  remedy?: ReactNode;
}

/** Everything in a folder, largest first: the map's items, and those too small for a tile. */
export function FolderList({ folder, browsing, remedy }: FolderListProps) {
  const { t } = useLingui();
  const name = useTileName()(folder);
  const children = api.explore.children.useInfiniteQuery({ folderId: folder.id }, PAGED);

  function onKeyDown(event: WebKeyEvent) {
    const step = { ArrowUp: -1, ArrowDown: 1 }[event.key];
    if (!step || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    const nodes = itemsOf(children);
    const next = nodes.at(Math.max(0, nodes.findIndex(({ id }) => id === browsing.selectedId) + step));
    if (next) browsing.select(next.id);
  }

  const { inPlaceOfSize, sentence } = (folder.gap && GAPS[folder.gap]) ?? {};
  const empty =
    inPlaceOfSize && sentence ? (
      <EmptyState icon={FolderLock} title={t(inPlaceOfSize)} message={t(sentence)}>
        {folder.gap === 'unread' && remedy}
      </EmptyState>
    ) : (
      <EmptyState icon={Folder} title={t`This folder is empty`} message={t`Go back to a folder above it.`} />
    );

  return (
    <FocusArea
      label={t`Contents of ${name}`}
      subject={browsing.selectedId ? undefined : folder.id}
      onKeyDown={onKeyDown}
      style={{ flex: 1 }}
    >
      <Card flush style={{ flex: 1 }}>
        <PagedList
          key={folder.id}
          query={children}
          contentContainerStyle={{ flexGrow: 1 }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={children.data ? empty : <Pending query={children} />}
          renderItem={({ item }) => (
            <NodeRow
              node={item}
              folderBytes={folder.sizeBytes}
              isSelected={item.id === browsing.selectedId}
              onPress={() => browsing.press(item)}
            />
          )}
        />
      </Card>
    </FocusArea>
  );
}
