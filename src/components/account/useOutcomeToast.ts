import { useToast } from '../common';

type ReportOutcome = (request: Promise<{ error?: unknown }>, message: string) => Promise<void>;

/** Returns a function that awaits a mutation, then shows `message` or the mutation's error. */
export function useOutcomeToast(): ReportOutcome {
  const { showToast, showError } = useToast();
  return async (request, message) => {
    const { error } = await request;
    if (error) {
      showError(error);
    } else {
      showToast({ message });
    }
  };
}
