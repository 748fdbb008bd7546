import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type IconDefinition, IconDisc } from '../../components/common';
import { spacing } from '../../styles/tokens';

interface Props {
  icon: IconDefinition;
  title: string;
  message: string;
}

/** Says what a step asks for, at the top of its card. */
export function StepIntroduction({ icon, title, message }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color="primary" fill="primaryFill" size={58} />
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
});
