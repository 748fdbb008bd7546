import type { RoundChange } from '../../../domain/roundChanges';
import { StoredValue } from '../keyValues';

/** What others changed in the user's rounds, until she dismisses it. It stays on this device. */
export const storedRoundChanges = new StoredValue<{ changes: RoundChange[] }>('roundChanges', {
  changes: [],
});
