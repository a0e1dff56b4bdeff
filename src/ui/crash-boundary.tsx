import { useQueryClient } from '@tanstack/react-query';
import { type ComponentType, Fragment, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { crashOf } from '../model/telemetry';
import { api, SHOWS_OWN_ERROR } from './api/client';
import { ErrorState } from './design';

interface CrashBoundaryProps {
  /** Goes around the error, so that a page keeps its title and the way to its siblings. */
  frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Keeps a fault in one screen from blanking the app, and tells the engine of it. */
export function CrashBoundary({ frame: Frame = Fragment, children }: CrashBoundaryProps) {
  const queries = useQueryClient();
  const report = api.telemetry.crash.useMutation(SHOWS_OWN_ERROR);
  return (
    <ErrorBoundary
      onError={(error) => report.mutate(crashOf(error))}
      // Or the screen would meet the same answer again before it could ask for a new one.
      onReset={() => void queries.resetQueries({ type: 'inactive' })}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Frame>
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        </Frame>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
