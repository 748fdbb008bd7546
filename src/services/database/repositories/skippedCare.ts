import { StoredValue } from '../keyValues';

/** The indexes of the care items that the user unticked, by visit id. They never sync. */
export const storedSkippedCare = new StoredValue<{ indexesByVisitId: Record<string, number[]> }>(
  'skippedCare',
  { indexesByVisitId: {} },
);
