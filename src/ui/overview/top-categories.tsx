import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { sum } from '../../model/basics';
import type { Category, CategorySums } from '../../model/category';
import { scanTimeOf, type Snapshot } from '../../model/snapshot';
import {
  Button,
  Chevron,
  Line,
  LinkLine,
  Row,
  SizeText,
  Swatch,
  Table,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { CATEGORY_NAMES } from '../words/categories';
import { CATEGORY_PAGES } from './category-pages';
import { ranked } from './use-volumes';

const SHOWN = 5;

export function TopCategories({ snapshot, sums }: { snapshot: Snapshot; sums: CategorySums }) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const go = useGo();
  const all = ranked(sums);
  const rest = all.slice(SHOWN);
  const restBytes = sum(rest, ({ bytes }) => bytes);
  if (all.length === 0) return null;
  return (
    <Table
      title={t`Top categories`}
      head={
        isWide ? (
          <Button
            kind="link"
            chevron
            label={t`Disk Map`}
            spokenLabel={t`Open Disk Map`}
            onPress={() => go(CATEGORY_PAGES.other)}
          />
        ) : (
          <Text variant="caption" color="text3">
            {format.dateTime(scanTimeOf(snapshot))}
          </Text>
        )
      }
    >
      {all.slice(0, SHOWN).map(({ category, bytes }) => (
        <CategoryRow
          key={category}
          category={category}
          bytes={bytes}
          ofLargest={bytes / all[0].bytes}
          ofAll={bytes / snapshot.totalBytes}
        />
      ))}
      {rest.length > 0 && (
        <Line>
          <Text variant="caption" color="text3" grow>
            {format.list(rest.map(({ category }) => t(CATEGORY_NAMES[category])))}
          </Text>
          {isWide && (
            <Text variant="caption" color="text3" tabular>
              {format.percent(restBytes / snapshot.totalBytes)}
            </Text>
          )}
          <SizeText bytes={restBytes} width={68} variant="caption" color="text3" />
          {!isWide && <View style={{ width: 12 }} />}
        </Line>
      )}
    </Table>
  );
}

interface CategoryRowProps {
  category: Category;
  bytes: number;
  ofLargest: number;
  ofAll: number;
}

function CategoryRow({ category, bytes, ofLargest, ofAll }: CategoryRowProps) {
  const { t } = useLingui();
  const { categories } = useTheme();
  const { isWide, hasLargeText } = useLayout();
  const format = useFormat();
  const go = useGo();
  const name = t(CATEGORY_NAMES[category]);
  return (
    <LinkLine label={`${name}, ${format.size(bytes)}`} onPress={() => go(CATEGORY_PAGES[category])}>
      <Swatch category={category} />
      <Text
        weight={isWide ? 500 : 400}
        style={hasLargeText ? { flex: 1 } : { width: isWide ? '30%' : '37%', maxWidth: 160 }}
      >
        {name}
      </Text>
      <View style={{ flex: 1, display: hasLargeText ? 'none' : 'flex' }}>
        <View
          style={{
            width: `${100 * ofLargest}%`,
            minWidth: 6,
            height: 6,
            borderRadius: 3,
            backgroundColor: categories[category].fill,
          }}
        />
      </View>
      {isWide && (
        <Row justify="flex-end" style={{ minWidth: 40 }}>
          <Text color="text3" tabular>
            {format.percent(ofAll)}
          </Text>
        </Row>
      )}
      <SizeText bytes={bytes} width={68} weight={isWide ? 600 : 500} />
      {!isWide && <Chevron />}
    </LinkLine>
  );
}
