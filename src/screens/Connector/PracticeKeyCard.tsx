import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ButtonRow, Card, ConfirmDialog } from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import type { ConnectorState } from '../../services/api/connectorApi';
import type { PracticeKeyControls } from './usePracticeKey';

interface Props {
  state: ConnectorState;
  practiceKey: PracticeKeyControls;
}

export function PracticeKeyCard({ state, practiceKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const [pendingAction, setPendingAction] = useState<'replace' | 'revoke' | null>(null);

  function confirmAction(): void {
    setPendingAction(null);
    void (pendingAction === 'replace' ? practiceKey.createKey() : practiceKey.revokeKey());
  }

  if (!state.keyCreatedAt) {
    return (
      <Card title={t('connector.key.title')}>
        <AppText color="textMuted">{t('connector.key.purpose')}</AppText>
        <Button
          label={t('connector.key.create')}
          icon={faKey}
          variant="secondary"
          isLoading={practiceKey.isSaving}
          onPress={practiceKey.createKey}
        />
      </Card>
    );
  }

  return (
    <Card title={t('connector.key.title')}>
      <AppText color="textMuted">
        {t('connector.key.createdAt', { time: formatRelativeDateTime(state.keyCreatedAt) })}
        {'\n'}
        {state.keyUsedAt
          ? t('connector.key.usedAt', { time: formatRelativeDateTime(state.keyUsedAt) })
          : t('connector.key.unused')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('connector.key.replace.label')}
          variant="secondary"
          isDisabled={practiceKey.isSaving}
          onPress={() => setPendingAction('replace')}
        />
        <Button
          label={t('connector.key.revoke.label')}
          variant="dangerText"
          style={styles.revokeButton}
          isDisabled={practiceKey.isSaving}
          onPress={() => setPendingAction('revoke')}
        />
      </ButtonRow>
      {pendingAction && (
        <ConfirmDialog
          title={t(`connector.key.${pendingAction}.title`)}
          message={t(`connector.key.${pendingAction}.message`)}
          confirmLabel={t(`connector.key.${pendingAction}.confirm`)}
          isDestructive
          onConfirm={confirmAction}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A text button is shorter than the outlined button beside it.
  revokeButton: { flexGrow: 1 },
});
