import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', border: 'primary' },
  danger: { content: 'onPrimary', fill: 'danger' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone lacks context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isTextOnly = !fill && !border;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isTextOnly && styles.textOnly,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} size={isTextOnly ? 15 : 18} />}
      <AppText
        variant={isTextOnly ? 'bodyMedium' : 'bodyStrong'}
        color={content}
        isCentered
        style={[styles.label, !isTextOnly && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  textOnly: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16, lineHeight: 22 },
});
