import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, HeaderOverlap, Touchable } from '../../components/common';
import { isOpenStatus } from '../../domain/visitStatus';
import type { Round } from '../../store/queries/roundQueries';
import { type ColorName, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

const OVERSCROLL_HEIGHT = 1000;

export function RoundSummary({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const statuses = round.items.map(item => item.displayedStatus);
  const doneCount = statuses.filter(status => status === 'done').length;
  const missedCount = statuses.filter(status => status === 'missed').length;
  const divider = <View style={{ backgroundColor: colors.border, width: 1 }} />;
  return (
    <HeaderOverlap>
      {/* Keeps the band whole while iOS lets the list be pulled past its top. */}
      <View style={[styles.overscroll, { backgroundColor: colors.header }]} />
      <Card style={styles.card}>
        <SummaryCount
          count={doneCount}
          label={t('round.summary.done', { count: doneCount })}
          color="success"
        />
        {divider}
        {missedCount > 0 ? (
          <SummaryCount
            count={missedCount}
            label={t('round.summary.missed', { count: missedCount })}
            color="danger"
          />
        ) : (
          <SummaryCount
            count={statuses.filter(isOpenStatus).length}
            label={t('round.summary.toDo')}
            color="neutral"
          />
        )}
        {divider}
        <Touchable onPress={() => navigation.navigate('NotesFeed')} style={styles.link}>
          <SummaryCount
            count={round.unreadNoteCount}
            label={t('round.summary.newNotes', { count: round.unreadNoteCount })}
            color="instruction"
            isAccessible={false}
          />
        </Touchable>
      </Card>
    </HeaderOverlap>
  );
}

function SummaryCount({
  count,
  label,
  color,
  isAccessible = true,
}: {
  count: number;
  label: string;
  color: ColorName;
  /** False inside a button, which TalkBack would otherwise read without its text. */
  isAccessible?: boolean;
}): ReactNode {
  return (
    <View accessible={isAccessible} style={styles.count}>
      <AppText variant="title" color={color}>
        {count}
      </AppText>
      <AppText variant="captionStrong" color={color} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    height: OVERSCROLL_HEIGHT,
    left: 0,
    position: 'absolute',
    right: 0,
    top: -OVERSCROLL_HEIGHT,
  },
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
  link: { flex: 1, flexDirection: 'row' },
  count: { alignItems: 'center', flex: 1 },
});
