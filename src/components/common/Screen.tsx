import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { FormScrollView } from './FormScrollView';

interface Props {
  /** A `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** The primary action, which stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass `false` for content that scrolls by itself, such as a list. It then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so its window no longer resizes for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header}
      <View
        style={[
          styles.fill,
          { paddingLeft: insets.left, paddingRight: insets.right },
          !footer && { paddingBottom: bottomInset },
        ]}
      >
        {isScrollable ? (
          <FormScrollView contentStyle={[styles.column, styles.content]}>{children}</FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, spacing.md),
            },
          ]}
        >
          <View style={styles.column}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  content: { flexGrow: 1, paddingBottom: spacing.xl, paddingTop: spacing.md },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
});
