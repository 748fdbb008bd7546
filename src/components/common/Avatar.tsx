import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: colors.primary, height: size, width: size }]}
    >
      <AppText
        variant="bodyStrong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.75 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
