import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconDefinition, Touchable } from '../../components/common';
import { useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';

interface Props {
  icon: IconDefinition;
  label: string;
  /** Replaces a short `label` for screen readers. */
  accessibilityLabel?: string;
  /** How many such records the patient has. */
  caption: string;
  onPress(): void;
}

export function ShortcutTile({
  icon,
  label,
  accessibilityLabel = label,
  caption,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${caption}`}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} size={24} />
      <AppText variant="bodyStrong" isCentered>
        {label}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.card,
    alignItems: 'center',
    borderRadius: radii.card,
    flexGrow: 1,
    gap: 2,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
  },
});
