import { createContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { sizes } from '../../styles/tokens';

/** True for a screen that the list beside it opened, which needs no back button. */
export const DetailPaneContext = createContext(false);

/** Returns whether the window is wide enough to show a list beside its detail. */
export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= sizes.twoPaneMinWidth;
}

interface Props {
  list: ReactNode;
  /** Rendered only in a wide window. In a narrow one, the list navigates to the detail screen. */
  detail: ReactNode;
}

export function TwoPaneLayout({ list, detail }: Props): ReactNode {
  const { colors } = useTheme();
  const isTwoPane = useIsTwoPane();
  return (
    <View style={[styles.panes, { backgroundColor: colors.background }]}>
      <View style={isTwoPane ? styles.listPane : styles.fill}>{list}</View>
      {isTwoPane && (
        <View style={[styles.fill, styles.detailPane, { borderColor: colors.border }]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: sizes.listPaneWidth },
  detailPane: { borderLeftWidth: 1 },
});
