import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { api, type Outputs } from '../api/client';
import { usePageParams } from '../navigation/use-go';
import { useKeys } from '../navigation/use-keys';

export type DiskMap = Outputs['explore']['map'];
export type Tile = DiskMap['breadcrumbs'][number];

/** The ways to move about that the map, the list and the inspector share. */
export interface Browsing {
  selectedId: string | undefined;
  select: (id: string | undefined) => void;
  open: (folderId: string, selectedId?: string) => void;
  /** The first press inspects, and a second one opens a folder. */
  press: (node: Pick<Tile, 'id' | 'isDir'>) => void;
}

/** An older snapshot can only be looked at, so a press on it opens a folder at once. */
export function useDiskMap(olderSnapshotId: string | undefined) {
  const navigation = useNavigation();
  const utils = api.useUtils();
  const { params } = useRoute();
  const { folder, item } = usePageParams();
  const [picked, setPicked] = useState<{ id?: string; params: unknown }>();
  const map = api.explore.map.useQuery(
    { snapshotId: olderSnapshotId, folderId: folder || undefined },
    { placeholderData: keepPreviousData },
  );

  const selectedId = picked && picked.params === params ? picked.id : item || undefined;
  const select = (id: string | undefined) => setPicked({ id, params });

  // Back must lead to the folder before. That one slips in underneath, so this page and its canvas stay mounted.
  const open = (folderId: string, itemId?: string) => {
    // The engine works while the navigator renders.
    void utils.explore.map.prefetch({ snapshotId: olderSnapshotId, folderId });
    navigation.dispatch((state) => {
      const current = state.routes[state.index];
      const routes = [
        ...state.routes.slice(0, state.index),
        { ...current, key: `${current.key}-${state.index}` },
        {
          ...current,
          params: {
            ...(olderSnapshotId && { snapshot: olderSnapshotId }),
            folder: folderId,
            ...(itemId && { item: itemId }),
          },
        },
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  };

  useKeys(({ key, typing, command }) => {
    const [above, here] = map.data?.breadcrumbs.slice(-2) ?? [];
    if (typing) return false;
    if (key === 'Escape' && selectedId) select(undefined);
    else if (key === (command ? 'ArrowUp' : 'Backspace') && here) open(above.id, here.id);
    else return false;
    return true;
  });

  const press: Browsing['press'] = ({ id, isDir }) =>
    isDir && (olderSnapshotId || id === selectedId) ? open(id) : select(id);
  return { map, browsing: { selectedId, select, open, press } satisfies Browsing };
}
