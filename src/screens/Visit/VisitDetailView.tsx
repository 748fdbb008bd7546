import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, EmptyState, ErrorState, LoadingState, Screen } from '../../components/common';
import { VisitMeasurementsCard } from '../../components/measurements/VisitMeasurementsCard';
import { DocumentList } from '../../components/media/DocumentList';
import { PhotoGallery } from '../../components/media/PhotoGallery';
import { useVisitProgress } from '../../components/visits/useVisitProgress';
import { useMembership } from '../../store/hooks';
import { useGetVisitDetailQuery } from '../../store/queries/visitQueries';
import { useToday } from '../../store/useToday';
import { CareSection } from './CareSection';
import { CommentSection } from './CommentSection';
import { HighlightedNotesSection, LatestNotesSection } from './NoteSections';
import { PatientSection } from './PatientSection';
import { getPrimaryAction, PrimaryActionButton } from './PrimaryActionButton';
import { ProgressSection } from './ProgressSection';
import { ShortcutSection } from './ShortcutSection';
import { VisitHeader } from './VisitHeader';

/** A visit's detail, as a screen of its own or in the detail pane of a tablet. */
export function VisitDetailView({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const member = useMembership();
  const progress = useVisitProgress();
  const { currentData: detail, error, refetch } = useGetVisitDetailQuery({ visitId, today });

  if (!detail) {
    return (
      <Screen header={<BackHeader title={t('visit.title')} />}>
        {detail === null && (
          <EmptyState
            icon={faCalendarXmark}
            title={t('visit.removed.title')}
            message={t('visit.removed.message')}
          />
        )}
        {detail === undefined &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      </Screen>
    );
  }

  const primaryAction = getPrimaryAction(detail, member, today);
  return (
    <Screen
      key={visitId}
      header={<VisitHeader detail={detail} />}
      footer={
        primaryAction && (
          <PrimaryActionButton action={primaryAction} detail={detail} progress={progress} />
        )
      }
    >
      <ProgressSection detail={detail} />
      <PatientSection detail={detail} />
      <HighlightedNotesSection detail={detail} />
      <CommentSection detail={detail} />
      <CareSection
        detail={detail}
        isEditable={primaryAction === 'complete' || primaryAction === 'recordLateEntry'}
      />
      <VisitMeasurementsCard visit={detail.visit} />
      <ShortcutSection detail={detail} />
      <LatestNotesSection detail={detail} />
      <DocumentList patientId={detail.visit.patientId} isHiddenWhenEmpty />
      <PhotoGallery patientId={detail.visit.patientId} isHiddenWhenEmpty />
    </Screen>
  );
}
