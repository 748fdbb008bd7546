import { TEST_TODAY } from '../../../dev/testing/factories';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { createAppointment } from '../../../src/services/actions/appointmentActions';
import {
  changeVisitTime,
  moveVisits,
  placeVisits,
  reassignVisit,
  reorderVisit,
} from '../../../src/services/actions/visitScheduleActions';
import { listRoundVisits } from '../../../src/services/database/repositories/visits';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

function addVisitsAt(...times: string[]) {
  return times.map(time => practice.addVisit({ time }).id);
}

async function listRoundTimes(device: TestDevice, practitionerId = practice.nurse.id) {
  const visits = await device.query(({ reader }) =>
    listRoundVisits(reader, practitionerId, TEST_TODAY),
  );
  return visits.map(visit => visit.time);
}

describe('changing the time', () => {
  test('inserts the visit by time', async () => {
    const [visitId] = addVisitsAt('07:00', '08:00', '09:00');
    const device = await createOfflineDevice(practice);

    await device.run(changeVisitTime, { visitId: visitId!, time: '08:30' });

    expect(await listRoundTimes(device)).toEqual(['08:00', '08:30', '09:00']);
  });

  test('to 03:30 is refused', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await expect(device.run(changeVisitTime, { visitId, time: '03:30' })).rejects.toMatchObject({
      code: 'time_out_of_range',
    });
  });

  test('to the same time queues nothing', async () => {
    const { id: visitId, time } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await device.run(changeVisitTime, { visitId, time });

    expect(await device.listChanges('pending')).toEqual([]);
  });

  test('returns a missed visit to planned', async () => {
    const { id: visitId } = practice.addVisit({ date: '2027-01-11', status: 'missed' });
    const device = await createOfflineDevice(practice);

    await device.run(changeVisitTime, { visitId, date: TEST_TODAY, time: '10:00' });

    expect((await device.find('visit', visitId))?.status).toBe('planned');
  });
});

describe('reassigning', () => {
  test("a colleague's visit needs the planning right", async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice, practice.colleague);

    await expect(
      device.run(reassignVisit, { visitId, practitionerId: practice.colleague.id }),
    ).rejects.toMatchObject({ code: 'planning_right_required' });
  });

  test('leaves the date and time out of the change', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await device.run(reassignVisit, { visitId, practitionerId: practice.colleague.id });

    const [change] = await device.listChanges('pending');
    expect(Object.keys(change!.changedFields)).toEqual(['practitionerId', 'order']);
  });

  test('to a locum whose access ends before the visit is refused', async () => {
    const { id: visitId } = practice.addVisit({ date: '2027-01-14' });
    const practitionerId = practice.addMember({ accessEndDate: '2027-01-13' }).id;
    const device = await createOfflineDevice(practice);

    await expect(device.run(reassignVisit, { visitId, practitionerId })).rejects.toMatchObject({
      code: 'practitioner_access_ends',
    });
  });

  test('to an inactive practitioner is refused', async () => {
    const { id: visitId } = practice.addVisit();
    const practitionerId = practice.addMember({ active: false }).id;
    const device = await createOfflineDevice(practice);

    await expect(device.run(reassignVisit, { visitId, practitionerId })).rejects.toMatchObject({
      code: 'practitioner_inactive',
    });
  });

  test("several visits merges them into the colleague's round", async () => {
    const visitIds = addVisitsAt('09:00', '07:00');
    const practitionerId = practice.colleague.id;
    practice.addVisit({ time: '08:00', practitionerId });
    const device = await createOfflineDevice(practice, practice.coordinator);

    await device.run(moveVisits, { visitIds, practitionerId });

    expect(await listRoundTimes(device, practitionerId)).toEqual(['07:00', '08:00', '09:00']);
  });

  test('is undone by restoring the previous placements', async () => {
    const visit = practice.addVisit({ order: 7 });
    const device = await createOfflineDevice(practice, practice.coordinator);
    const placements = await device.run(moveVisits, {
      visitIds: [visit.id],
      practitionerId: practice.colleague.id,
      date: '2027-01-14',
    });

    await device.run(placeVisits, placements);

    expect(await device.find('visit', visit.id)).toEqual(visit);
  });
});

describe('a non-planner who handed over her own visit', () => {
  async function undoHandoverAt(instant: string) {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);
    const placements = await device.run(reassignVisit, {
      visitId,
      practitionerId: practice.colleague.id,
    });
    practice.clock.setTime(instant);
    await device.run(placeVisits, placements);
    return device.find('visit', visitId);
  }

  test('can undo it for 10 minutes', async () => {
    expect((await undoHandoverAt('2027-01-12T07:10:00Z'))?.practitionerId).toBe(practice.nurse.id);
  });

  test('cannot undo it later', async () => {
    await expect(undoHandoverAt('2027-01-12T07:10:01Z')).rejects.toMatchObject({
      code: 'planning_right_required',
    });
  });
});

describe('dragging', () => {
  test('is one change, which keeps the time', async () => {
    const [first, , last] = addVisitsAt('07:00', '08:00', '09:00');
    const device = await createOfflineDevice(practice);

    await device.run(reorderVisit, { visitId: last!, previousVisitId: first! });

    expect(await listRoundTimes(device)).toEqual(['07:00', '09:00', '08:00']);
    expect(await device.listChanges('pending')).toHaveLength(1);
  });

  test('to the top of the evening stays after the morning', async () => {
    const [, firstEvening, last] = addVisitsAt('07:00', '18:00', '19:00');
    const device = await createOfflineDevice(practice);

    await device.run(reorderVisit, {
      visitId: last!,
      previousVisitId: null,
      nextVisitId: firstEvening,
    });

    expect(await listRoundTimes(device)).toEqual(['07:00', '19:00', '18:00']);
  });
});

describe('a new appointment', () => {
  function buildInput(fields = {}) {
    return {
      patientId: practice.patient.id,
      practitionerId: practice.nurse.id,
      date: TEST_TODAY,
      time: '10:00',
      durationMin: 15,
      carePlanItemIds: [],
      freeTextCareItems: ['Dressing'],
      note: '',
      ...fields,
    };
  }

  test('is an unplanned visit, with the care plan labels before the free text', async () => {
    const item = practice.addCarePlanItem();
    const device = await createOfflineDevice(practice);

    const visit = await device.run(createAppointment, buildInput({ carePlanItemIds: [item.id] }));

    expect(visit).toMatchObject({ origin: 'unplanned', careItems: [item.label, 'Dressing'] });
  });

  test('is inserted by time', async () => {
    addVisitsAt('09:00', '11:00');
    const device = await createOfflineDevice(practice);

    await device.run(createAppointment, buildInput());

    expect(await listRoundTimes(device)).toEqual(['09:00', '10:00', '11:00']);
  });

  test('saves its note with it', async () => {
    const device = await createOfflineDevice(practice);

    const visit = await device.run(createAppointment, buildInput({ note: 'Ring twice.' }));

    expect(await device.list('note')).toMatchObject([{ visitId: visit.id, text: 'Ring twice.' }]);
  });

  test('for a colleague needs the planning right', async () => {
    const device = await createOfflineDevice(practice, practice.colleague);

    await expect(device.run(createAppointment, buildInput())).rejects.toMatchObject({
      code: 'planning_right_required',
    });
  });

  test('for a locum whose access ends before that day is refused', async () => {
    const practitionerId = practice.addMember({ accessEndDate: TEST_TODAY }).id;
    const device = await createOfflineDevice(practice, practice.coordinator);

    const saving = device.run(
      createAppointment,
      buildInput({ practitionerId, date: '2027-01-13' }),
    );

    await expect(saving).rejects.toMatchObject({ code: 'practitioner_access_ends' });
  });

  test('with more than 50 care items is refused', async () => {
    const device = await createOfflineDevice(practice);
    const freeTextCareItems = Array(51).fill('Dressing');

    const saving = device.run(createAppointment, buildInput({ freeTextCareItems }));

    await expect(saving).rejects.toMatchObject({ code: 'too_many_care_items' });
  });

  test('is rolled back when a later edit of the same action fails', async () => {
    const device = await createOfflineDevice(practice);

    const saving = device.run(async context => {
      await createAppointment(context, buildInput());
      await createAppointment(context, buildInput({ durationMin: 300 }));
    }, undefined);

    await expect(saving).rejects.toMatchObject({ code: 'duration_out_of_range' });
    expect(await device.list('visit')).toEqual([]);
    expect(await device.listChanges('pending')).toEqual([]);
  });
});
