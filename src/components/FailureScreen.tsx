import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, HeaderBand, Notice, Screen } from './common';

/** Shown in place of the whole app when it cannot start or render. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<HeaderBand>{null}</HeaderBand>}>
      <ErrorState error={error} onRetry={onRetry} />
      <Notice message={t('common.keepAppInstalled')} />
    </Screen>
  );
}
