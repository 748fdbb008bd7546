import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { ConfirmPanel } from './ConfirmDialog';
import { useDiscardPrompt } from './DiscardGuard';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { type DismissalProps, Overlay } from './Overlay';

const ENTRY_OFFSET = 120;
const ENTRY_DURATION_MS = 180;

interface Props extends DismissalProps {
  title: string;
  onClose(): void;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedInput?: boolean;
  /** The primary action, which stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Render it only while it is open, so that its content starts afresh each time. */
export function BottomSheet({
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
  ...dismissalProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const discardPrompt = useDiscardPrompt();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [translateY]);

  const requestClose = hasUnsavedInput
    ? () => setIsConfirmingDiscard(!isConfirmingDiscard)
    : onClose;

  return (
    <Overlay {...dismissalProps} label={title} onRequestClose={requestClose}>
      <View style={[styles.topSpacer, { minHeight: insets.top + spacing.xl }]} />
      <Animated.View
        aria-hidden={isConfirmingDiscard}
        onAccessibilityEscape={requestClose}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="subtitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={faXmark}
            label={t('common.close')}
            color="textMuted"
            onPress={requestClose}
          />
        </View>
        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {isConfirmingDiscard && (
        // A second Modal would not do: iOS cannot dismiss two of them at once.
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <ConfirmPanel
            {...discardPrompt}
            onConfirm={onClose}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flex: 1, pointerEvents: 'none' },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: sizes.maxDialogWidth,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
