import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconText } from './IconText';
import { useAlertAnnouncement } from './useAlertAnnouncement';

export interface FieldProps {
  label: string;
  /** A translated message, which replaces `hint`. */
  error?: string;
  hint?: string;
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAlertAnnouncement(error && `${label}, ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <IconText
            icon={faCircleExclamation}
            text={error}
            variant="captionStrong"
            color="danger"
          />
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the outlined box that text and picker fields share. */
export function useFieldBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.danger : validBorderColor;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
  },
});
