import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Sheet } from '../design';
import { FolderList } from '../disk-map/folder-list';
import type { Tile } from '../disk-map/use-disk-map';
import { displayName } from '../words/names';

/** A look into a folder without leaving the review that asked about it. */
export function ContentsSheet({ folder, onClose }: { folder: Tile; onClose: () => void }) {
  const { t } = useLingui();
  const [opened, setOpened] = useState<Tile[]>([]);
  const [selectedId, select] = useState<string>();
  const shown = opened.at(-1) ?? folder;

  function show(folders: Tile[]) {
    setOpened(folders);
    select(undefined);
  }

  return (
    <Sheet
      title={displayName(shown.name)}
      scroll={false}
      onClose={onClose}
      back={opened.length > 0 ? { label: t`Back`, onPress: () => show(opened.slice(0, -1)) } : undefined}
    >
      <FolderList
        folder={shown}
        browsing={{
          selectedId,
          select,
          press: (node) => (node.isDir ? show([...opened, node]) : select(node.id)),
        }}
      />
    </Sheet>
  );
}
