import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/common';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface ReviewCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of one item that awaits the user's decision. */
export function ReviewCard({ title, subtitle, children }: ReviewCardProps): ReactNode {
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

interface VersionBoxProps {
  caption: string;
  text: string;
  tone: Tone;
  isStruckOut?: boolean;
}

/** One side of a comparison. */
export function VersionBox({ caption, text, tone, isStruckOut }: VersionBoxProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.box, { backgroundColor: colors[`${tone}Fill`] }]}>
      <AppText variant="caption" color={tone}>
        {caption}
      </AppText>
      <AppText variant="bodyStrong" color={tone} style={isStruckOut && styles.struckOut}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { gap: spacing.xs / 2 },
  box: {
    borderRadius: radii.control,
    flexGrow: 1,
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  struckOut: { textDecorationLine: 'line-through' },
});
