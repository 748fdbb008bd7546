import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { Icon, type IconDefinition } from './Icon';
import { ToastHeightContext } from './Toast';
import { Touchable } from './Touchable';
import { useIsTwoPane } from './TwoPaneLayout';

interface Props {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  icon?: IconDefinition;
}

/** Floats over its parent's bottom right corner. Pad lists by `sizes.floatingButtonClearance`. */
export function FloatingButton({ label, onPress, icon = faPlus }: Props): ReactNode {
  const { colors } = useTheme();
  const toastHeight = useContext(ToastHeightContext);
  // A toast's Undo would take the button's position. In a wide window, toasts are above it.
  const isCovered = !useIsTwoPane() && toastHeight > 0;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors.primary },
        isCovered && { marginBottom: toastHeight + spacing.lg },
      ]}
    >
      <Icon icon={icon} color="onPrimary" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    alignItems: 'center',
    borderRadius: radii.pill,
    bottom: spacing.lg,
    height: sizes.floatingButton,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
  },
});
