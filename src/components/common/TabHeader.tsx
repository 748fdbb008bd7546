import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/tokens';
import { StaleDataNotice } from '../StaleDataNotice';
import { SyncPill } from '../SyncPill';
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
          <View style={styles.title}>
            <AppText role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            {actions}
          </View>
          <SyncPill />
        </View>
        {children}
      </View>
      <StaleDataNotice />
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  titleRow: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  title: { alignItems: 'center', flexDirection: 'row', flexGrow: 1 },
});
