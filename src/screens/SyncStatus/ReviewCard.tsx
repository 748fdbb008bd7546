import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/common';
import { spacing } from '../../styles/tokens';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of one item that awaits the user's decision. */
export function ReviewCard({ title, subtitle, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { gap: spacing.xs / 2 },
});
