import type { ReactNode } from 'react';
import { ErrorState, HeaderBand, Screen } from './common';

/** Shown in place of the whole app when it cannot start or render. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return (
    <Screen header={<HeaderBand>{null}</HeaderBand>}>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
