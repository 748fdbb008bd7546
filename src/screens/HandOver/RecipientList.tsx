import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, DividedList, Icon, ListRow, Notice } from '../../components/common';
import type { Practitioner } from '../../domain/entities';
import { canReceiveVisits } from '../../domain/teamSchedule';
import { findOverlappingVisits } from '../../domain/visitSchedule';
import { useMembership } from '../../store/hooks';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import type { ScheduleRow, ScheduleVisit } from '../../store/queries/teamQueries';

interface Props {
  sourceId: string;
  rows: readonly ScheduleRow[];
  /** The visits to hand over. */
  visits: readonly ScheduleVisit[];
  isDisabled: boolean;
  onPress(recipient: Practitioner): void;
}

/** The colleagues who can take `visits`, each with her own workload on those days. */
export function RecipientList({ sourceId, rows, visits, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const userId = useMembership().practitioner.id;
  const dates = [...new Set(visits.map(visit => visit.date))];
  const { data: practitioners = [] } = useGetPractitionersQuery();
  // The schedule has no row for an invited locum, whose days are planned before she joins.
  const candidates = practitioners.filter(
    practitioner =>
      practitioner.id !== sourceId && dates.every(date => canReceiveVisits(practitioner, date)),
  );
  if (visits.length === 0) {
    return <Notice message={t('handOver.nothingSelected')} />;
  }
  if (candidates.length === 0) {
    return <Notice message={t('visit.schedule.noColleague')} />;
  }

  function renderCandidate(practitioner: Practitioner): ReactNode {
    const days = rows.find(row => row.id === practitioner.id)?.days ?? [];
    const { displayName: name } = practitioner;
    const ownVisits = days
      .filter(day => dates.includes(day.date))
      .flatMap(day => day.visits.filter(visit => visit.status !== 'cancelled'));
    const overlapCount = visits.filter(visit =>
      findOverlappingVisits(ownVisits, visit).some(other => other.date === visit.date),
    ).length;
    const workload =
      ownVisits.length > 0
        ? t('handOver.workload', { count: ownVisits.length })
        : t('handOver.free');
    const details = [
      practitioner.authSubject ? workload : t('handOver.notJoined'),
      overlapCount > 0 && t('handOver.overlaps', { count: overlapCount }),
    ];
    return (
      <ListRow
        key={practitioner.id}
        title={practitioner.id === userId ? t('common.selfName', { name }) : name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<Avatar name={name} size={40} />}
        trailing={
          <>
            {overlapCount > 0 && <Icon icon={faTriangleExclamation} color="warning" />}
            <Icon icon={faArrowRight} color="primary" />
          </>
        }
        isDisabled={isDisabled}
        onPress={() => onPress(practitioner)}
      />
    );
  }

  return (
    <View>
      <AppText role="heading" variant="heading">
        {t('handOver.recipient', { count: visits.length })}
      </AppText>
      <DividedList>{candidates.map(renderCandidate)}</DividedList>
    </View>
  );
}
