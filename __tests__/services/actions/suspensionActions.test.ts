import {
  addSeries,
  getDate,
  getVisitId,
  listDayTimes,
  listDayVisits,
} from '../../../dev/testing/series';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { moveFollowingVisits } from '../../../src/services/actions/seriesActions';
import {
  archivePatient,
  pauseCare,
  restorePatient,
  resumeCare,
} from '../../../src/services/actions/suspensionActions';
import { changeVisitTime } from '../../../src/services/actions/visitScheduleActions';
import { startVisit } from '../../../src/services/actions/visitStatusActions';

let practice: TestPractice;
let device: TestDevice;
let patientId: string;

beforeEach(async () => {
  practice = new TestPractice();
  patientId = practice.patient.id;
  addSeries(practice);
  practice.addVisit({ date: getDate(2), time: '12:00' });
  device = await createOfflineDevice(practice);
});

const pauseForAWeek = () =>
  device.run(pauseCare, { patientId, startDate: getDate(1), endDate: getDate(7) });

test('a pause removes the visits of its days, for one pending change', async () => {
  await pauseForAWeek();

  const dates = new Set((await device.list('visit')).map(visit => visit.date));
  expect([...dates].sort()).toEqual([0, 8, 9].map(getDate));
  expect(await device.listChanges('pending')).toHaveLength(1);
});

test('resuming restores moved and one-off visits', async () => {
  await device.run(changeVisitTime, { visitId: getVisitId(2), time: '10:00' });
  await pauseForAWeek();

  await device.run(resumeCare, { patientId });

  expect(await listDayTimes(device, 2)).toEqual(['10:00', '12:00', '18:00']);
});

test('resuming applies an edit that was made during the pause', async () => {
  await pauseForAWeek();
  await device.run(moveFollowingVisits, { visitId: getVisitId(0), time: '07:30' });

  await device.run(resumeCare, { patientId });

  expect(await listDayTimes(device, 3)).toEqual(['07:30', '18:00']);
});

test('resuming offline brings back the visits that the server had removed', async () => {
  const { records } = practice.server;
  records.save('patient', {
    ...practice.patient,
    pauseStartDate: getDate(3),
    pauseEndDate: getDate(3),
  });
  records.delete('visit', getVisitId(3));
  await device.reconnect();
  device.network.goOffline();

  await device.run(resumeCare, { patientId });

  expect((await listDayVisits(device, 3)).map(visit => visit.id)).toEqual([
    getVisitId(3),
    getVisitId(3, 1),
  ]);
});

test('archiving leaves only the visit that is under way', async () => {
  await device.run(startVisit, { visitId: getVisitId(0) });

  await device.run(archivePatient, { patientId });

  expect(await device.list('visit')).toMatchObject([{ status: 'inProgress' }]);
});

test('archiving removes a visit that was moved into a pause', async () => {
  await pauseForAWeek();
  await device.run(changeVisitTime, { visitId: getVisitId(0), date: getDate(3), time: '10:00' });

  await device.run(archivePatient, { patientId });

  expect(await device.list('visit')).toEqual([]);
});

test('restoring a patient brings her visits back', async () => {
  await device.run(archivePatient, { patientId });

  await device.run(restorePatient, { patientId });

  expect(await device.list('visit')).toHaveLength(21);
});
