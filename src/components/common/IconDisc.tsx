import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Icon, type IconDefinition } from './Icon';

const ICON_SIZE_RATIO = 0.43;

interface Props {
  icon: IconDefinition;
  color: ColorName;
  fill: ColorName;
  size?: number;
}

/** The illustration above a centred message. */
export function IconDisc({ icon, color, fill, size = 112 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors[fill], height: size, width: size }]}>
      <Icon icon={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
});
