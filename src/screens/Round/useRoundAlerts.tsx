import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { formatPatientName } from '../../components/visits/names';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector, useMembership, useSyncBanner } from '../../store/hooks';
import { useGetRoundChangesQuery } from '../../store/queries/roundChangeQueries';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useGetConflictsQuery } from '../../store/queries/syncQueries';
import { useToday } from '../../store/useToday';
import { RoundChangesCard } from './RoundChangesCard';

interface RoundAlert {
  id: string;
  /** Stands for `content` while the alerts are collapsed. */
  title: string;
  isDanger?: boolean;
  content: ReactNode;
}

function createNoticeAlert(id: string, props: ComponentProps<typeof Notice>): RoundAlert {
  return {
    id,
    title: props.title ?? props.message,
    isDanger: props.tone === 'danger',
    content: <Notice tone="warning" {...props} />,
  };
}

/** Returns what needs the user's attention, whichever day she is looking at, most urgent first. */
export function useRoundAlerts(
  unfinishedItems: readonly RoundItem[],
  onOpenVisit: (visitId: string) => void,
): RoundAlert[] {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormatters();
  const navigation = useNavigation();
  const { practice, practitioner } = useMembership();
  const isClockWrong = useAppSelector(state => state.sync.isClockWrong);
  const { data: roundChanges = [] } = useGetRoundChangesQuery(useToday());
  const { data: conflicts = [] } = useGetConflictsQuery();
  const doubleCareItems = conflicts.filter(({ conflict }) => conflict.type === 'doubleCare');
  const unappliedCount = useSyncBanner().reviewCount + conflicts.length - doubleCareItems.length;
  const reviewAction = {
    label: t('round.alerts.review'),
    onPress: () => navigation.navigate('SyncStatus'),
  };

  return [
    ...doubleCareItems.map(({ id, patientName }) =>
      createNoticeAlert(id, {
        tone: 'danger',
        title: t('round.alerts.doubleCareTitle'),
        message: t('round.alerts.doubleCare', { name: patientName ?? formatPatientName(null) }),
        action: reviewAction,
      }),
    ),
    roundChanges.length > 0 && {
      id: 'roundChanges',
      title: t('round.changes.title'),
      content: <RoundChangesCard items={roundChanges} />,
    },
    ...unfinishedItems.map(({ id, visit, patient }) =>
      createNoticeAlert(id, {
        title: t('round.alerts.unfinishedTitle'),
        message: `${formatPatientName(patient)}, ${formatDayInSentence(visit.date)} ${visit.time}`,
        action: { label: t('round.alerts.open'), onPress: () => onOpenVisit(id) },
      }),
    ),
    unappliedCount > 0 &&
      createNoticeAlert('unappliedChanges', {
        message: t('round.alerts.changesToReview', { count: unappliedCount }),
        action: reviewAction,
      }),
    practice.needsMemberReview &&
      practitioner.canPlan &&
      createNoticeAlert('memberReview', {
        title: t('members.review.title'),
        message: t('members.review.reason'),
        action: { label: t('members.review.open'), onPress: () => navigation.navigate('Members') },
      }),
    isClockWrong && createNoticeAlert('wrongClock', { message: t('round.alerts.wrongClock') }),
  ].filter(alert => alert !== false);
}
