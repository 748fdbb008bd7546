import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, useTheme } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** The colour of a disc behind the icon. */
  fill?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  iconSize = 20,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
