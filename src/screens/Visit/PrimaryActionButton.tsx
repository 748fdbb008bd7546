import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { useCareChecklist } from '../../components/visits/useCareChecklist';
import type { VisitProgress } from '../../components/visits/useVisitProgress';
import type { CivilDate } from '../../domain/civilDates';
import type { Member } from '../../domain/entities';
import { getVisitPermissionError } from '../../domain/visitPermissions';
import type { VisitDetail } from '../../store/queries/visitQueries';
import { LateEntrySheet } from './LateEntrySheet';
import type { SectionProps } from './sectionProps';

type PrimaryAction = 'start' | 'complete' | 'recordLateEntry' | 'reopen';

/** Returns the step that `member` can take next on the visit, if there is one. */
export function getPrimaryAction(
  { visit, displayedStatus, isUnfinished }: VisitDetail,
  member: Member,
  today: CivilDate,
): PrimaryAction | null {
  if (
    getVisitPermissionError(
      displayedStatus === 'done' ? 'reopen' : 'complete',
      visit,
      member,
      today,
    )
  ) {
    return null;
  }
  switch (displayedStatus) {
    case 'planned':
      return visit.date === today ? 'start' : null;
    case 'inProgress':
      return isUnfinished ? 'recordLateEntry' : 'complete';
    case 'missed':
      return 'recordLateEntry';
    case 'done':
      return 'reopen';
    case 'cancelled':
      return null;
  }
}

interface Props extends SectionProps {
  action: PrimaryAction;
  progress: VisitProgress;
}

export function PrimaryActionButton({ action, detail, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const careItems = useCareChecklist(detail);
  const [isLateEntryOpen, setIsLateEntryOpen] = useState(false);
  const buttons = {
    start: {
      icon: faPlay,
      label: t('visit.actions.startVisit'),
      onPress: () => progress.start(detail),
    },
    complete: {
      icon: faCheck,
      label: t('visit.actions.completeVisit'),
      onPress: () => progress.complete(detail, careItems),
    },
    recordLateEntry: {
      icon: faClockRotateLeft,
      label: t('visit.actions.recordLateEntry'),
      onPress: () => setIsLateEntryOpen(true),
    },
    reopen: {
      icon: faRotateLeft,
      label: t('visit.actions.reopen'),
      onPress: () => progress.reopen(detail),
    },
  };
  return (
    <>
      <Button
        {...buttons[action]}
        variant={action === 'reopen' ? 'secondary' : 'primary'}
        isDisabled={progress.isLocked}
      />
      {isLateEntryOpen && (
        <LateEntrySheet detail={detail} onClose={() => setIsLateEntryOpen(false)} />
      )}
    </>
  );
}
