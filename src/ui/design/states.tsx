import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useProblemText } from '../words/use-problem-text';
import { Button } from './button';
import { type Glyph, Icon, IconTile } from './icon';
import { Spinner } from './progress';
import { Column, Row } from './stack';
import { Text } from './text';
import { useIsLate } from './use-is-late';

/** Most answers come sooner than this, and a spinner that flashes by is only noise. */
const SPINNER_DELAY_MS = 250;

interface EmptyStateProps {
  icon: Glyph;
  /** The cause. */
  title: string;
  /** What to do next. */
  message?: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap={16} style={{ flexGrow: 1, padding: 24 }}>
      <IconTile icon={icon} size={48} />
      <Column gap={4} style={{ width: '100%', maxWidth: 400 }}>
        <Text variant="heading" level={2} center>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="text2" center>
            {message}
          </Text>
        )}
      </Column>
      {children ? (
        <Row wrap gap={8} justify="center">
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

export function LoadingState() {
  const { t } = useLingui();
  const isLate = useIsLate(SPINNER_DELAY_MS);
  return (
    <Row aria-busy justify="center" gap={10} style={{ flexGrow: 1, minHeight: 72 }}>
      {isLate && <Spinner />}
      {isLate && <Text color="text3">{t`Loading…`}</Text>}
    </Row>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useLingui();
  const problemText = useProblemText();
  return (
    <Column role="alert" aria-live="assertive" style={{ flexGrow: 1 }}>
      <EmptyState icon={CircleAlert} title={t`This could not be shown`} message={problemText(error)}>
        <Button label={t`Try again`} onPress={onRetry} />
      </EmptyState>
    </Column>
  );
}

/** What stands in for a query that has no data yet: its error, or else the wait. */
export function Pending({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
}

/** A quiet line of explanation. */
export function Note({ icon = Info, children }: { icon?: Glyph; children: ReactNode }) {
  return (
    <Row gap={8} align="flex-start">
      <Icon icon={icon} color="text3" />
      <Text variant="caption" color="text2" grow>
        {children}
      </Text>
    </Row>
  );
}
