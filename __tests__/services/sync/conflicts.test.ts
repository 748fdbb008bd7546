import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { deleteNote } from '../../../src/services/actions/noteActions';
import { dismissConflict } from '../../../src/services/actions/syncReviewActions';
import { changeVisitTime, reorderVisit } from '../../../src/services/actions/visitScheduleActions';
import { readSyncQueue } from '../../../src/store/queries/syncQueries';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

describe('concurrent edits', () => {
  test('a reorder and a change of time both survive', async () => {
    const [first, second] = [
      practice.addVisit({ time: '08:00' }),
      practice.addVisit({ time: '09:00' }),
    ];
    const device = await createOfflineDevice(practice);
    const coordinatorDevice = await createSignedInDevice(practice, practice.coordinator);
    await coordinatorDevice.run(changeVisitTime, { visitId: second.id, time: '09:30' });
    await practice.clock.advance(1000);
    await device.run(reorderVisit, { visitId: second.id, previousVisitId: null });

    await device.reconnect();

    const visit = await device.find('visit', second.id);
    expect(visit?.time).toBe('09:30');
    expect(visit?.order).toBeLessThan(first.order);
  });

  async function loseConflict() {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);
    const coordinatorDevice = await createSignedInDevice(practice, practice.coordinator);
    await device.run(changeVisitTime, { visitId, time: '10:30' });
    await practice.clock.advance(1000);
    await coordinatorDevice.run(changeVisitTime, { visitId, time: '09:15' });
    await device.reconnect();
    return { device, visitId };
  }

  test('a change that loses gives way to the winning record', async () => {
    const { device, visitId } = await loseConflict();

    expect((await device.find('visit', visitId))?.time).toBe('09:15');
    expect(await device.listChanges('conflict')).toHaveLength(1);
  });

  test('Sync Status names the patient and the winner of a conflict', async () => {
    const { device } = await loseConflict();

    expect((await device.query(readSyncQueue)).conflicts).toMatchObject([
      { patientName: 'Odette Marchand', winningAuthorName: 'Camille Robert' },
    ]);
  });

  test('a dismissed conflict leaves Sync Status', async () => {
    const { device } = await loseConflict();
    const [conflict] = await device.list('conflict');

    await device.run(dismissConflict, { conflictId: conflict!.id });

    expect((await device.query(readSyncQueue)).conflicts).toEqual([]);
  });

  test('a note that was exported before its deletion arrived reappears', async () => {
    const note = practice.addNote({ authorId: practice.nurse.id });
    const device = await createOfflineDevice(practice);
    await device.run(deleteNote, { noteId: note.id });
    practice.server.records.update('note', note.id, { exportState: 'exported' });

    await device.reconnect();

    expect((await device.find('note', note.id))?.exportState).toBe('exported');
  });
});
