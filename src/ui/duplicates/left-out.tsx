import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import { api, PAGED } from '../api/client';
import { Column, Divider, Note, PagedList, PathText, Sheet, Text, useOpenSheet } from '../design';
import { GapLink } from '../items/gap-link';
import { obstacleText } from '../words/obstacles';

const useLeftOut = () => api.duplicates.leftOut.useInfiniteQuery({}, PAGED);

/** Says that some files may be duplicates too, and leads to their names. */
export function LeftOutLink() {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const count = useLeftOut().data?.pages[0].total ?? 0;
  if (count === 0) return null;
  return (
    <GapLink
      icon={FileX}
      label={t`${plural(count, { one: '# file not compared', other: '# files not compared' })}`}
      onPress={() => openSheet(LeftOutSheet, {})}
    />
  );
}

function LeftOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const files = useLeftOut();
  return (
    <Sheet title={t`Not compared`} scroll={false} onClose={onClose}>
      <Note>{t`Each of these has the same size as another file, but its content could not be checked.`}</Note>
      <PagedList
        query={files}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { path, reason } }) => (
          <Column gap={2} style={{ paddingVertical: 10 }}>
            <PathText path={path} wraps />
            <Text variant="caption" color="text2">
              {reason === 'permission' ? t`No permission to read it` : t(obstacleText({ error: reason }))}
            </Text>
          </Column>
        )}
      />
    </Sheet>
  );
}
