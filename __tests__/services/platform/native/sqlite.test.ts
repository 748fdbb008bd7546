import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import { sqlite } from '../../../../src/services/platform/native/sqlite';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const nativeConnection = { executeAsync: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .mocked(open)
    .mockReturnValue(nativeConnection as Partial<NitroSQLiteConnection> as NitroSQLiteConnection);
});

test('binds the parameters and returns the rows with the affected row count', async () => {
  const connection = await sqlite.open('tournelle.db');
  nativeConnection.executeAsync.mockResolvedValue({
    rows: { _array: [{ id: 'a' }] },
    rowsAffected: 1,
  });

  const result = await connection.execute('DELETE FROM note WHERE id = ? RETURNING id', ['a']);

  expect(nativeConnection.executeAsync).toHaveBeenLastCalledWith(expect.any(String), ['a']);
  expect(result).toEqual({ rows: [{ id: 'a' }], affectedRowCount: 1 });
});

test('closes the native connection', async () => {
  const connection = await sqlite.open('tournelle.db');

  await connection.close();

  expect(nativeConnection.close).toHaveBeenCalledTimes(1);
});
