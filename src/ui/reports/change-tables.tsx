import { useLingui } from '@lingui/react/macro';
import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';
import {
  Cell,
  Column,
  Icon,
  Line,
  NameText,
  PathText,
  Row,
  Swatch,
  Table,
  Text,
  UsageFill,
  useLayout,
  useTheme,
} from '../design';
import { useFormat } from '../language/use-format';
import { CATEGORY_NAMES } from '../words/categories';
import type { Comparison, SavedReport } from './use-reports';

const FOLDERS_SHOWN = 8;
const SWATCH_ROOM = 20;
const NAME_WIDTH = 180;

interface TableProps {
  comparison: Comparison;
  earlier: SavedReport;
  later: SavedReport;
}

export function CategoryChanges(props: TableProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, isRoomy, hasLargeText } = useLayout();
  const { comparison } = props;
  const changes = comparison.categories.map(({ changeBytes }) => changeBytes);
  // Each side of the axis keeps room for its name.
  const least = Math.max(1, ...changes.map(Math.abs)) / 3;
  const [mostShrunk, mostGrown] = [-Math.min(-least, ...changes), Math.max(least, ...changes)];
  const share = (bytes: number) => `${(100 * bytes) / (mostShrunk + mostGrown)}%` as const;
  return (
    <Table
      title={t`Change per category`}
      titleWidth={isRoomy ? SWATCH_ROOM + NAME_WIDTH : undefined}
      head={
        <>
          {isRoomy && <AxisNames at={share(mostShrunk)} />}
          <ColumnNames {...props} />
        </>
      }
    >
      {comparison.categories.map(({ category, ...change }) => (
        <Line key={category}>
          <Swatch category={category} />
          <Text
            weight={500}
            grow={hasLargeText}
            style={{ width: isRoomy ? NAME_WIDTH : isWide ? '25%' : '36%' }}
          >
            {t(CATEGORY_NAMES[category])}
          </Text>
          <Row
            grow
            style={{
              display: hasLargeText ? 'none' : 'flex',
              alignSelf: 'stretch',
              marginVertical: -4,
              marginEnd: isWide ? 24 : 0,
            }}
          >
            <UsageFill
              usage={category}
              style={{
                height: 16,
                borderRadius: 2,
                width: share(Math.abs(change.changeBytes)),
                marginStart: share(mostShrunk + Math.min(0, change.changeBytes)),
              }}
            />
            <View
              style={{
                position: 'absolute',
                top: 0,
                bottom: 0,
                start: share(mostShrunk),
                width: 1,
                backgroundColor: colors.control,
              }}
            />
          </Row>
          <Figures comparison={comparison} {...change} />
        </Line>
      ))}
      <Line>
        <Text weight={600} grow>{t`Total`}</Text>
        <Figures comparison={comparison} {...comparison.total} />
      </Line>
    </Table>
  );
}

function AxisNames({ at }: { at: `${number}%` }) {
  const { t } = useLingui();
  return (
    <Row grow aria-hidden style={{ marginEnd: 24 }}>
      <Row justify="flex-end" style={{ width: at, paddingEnd: 10 }}>
        <Text variant="caption" color="text3">{t`Shrank`}</Text>
      </Row>
      <Text variant="caption" color="text3" style={{ marginStart: 10 }}>{t`Grew`}</Text>
    </Row>
  );
}

export function FolderChanges({ title, sign, ...props }: TableProps & { title: string; sign: 1 | -1 }) {
  const { t } = useLingui();
  const { isRoomy } = useLayout();
  const folders = props.comparison.folders.filter(({ changeBytes }) => sign * changeBytes > 0);
  if (folders.length === 0) return null;
  return (
    <Table title={title} head={<ColumnNames {...props} />}>
      {folders.slice(0, FOLDERS_SHOWN).map(({ path, name, category, isRest, ...change }, index) => (
        <Line key={index}>
          <Icon icon={Folder} color="text3" />
          {isRoomy && <NameText name={name} weight={500} style={{ width: 154 }} />}
          <Column grow>
            <PathText path={path} muted={isRoomy} />
            {isRest && (
              <Text variant="caption" color="text3">{t`Apart from the folders in it that changed most`}</Text>
            )}
          </Column>
          {isRoomy && (
            <Row gap={8} style={{ width: 140 }}>
              <Swatch category={category} />
              <Text color="text2">{t(CATEGORY_NAMES[category])}</Text>
            </Row>
          )}
          <Figures comparison={props.comparison} {...change} />
        </Line>
      ))}
    </Table>
  );
}

function ColumnNames({ earlier, later }: TableProps) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const when = format.date(earlier.createdAt) === format.date(later.createdAt) ? format.time : format.date;
  const names = [
    ...(isWide ? [when(earlier.createdAt), when(later.createdAt)] : []),
    t({ message: 'Change', context: 'difference in size' }),
  ];
  return names.map((name, index) => (
    <Cell key={index} variant="caption" color="text3">
      {name}
    </Cell>
  ));
}

function Figures({
  comparison,
  earlierBytes,
  laterBytes,
  changeBytes,
}: Comparison['total'] & { comparison: Comparison }) {
  const { isWide } = useLayout();
  const format = useFormat();
  // One unit throughout: that of the largest change, so that no change worth naming rounds to nothing.
  const unit =
    Math.max(...[...comparison.categories, ...comparison.folders].map((row) => Math.abs(row.changeBytes))) ||
    comparison.total.laterBytes;
  return (
    <>
      {isWide && <Cell color="text3">{format.size(earlierBytes, unit)}</Cell>}
      {isWide && <Cell color="text2">{format.size(laterBytes, unit)}</Cell>}
      <Cell weight={600}>{format.sizeChange(changeBytes, unit)}</Cell>
    </>
  );
}
