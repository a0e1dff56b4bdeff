import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { crashOf } from '../model/telemetry';
import { api, SHOWS_OWN_ERROR } from './api/client';
import { ErrorState } from './design';

/** Keeps a fault in one screen from blanking the app, and tells the engine of it. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const report = api.telemetry.crash.useMutation(SHOWS_OWN_ERROR);
  return (
    <ErrorBoundary
      onError={(error) => report.mutate(crashOf(error))}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
