import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconDefinition;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: Props): ReactNode {
  const { colors } = useTheme();
  const idleColor = role === 'button' ? 'primary' : 'text';
  const color = isSelected ? 'onPrimary' : idleColor;
  const leadingIcon = role === 'checkbox' && isSelected ? faCheck : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={14} />}
      <AppText variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
  },
  label: { flexShrink: 1 },
});
