import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../store/hooks';
import { sizes, spacing } from '../../styles/tokens';
import { AppText, Button, Card, ConfirmPanel, IconDisc } from '../common';
import { useSubmission } from '../useSubmission';

/** Drawn on the header colour. Signing out is the way in when the system prompt keeps failing. */
export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { session } = useServices();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  if (isConfirmingSignOut) {
    return (
      <ConfirmPanel
        title={t('appLock.signOutTitle')}
        message={errorMessage ?? t('appLock.signOutMessage')}
        confirmLabel={t('appLock.signOut')}
        isDestructive
        isLoading={isSubmitting}
        onConfirm={() => submit(() => session.signOut())}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    );
  }
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <View style={styles.message}>
        <IconDisc icon={faLock} color="onHeader" fill="headerFill" />
        <AppText role="heading" variant="title" color="onHeader" isCentered>
          {t('appLock.lockedTitle')}
        </AppText>
        <AppText color="onHeader" isCentered>
          {t('appLock.lockedMessage')}
        </AppText>
      </View>
      <Card style={styles.actions}>
        <Button label={t('appLock.unlock')} icon={faFingerprint} onPress={onUnlock} />
        <Button
          label={t('appLock.usePassword')}
          variant="text"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  message: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  actions: { gap: spacing.xs, paddingBottom: spacing.xs },
});
