import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton, Notice } from '../../components/common';
import { AddNoteSheet } from '../../components/notes/AddNoteSheet';
import { KeepOrderButton } from '../../components/series/KeepOrderButton';
import { formatPatientName } from '../../components/visits/names';
import { useVisitProgress } from '../../components/visits/useVisitProgress';
import { VisitRow } from '../../components/visits/VisitRow';
import type { DayPeriod } from '../../domain/visitSchedule';
import type { Round, RoundItem } from '../../store/queries/roundQueries';
import { sizes, spacing } from '../../styles/tokens';
import { CurrentVisitCard } from './CurrentVisitCard';
import { PeriodControl } from './PeriodControl';
import { ReorderableList, type ReorderableListHandle } from './ReorderableList';
import { ReorderRow } from './ReorderRow';
import { RoundAlerts } from './RoundAlerts';
import type { RoundLayout } from './roundLayout';
import { RoundSummary } from './RoundSummary';
import { RoundToolbar } from './RoundToolbar';
import { useFloatingButtonFit } from './useFloatingButtonFit';
import { useMoveVisit } from './useMoveVisit';

interface Props {
  round: Round;
  layout: RoundLayout;
  isToday: boolean;
  selectedVisitId: string | undefined;
  onChangePeriod(period: DayPeriod): void;
  onOpenVisit(visitId: string): void;
  /** Called when a card's button starts or completes a visit. */
  onStep(): void;
  onAddAppointment(): void;
}

export function RoundList({
  round,
  layout,
  isToday,
  selectedVisitId,
  onChangePeriod,
  onOpenVisit,
  onStep,
  onAddAppointment,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { periodCounts, finishedItems, startedItems, plannedItems } = layout;
  const progress = useVisitProgress();
  const moveVisit = useMoveVisit(plannedItems);
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const [finishedExpansion, setFinishedExpansion] = useState<boolean | null>(null);
  const [noteItem, setNoteItem] = useState<RoundItem | null>(null);
  const listRef = useRef<ReorderableListHandle>(null);
  const handleStep = useCallback(
    (card: View) => {
      listRef.current?.revealView(card);
      onStep();
    },
    [onStep],
  );

  const canReorder = plannedItems.length > 1;
  const isReordering = canReorder && isReorderRequested;
  const isPeriodFinished = startedItems.length + plannedItems.length === 0;
  const isFinishedExpanded = !isReordering && (finishedExpansion ?? (isPeriodFinished || !isToday));
  const nextItem = startedItems.length === 0 ? plannedItems[0] : undefined;
  const cardPosition = nextItem ? 'firstRow' : 'header';
  const fit = useFloatingButtonFit(isToday && !isPeriodFinished ? cardPosition : null);

  function renderVisit(item: RoundItem, startDrag?: () => void): ReactNode {
    const isCurrent =
      isToday && (item.id === nextItem?.id || item.displayedStatus === 'inProgress');
    return isCurrent ? (
      <CurrentVisitCard
        key={item.id}
        item={item}
        progress={progress}
        onOpen={onOpenVisit}
        onAddNote={setNoteItem}
        onStep={handleStep}
        onLongPress={startDrag}
      />
    ) : (
      <VisitRow
        key={item.id}
        item={item}
        isSelected={item.id === selectedVisitId}
        onPress={onOpenVisit}
        onLongPress={startDrag}
      />
    );
  }

  function renderReorderRow(item: RoundItem, startDrag: () => void): ReactNode {
    const index = plannedItems.indexOf(item);
    return (
      <ReorderRow
        item={item}
        isFirst={index === 0}
        isLast={index === plannedItems.length - 1}
        onStartDrag={startDrag}
        onMove={offset => moveVisit(index, index + offset)}
      />
    );
  }

  const header = (
    <View testID="round-header" onLayout={fit.onHeaderLayout}>
      <RoundSummary round={round} />
      <View style={styles.header}>
        <RoundAlerts unfinishedItems={round.unfinishedItems} onOpenVisit={onOpenVisit} />
        {periodCounts.length > 1 && <PeriodControl layout={layout} onChange={onChangePeriod} />}
        {isToday && isPeriodFinished && <Notice tone="success" message={t('round.allFinished')} />}
        <RoundToolbar
          finishedCount={finishedItems.length}
          isFinishedExpanded={isFinishedExpanded}
          onToggleFinished={() => setFinishedExpansion(!isFinishedExpanded)}
          canReorder={canReorder}
          isReordering={isReordering}
          onToggleReordering={() => setIsReorderRequested(!isReordering)}
          onAddAppointment={fit.isFitting ? undefined : onAddAppointment}
        />
        {isReordering && (
          <KeepOrderButton items={plannedItems} onKept={() => setIsReorderRequested(false)} />
        )}
        {isFinishedExpanded && finishedItems.map(item => renderVisit(item))}
        {!isReordering && startedItems.map(item => renderVisit(item))}
      </View>
    </View>
  );

  return (
    // A step shifts the layout, so the second tap of a double tap could land on any control.
    <View
      collapsable={false}
      onLayout={fit.onListLayout}
      style={[styles.fill, progress.isLocked && styles.locked]}
    >
      <ReorderableList
        ref={listRef}
        items={plannedItems}
        renderItem={(item, startDrag) => (
          <View
            onLayout={event => item === nextItem && fit.onFirstRowLayout(event)}
            style={styles.cell}
          >
            {(isReordering ? renderReorderRow : renderVisit)(item, startDrag)}
          </View>
        )}
        onMove={moveVisit}
        header={header}
        contentContainerStyle={styles.content}
      />
      {fit.isFitting && !isReordering && (
        <FloatingButton label={t('round.newAppointment')} onPress={onAddAppointment} />
      )}
      {noteItem && (
        <AddNoteSheet
          patientId={noteItem.visit.patientId}
          patientName={formatPatientName(noteItem.patient)}
          visitId={noteItem.id}
          onClose={() => setNoteItem(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
  content: { paddingBottom: sizes.floatingButtonClearance },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cell: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
