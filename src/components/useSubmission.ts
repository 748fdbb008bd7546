import { useRef, useState } from 'react';
import { getErrorMessage } from '../i18n/errorMessages';

interface Submission {
  /** Runs `task` unless one is already running. A rejection sets `errorMessage`. */
  submit(task: () => Promise<unknown>): Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** Tracks a save whose failure is shown in place, so that the user's input stays on screen. */
export function useSubmission(): Submission {
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submit(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, errorMessage };
}
