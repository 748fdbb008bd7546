import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  DividedList,
  ErrorState,
  ListRow,
  LoadingState,
  Notice,
  StatusChip,
} from '../../components/common';
import { formatColleagueName } from '../../components/visits/names';
import { addCivilDays } from '../../domain/civilDates';
import type { Visit } from '../../domain/entities';
import { getOldestSyncedDate } from '../../domain/visitSchedule';
import { getDisplayedStatus, isOpenStatus } from '../../domain/visitStatus';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootStackParamList } from '../../routes/types';
import { useGetPatientVisitsQuery } from '../../store/queries/patientCareQueries';
import { useGetPractitionersQuery } from '../../store/queries/practiceQueries';
import { useLoadOlderVisitsQuery } from '../../store/queries/visitHistoryQueries';
import { useToday } from '../../store/useToday';

const UPCOMING_PREVIEW_COUNT = 3;
const PAGE_SIZE = 30;

export function VisitHistory({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { currentData: visits, error, refetch } = useGetPatientVisitsQuery(patientId);
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const older = useLoadOlderVisitsQuery(
    { patientId, endDate: addCivilDays(getOldestSyncedDate(today), -1) },
    { skip: !isOlderRequested, refetchOnMountOrArgChange: true },
  );
  if (!visits) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  const isUpcoming = (visit: Visit): boolean => visit.date >= today && isOpenStatus(visit.status);
  const upcomingVisits = visits.filter(isUpcoming);
  const pastVisits = visits.filter(visit => !isUpcoming(visit)).reverse();
  const isComplete = older.isSuccess && !older.isFetching;

  return (
    <>
      <VisitListCard
        title={t('patients.visits.upcoming', { count: upcomingVisits.length })}
        visits={upcomingVisits}
        initialCount={UPCOMING_PREVIEW_COUNT}
        emptyMessage={t('patients.visits.noUpcoming')}
      />
      <VisitListCard
        title={t('patients.visits.past')}
        visits={pastVisits}
        initialCount={PAGE_SIZE}
        emptyMessage={t(isComplete ? 'patients.visits.noPast' : 'patients.visits.noRecent')}
      />
      {older.isError && <Notice tone="warning" message={getErrorMessage(older.error)} />}
      {isComplete ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('patients.visits.complete')}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          label={t('patients.visits.loadOlder')}
          isLoading={older.isFetching}
          onPress={() => (isOlderRequested ? older.refetch() : setIsOlderRequested(true))}
        />
      )}
    </>
  );
}

interface VisitListProps {
  title: string;
  visits: readonly Visit[];
  initialCount: number;
  emptyMessage: string;
}

function VisitListCard({ title, visits, initialCount, emptyMessage }: VisitListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { data: practitioners } = useGetPractitionersQuery();
  const [shownCount, setShownCount] = useState(initialCount);

  function describeVisit({ practitionerId, careItems }: Visit): string {
    const practitioner = practitioners?.find(({ id }) => id === practitionerId);
    const name = formatColleagueName(practitioner?.displayName ?? null);
    return [name, careItems.join(', ')].filter(Boolean).join(' · ');
  }

  return (
    <Card title={title} isList={visits.length > 0}>
      {visits.length === 0 && <AppText color="textMuted">{emptyMessage}</AppText>}
      <DividedList>
        {visits.slice(0, shownCount).map(visit => (
          <ListRow
            key={visit.id}
            title={`${formatRelativeDate(visit.date)} · ${visit.time}`}
            subtitle={describeVisit(visit)}
            trailing={<StatusChip status={getDisplayedStatus(visit, today)} />}
            onPress={() => navigation.push('VisitDetail', { visitId: visit.id })}
          />
        ))}
      </DividedList>
      {visits.length > shownCount && (
        <Button
          variant="text"
          label={t('patients.detail.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
