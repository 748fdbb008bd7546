import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

export interface ConfirmPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends ConfirmPrompt {
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The dialog's card, centred in a layer that is already modal. */
export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.layer}>
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.panel, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.text}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </View>
  );
}

/** Render it only while it is open. */
export function ConfirmDialog(props: Props): ReactNode {
  return (
    <Overlay label={props.title} onRequestClose={props.onCancel}>
      <ConfirmPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    borderRadius: radii.sheet,
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: 400,
    padding: spacing.xl,
    width: '100%',
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
