import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, HeaderBand, Screen } from '../../components/common';
import { useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { Logo } from './Logo';

const CARD_OVERLAP = 40;
const MIN_SPACIOUS_HEIGHT = 720;

interface Props {
  title: string;
  subtitle: string;
  /** The first child is a card, which overlaps the band. */
  children: ReactNode;
}

/** The logo on a teal band, which scrolls away to leave the form above the keyboard. */
export function WelcomeLayout({ title, subtitle, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_HEIGHT;
  return (
    <Screen header={<HeaderBand>{null}</HeaderBand>} isScrollable={false}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View
          style={[styles.band, isSpacious && styles.spacious, { backgroundColor: colors.header }]}
        >
          <Logo size={isSpacious ? 88 : 48} />
          <AppText role="heading" variant="title" color="onHeader" isCentered style={styles.title}>
            {title}
          </AppText>
          <AppText color="onHeader" isCentered>
            {subtitle}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  spacious: { paddingTop: spacing.xxl, paddingBottom: CARD_OVERLAP + spacing.xxl },
  title: { fontSize: 28, lineHeight: 40, marginTop: spacing.xs },
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    maxWidth: sizes.maxDialogWidth,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
});
