import { StoredValue } from '../keyValues';

/** Maps the key of a care item that the user ticked or unticked to `isPerformed`. */
export type CareChoices = Record<string, boolean>;

/** They never sync: completion freezes them. */
export const storedCareChoices = new StoredValue<{
  choicesByVisitId: Record<string, CareChoices>;
}>('careChoices', { choicesByVisitId: {} });
