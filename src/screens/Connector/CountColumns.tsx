import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { type ColorName, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface Props {
  counts: readonly { label: string; count: number; color: ColorName }[];
}

export function CountColumns({ counts }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {counts.map(({ label, count, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${count}`}
          style={[styles.column, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <AppText variant="title" color={count > 0 ? color : 'textMuted'} isCentered>
            {count}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1 },
});
