import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { TEST_TODAY } from '../../../dev/testing/factories';
import { DAY_MS } from '../../../src/domain/civilDates';
import { createAppointment } from '../../../src/services/actions/appointmentActions';
import { addNote, deleteNote } from '../../../src/services/actions/noteActions';
import { createPatient } from '../../../src/services/actions/patientActions';
import { discardChange, resendChange } from '../../../src/services/actions/syncReviewActions';
import { changeVisitTime } from '../../../src/services/actions/visitScheduleActions';
import { completeVisit, startVisit } from '../../../src/services/actions/visitStatusActions';
import { readSyncQueue } from '../../../src/store/queries/syncQueries';

const PUSH = 'POST /sync/changes';
const INVALID = { statusCode: 422, errorCode: 'invalid_input' } as const;

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

function buildNoteInput(text = 'Wound is clean.') {
  return { patientId: practice.patient.id, text, forNextVisit: false };
}

describe('the change queue', () => {
  test('work done offline survives a restart and reaches the server once', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);
    const revision = Number(practice.server.records.revision);
    await device.run(startVisit, { visitId });
    await device.run(completeVisit, { visitId });
    await device.run(addNote, buildNoteInput());

    await device.restart();
    await device.reconnect();

    expect(practice.server.records.get('visit', visitId).status).toBe('done');
    expect(practice.server.records.log).toHaveLength(revision + 3);
    expect(device.banner).toBe('synced');
  });

  test('a change whose response is lost is applied once', async () => {
    const device = await createSignedInDevice(practice);
    const revision = Number(practice.server.records.revision);
    device.network.loseNextResponse(PUSH);
    await device.run(addNote, buildNoteInput());

    await device.sync();

    const [first, second] = device.network.listRequests(PUSH);
    expect(second?.body).toEqual(first?.body);
    expect(practice.server.records.log).toHaveLength(revision + 1);
  });

  test('an edit made while its record is being pushed stays visible', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createSignedInDevice(practice);
    device.network.interceptOnce(PUSH, async forward => {
      await device.workspace.runAction(completeVisit, { visitId });
      const response = forward();
      device.network.goOffline();
      return response;
    });

    await device.run(startVisit, { visitId });

    expect(practice.server.records.get('visit', visitId).status).toBe('inProgress');
    expect((await device.find('visit', visitId))?.status).toBe('done');
  });

  test('a long queue is sent in batches that the server accepts', async () => {
    const device = await createOfflineDevice(practice);
    await device.run(async context => {
      for (let index = 0; index < 501; index += 1) {
        await addNote(context, buildNoteInput());
      }
    }, undefined);
    device.network.requests.length = 0;

    await device.reconnect();

    expect(device.network.listRequests(PUSH)).toHaveLength(3);
    expect(practice.server.records.list('note')).toHaveLength(501);
  });

  test('a change inherits the revision of the oldest pending change of its record', async () => {
    const visit = practice.addVisit();
    const device = await createSignedInDevice(practice);
    device.network.intercept(PUSH, () => ({ status: 500 }));
    practice.server.records.update('visit', visit.id, { durationMin: 30 });
    await device.run(startVisit, { visitId: visit.id });

    await device.run(completeVisit, { visitId: visit.id });

    expect((await device.find('visit', visit.id))?.durationMin).toBe(30);
    expect((await device.listChanges('pending')).map(({ rev }) => rev)).toEqual([
      visit.rev,
      visit.rev,
    ]);
  });

  test('a record that the server has not sent has no revision', async () => {
    const device = await createOfflineDevice(practice);
    const note = await device.run(addNote, buildNoteInput());

    await device.run(deleteNote, { noteId: note.id });

    expect((await device.listChanges('pending')).map(({ rev }) => rev)).toEqual([null, null]);
  });
});

describe('refused changes', () => {
  test('an invalid first change blocks none of the 199 others, and stays readable', async () => {
    practice.server.checkChange = ({ changedFields }) =>
      changedFields.text === 'Note 0' ? INVALID : null;
    const device = await createOfflineDevice(practice);
    await device.run(async context => {
      for (let index = 0; index < 200; index += 1) {
        await addNote(context, buildNoteInput(`Note ${index}`));
      }
    }, undefined);

    await device.reconnect();

    expect(practice.server.records.list('note')).toHaveLength(199);
    expect((await device.query(readSyncQueue)).rejected).toMatchObject([
      { errorCode: 'invalid_input', changedFields: { text: 'Note 0' } },
    ]);
  });

  test('a change that is not permitted is rolled back and reported', async () => {
    const visit = practice.addVisit();
    practice.server.checkChange = () => ({ statusCode: 403, errorCode: 'planning_right_required' });
    const device = await createSignedInDevice(practice);

    await device.run(changeVisitTime, { visitId: visit.id, time: '10:00' });

    expect(await device.find('visit', visit.id)).toEqual(visit);
    expect(device.syncState).toMatchObject({ pendingCount: 0, reviewCount: 1 });
  });

  async function refusePatient() {
    practice.server.checkChange = ({ changedFields }) =>
      changedFields.lastName === 'Refusé' ? INVALID : null;
    const device = await createOfflineDevice(practice);
    const patient = await device.run(createPatient, {
      lastName: 'Refusé',
      firstName: 'Paul',
      birthDate: '1950-05-05',
      phone: '',
      address: '1 rue Haute',
      accessInfo: '',
    });
    const visit = await device.run(createAppointment, {
      patientId: patient.id,
      practitionerId: practice.nurse.id,
      date: TEST_TODAY,
      time: '10:00',
      durationMin: 15,
      carePlanItemIds: [],
      freeTextCareItems: ['Dressing'],
      note: '',
    });
    await device.run(startVisit, { visitId: visit.id });
    await device.run(completeVisit, { visitId: visit.id });
    await device.reconnect();
    const { rejected } = await device.query(readSyncQueue);
    return { device, visit, rejected, changeId: rejected[0]!.id };
  }

  test('a refused create is rejected with the changes that depend on it', async () => {
    const { rejected } = await refusePatient();

    expect(rejected).toMatchObject([
      {
        patientName: 'Paul Refusé',
        dependants: [{ type: 'create' }, { type: 'start' }, { type: 'complete' }],
      },
    ]);
  });

  test('a corrected create is resent with its dependants', async () => {
    const { device, visit, changeId } = await refusePatient();

    await device.run(resendChange, { changeId, correctedFields: { lastName: 'Roux' } });

    expect(practice.server.records.get('visit', visit.id).status).toBe('done');
    expect(device.syncState).toMatchObject({ pendingCount: 0, reviewCount: 0 });
  });

  test('discarding a refused create discards its dependants', async () => {
    const { device, changeId } = await refusePatient();

    await device.run(discardChange, { changeId });

    expect(device.syncState.reviewCount).toBe(0);
  });
});

describe('a missing reference', () => {
  const MISSING = { statusCode: 424, errorCode: 'missing_reference' } as const;

  test('is retried after the other changes', async () => {
    const { records } = practice.server;
    practice.server.checkChange = ({ changedFields }) =>
      changedFields.text === 'First' && records.list('note').length === 0 ? MISSING : null;
    const device = await createOfflineDevice(practice);
    await device.run(addNote, buildNoteInput('First'));
    await device.run(addNote, buildNoteInput('Second'));

    await device.reconnect();

    expect(records.list('note').map(note => note.text)).toEqual(['Second', 'First']);
  });

  test('does not hide what the same push did to its record', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createSignedInDevice(practice);
    practice.server.checkChange = () => {
      practice.server.records.update('visit', visitId, { time: '18:00' });
      return MISSING;
    };

    await device.run(startVisit, { visitId });
    await device.sync();

    expect(await device.find('visit', visitId)).toMatchObject({ time: '18:00' });
  });

  test.each([
    [6, 'pending'],
    [7, 'rejected'],
  ] as const)('after %i days is %s', async (dayCount, state) => {
    practice.server.checkChange = () => MISSING;
    const device = await createSignedInDevice(practice);
    await device.run(addNote, buildNoteInput());
    practice.clock.setTime(new Date(practice.clock.now() + dayCount * DAY_MS).toISOString());

    await device.sync();

    expect(await device.listChanges(state)).toHaveLength(1);
  });
});
