import { v4 as generateUuid } from 'uuid';
import type { Visit } from '../../domain/entities';
import { type AppointmentInput, appointmentSchema, parseInput } from '../../domain/inputSchemas';
import { getInsertionOrders } from '../../domain/visitOrder';
import { getRecord } from '../database/repositories/records';
import { listRoundVisits } from '../database/repositories/visits';
import type { ActionContext } from './action';
import { createRecord } from './edits';
import { addNote } from './noteActions';
import { getCareLabels, NEW_VISIT_FIELDS } from './visitFields';
import { assertAccessOnDate, assertActivePractitioner, assertVisitPermission } from './visitGuards';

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
  await assertAccessOnDate(context, { practitionerId, date });
  await getRecord(transaction, 'patient', patientId);

  const id = generateUuid();
  const round = await listRoundVisits(transaction, practitionerId, date);
  const visit = await createRecord(context, 'visit', {
    ...NEW_VISIT_FIELDS,
    ...fields,
    id,
    practiceId: member.practice.id,
    order: getInsertionOrders(round, [{ id, time }]).get(id) ?? 0,
    careItems: await getCareLabels(context, { ...fields, freeTextCareItems }),
    origin: 'unplanned',
    seriesId: null,
  });
  if (note) {
    await addNote(context, { patientId, visitId: id, text: note, forNextVisit: false });
  }
  return visit;
}
