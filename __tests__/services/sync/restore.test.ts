import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { DAY_MS } from '../../../src/domain/civilDates';
import { addNote } from '../../../src/services/actions/noteActions';
import { resendChange } from '../../../src/services/actions/syncReviewActions';
import { changeVisitTime } from '../../../src/services/actions/visitScheduleActions';
import { completeVisit, startVisit } from '../../../src/services/actions/visitStatusActions';
import { readSyncQueue } from '../../../src/store/queries/syncQueries';

let practice: TestPractice;
let device: TestDevice;
let visitId: string;
let backupRevision: string;

beforeEach(async () => {
  practice = new TestPractice();
  visitId = practice.addVisit().id;
  backupRevision = practice.server.records.revision;
  device = await createSignedInDevice(practice);
});

async function restoreAndSignIn() {
  practice.server.restoreBackup(backupRevision);
  await device.sync();
  await device.signIn();
  await device.sync();
}

function addWoundNote() {
  return device.run(addNote, {
    patientId: practice.patient.id,
    text: 'Wound is clean.',
    forNextVisit: false,
  });
}

test('the device puts back a completion and a note that the server lost', async () => {
  await device.run(startVisit, { visitId });
  await device.run(completeVisit, { visitId });
  await addWoundNote();

  await restoreAndSignIn();

  expect(practice.server.records.get('visit', visitId).status).toBe('done');
  expect(practice.server.records.list('note')).toHaveLength(1);
  expect(device.syncState).toMatchObject({ isCaughtUp: true, pendingCount: 0, reviewCount: 0 });
});

test('a sign-out in between loses nothing', async () => {
  await addWoundNote();
  await device.session.signOut();
  practice.server.restoreBackup(backupRevision);

  await device.signIn();
  await device.sync();

  expect(practice.server.records.list('note')).toHaveLength(1);
});

test('another lost edit is listed for review instead of being resent', async () => {
  await device.run(changeVisitTime, { visitId, time: '10:00' });

  await restoreAndSignIn();

  expect((await device.find('visit', visitId))?.time).toBe('08:15');
  expect((await device.query(readSyncQueue)).review).toMatchObject([{ type: 'reschedule' }]);
});

test('an edit under review can be applied again', async () => {
  await device.run(changeVisitTime, { visitId, time: '10:00' });
  await restoreAndSignIn();
  const [change] = await device.listChanges('review');

  await device.run(resendChange, { changeId: change!.id });

  expect(practice.server.records.get('visit', visitId).time).toBe('10:00');
});

test('an edit that the backup holds is not listed', async () => {
  await device.run(changeVisitTime, { visitId, time: '10:00' });
  backupRevision = practice.server.records.revision;
  await addWoundNote();

  await restoreAndSignIn();

  expect(device.syncState.reviewCount).toBe(0);
});

test('a record that is neither returned nor queued is dropped', async () => {
  practice.addNote();
  await device.sync();

  await restoreAndSignIn();

  expect(await device.list('note')).toEqual([]);
});

test('sent changes are forgotten after 7 days', async () => {
  await addWoundNote();
  practice.clock.setTime(new Date(practice.clock.now() + 8 * DAY_MS).toISOString());

  await device.sync();

  expect(await device.listChanges('sent')).toEqual([]);
});

test('a checkpoint that is unknown because the account moved to another practice sends nothing', async () => {
  await addWoundNote();
  practice.server.records.truncate(backupRevision);
  practice.nurse.account.practitionerId = practice.addMember().id;
  device.network.requests.length = 0;

  await device.sync();

  expect(device.network.listRequests('POST /sync/changes')).toEqual([]);
  expect(device.session.state.member?.practitioner.id).toBe(practice.nurse.account.practitionerId);
});
