import { StoredValue } from '../keyValues';

/** The keys of the care items that the user unticked, by visit id. They never sync. */
export const storedSkippedCare = new StoredValue<{ keysByVisitId: Record<string, string[]> }>(
  'skippedCare',
  { keysByVisitId: {} },
);
