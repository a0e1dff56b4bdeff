import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { DAY_MS, sum } from '../../model/basics';
import { api } from '../api/client';
import { usePaywall } from '../billing/use-paywall';
import { useTier } from '../billing/use-tier';
import { Button, Column, EmptyState, Icon, Note, Pending, Row, Screen, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { usePageParams } from '../navigation/use-go';
import { useScan } from '../scan/use-scan';
import { dotted } from '../words/counts';
import { CategoryChanges, FolderChanges } from './change-tables';
import { ReportPicker } from './report-picker';
import { ExportButtons } from './export-buttons';
import { useReports, type Comparison, type SavedReport } from './use-reports';

export function CompareScreen() {
  const { t } = useLingui();
  const tier = useTier();
  const scan = useScan();
  const openPaywall = usePaywall();
  const query = useReports();
  if (!query.data)
    return (
      <Screen>
        <Pending query={query} />
      </Screen>
    );
  if (tier.has('developer') && query.data.length >= 2) return <Compare reports={query.data} />;
  return (
    <Screen>
      {tier.has('developer') ? (
        <EmptyState
          icon={GitCompareArrows}
          title={t`Two reports are needed`}
          message={t`Every scan saves one. Scan again to see what has changed.`}
        >
          <Button
            kind="primary"
            label={t`Scan again`}
            busy={scan.isStarting || scan.isRunning}
            onPress={scan.again}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Lock}
          title={t`Compare is locked`}
          message={t`With the Developer tier, it shows which categories and folders grew between any two scans.`}
        >
          <Button
            kind="primary"
            label={t`Unlock Compare`}
            onPress={() => openPaywall({ tier: 'developer', locked: 'compare' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function Compare({ reports }: { reports: SavedReport[] }) {
  const { t } = useLingui();
  const { isWide, hasLargeText, gap } = useLayout();
  const params = usePageParams();
  const [chosen, choose] = useState<{ earlierId?: string; laterId?: string }>({});
  const laterOnes = reports.slice(0, -1);
  const later = laterOnes.find(({ id }) => id === chosen.laterId) ?? laterOnes[0];
  const earlierOnes = reports.slice(reports.indexOf(later) + 1);
  const earlier = earlierOnes.find(({ id }) => id === (chosen.earlierId ?? params.earlier)) ?? earlierOnes[0];
  const query = api.reports.compare.useQuery(
    { earlierId: earlier.id, laterId: later.id },
    { placeholderData: keepPreviousData },
  );
  const comparison = query.data;

  const days = Math.round((Date.parse(later.createdAt) - Date.parse(earlier.createdAt)) / DAY_MS);
  const apart =
    days > 0 ? t`${plural(days, { one: '# day apart', other: '# days apart' })}` : t`Less than a day apart`;
  const exports = <ExportButtons reportId={later.id} />;
  return (
    <Screen
      subtitle={dotted(apart, comparison?.hasSameLocations && t`Same locations`)}
      actions={isWide && exports}
    >
      <Row wrap gap={gap}>
        <Column gap={2} style={{ flexGrow: 9, flexShrink: 1, flexBasis: 300 }}>
          {comparison && <Headline {...comparison} />}
        </Column>
        <Row align="stretch" gap={isWide ? 12 : 4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 490 }}>
          <ReportPicker
            label={t`Earlier report`}
            value={earlier}
            options={earlierOnes}
            onChange={(earlierId) => choose({ ...chosen, earlierId })}
          />
          {!hasLargeText && (
            <Row>
              <Icon icon={ArrowRight} color="text3" mirrors />
            </Row>
          )}
          <ReportPicker
            label={t`Later report`}
            value={later}
            options={laterOnes}
            onChange={(laterId) => choose({ ...chosen, laterId })}
          />
        </Row>
      </Row>
      {comparison ? (
        <Column gap={gap}>
          {!comparison.hasSameLocations && (
            <Note>{t`These scans cover different locations. Folders are compared only where both looked.`}</Note>
          )}
          {!comparison.hasSameThreshold && (
            <Note>{t`These scans used different large-file thresholds, so some files only changed their category.`}</Note>
          )}
          {!comparison.isComplete && (
            <Note>{t`One of these scans did not read everything, so part of the change may be what it missed.`}</Note>
          )}
          <CategoryChanges {...{ comparison, earlier, later }} />
          <FolderChanges {...{ comparison, earlier, later }} sign={1} title={t`Folders that grew most`} />
          <FolderChanges {...{ comparison, earlier, later }} sign={-1} title={t`Folders that shrank most`} />
          {!isWide && exports}
        </Column>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

function Headline({ total, categories }: Comparison) {
  const { t } = useLingui();
  const format = useFormat();
  const size = format.size(Math.abs(total.changeBytes));
  const grownBytes = sum(categories, ({ changeBytes }) => Math.max(0, changeBytes));
  const shrunkBytes = grownBytes - total.changeBytes;
  const [grown, shrunk] = [format.size(grownBytes), format.size(shrunkBytes)];
  const oneWay = grownBytes === 0 ? t`No category grew.` : t`No category shrank.`;
  return (
    <>
      <Text variant="figure" level={2}>
        {total.changeBytes === 0
          ? t`No change in use`
          : total.changeBytes > 0
            ? t`${size} more in use`
            : t`${size} less in use`}
      </Text>
      <Text color="text2">
        {grownBytes > 0 && shrunkBytes > 0 ? t`Categories grew by ${grown} and shrank by ${shrunk}.` : oneWay}
      </Text>
    </>
  );
}
