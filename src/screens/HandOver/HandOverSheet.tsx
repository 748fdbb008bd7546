import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  Checkbox,
  ChoiceChips,
  ErrorState,
  LoadingState,
  MultiChoiceChips,
  Notice,
  useToast,
} from '../../components/common';
import { useSubmission } from '../../components/useSubmission';
import { formatColleagueName, formatPatientName } from '../../components/visits/names';
import type { Practitioner } from '../../domain/entities';
import { WEEK_DAY_COUNT } from '../../domain/teamSchedule';
import { useFormatters } from '../../i18n/useFormatters';
import { handOverVisits, undoHandOver } from '../../services/actions/handOverActions';
import { useRunAction } from '../../store/hooks';
import { useGetScheduleQuery } from '../../store/queries/teamQueries';
import { type HandOverScope, listPlannedVisits, listVisitsInScope } from './handOverScope';
import { RecipientList } from './RecipientList';

const DAY_COUNT = 2 * WEEK_DAY_COUNT;

interface Props {
  source: Practitioner;
  date: string;
  onClose(): void;
}

/** Pressing a colleague hands over at once, which keeps a morning or an evening to four taps. */
export function HandOverSheet({ source, date, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence, formatRelativeDate } = useFormatters();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const query = useGetScheduleQuery({ startDate: date, dayCount: DAY_COUNT });
  const [scope, setScope] = useState<HandOverScope>({ type: 'day', dates: [date], visitIds: [] });
  const [isSelecting, setIsSelecting] = useState(false);

  const rows = query.data?.rows ?? [];
  const days = rows.find(row => row.id === source.id)?.days ?? [];
  const workingDays = days.filter(day => listPlannedVisits(day).length > 0);
  const visits = listVisitsInScope(days, scope);

  const dayOptions = (['day', 'morning', 'evening'] as const).flatMap(type => {
    const count = listVisitsInScope(days, { ...scope, type }).length;
    return count > 0 ? { value: type, label: `${t(`handOver.scopes.${type}`)} · ${count}` } : [];
  });
  const scopeOptions = [
    ...dayOptions,
    ...(['days', 'selection'] as const)
      .filter(type => type !== 'days' || workingDays.length > 1)
      .map(type => ({ value: type, label: t(`handOver.scopes.${type}`) })),
  ];

  function changeScopeType(type: HandOverScope['type']): void {
    setScope({ ...scope, type });
    setIsSelecting(type === 'selection');
  }

  function selectVisit(visitId: string, isSelected: boolean): void {
    const otherIds = scope.visitIds.filter(id => id !== visitId);
    setScope({ ...scope, visitIds: isSelected ? [...otherIds, visitId] : otherIds });
  }

  async function handOverTo(recipient: Practitioner): Promise<void> {
    const handOver = await runAction(handOverVisits, {
      sourceId: source.id,
      recipientId: recipient.id,
      visitIds: visits.map(visit => visit.id),
    });
    onClose();
    showToast({
      message: t('handOver.done', {
        count: handOver.visits.length,
        name: formatColleagueName(recipient.displayName),
      }),
      onUndo: () => runAction(undoHandOver, handOver),
    });
  }

  function renderContent(): ReactNode {
    if (!query.data) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      );
    }
    return (
      <>
        <ChoiceChips<HandOverScope['type']>
          label={t('handOver.scope')}
          options={scopeOptions}
          value={scope.type}
          onChange={changeScopeType}
        />
        {scope.type === 'days' && (
          <MultiChoiceChips
            label={t('handOver.days')}
            options={workingDays.map(day => ({
              value: day.date,
              label: `${formatRelativeDate(day.date)} · ${listPlannedVisits(day).length}`,
            }))}
            values={scope.dates}
            onChange={dates => setScope({ ...scope, dates })}
          />
        )}
        {isSelecting ? (
          <View>
            {listPlannedVisits(days[0]).map(visit => (
              <Checkbox
                key={visit.id}
                label={`${visit.time} · ${formatPatientName(visit.patient)}`}
                isChecked={scope.visitIds.includes(visit.id)}
                onChange={isChecked => selectVisit(visit.id, isChecked)}
              />
            ))}
          </View>
        ) : (
          <RecipientList
            sourceId={source.id}
            rows={rows}
            visits={visits}
            isDisabled={isSubmitting}
            onPress={recipient => submit(() => handOverTo(recipient))}
          />
        )}
      </>
    );
  }

  return (
    <BottomSheet
      title={t('handOver.title', {
        name: formatColleagueName(source.displayName),
        day: formatDayInSentence(date),
      })}
      onClose={onClose}
      footer={
        isSelecting ? (
          <Button
            label={t('handOver.finishSelection', { count: visits.length })}
            isDisabled={visits.length === 0}
            onPress={() => setIsSelecting(false)}
          />
        ) : (
          errorMessage && <Notice tone="danger" message={errorMessage} />
        )
      }
    >
      {renderContent()}
    </BottomSheet>
  );
}
