import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/tokens';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Lays out buttons or fields in equal columns, and stacks them at large font scales. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
