import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { SectionHeader } from './SectionHeader';

interface Props extends ViewProps {
  ref?: Ref<View>;
  title?: string;
  /** A text or icon button beside the title. */
  action?: ReactNode;
  /** Removes the gaps and vertical padding, for a card of `ListRow`s and `Divider`s. */
  isList?: boolean;
}

export function Card({
  title,
  action,
  isList = false,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
    >
      {title !== undefined && (
        <SectionHeader
          title={title}
          action={action}
          style={isList ? styles.listTitle : styles.title}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card, gap: spacing.md, padding: spacing.lg },
  list: { gap: 0, paddingVertical: spacing.xs },
  title: { paddingHorizontal: 0, paddingTop: 0 },
  listTitle: { paddingHorizontal: 0, paddingTop: spacing.md },
});
