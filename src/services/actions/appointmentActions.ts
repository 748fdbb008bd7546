import { v4 as generateUuid } from 'uuid';
import type { Visit } from '../../domain/entities';
import { type AppointmentInput, appointmentSchema, parseInput } from '../../domain/inputSchemas';
import { getInsertionOrders } from '../../domain/visitOrder';
import { getRecord } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { createRecord } from './edits';
import { addNote } from './noteActions';
import { assertActivePractitioner, assertVisitPermission } from './visitGuards';

/** Creates an unplanned visit, inserted by time into its round, and its note if there is one. */
export async function createAppointment(
  context: ActionContext,
  input: AppointmentInput,
): Promise<Visit> {
  const { transaction, member } = context;
  const { freeTextCareItems, note, ...fields } = parseInput(appointmentSchema, input);
  const { patientId, practitionerId, date, time } = fields;
  assertVisitPermission(context, 'create', {
    practitionerId,
    status: 'planned',
    completedAt: null,
  });
  await assertActivePractitioner(context, practitionerId);
  await getRecord(transaction, 'patient', patientId);

  const planLabels: string[] = [];
  for (const itemId of fields.carePlanItemIds) {
    planLabels.push((await getRecord(transaction, 'carePlanItem', itemId)).label);
  }
  const id = generateUuid();
  const round = await listRoundVisits(transaction, practitionerId, date);
  const visit = await createRecord(context, 'visit', {
    ...fields,
    id,
    practiceId: member.practice.id,
    order: getInsertionOrders(round, [{ id, time }]).get(id) ?? 0,
    careItems: [...planLabels, ...freeTextCareItems],
    status: 'planned',
    origin: 'unplanned',
    startedAt: null,
    completedAt: null,
    performedCare: null,
    isLateEntry: false,
    seriesId: null,
    externalRef: null,
    exportState: 'pending',
  });
  if (note) {
    await addNote(context, { patientId, visitId: id, text: note, forNextVisit: false });
  }
  return visit;
}
