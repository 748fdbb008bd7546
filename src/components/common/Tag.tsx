import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  numberOfLines?: number;
}

export function Tag({ label, tone = 'neutral', icon, numberOfLines }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <AppText
        variant="captionStrong"
        color={tone}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
