import { useLingui } from '@lingui/react/macro';
import FileSearch from 'lucide-react-native/icons/file-search';
import { CardSlice } from '../clean/card-slice';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  itemsOf,
  PagedList,
  Pending,
  Row,
  Screen,
  Text,
  useLayout,
} from '../design';
import { useFormat } from '../language/use-format';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from '../scan/unread-link';
import { dotted, filesText } from '../words/counts';
import { LargeFileFilters } from './large-file-filters';
import { LargeFileHeadings } from './large-file-headings';
import { LargeFileRow } from './large-file-row';
import { type LargeFile, useLargeFiles } from './use-large-files';

export function LargeFilesScreen() {
  return <Scanned>{() => <LargeFiles />}</Scanned>;
}

function LargeFiles() {
  const { t } = useLingui();
  const { isWide, isLow, margin } = useLayout();
  const format = useFormat();
  const { files, filter, setFilter, check, allChecked, checkAll, canCheckAll, isPlanned } = useLargeFiles();
  const actions = <LargeFileFilters filter={filter} onChange={setFilter} />;
  const first = files.data?.pages[0];
  if (!first)
    return (
      <Screen actions={actions}>
        <Pending query={files} />
      </Screen>
    );

  const threshold = format.size(first.thresholdBytes);
  const listed = dotted(t(filesText(first.total)), format.size(first.totalBytes));
  const hidden =
    first.hidden.count > 0 && dotted(t(filesText(first.hidden.count)), format.size(first.hidden.sizeBytes));
  const headings = first.total > 0 && (
    <LargeFileHeadings listed={listed} checked={allChecked} disabled={!canCheckAll} onChange={checkAll} />
  );
  const rowOf = (file: LargeFile) => (
    <LargeFileRow
      file={file}
      isPlanned={isPlanned(file.id)}
      isInPlannedFolder={file.folderIds.some(isPlanned)}
      onCheck={check}
    />
  );
  const empty = (
    <EmptyState
      icon={FileSearch}
      title={hidden ? t`No large files match the filter` : t`No files of ${threshold} or more`}
      message={
        hidden ? t`Choose another kind or age.` : t`Choose a smaller size above, or scan more locations.`
      }
    />
  );
  const footer = (
    <Row wrap style={{ columnGap: 12, marginHorizontal: 4 }}>
      {hidden && <Text variant="caption" color="text3">{t`Hidden by the filter: ${hidden}`}</Text>}
      {hidden && <Button kind="link" label={t`Show all`} onPress={() => setFilter({})} />}
      <Row grow />
      <UnreadLink />
    </Row>
  );
  const frame = { paddingHorizontal: margin, paddingBottom: 8 };
  const top = isWide ? margin : 2;
  const last = itemsOf(files).at(-1);

  return (
    <Screen scroll={false} subtitle={isWide ? listed : undefined} actions={actions}>
      {isLow ? (
        <PagedList
          query={files}
          contentContainerStyle={frame}
          ListHeaderComponent={
            <Column style={{ paddingTop: top }}>
              {headings && <CardSlice isFirst>{headings}</CardSlice>}
            </Column>
          }
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          renderItem={({ item }) => <CardSlice isLast={item === last}>{rowOf(item)}</CardSlice>}
        />
      ) : (
        <Column grow gap={4} style={[frame, { paddingTop: top }]}>
          {headings ? (
            <Card flush style={{ flexShrink: 1 }}>
              {headings}
              <Divider />
              <PagedList
                query={files}
                ItemSeparatorComponent={Divider}
                renderItem={({ item }) => rowOf(item)}
              />
            </Card>
          ) : (
            empty
          )}
          {footer}
        </Column>
      )}
    </Screen>
  );
}
