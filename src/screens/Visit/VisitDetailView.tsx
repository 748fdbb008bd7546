import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../components/common';
import { VisitMeasurementsCard } from '../../components/measurements/VisitMeasurementsCard';
import { DocumentList } from '../../components/media/DocumentList';
import { PhotoGallery } from '../../components/media/PhotoGallery';
import { useVisitProgress } from '../../components/visits/useVisitProgress';
import { useMembership } from '../../store/hooks';
import { useGetVisitDetailQuery } from '../../store/queries/visitQueries';
import { useToday } from '../../store/useToday';
import { CareSection } from './CareSection';
import { CommentSection } from './CommentSection';
import { HighlightedNotesSection } from './HighlightedNotesSection';
import { LatestNotesSection } from './LatestNotesSection';
import { PatientSection } from './PatientSection';
import { getPrimaryAction } from './primaryAction';
import { PrimaryActionButton } from './PrimaryActionButton';
import { ProgressSection } from './ProgressSection';
import { ShortcutSection } from './ShortcutSection';
import { useNextVisitId } from './useNextVisitId';
import { VisitHeader } from './VisitHeader';

interface Props {
  visitId: string;
  /** Offers the round's next visit once this one is done. */
  onOpenNextVisit?(visitId: string): void;
}

/** A visit's detail, as a screen of its own or in the detail pane of a tablet. */
export function VisitDetailView({ visitId, onOpenNextVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const member = useMembership();
  const progress = useVisitProgress();
  const { currentData: detail, error, refetch } = useGetVisitDetailQuery({ visitId, today });
  const primaryAction = detail && getPrimaryAction(detail, member, today);
  const nextVisitId = useNextVisitId(primaryAction === 'reopen' ? detail?.visit : undefined);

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

  return (
    <Screen
      key={visitId}
      header={<VisitHeader detail={detail} />}
      footer={
        primaryAction && (
          <ButtonRow>
            <PrimaryActionButton action={primaryAction} detail={detail} progress={progress} />
            {nextVisitId && onOpenNextVisit && (
              <Button
                label={t('visit.actions.nextVisit')}
                isDisabled={progress.isLocked}
                onPress={() => progress.openNext(() => onOpenNextVisit(nextVisitId))}
              />
            )}
          </ButtonRow>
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
