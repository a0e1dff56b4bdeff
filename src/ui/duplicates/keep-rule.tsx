import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { api, PAGED } from '../api/client';
import {
  Column,
  Divider,
  Note,
  PagedList,
  PathText,
  Pending,
  Pressable,
  Select,
  Sheet,
  SIZE,
  Text,
  TextField,
  useOpenSheet,
} from '../design';
import { displayName } from '../words/names';
import { useInlinePath } from '../words/use-inline-path';
import type { Listing } from './use-duplicates';

/** Chooses the keepers of all groups at once. */
export function KeepRule({ rule }: Pick<Listing, 'rule'>) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const keepBy = api.duplicates.keepBy.useMutation();
  const name = displayName(rule.folder?.split('/').at(-1) ?? '');
  return (
    <Select<'oldest' | 'newest' | 'folder'>
      label={t`Keeper of each group`}
      value={rule.folder ? 'folder' : rule.age}
      options={[
        { value: 'oldest', label: t`Keep oldest` },
        { value: 'newest', label: t`Keep newest` },
        { value: 'folder', label: name ? t`Keep in ${name}` : t`Keep in a folder…` },
      ]}
      onChange={(age) => (age === 'folder' ? openSheet(KeepFolderSheet, {}) : keepBy.mutate({ age }))}
    />
  );
}

function KeepFolderSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  const [text, setText] = useState('');
  const keepBy = api.duplicates.keepBy.useMutation({ onSuccess: onClose });
  const folders = api.duplicates.folders.useInfiniteQuery(
    { text },
    { ...PAGED, placeholderData: keepPreviousData },
  );
  const groupsText = (total: number) => t`${plural(total, { one: '# group', other: '# groups' })}`;

  return (
    <Sheet title={t`Keep the copies in a folder`} scroll={false} onClose={onClose}>
      <Column grow gap={8}>
        <TextField
          label={t`Find a folder`}
          hint={t`A group with no copy in that folder keeps its oldest.`}
          value={text}
          maxLength={4096}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setText}
        />
        <PagedList
          query={folders}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            folders.data ? (
              <Note>{t`No such folder holds only some of a group’s copies.`}</Note>
            ) : (
              <Pending query={folders} />
            )
          }
          renderItem={({ item: { id, path, groupCount } }) => (
            <Pressable
              label={`${inlinePath(path)}, ${groupsText(groupCount)}`}
              onPress={() => keepBy.mutate({ age: 'oldest', folderId: id })}
              style={{
                flexDirection: 'row',
                alignItems: 'center',
                gap: 12,
                minHeight: SIZE.touchTarget,
                paddingHorizontal: 4,
              }}
            >
              <PathText path={path} grow />
              <Text variant="caption" color="text3">
                {groupsText(groupCount)}
              </Text>
            </Pressable>
          )}
        />
      </Column>
    </Sheet>
  );
}
