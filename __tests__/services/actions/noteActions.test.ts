import { TEST_TODAY } from '../../../dev/testing/factories';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { deleteNote, markNotesRead } from '../../../src/services/actions/noteActions';
import { readRound } from '../../../src/store/queries/roundQueries';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

test('a deleted note disappears before the server knows', async () => {
  const { id: noteId } = practice.addNote({ authorId: practice.nurse.id });
  const device = await createOfflineDevice(practice);

  await device.run(deleteNote, { noteId });

  expect(await device.list('note')).toEqual([]);
});

test("a colleague's note cannot be deleted", async () => {
  const { id: noteId } = practice.addNote();
  const device = await createOfflineDevice(practice);

  await expect(device.run(deleteNote, { noteId })).rejects.toMatchObject({ code: 'not_author' });
});

test('an exported note cannot be deleted', async () => {
  const { id: noteId } = practice.addNote({ authorId: practice.nurse.id, exportState: 'exported' });
  const device = await createOfflineDevice(practice);

  await expect(device.run(deleteNote, { noteId })).rejects.toMatchObject({
    code: 'already_exported',
  });
});

test("only colleagues' recent notes without a read mark are unread", async () => {
  const readNote = practice.addNote();
  practice.addNote();
  practice.addNote({ authorId: practice.nurse.id });
  practice.addNote({ createdAt: '2026-12-01T08:00:00.000Z' });
  const device = await createOfflineDevice(practice);

  await device.run(markNotesRead, { noteIds: [readNote.id] });

  const round = await device.query(readRound, { date: TEST_TODAY, today: TEST_TODAY });
  expect(round.unreadNoteCount).toBe(1);
});

test('read marks are not queued', async () => {
  const note = practice.addNote();
  const device = await createOfflineDevice(practice);

  await device.run(markNotesRead, { noteIds: [note.id] });

  expect(await device.listChanges('pending')).toEqual([]);
});
