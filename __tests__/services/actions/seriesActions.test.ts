import {
  addSeries,
  buildSeriesInput,
  getDate,
  getVisitId,
  listDayTimes,
  listDayVisits,
  SERIES_ID,
} from '../../../dev/testing/series';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { SeriesInput } from '../../../src/domain/careSchemas';
import { getOccurrenceId } from '../../../src/domain/recurrence';
import { keepRoundOrder } from '../../../src/services/actions/keptOrderActions';
import {
  createSeries,
  moveFollowingVisits,
  restoreSeries,
  setSeriesEndDate,
  updateSeries,
} from '../../../src/services/actions/seriesActions';
import {
  changeVisitTime,
  reassignVisit,
  reorderVisit,
} from '../../../src/services/actions/visitScheduleActions';
import {
  cancelVisit,
  completeVisit,
  startVisit,
} from '../../../src/services/actions/visitStatusActions';

let practice: TestPractice;
let device: TestDevice;

beforeEach(() => {
  practice = new TestPractice();
});

async function listPendingEdits() {
  return (await device.listChanges('pending')).map(({ op, entity }) => `${op} ${entity}`);
}

test.each([
  ['a new series', createSeries],
  ['an edited series', updateSeries],
])('%s cannot start with a locum whose access has ended by then', async (_name, action) => {
  const { id: seriesId, patientId } = addSeries(practice);
  const practitionerId = practice.addMember({ accessEndDate: getDate(1) }).id;
  device = await createOfflineDevice(practice, practice.coordinator);
  const input = buildSeriesInput(practice, { practitionerId, startDate: getDate(2) });

  await expect(device.run(action, { ...input, patientId, seriesId })).rejects.toMatchObject({
    code: 'practitioner_access_ends',
  });
});

test('following visits cannot go to a locum whose access has ended by then', async () => {
  addSeries(practice);
  const practitionerId = practice.addMember({ accessEndDate: getDate(1) }).id;
  device = await createOfflineDevice(practice);

  const moving = device.run(moveFollowingVisits, { visitId: getVisitId(2), practitionerId });

  await expect(moving).rejects.toMatchObject({ code: 'practitioner_access_ends' });
});

describe('a new series', () => {
  beforeEach(async () => {
    device = await createOfflineDevice(practice);
  });

  const createPatientSeries = (fields: Partial<SeriesInput> = {}) =>
    device.run(createSeries, {
      ...buildSeriesInput(practice, fields),
      patientId: practice.patient.id,
    });

  test('shows its first week offline, for one pending change', async () => {
    await createPatientSeries();

    expect(await device.list('visit')).toHaveLength(14);
    expect(await listPendingEdits()).toEqual(['create visitSeries']);
  });

  test('keeps its visits across a restart', async () => {
    await createPatientSeries();

    await device.restart();

    expect(await device.list('visit')).toHaveLength(14);
  });

  test('sends the creation of a visit before the care that was given at it', async () => {
    const visitId = getOccurrenceId((await createPatientSeries()).id, getDate(0), 0);

    await device.run(startVisit, { visitId });
    await device.run(completeVisit, { visitId });
    await device.reconnect();

    expect(practice.server.records.get('visit', visitId).status).toBe('done');
  });

  test('gives way to the visits that the server generated', async () => {
    const { id: seriesId } = await createPatientSeries();
    const visit = practice.addVisit({ id: getOccurrenceId(seriesId, getDate(0), 0), seriesId });

    await device.reconnect();

    expect(await device.list('visit')).toEqual([visit]);
  });

  test('is sent again after a server restore', async () => {
    const backupRevision = practice.server.records.revision;
    const series = await createPatientSeries();
    await device.reconnect();

    practice.server.restoreBackup(backupRevision);
    await device.sync();
    await device.signIn();
    await device.sync();

    expect(practice.server.records.get('visitSeries', series.id).times).toEqual(series.times);
  });

  test.each<[Partial<SeriesInput>, string]>([
    [{ times: ['03:30'] }, 'time_out_of_range'],
    [{ times: ['08:00', '08:00'] }, 'duplicate_time'],
    [{ intervalDays: 0 }, 'interval_out_of_range'],
    [{ weekdays: [] }, 'weekday_required'],
    [{ endDate: getDate(-1) }, 'end_before_start'],
    [{ startDate: getDate(-1) }, 'end_date_in_past'],
  ])('with %j is refused', async (fields, code) => {
    await expect(createPatientSeries(fields)).rejects.toMatchObject({ code });
  });

  test('for a colleague needs the planning right', async () => {
    await expect(
      createPatientSeries({ practitionerId: practice.colleague.id }),
    ).rejects.toMatchObject({
      code: 'planning_right_required',
    });
  });
});

describe('an edit of this and the following visits', () => {
  beforeEach(async () => {
    addSeries(practice);
    device = await createOfflineDevice(practice);
  });

  const editSeries = (dayOffset: number, fields: Partial<SeriesInput>) =>
    device.run(updateSeries, {
      ...buildSeriesInput(practice, {
        startDate: getDate(dayOffset),
        endDate: getDate(9),
        ...fields,
      }),
      seriesId: SERIES_ID,
    });

  test('leaves the earlier visits alone', async () => {
    await device.run(moveFollowingVisits, { visitId: getVisitId(3), time: '07:30' });

    expect(await listDayTimes(device, 2)).toEqual(['08:00', '18:00']);
    expect(await listDayTimes(device, 9)).toEqual(['07:30', '18:00']);
  });

  test('keeps a visit that was added from a later day', async () => {
    await editSeries(5, { times: ['08:00', '12:00', '18:00'] });

    await device.run(moveFollowingVisits, { visitId: getVisitId(2), time: '07:30' });

    expect(await listDayTimes(device, 4)).toEqual(['07:30', '18:00']);
    expect(await listDayTimes(device, 5)).toEqual(['07:30', '12:00', '18:00']);
  });

  test('does not bring back a visit that was removed from a later day', async () => {
    await editSeries(5, { times: ['18:00'] });

    await device.run(moveFollowingVisits, { visitId: getVisitId(2), time: '07:30' });

    expect(await listDayTimes(device, 5)).toEqual(['18:00']);
  });

  test('is undone with the later rule that it changed', async () => {
    await editSeries(5, { times: ['09:00'] });
    const snapshot = await device.run(moveFollowingVisits, {
      visitId: getVisitId(2),
      time: '07:30',
    });

    await device.run(restoreSeries, snapshot);

    expect(await listDayTimes(device, 2)).toEqual(['08:00', '18:00']);
    expect(await listDayTimes(device, 5)).toEqual(['09:00']);
  });

  test('is undone without taking back an earlier hand-over to the same colleague', async () => {
    const coordinatorDevice = await createOfflineDevice(practice, practice.coordinator);
    const practitionerId = practice.colleague.id;
    await coordinatorDevice.run(reassignVisit, { visitId: getVisitId(4), practitionerId });
    const snapshot = await coordinatorDevice.run(moveFollowingVisits, {
      visitId: getVisitId(2),
      practitionerId,
    });

    await coordinatorDevice.run(restoreSeries, snapshot);

    expect(await listDayVisits(coordinatorDevice, 4)).toMatchObject([
      { practitionerId },
      { practitionerId: practice.nurse.id },
    ]);
  });

  test('is undone for a visit that had been moved by hand', async () => {
    await device.run(changeVisitTime, { visitId: getVisitId(2), time: '10:00' });
    const snapshot = await device.run(moveFollowingVisits, {
      visitId: getVisitId(2),
      time: '07:30',
    });

    await device.run(restoreSeries, snapshot);

    expect(await listDayTimes(device, 2)).toEqual(['10:00', '18:00']);
  });

  test('to the time of another visit of the series is refused', async () => {
    await expect(
      device.run(moveFollowingVisits, { visitId: getVisitId(2), time: '18:00' }),
    ).rejects.toMatchObject({ code: 'duplicate_time' });
  });

  test('that removes the done morning time keeps the evening visit', async () => {
    await device.run(startVisit, { visitId: getVisitId(0) });
    await device.run(completeVisit, { visitId: getVisitId(0) });

    await editSeries(0, { times: ['18:00'] });

    expect((await listDayVisits(device, 0)).map(visit => visit.status)).toEqual([
      'done',
      'planned',
    ]);
    expect(await listDayTimes(device, 1)).toEqual(['18:00']);
  });

  test('does not overwrite a moved, reassigned or cancelled visit', async () => {
    await device.run(changeVisitTime, { visitId: getVisitId(1), time: '10:00' });
    await device.run(reassignVisit, {
      visitId: getVisitId(2),
      practitionerId: practice.colleague.id,
    });
    await device.run(cancelVisit, { visitId: getVisitId(3), reason: 'Absent' });

    await editSeries(0, { times: ['07:30'] });

    expect(await listDayVisits(device, 1)).toMatchObject([{ time: '10:00' }]);
    expect(await listDayVisits(device, 2)).toMatchObject([
      { practitionerId: practice.colleague.id },
    ]);
    expect(await listDayVisits(device, 3)).toMatchObject([{ time: '08:00', status: 'cancelled' }]);
  });

  test('moves the chosen visit even if it had been moved before', async () => {
    await device.run(changeVisitTime, { visitId: getVisitId(1), time: '10:00' });

    await device.run(moveFollowingVisits, { visitId: getVisitId(1), time: '07:30' });

    expect(await listDayTimes(device, 1)).toEqual(['07:30', '18:00']);
  });

  test('brings back a time that an earlier edit removed, once', async () => {
    await editSeries(1, { times: ['18:00'] });

    await editSeries(1, { times: ['09:00', '18:00'] });

    expect(await listDayTimes(device, 5)).toEqual(['09:00', '18:00']);
  });

  test('that only changes the last day leaves the rule out', async () => {
    await editSeries(2, { endDate: getDate(11) });

    const [change] = await device.listChanges('pending');
    expect(change?.changedFields).toEqual({ endDate: getDate(11) });
    expect(await device.list('visit')).toHaveLength(24);
  });

  test('that loses on the server shows the visits of the winner', async () => {
    await device.run(setSeriesEndDate, { seriesId: SERIES_ID, endDate: getDate(1) });
    const offlineCount = (await device.list('visit')).length;

    // The in-memory server plans nothing, as the real one does for an edit that loses.
    await device.reconnect();

    expect([offlineCount, (await device.list('visit')).length]).toEqual([4, 20]);
  });

  test('of the order is kept for the following days', async () => {
    await device.run(reorderVisit, { visitId: getVisitId(0, 1), previousVisitId: null });

    await device.run(keepRoundOrder, { date: getDate(0) });

    const [morning, evening] = await listDayVisits(device, 3);
    expect(evening!.order).toBeLessThan(morning!.order);
  });
});
