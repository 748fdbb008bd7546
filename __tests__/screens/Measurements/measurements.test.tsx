import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Measurement, Visit } from '../../../src/domain/entities';

let practice: TestPractice;
let visit: Visit;
let device: TestDevice;

beforeEach(() => {
  practice = new TestPractice();
  visit = practice.addVisit();
});

function addMeasurement(fields: Partial<Measurement> = {}) {
  practice.server.records.save('measurement', {
    id: randomUUID(),
    rev: '1',
    updatedAt: '2027-01-11T18:20:00.000Z',
    updatedBy: null,
    patientId: practice.patient.id,
    visitId: null,
    authorId: practice.colleague.id,
    type: 'bloodGlucose',
    value: 1.1,
    secondaryValue: null,
    unit: 'g/L',
    measuredAt: '2027-01-11T18:20:00.000Z',
    exportState: 'pending',
    ...fields,
  });
}

async function openVisit() {
  device = await createOfflineDevice(practice);
  await renderApp(device);
  await press(/Odette Marchand/);
}

async function enterValue(typeLabel: string, keys: string) {
  await openVisit();
  await press(typeLabel);
  for (const key of keys) {
    await press(key === ',' ? 'Decimal separator' : key);
  }
}

test('1,25 is saved offline in g/L and listed on the visit', async () => {
  await enterValue('Blood glucose', '1,25');

  await press('Save');

  expect(await screen.findByText('1.25 g/L')).toBeOnTheScreen();
  expect(await device.list('measurement')).toMatchObject([
    { visitId: visit.id, authorId: practice.nurse.id, value: 1.25, unit: 'g/L' },
  ]);
});

test('a dose of 1,25 units keeps its last digit', async () => {
  await enterValue('Insulin given', '1,25');

  await press('Save');

  expect(await device.list('measurement')).toMatchObject([{ value: 1.25, unit: 'IU' }]);
});

test('the previous dose is shown and not prefilled', async () => {
  addMeasurement({ type: 'insulinDose', value: 12, unit: 'IU' });

  await enterValue('Insulin given', '');

  expect(await screen.findByText('Previous: 12 units')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Insulin given, empty units' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a second dose at the same visit shows the first', async () => {
  addMeasurement({ type: 'insulinDose', value: 12, unit: 'IU', visitId: visit.id });

  await enterValue('Insulin given', '');

  expect(await screen.findByText('Already recorded at this visit: 12 units.')).toBeOnTheScreen();
});

test('an implausible value is saved only once confirmed', async () => {
  await enterValue('Insulin given', '120');

  await press('Save');
  expect(screen.getByText('Is 120 units correct?')).toBeOnTheScreen();
  expect(await device.list('measurement')).toEqual([]);
  await press('Yes, save it');

  expect(await device.list('measurement')).toMatchObject([{ value: 120 }]);
});

test('a glucose in mg/dL is refused with its conversion', async () => {
  await enterValue('Blood glucose', '125');

  await press('Save');

  expect(screen.getByText(/For 125 mg\/dL, enter 1.25/)).toBeOnTheScreen();
  expect(await device.list('measurement')).toEqual([]);
});

test('the keypad moves to the diastolic pressure after three digits', async () => {
  await enterValue('Blood pressure', '13080');

  await press('Save');

  expect(await screen.findByText('130/80 mmHg')).toBeOnTheScreen();
});

test('leaving with a typed value asks first', async () => {
  await enterValue('Pulse', '72');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the author deletes her measurement before export', async () => {
  addMeasurement({ visitId: visit.id, authorId: practice.nurse.id });
  await openVisit();

  await press('Delete Blood glucose, 1.10 g/L');
  await press('Delete');

  expect(await device.list('measurement')).toEqual([]);
});

test('an exported measurement cannot be deleted', async () => {
  addMeasurement({ visitId: visit.id, authorId: practice.nurse.id, exportState: 'exported' });

  await openVisit();

  expect(await screen.findByRole('button', { name: /can no longer be deleted/ })).toBeDisabled();
});

test("a colleague's measurement has no delete button", async () => {
  addMeasurement({ visitId: visit.id });

  await openVisit();

  expect(await screen.findByText('1.10 g/L')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /1.10 g\/L/ })).toBeNull();
});

test('the history describes its chart and lists the values', async () => {
  addMeasurement();
  addMeasurement({ value: 2.05, measuredAt: '2027-01-10T18:20:00.000Z' });
  await openVisit();

  await press('History');

  const chartLabel = 'Blood glucose: chart of 2 values, from 1.10 to 2.05 g/L';
  expect(await screen.findByLabelText(chartLabel)).toBeOnTheScreen();
  expect(await screen.findByText('Yesterday 19:20 · Karim')).toBeOnTheScreen();
});

test("Patient Detail charts the patient's values", async () => {
  addMeasurement();
  await renderApp(await createOfflineDevice(practice));
  await press('Patients', 'tab');

  await press(/Marchand/);

  expect(await screen.findByRole('img', { name: /^Blood glucose: chart/ })).toBeOnTheScreen();
});
