import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { scanTimeOf, type Snapshot } from '../../model/snapshot';
import { api, type Outputs } from '../api/client';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Menu,
  Pair,
  Pending,
  RiskBadge,
  Row,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { CATEGORY_NAMES } from '../words/categories';
import { dotted } from '../words/counts';
import { CATEGORY_PAGES } from './category-pages';
import { Need } from './need';

type Totals = NonNullable<Outputs['findings']['reclaimable']>;

export function Reclaimable({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const query = api.findings.reclaimable.useQuery();
  const totals = query.data;
  if (!totals) return <Pending query={query} />;
  // A scan that has not reached its end cannot say that there is nothing.
  const hasEnded = snapshot.status === 'completed' || snapshot.status === 'partial';
  if (totals.count + totals.heldBack.count === 0) return hasEnded && <NothingToClean snapshot={snapshot} />;

  return (
    // The gaps between the panes are the lines between them, however they wrap.
    <Card flush gap={1} style={{ flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.border }}>
      <Pane>
        <Pair style={{ rowGap: 8 }}>
          <Column accessible gap={isWide ? 2 : 0} style={{ flexShrink: 1 }}>
            <Text
              variant={isWide ? 'body' : 'caption'}
              weight={isWide ? 500 : 400}
              color="text2"
              level={2}
            >{t`Reclaimable after review`}</Text>
            <Text variant={isWide ? 'figure' : 'title'}>{format.size(totals.bytes)}</Text>
          </Column>
          <Review totals={totals} />
        </Pair>
        {isWide && (
          <Row wrap style={{ columnGap: 24, rowGap: 6 }}>
            {(['low', 'medium'] as const).map((risk) => (
              <Row key={risk} accessible gap={8}>
                <RiskBadge risk={risk} />
                <Text weight={500}>{format.size(totals[risk].bytes)}</Text>
              </Row>
            ))}
          </Row>
        )}
      </Pane>
      <Pane>
        <Need totals={totals} />
      </Pane>
      {totals.heldBack.count > 0 && <HeldBack totals={totals} />}
    </Card>
  );
}

function HeldBack({ totals }: { totals: Totals }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, padding } = useLayout();
  const format = useFormat();
  return (
    <Row
      wrap
      style={{
        columnGap: 12,
        width: '100%',
        paddingHorizontal: padding,
        paddingVertical: isWide ? 8 : 12,
        backgroundColor: colors.surface,
      }}
    >
      <Text weight={600} style={!isWide && { width: '100%' }}>
        {dotted(t`Held back for a closer look`, format.size(totals.heldBack.bytes))}
      </Text>
      <Text variant="caption" color="text2" style={{ flexGrow: 1, flexBasis: 180 }}>
        {t`It can be made again, but it changed lately or lies among documents.`}
      </Text>
      <Review totals={totals} heldBack />
    </Row>
  );
}

function Pane({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { isWide, padding } = useLayout();
  return (
    <Column
      gap={isWide ? 12 : 4}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 340,
        paddingHorizontal: padding,
        paddingVertical: isWide ? padding : 12,
        backgroundColor: colors.surface,
      }}
    >
      {children}
    </Column>
  );
}

/** Leads to the page that lists the items, and asks which if there are several. */
function Review({ totals, heldBack }: { totals: Totals; heldBack?: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  const { isWide } = useLayout();
  const items = totals.categories
    .map((source) => ({ category: source.category, total: heldBack ? source.heldBack : source }))
    .filter(({ total }) => total.count > 0)
    .map(({ category, total }) => ({
      label: dotted(t(CATEGORY_NAMES[category]), format.size(total.bytes)),
      onPress: () => go(CATEGORY_PAGES[category], heldBack ? { risk: 'high' } : undefined),
    }));
  const isLesser = heldBack && totals.count > 0;
  const look =
    isLesser && !isWide
      ? ({ kind: 'link', chevron: true } as const)
      : ({ kind: isLesser ? 'secondary' : 'primary', style: { paddingHorizontal: 20 } } as const);
  const button = {
    ...look,
    label: t`Review`,
    spokenLabel: heldBack ? t`Review what is held back` : undefined,
  };
  if (items.length < 2) return items.length > 0 && <Button {...button} onPress={items[0].onPress} />;
  return (
    <Menu title={t`Review`} items={items}>
      {(trigger) => <Button {...button} {...trigger} />}
    </Menu>
  );
}

function NothingToClean({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  const scannedAt = scanTimeOf(snapshot);
  const [day, time] = [format.date(scannedAt), format.time(scannedAt)];
  return (
    <Card flush>
      <EmptyState
        icon={CircleCheck}
        title={t`No reclaimable items found`}
        message={t`Last scan: ${day} at ${time}. You can still look through your largest files.`}
      >
        <Button label={t`See large files`} onPress={() => go(CATEGORY_PAGES.large)} />
      </EmptyState>
    </Card>
  );
}
