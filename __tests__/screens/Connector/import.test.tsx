import { screen } from '@testing-library/react-native';
import { openSettings } from '../../../dev/testing/accountForms';
import { buildConnectorState, buildImportReport } from '../../../dev/testing/connector';
import { press } from '../../../dev/testing/renderApp';
import type { TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { AppError } from '../../../src/domain/errors';
import type { ImportProblem, ImportReport } from '../../../src/services/api/connectorApi';
import type { FilePicker } from '../../../src/services/platform/filePicker';

const ROUTE = 'POST /connector/imports';
const FILE = { name: 'planning.xlsx', content: new Uint8Array([1, 2, 3]) };
const PROBLEM: ImportProblem = {
  code: 'invalid_value',
  sheet: 'Planning',
  rowNumber: 12,
  resource: null,
  field: 'time',
  value: '8,5',
};

let practice: TestPractice;
let reportFields: Partial<ImportReport>;

beforeEach(() => {
  practice = new TestPractice();
  reportFields = { patients: { created: 2, updated: 1, unchanged: 4 } };
  practice.server.addJsonRoute('GET /connector', () => buildConnectorState());
  practice.server.addJsonRoute(ROUTE, ({ query }) =>
    buildImportReport({ ...reportFields, isDryRun: Boolean(query.dryRun) }),
  );
});

async function chooseFile(pickFile: FilePicker['pickFile'] = async () => FILE) {
  const device = await openSettings(practice, practice.coordinator, { filePicker: { pickFile } });
  await press(/^Practice software/);
  await press('Import a file');
  await press('Choose a file');
  return device;
}

function listDryRunFlags(device: TestDevice) {
  return device.network.listRequests(ROUTE).map(({ query }) => query.dryRun);
}

test('a chosen file is only previewed', async () => {
  const device = await chooseFile();

  expect(await screen.findByText('2 new · 1 changed · 4 unchanged')).toBeOnTheScreen();
  expect(listDryRunFlags(device)).toEqual([true]);
});

test('confirming the preview imports the file', async () => {
  const device = await chooseFile();

  await press('Import 3 items');

  expect(await screen.findByText('Import complete.')).toBeOnTheScreen();
  expect(listDryRunFlags(device)).toEqual([true, false]);
});

test('a rejected row is named with its cause', async () => {
  reportFields = { rejectionCount: 1, rejections: [PROBLEM] };

  await chooseFile();

  expect(await screen.findByText('Planning, row 12')).toBeOnTheScreen();
  expect(screen.getByText('Time: “8,5” is not a valid value.')).toBeOnTheScreen();
});

test('a file that changes nothing cannot be imported', async () => {
  reportFields = {};

  await chooseFile();

  expect(await screen.findByText('This file has nothing to add or change.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('a refused file shows the cause and the expected columns', async () => {
  const problem = { ...PROBLEM, code: 'missing_column', field: 'patient' };
  const body = { errorCode: 'invalid_input', message: '', problem };
  practice.server.addRoute(ROUTE, () => ({ status: 422, body }));

  await chooseFile();

  expect(await screen.findByText('The column “Patient reference” is missing.')).toBeOnTheScreen();
  expect(screen.getByText('Spreadsheet columns')).toBeOnTheScreen();
});

test('an interrupted import is retried without choosing the file again', async () => {
  const device = await chooseFile();
  device.network.loseNextResponse(ROUTE);
  await press('Import 3 items');

  await press('Try again');

  expect(await screen.findByText('Import complete.')).toBeOnTheScreen();
});

test('an oversized file is refused without a request', async () => {
  const device = await chooseFile(() => Promise.reject(new AppError('file_too_large', '')));

  expect(await screen.findByText(/larger than 32 MB/)).toBeOnTheScreen();
  expect(listDryRunFlags(device)).toEqual([]);
});
