import { TEST_NOW, TEST_TODAY } from '../../../dev/testing/factories';
import {
  createOfflineDevice,
  createSignedInDevice,
  type TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import {
  cancelVisit,
  completeVisit,
  recordLateEntry,
  reopenVisit,
  startVisit,
  undoVisitStart,
} from '../../../src/services/actions/visitStatusActions';
import { readVisitDetail } from '../../../src/store/queries/visitQueries';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function readDetail(device: TestDevice, visitId: string) {
  return (await device.query(readVisitDetail, { visitId, today: TEST_TODAY }))!;
}

function addStartedVisit(fields = {}) {
  return practice.addVisit({
    status: 'inProgress',
    startedAt: '2027-01-12T06:45:00.000Z',
    ...fields,
  });
}

describe('start', () => {
  test('a visit of a later day is refused', async () => {
    const { id: visitId } = practice.addVisit({ date: '2027-01-13' });
    const device = await createOfflineDevice(practice);

    await expect(device.run(startVisit, { visitId })).rejects.toMatchObject({
      code: 'visit_in_future',
    });
  });

  test('a second tap neither completes the visit nor queues a change', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await Promise.allSettled([
      device.run(startVisit, { visitId }),
      device.run(startVisit, { visitId }),
    ]);

    expect(await device.listChanges('pending')).toMatchObject([
      { changedFields: { status: 'inProgress', startedAt: TEST_NOW } },
    ]);
  });

  test('can be undone', async () => {
    const { id: visitId } = addStartedVisit();
    const device = await createOfflineDevice(practice);

    await device.run(undoVisitStart, { visitId });

    expect(await device.find('visit', visitId)).toMatchObject({
      status: 'planned',
      startedAt: null,
    });
  });

  test("is refused on a colleague's visit", async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice, practice.coordinator);

    await expect(device.run(startVisit, { visitId })).rejects.toMatchObject({
      code: 'not_assigned',
    });
  });
});

describe('completion', () => {
  test('carries the assignment under which care was given', async () => {
    const { id: visitId, practitionerId, date, time } = addStartedVisit();
    const device = await createOfflineDevice(practice);

    await device.run(completeVisit, { visitId });

    expect(await device.listChanges('pending')).toMatchObject([
      { changedFields: { status: 'done', completedAt: TEST_NOW, practitionerId, date, time } },
    ]);
  });

  test('freezes the care that the nurse saw, and what she left out', async () => {
    const item = practice.addCarePlanItem({ instructions: '12 units' });
    const { id: visitId } = addStartedVisit({
      careItems: [item.label, 'Weigh'],
      carePlanItemIds: [item.id],
    });
    const device = await createSignedInDevice(practice);
    const [insulin, weighing] = (await readDetail(device, visitId)).careItems;
    practice.server.records.update('carePlanItem', item.id, { instructions: '20 units' });
    await device.sync();

    await device.run(completeVisit, {
      visitId,
      performedCare: [insulin!, { ...weighing!, isPerformed: false }],
    });

    expect((await readDetail(device, visitId)).careItems).toMatchObject([
      { instructions: '12 units', isPerformed: true },
      { label: 'Weigh', isPerformed: false },
    ]);
  });

  test('made offline at 22:00 and synced at 07:00 is done, not missed', async () => {
    const { id: visitId } = practice.addVisit({ time: '21:45' });
    const device = await createOfflineDevice(practice);
    practice.clock.setTime('2027-01-12T21:00:00Z');
    await device.run(startVisit, { visitId });
    await device.run(completeVisit, { visitId });
    practice.server.records.update('visit', visitId, { status: 'missed' });
    practice.clock.setTime('2027-01-13T06:00:00Z');

    await device.reconnect();

    expect(await device.find('visit', visitId)).toMatchObject({
      status: 'done',
      completedAt: '2027-01-12T21:00:00.000Z',
    });
  });
});

describe('a note for the next visit', () => {
  async function countHighlightsAfter(
    noteFields: (visitId: string) => object,
    act: (device: TestDevice, visitId: string, noteId: string) => Promise<void>,
  ) {
    const { id: visitId } = addStartedVisit();
    const nextVisit = practice.addVisit({ time: '19:00' });
    const note = practice.addNote({ forNextVisit: true, ...noteFields(visitId) });
    const device = await createOfflineDevice(practice);
    await act(device, visitId, note.id);
    return (await readDetail(device, nextVisit.id)).nextVisitNotes.length;
  }

  const getNoFields = () => ({});
  const completeWithNote = (device: TestDevice, visitId: string, noteId: string) =>
    device.run(completeVisit, { visitId, displayedNoteIds: [noteId] });

  test('is cleared by a completed visit that displayed it', async () => {
    expect(await countHighlightsAfter(getNoFields, completeWithNote)).toBe(0);
  });

  test('is not cleared by the visit during which it was written', async () => {
    expect(await countHighlightsAfter(visitId => ({ visitId }), completeWithNote)).toBe(1);
  });

  test('is not cleared by a visit that did not display it', async () => {
    expect(
      await countHighlightsAfter(getNoFields, (device, visitId) =>
        device.run(completeVisit, { visitId }),
      ),
    ).toBe(1);
  });

  test('is not cleared by a cancelled visit', async () => {
    expect(
      await countHighlightsAfter(getNoFields, (device, visitId) =>
        device.run(cancelVisit, { visitId, reason: 'Absent' }),
      ),
    ).toBe(1);
  });

  test('is not cleared by a late entry of care given before it was written', async () => {
    const highlightCount = await countHighlightsAfter(
      () => ({ createdAt: '2027-01-12T06:55:00.000Z' }),
      (device, visitId, noteId) =>
        device.run(recordLateEntry, { visitId, time: '07:50', displayedNoteIds: [noteId] }),
    );

    expect(highlightCount).toBe(1);
  });

  test('is highlighted again when that visit is reopened', async () => {
    const highlightCount = await countHighlightsAfter(
      getNoFields,
      async (device, visitId, noteId) => {
        await completeWithNote(device, visitId, noteId);
        await device.run(reopenVisit, { visitId });
      },
    );

    expect(highlightCount).toBe(1);
  });
});

describe('a late entry', () => {
  test.each(['missed', 'planned'] as const)(
    "completes yesterday's %s visit at the real time",
    async status => {
      const { id: visitId } = practice.addVisit({ date: '2027-01-11', status });
      const device = await createOfflineDevice(practice);

      await device.run(recordLateEntry, { visitId, time: '19:30' });

      expect(await device.find('visit', visitId)).toMatchObject({
        status: 'done',
        isLateEntry: true,
        completedAt: '2027-01-11T18:30:00.000Z',
      });
    },
  );

  test('is refused for a time that has not come', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await expect(device.run(recordLateEntry, { visitId, time: '08:01' })).rejects.toMatchObject({
      code: 'time_in_future',
    });
  });
});

describe('a reopen', () => {
  test('names the completion that it undoes', async () => {
    const { id: visitId } = practice.addVisit({ status: 'done', completedAt: TEST_NOW });
    const device = await createOfflineDevice(practice);

    await device.run(reopenVisit, { visitId });

    expect(await device.listChanges('pending')).toMatchObject([
      { changedFields: { status: 'inProgress', completedAt: null, undoneCompletedAt: TEST_NOW } },
    ]);
  });

  test("is refused after the practice's midnight", async () => {
    const { id: visitId } = practice.addVisit({ status: 'done', completedAt: TEST_NOW });
    const device = await createOfflineDevice(practice);
    practice.clock.setTime('2027-01-12T23:00:00Z');

    await expect(device.run(reopenVisit, { visitId })).rejects.toMatchObject({
      code: 'reopen_expired',
    });
  });
});

describe('a cancellation', () => {
  test('queues its reason note before the status', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await device.run(cancelVisit, { visitId, reason: 'In hospital' });

    expect(await device.listChanges('pending')).toMatchObject([
      { entity: 'note', changedFields: { visitId, text: 'In hospital' } },
      { entity: 'visit', changedFields: { status: 'cancelled' } },
    ]);
  });

  test('is refused without a reason', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);

    await expect(device.run(cancelVisit, { visitId, reason: ' ' })).rejects.toMatchObject({
      code: 'required',
    });
  });
});
