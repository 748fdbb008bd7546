import { StoredValue } from '../keyValues';

/** The choices of one account on this device. They never sync. */
export interface Preferences {
  keepScreenOn: boolean;
}

export const storedPreferences = new StoredValue<Preferences>('preferences', {
  keepScreenOn: false,
});
