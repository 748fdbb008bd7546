import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { HeaderBand } from './HeaderBand';

interface Props {
  title: string;
  /** Icon buttons beside the title, in the `onHeader` colour. */
  actions?: ReactNode;
  /** Content on the band under the title, such as a date strip or a search field. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: Props): ReactNode {
  return (
    <HeaderBand>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" color="onHeader" style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  titleRow: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  title: { flexGrow: 1 },
});
