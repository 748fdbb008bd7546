import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/theme';
import { spacing, type TextVariant, typography } from '../../styles/tokens';
import { useFontScale } from '../../styles/useFontScale';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface Props {
  icon: IconDefinition;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
}

/** A line of detail, with an icon aligned to its first line. */
export function IconText({
  icon,
  text,
  variant = 'body',
  color,
  iconColor = color,
}: Props): ReactNode {
  const { fontSize, lineHeight } = typography[variant];
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon icon={icon} color={iconColor} size={fontSize + 1} />
      </View>
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
