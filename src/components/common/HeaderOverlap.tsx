import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

/** Continues the header's band behind the top of a card. Render it directly under the header. */
export function HeaderOverlap({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.band, { backgroundColor: colors.header }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  band: { height: spacing.xxl, left: 0, position: 'absolute', right: 0, top: 0 },
});
