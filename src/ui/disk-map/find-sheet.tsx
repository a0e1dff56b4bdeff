import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import { api, PAGED } from '../api/client';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  IconButton,
  itemsOf,
  PagedList,
  Pending,
  Sheet,
  TextField,
  useAnnouncement,
  useLayout,
  useOpenSheet,
} from '../design';
import { useFocusOn } from '../design/use-focus-on';
import { type Listed, NodeRow } from '../items/node-row';
import { useGo } from '../navigation/use-go';
import { useKeys } from '../navigation/use-keys';

export function FindButton() {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const Control = useLayout().isWide ? Button : IconButton;
  return <Control icon={Search} label={t`Find`} onPress={() => openSheet(FindSheet, {})} />;
}

export function useFindShortcut() {
  const openSheet = useOpenSheet();
  useKeys(({ key, command, typing }) => {
    const isFind = command ? key === 'f' : key === '/' && !typing;
    if (isFind) openSheet(FindSheet, {});
    return isFind;
  });
}

function FindSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const go = useGo();

  function show({ id, parentId }: Listed) {
    onClose();
    go('diskMap', { folder: parentId, item: id });
  }

  return (
    <Sheet title={t`Find`} width={640} scroll={false} onClose={onClose}>
      <Finder onPick={show} />
    </Sheet>
  );
}

function Finder({ onPick }: { onPick: (node: Listed) => void }) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  /** The result that has the focus. At -1 the field has it. */
  const [focused, setFocused] = useState(-1);
  const field = useFocusOn<TextInput>(focused < 0);
  const found = api.explore.find.useInfiniteQuery(
    { text, limit: 30 },
    { ...PAGED, placeholderData: keepPreviousData, gcTime: 0 },
  );
  const nodes = itemsOf(found);
  const count = found.data?.pages[0].total ?? 0;
  const isBlank = text.trim() === '';
  const hint =
    count > 0
      ? t`${plural(count, { one: '# match', other: '# matches, largest first' })}`
      : t`Letter case and accents do not matter.`;
  useAnnouncement(
    isBlank || found.isPlaceholderData ? undefined : count > 0 ? hint : t`Nothing has that name`,
  );

  useKeys(({ key }) => {
    const step = { ArrowUp: -1, ArrowDown: 1 }[key];
    if (step) setFocused(Math.max(-1, Math.min(focused + step, nodes.length - 1)));
    return step !== undefined;
  });

  const empty = isBlank ? (
    <EmptyState
      icon={Search}
      title={t`Find a file or folder`}
      message={t`Type part of its name, or an ending such as .dmg.`}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t`Nothing has that name`}
      message={t`Only scanned locations are searched. Try fewer words, or scan again.`}
    />
  );

  return (
    <>
      <TextField
        ref={field}
        hidesLabel
        autoFocus
        label={t`Name`}
        placeholder={t`Name`}
        hint={hint}
        maxLength={255}
        returnKeyType="search"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(-1)}
        onSubmitEditing={() => count > 0 && !found.isPlaceholderData && onPick(nodes[0])}
      />
      <Card flush style={{ flex: 1 }}>
        <PagedList
          query={found}
          contentContainerStyle={{ flexGrow: 1 }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={found.data && !found.isPlaceholderData ? empty : <Pending query={found} />}
          renderItem={({ item, index }) => (
            <NodeRow node={item} isSelected={index === focused} onPress={() => onPick(item)} />
          )}
        />
      </Card>
    </>
  );
}
