import type { Visit } from '../../domain/entities';
import type { AppointmentInput } from '../../domain/inputSchemas';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';

export const NEW_VISIT_FIELDS = {
  status: 'planned',
  startedAt: null,
  completedAt: null,
  performedCare: null,
  isLateEntry: false,
  externalRef: null,
  comment: null,
  exportState: 'pending',
} as const satisfies Partial<Visit>;

/** Returns a visit's `careItems`: the labels of its care plan items, then its free text. */
export async function getCareLabels(
  { transaction }: ActionContext,
  care: Pick<AppointmentInput, 'carePlanItemIds' | 'freeTextCareItems'>,
): Promise<string[]> {
  const planLabels: string[] = [];
  for (const itemId of care.carePlanItemIds) {
    planLabels.push((await getRecord(transaction, 'carePlanItem', itemId)).label);
  }
  return [...planLabels, ...care.freeTextCareItems];
}
