import { useToast } from '../../components/common';
import {
  useCreatePracticeKeyMutation,
  useRevokePracticeKeyMutation,
} from '../../store/queries/connectorQueries';

export interface PracticeKeyControls {
  /** The key that was just created. The server cannot show it again. */
  newKey: string | undefined;
  isSaving: boolean;
  createKey(): Promise<unknown>;
  revokeKey(): Promise<unknown>;
  forgetNewKey(): void;
}

export function usePracticeKey(): PracticeKeyControls {
  const { showError } = useToast();
  const [requestCreation, creation] = useCreatePracticeKeyMutation();
  const [requestRevocation, revocation] = useRevokePracticeKeyMutation();
  return {
    newKey: creation.data,
    isSaving: creation.isLoading || revocation.isLoading,
    createKey: () => requestCreation().unwrap().catch(showError),
    revokeKey: () => requestRevocation().unwrap().catch(showError),
    forgetNewKey: creation.reset,
  };
}
