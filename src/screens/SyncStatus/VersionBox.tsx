import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  caption: string;
  text: string;
  tone: Tone;
  isStruckOut?: boolean;
}

/** One side of a comparison. */
export function VersionBox({ caption, text, tone, isStruckOut }: Props): ReactNode {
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
  box: {
    borderRadius: radii.control,
    flexGrow: 1,
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  struckOut: { textDecorationLine: 'line-through' },
});
