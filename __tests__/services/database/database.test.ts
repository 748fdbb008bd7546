import { createMemorySqlite } from '../../../dev/platform/memorySqlite';
import { buildVisit } from '../../../dev/testing/factories';
import { flushPromises } from '../../../dev/testing/manualClock';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { addNote } from '../../../src/services/actions/noteActions';
import { Database } from '../../../src/services/database/database';
import { storeServerRecords } from '../../../src/services/database/recordStorage';
import { searchPatients } from '../../../src/services/database/repositories/patients';

describe('migrations', () => {
  const createTable = ['CREATE TABLE items (name TEXT)'];

  test('each runs once', async () => {
    const sqlite = createMemorySqlite();
    const migrations = [createTable, ["INSERT INTO items VALUES ('a')"]];
    await Database.open(sqlite, 'test', [createTable]);

    await Database.open(sqlite, 'test', migrations);
    await Database.open(sqlite, 'test', migrations);

    const { rows } = await (await sqlite.open('test')).execute('SELECT * FROM items', []);
    expect(rows).toEqual([{ name: 'a' }]);
  });

  test('one that fails leaves nothing behind', async () => {
    const sqlite = createMemorySqlite();
    await expect(Database.open(sqlite, 'test', [[...createTable, 'INVALID']])).rejects.toThrow();

    await expect(Database.open(sqlite, 'test', [createTable])).resolves.toBeInstanceOf(Database);
  });
});

test('commits wait for the disk', async () => {
  const sqlite = createMemorySqlite();
  await Database.open(sqlite, 'test', []);

  const { rows } = await (await sqlite.open('test')).execute('PRAGMA synchronous', []);

  expect(rows).toEqual([{ synchronous: 2 }]);
});

describe('saving a note', () => {
  async function setUpDevice() {
    const practice = new TestPractice();
    const device = await createOfflineDevice(practice);
    const input = { patientId: practice.patient.id, text: 'a'.repeat(2000), forNextVisit: false };
    return { device, input };
  }

  test('survives a pull that rolls back meanwhile', async () => {
    const { device, input } = await setUpDevice();
    const pull = device.workspace.database.write(async transaction => {
      await storeServerRecords(transaction, 'visit', [buildVisit()]);
      await flushPromises();
      throw new Error('The page is invalid.');
    });

    await Promise.allSettled([pull, device.run(addNote, input)]);

    expect(await device.list('visit')).toEqual([]);
    expect(await device.list('note')).toHaveLength(1);
  });

  describe('when the storage is full', () => {
    async function setUpFullDevice() {
      const { device, input } = await setUpDevice();
      const connection = await device.platform.sqlite.open(device.workspace.access.name);
      await connection.execute('PRAGMA max_page_count = 1', []);
      return { device, connection, input: { ...input, text: '€'.repeat(2000) } };
    }

    test('rejects with storage_full and saves nothing', async () => {
      const { device, input } = await setUpFullDevice();

      await expect(device.run(addNote, input)).rejects.toMatchObject({ code: 'storage_full' });
      expect(await device.listChanges('pending')).toEqual([]);
    });

    test('works again once space is freed', async () => {
      const { device, connection, input } = await setUpFullDevice();
      await device.run(addNote, input).catch(() => {});
      await connection.execute('PRAGMA max_page_count = 100000', []);

      await device.run(addNote, input);

      expect(await device.list('note')).toHaveLength(1);
    });
  });
});

describe('patient search', () => {
  let searchNames: (text: string) => Promise<string[]>;

  beforeAll(async () => {
    const practice = new TestPractice();
    practice.addPatient({ firstName: 'Hélène', lastName: 'Cœur' });
    practice.addPatient({ firstName: 'Jean-Pierre', lastName: 'D’Arc' });
    practice.addPatient({ firstName: 'Yann', lastName: 'Le Goff' });
    practice.addPatient({ firstName: 'Omar', lastName: 'Benali' });
    practice.addPatient({
      firstName: 'Hélène',
      lastName: 'Archivée',
      archivedAt: '2026-01-01T00:00:00.000Z',
    });
    const device = await createOfflineDevice(practice);
    searchNames = async text =>
      (await device.query(({ reader }) => searchPatients(reader, { text }))).map(
        patient => patient.lastName,
      );
  });

  test.each([
    ['helene', ['Cœur']],
    ['coeur', ['Cœur']],
    ['HÉLÈNE cœur', ['Cœur']],
    ['darc', ['D’Arc']],
    ["d'arc", ['D’Arc']],
    ['pierre jean', ['D’Arc']],
    ['legoff', ['Le Goff']],
    ['mar', ['Marchand', 'Benali']],
    ["z' OR 1=1 --", []],
    ['', ['Benali', 'Cœur', 'D’Arc', 'Le Goff', 'Marchand']],
  ])('"%s" finds %j', async (text, expectedNames) => {
    expect(await searchNames(text)).toEqual(expectedNames);
  });
});
