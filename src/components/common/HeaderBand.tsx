import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/theme';

/** The teal band at the top of a screen, which extends under the status bar. */
export function HeaderBand({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return <View style={{ backgroundColor: colors.header, paddingTop: top }}>{children}</View>;
}
