import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareItem } from '../../domain/entities';
import {
  type CompletionInput,
  completeVisit,
  reopenVisit,
  startVisit,
} from '../../services/actions/visitStatusActions';
import { useRunAction } from '../../store/hooks';
import type { RoundItem } from '../../store/queries/roundQueries';
import { useToast } from '../common';
import type { ToastOptions } from '../common/Toast';
import { formatPatientName } from './names';

/** Each step puts the next one's button under the finger, where a double tap would press it. */
const DOUBLE_TAP_INTERVAL_MS = 600;

export interface VisitProgress {
  /** True from a step until a double tap can no longer follow. Steps are ignored meanwhile. */
  isLocked: boolean;
  start(item: RoundItem): void;
  complete(item: RoundItem, performedCare: CareItem[]): void;
  reopen(item: RoundItem): void;
  /** Runs `showVisit` as a step, since it puts the next visit's Start under the finger. */
  openNext(showVisit: () => void): void;
}

/** Describes a completion by what the screen shows, so that nothing is recorded unseen. */
export function getCompletionInput(item: RoundItem, performedCare: CareItem[]): CompletionInput {
  return {
    visitId: item.id,
    performedCare,
    displayedNoteIds: item.nextVisitNotes.map(note => note.id),
  };
}

/** Call it once for a screen, so that the lock also covers the card that comes up next. */
export function useVisitProgress(): VisitProgress {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { showToast, showError } = useToast();
  const [isLocked, setIsLocked] = useState(false);
  const isStepRunning = useRef(false);

  return useMemo(() => {
    async function runStep(step: () => Promise<void>, toast?: ToastOptions): Promise<void> {
      if (isStepRunning.current) {
        return;
      }
      isStepRunning.current = true;
      setIsLocked(true);
      try {
        await step();
        // The toast waits too, since its Undo button can appear under the finger.
        await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
        if (toast) {
          showToast(toast);
        }
      } catch (error) {
        showError(error);
      } finally {
        isStepRunning.current = false;
        setIsLocked(false);
      }
    }

    return {
      isLocked,
      // No toast: on a small phone its Undo would cover Complete. The visit's menu undoes a start.
      start: item => runStep(() => runAction(startVisit, { visitId: item.id })),
      complete: (item, performedCare) =>
        runStep(() => runAction(completeVisit, getCompletionInput(item, performedCare)), {
          message: t('visit.toasts.completed', { name: formatPatientName(item.patient) }),
          onUndo: () => runAction(reopenVisit, { visitId: item.id }),
        }),
      reopen: item => runStep(() => runAction(reopenVisit, { visitId: item.id })),
      openNext: showVisit => runStep(async () => showVisit()),
    };
  }, [isLocked, runAction, showError, showToast, t]);
}
