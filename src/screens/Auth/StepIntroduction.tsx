import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconDefinition } from '../../components/common';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  icon: IconDefinition;
  title: string;
  message: string;
}

/** Says what a step asks for, at the top of its card. */
export function StepIntroduction({ icon, title, message }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors.primaryFill }]}>
        <Icon icon={icon} size={26} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
  disc: {
    alignSelf: 'center',
    borderRadius: radii.pill,
    marginVertical: spacing.xs,
    padding: spacing.lg,
  },
});
