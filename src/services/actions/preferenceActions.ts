import { type Preferences, storedPreferences } from '../database/repositories/preferences';
import type { ActionContext } from './action';

export async function updatePreferences(
  { transaction }: ActionContext,
  fields: Partial<Preferences>,
): Promise<void> {
  await storedPreferences.update(transaction, fields);
}
