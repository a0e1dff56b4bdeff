import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useEffectEvent, useState } from 'react';
import { Column, EmptyState, notify, Spinner, Text, useTheme } from '../design';
import { Overlay } from '../design/overlay';
import { useIsLate } from '../design/use-is-late';
import { usePlatform } from '../platform';
import { useProblemText } from '../words/use-problem-text';
import { api } from './client';
import { refresher } from './refresh';

/** A shorter break is not worth covering the screen for. */
const PATIENCE_MS = 2000;

/** Keeps every query up to date, reports failed mutations, and says so while the engine is out of reach. */
export function Connection() {
  const queries = useQueryClient();
  const [refresh] = useState(() => refresher(queries));
  const { status } = api.changes.useSubscription(undefined, {
    onStarted: () => refresh('all'),
    onData: refresh,
  });

  const problemText = useProblemText();
  const report = useEffectEvent((error: unknown) => notify(problemText(error)));
  useEffect(
    () =>
      queries.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error' && !event.mutation.options.onError) {
          report(event.action.error);
        }
      }),
    [queries],
  );

  const { holdsEngine } = usePlatform();
  return status !== 'pending' && !holdsEngine && <LostEngine />;
}

function LostEngine() {
  const { t } = useLingui();
  const { page } = useTheme();
  const title = t`Mac Storage Cleaner is not running`;
  if (!useIsLate(PATIENCE_MS)) return null;
  return (
    <Overlay label={title} onClose={() => undefined}>
      <Column grow style={{ backgroundColor: page }}>
        <EmptyState
          icon={Unplug}
          title={title}
          message={t`Start it again to carry on. Your last scan, your plan and History are kept.`}
        >
          <Spinner />
          <Text color="text3">{t`Reconnecting…`}</Text>
        </EmptyState>
      </Column>
    </Overlay>
  );
}
