import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOutcomeToast } from '../../components/account/useOutcomeToast';
import { AppText, Button, ButtonRow, Card, ConfirmDialog, useToast } from '../../components/common';
import { usePlatform } from '../../components/PlatformContext';
import { formatJoinCode } from '../../domain/accountSchemas';
import { useMembership } from '../../store/hooks';
import { useRotateJoinCodeMutation } from '../../store/queries/memberQueries';
import { spacing } from '../../styles/tokens';

export function PracticeCodeCard({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const { practice } = useMembership();
  const { sharing } = usePlatform();
  const { showError } = useToast();
  const reportOutcome = useOutcomeToast();
  const [rotateJoinCode, { isLoading }] = useRotateJoinCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const code = formatJoinCode(joinCode);

  function shareCode(): void {
    const message = t('members.code.shareMessage', { practiceName: practice.name, code });
    sharing.shareText(message).catch(showError);
  }

  async function confirmRotation(): Promise<void> {
    await reportOutcome(rotateJoinCode(), t('members.code.changed'));
    setIsConfirming(false);
  }

  return (
    <Card title={t('auth.join.code')} style={styles.card}>
      <AppText
        variant="title"
        color="primary"
        isCentered
        selectable
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('members.code.description')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('members.code.share')}
          icon={faShareNodes}
          variant="text"
          onPress={shareCode}
        />
        <Button
          label={t('members.code.change')}
          icon={faArrowsRotate}
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('members.code.confirmTitle')}
          message={t('members.code.confirmMessage')}
          confirmLabel={t('members.code.confirm')}
          isLoading={isLoading}
          onConfirm={confirmRotation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  code: { fontSize: 30, letterSpacing: 4, lineHeight: 42 },
});
