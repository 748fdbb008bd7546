import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector, useSyncBanner } from '../../store/hooks';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useGetConflictsQuery } from '../../store/queries/syncQueries';
import { RoundChangesCard } from '../HandOver/RoundChangesCard';
import { MemberReviewNotice } from '../Members/MemberReviewNotice';

interface Props {
  unfinishedItems: readonly RoundItem[];
  onOpenVisit(visitId: string): void;
}

/** What needs the user's attention, whichever day she is looking at. */
export function RoundAlerts({ unfinishedItems, onOpenVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const navigation = useNavigation();
  const isClockWrong = useAppSelector(state => state.sync.isClockWrong);
  const { data: conflicts = [] } = useGetConflictsQuery();
  const doubleCareItems = conflicts.filter(({ conflict }) => conflict.type === 'doubleCare');
  const unappliedCount = useSyncBanner().reviewCount + conflicts.length - doubleCareItems.length;
  const reviewAction = {
    label: t('round.alerts.review'),
    onPress: () => navigation.navigate('SyncStatus'),
  };

  return (
    <>
      {doubleCareItems.map(({ id, patientName }) => (
        <Notice
          key={id}
          tone="danger"
          title={t('round.alerts.doubleCareTitle')}
          message={t('round.alerts.doubleCare', { name: patientName ?? formatPatientName(null) })}
          action={reviewAction}
        />
      ))}
      <RoundChangesCard />
      {unfinishedItems.map(({ id, visit, patient }) => (
        <Notice
          key={id}
          tone="warning"
          title={t('round.alerts.unfinishedTitle')}
          message={`${formatPatientName(patient)}, ${formatDayInSentence(visit.date)} ${visit.time}`}
          action={{ label: t('round.alerts.open'), onPress: () => onOpenVisit(id) }}
        />
      ))}
      {unappliedCount > 0 && (
        <Notice
          tone="warning"
          message={t('round.alerts.changesToReview', { count: unappliedCount })}
          action={reviewAction}
        />
      )}
      <MemberReviewNotice
        message={t('members.review.reason')}
        action={{ label: t('members.review.open'), onPress: () => navigation.navigate('Members') }}
      />
      {isClockWrong && <Notice tone="warning" message={t('round.alerts.wrongClock')} />}
    </>
  );
}
