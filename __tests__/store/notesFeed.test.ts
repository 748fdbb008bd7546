import { TEST_TODAY } from '../../dev/testing/factories';
import { createSignedInDevice } from '../../dev/testing/testDevice';
import { TestPractice } from '../../dev/testing/testPractice';
import { readNotesFeed } from '../../src/store/queries/notesFeedQueries';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function readFeed(request = {}) {
  const device = await createSignedInDevice(practice);
  return device.query(readNotesFeed, { today: TEST_TODAY, olderNoteLimit: 1, ...request });
}

test('only the recent notes of others are unread', async () => {
  practice.addNote({ createdAt: '2027-01-11T10:00:00.000Z' });
  practice.addNote({ createdAt: '2027-01-10T10:00:00.000Z', authorId: practice.nurse.id });
  practice.addNote({ createdAt: '2026-11-01T10:00:00.000Z' });

  expect((await readFeed()).items.map(item => item.isUnread)).toEqual([true, false, false]);
});

test('the limit applies to older notes only', async () => {
  ['2027-01-11', '2027-01-10', '2026-11-02', '2026-11-01'].forEach(date =>
    practice.addNote({ text: date, createdAt: `${date}T10:00:00.000Z` }),
  );

  const { items, hasMore } = await readFeed();

  expect(items.map(item => item.note.text)).toEqual(['2027-01-11', '2027-01-10', '2026-11-02']);
  expect(hasMore).toBe(true);
});
