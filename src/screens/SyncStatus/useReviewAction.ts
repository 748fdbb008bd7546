import { useState } from 'react';
import { useToast } from '../../components/common';
import type { Action } from '../../services/actions/action';
import { useRunAction } from '../../store/hooks';

interface ReviewAction {
  /** Stays true after a success, which removes the card, so that a second tap does nothing. */
  isBusy: boolean;
  runReviewAction<Input>(action: Action<Input>, input: Input, confirmation?: string): Promise<void>;
}

/** Runs the decision taken on a review card, and reports its outcome in a toast. */
export function useReviewAction(): ReviewAction {
  const runAction = useRunAction();
  const { showToast, showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    async runReviewAction(action, input, confirmation) {
      setIsBusy(true);
      try {
        await runAction(action, input);
        if (confirmation) {
          showToast({ message: confirmation });
        }
      } catch (error) {
        setIsBusy(false);
        showError(error);
      }
    },
  };
}
