import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { useCareChecklist } from '../../components/visits/useCareChecklist';
import type { VisitProgress } from '../../components/visits/useVisitProgress';
import { LateEntrySheet } from './LateEntrySheet';
import type { PrimaryAction } from './primaryAction';
import type { SectionProps } from './sectionProps';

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
      accessibilityLabel: t('visit.actions.reopenVisit'),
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
