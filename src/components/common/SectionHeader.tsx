import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A text or icon button beside the title. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: Props): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  // The action keeps its touch target without making the header taller.
  action: { marginVertical: -spacing.md },
});
