import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FloatingButton } from '../../components/common';
import type { RoundResult } from '../../store/useRound';
import { sizes, spacing } from '../../styles/tokens';
import { RoundAlerts } from './RoundAlerts';
import { RoundState } from './RoundState';

interface Props {
  roundResult: RoundResult;
  onAddAppointment(): void;
  onOpenVisit(visitId: string): void;
}

/** Replaces the list while there are no visits to show. */
export function RoundPlaceholder({ roundResult, onAddAppointment, onOpenVisit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <RoundAlerts
          unfinishedItems={roundResult.round?.unfinishedItems ?? []}
          onOpenVisit={onOpenVisit}
        />
        <RoundState roundResult={roundResult} noNextRoundMessage={t('round.empty.noNextRound')} />
      </ScrollView>
      <FloatingButton label={t('round.newAppointment')} onPress={onAddAppointment} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
});
