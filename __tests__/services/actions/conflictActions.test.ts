import { buildConflict } from '../../../dev/testing/factories';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Conflict, Visit } from '../../../src/domain/entities';
import { reapplyLosingEdit } from '../../../src/services/actions/conflictActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

/** Applies the nurse's losing edit again, by default a new time, and returns the server's visit. */
async function reapplyConflict(fields: Partial<Conflict>, visitFields: Partial<Visit> = {}) {
  const { id: entityId, date } = practice.addVisit(visitFields);
  const defaults = {
    entityId,
    recipientId: practice.nurse.id,
    losingValues: { date, time: '10:30' },
  };
  const conflict = practice.server.records.save(
    'conflict',
    buildConflict({ ...defaults, ...fields }),
  );
  const device = await createSignedInDevice(practice);
  await device.run(reapplyLosingEdit, { conflictId: conflict.id });
  return practice.server.records.find('visit', entityId);
}

test('a lost reassignment is applied again', async () => {
  const losingValues = { practitionerId: practice.colleague.id };

  expect(await reapplyConflict({ losingValues })).toMatchObject(losingValues);
});

test('a lost cancellation of an open visit is applied again', async () => {
  const losingValues = { status: 'cancelled' };

  expect(await reapplyConflict({ losingValues }, { status: 'inProgress' })).toMatchObject(
    losingValues,
  );
});

test('a lost deletion is applied again', async () => {
  expect(await reapplyConflict({ losingValues: { isDeleted: true } })).toBeUndefined();
});

test('a lost edit of a patient is applied again', async () => {
  const { id: entityId } = practice.patient;

  await reapplyConflict({
    entity: 'patient',
    entityId,
    losingValues: { accessInfo: 'Code 2580B' },
  });

  expect(practice.server.records.get('patient', entityId).accessInfo).toBe('Code 2580B');
});

test.each<[string, Partial<Conflict>, Partial<Visit>]>([
  ['visit_not_movable', {}, { status: 'done' }],
  ['planning_right_required', {}, { practitionerId: 'another-practitioner' }],
  ['record_deleted', { winningValues: { isDeleted: true } }, {}],
  ['invalid_transition', { losingValues: { status: 'cancelled' } }, { status: 'done' }],
  ['invalid_transition', { losingValues: { status: 'inProgress' } }, {}],
])('it rejects with %s for the conflict %j and the visit %j', async (code, fields, visitFields) => {
  await expect(reapplyConflict(fields, visitFields)).rejects.toMatchObject({ code });
});
