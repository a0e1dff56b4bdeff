import { useLingui } from '@lingui/react/macro';
import FileSearch from 'lucide-react-native/icons/file-search';
import {
  Button,
  Card,
  Checkbox,
  Column,
  Divider,
  EmptyState,
  PagedList,
  Pending,
  Row,
  Screen,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { useFormat } from '../language/use-format';
import { dotted, filesText } from '../words/counts';
import { LargeFileFilters } from './large-file-filters';
import { COLUMNS, LargeFileRow } from './large-file-row';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from './unread-link';
import { useLargeFiles } from './use-large-files';

export function LargeFilesScreen() {
  return <Scanned>{() => <LargeFiles />}</Scanned>;
}

function LargeFiles() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, margin, target } = useLayout();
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
  const headings = isWide
    ? ([
        [t`Modified`, COLUMNS.age],
        [t`Risk`, COLUMNS.risk],
        [t`Size`, COLUMNS.size],
      ] as const)
    : ([[listed, undefined]] as const);

  return (
    <Screen scroll={false} subtitle={isWide ? listed : undefined} actions={actions}>
      <Column
        grow
        gap={4}
        style={{ paddingHorizontal: margin, paddingTop: isWide ? margin : 2, paddingBottom: 8 }}
      >
        {first.total > 0 ? (
          <Card flush style={{ flexShrink: 1 }}>
            <Row
              wrap
              justify="flex-end"
              style={{
                columnGap: 12,
                alignContent: 'center',
                minHeight: 36,
                paddingStart: isWide ? 8 : 2,
                paddingEnd: isWide ? target + 12 : 16,
                backgroundColor: colors.subtle,
              }}
            >
              <Row style={{ flexGrow: 1 }}>
                <Checkbox
                  label={t`Select all`}
                  checked={allChecked}
                  disabled={!canCheckAll}
                  onChange={checkAll}
                >
                  <Text
                    variant="caption"
                    weight={500}
                    color="text2"
                    style={{ marginStart: 4 }}
                  >{t`Select all`}</Text>
                </Checkbox>
              </Row>
              {headings.map(([heading, style]) => (
                <Row key={heading} style={style}>
                  <Text variant="caption" weight={500} color="text2">
                    {heading}
                  </Text>
                </Row>
              ))}
            </Row>
            <Divider />
            <PagedList
              query={files}
              ItemSeparatorComponent={Divider}
              renderItem={({ item }) => (
                <LargeFileRow
                  file={item}
                  isPlanned={isPlanned(item.id)}
                  isInPlannedFolder={item.folderIds.some(isPlanned)}
                  onCheck={check}
                />
              )}
            />
          </Card>
        ) : (
          <EmptyState
            icon={FileSearch}
            title={hidden ? t`No large files match the filter` : t`No files of ${threshold} or more`}
            message={
              hidden
                ? t`Choose another kind or age.`
                : t`Choose a smaller size above, or scan more locations.`
            }
          />
        )}
        <Row wrap style={{ columnGap: 12, marginHorizontal: 4 }}>
          {hidden && <Text variant="caption" color="text3">{t`Hidden by the filter: ${hidden}`}</Text>}
          {hidden && <Button kind="link" label={t`Show all`} onPress={() => setFilter({})} />}
          <Row grow />
          <UnreadLink />
        </Row>
      </Column>
    </Screen>
  );
}
