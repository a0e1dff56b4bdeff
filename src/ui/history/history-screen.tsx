import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { api, PAGED } from '../api/client';
import { Button, EmptyState, itemsOf, PagedList, Pending, Screen, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { dotted } from '../words/counts';
import { RunCard } from './run-card';
import { StrayTasks } from './stray-tasks';

export function HistoryScreen() {
  const { t } = useLingui();
  const { isWide, margin } = useLayout();
  const format = useFormat();
  const go = useGo();
  const [chosen, setChosen] = useState<Record<string, boolean | undefined>>({});
  const runs = api.runs.history.useInfiniteQuery({ limit: 30 }, PAGED);
  const first = runs.data?.pages[0];
  const newestReceipt = itemsOf(runs).find((run) => run.finishedAt);
  const [count, size] = [first?.total ?? 0, format.size(first?.freedBytes ?? 0)];

  return (
    <Screen
      scroll={!first}
      subtitle={
        count > 0
          ? dotted(
              t`${plural(count, { one: '# cleanup', other: '# cleanups' })}`,
              first?.freedBytes !== 0 && t`${size} reclaimed in all`,
            )
          : undefined
      }
    >
      {first ? (
        <PagedList
          query={runs}
          contentContainerStyle={{
            flexGrow: 1,
            width: '100%',
            maxWidth: 720,
            alignSelf: 'center',
            padding: margin,
            paddingTop: isWide ? margin : 2,
          }}
          ListHeaderComponent={<StrayTasks />}
          ListEmptyComponent={
            <EmptyState
              icon={ReceiptText}
              title={t`No cleanups yet`}
              message={t`Each plan that you run leaves a receipt here, with what happened to every item.`}
            >
              <Button label={t`See what can be reclaimed`} onPress={() => go('overview')} />
            </EmptyState>
          }
          renderItem={({ item: run }) => {
            const isOpen = chosen[run.id] ?? run === newestReceipt;
            return (
              <RunCard
                run={run}
                isOpen={isOpen}
                onToggle={() => setChosen({ ...chosen, [run.id]: !isOpen })}
              />
            );
          }}
        />
      ) : (
        <Pending query={runs} />
      )}
    </Screen>
  );
}
