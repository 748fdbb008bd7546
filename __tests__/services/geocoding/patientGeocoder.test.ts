import { flushPromises } from '../../../dev/testing/manualClock';
import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { getLocationStatus } from '../../../src/domain/patientLocation';
import type { ActionContext } from '../../../src/services/actions/action';
import { updateRecord } from '../../../src/services/actions/edits';
import {
  resetPatientPin,
  setPatientPin,
} from '../../../src/services/actions/patientLocationActions';

const ADDRESS = '2 rue Neuve, 44400 Rezé';
const POSITION = { lat: 47.19, lng: -1.57 };
const MANUAL_POSITION = { lat: 47.3, lng: -1.6 };

let practice: TestPractice;
let device: TestDevice;
let patientId: string;

beforeEach(async () => {
  practice = new TestPractice();
  practice.server.positions.set(ADDRESS, POSITION);
  patientId = practice.patient.id;
  device = await createSignedInDevice(practice);
});

function editAddress(context: ActionContext, address: string) {
  return updateRecord(context, 'patient', patientId, { address });
}

const getStatus = async () => getLocationStatus((await device.find('patient', patientId))!);
const countRequests = () => device.network.listRequests('POST /geocode').length;

test('an edited address is geocoded after it syncs', async () => {
  await device.run(editAddress, ADDRESS);

  expect(await device.find('patient', patientId)).toMatchObject(POSITION);
});

test('an address edited offline is geocoded on reconnection', async () => {
  device.network.goOffline();
  await device.run(editAddress, ADDRESS);
  expect(countRequests()).toBe(0);

  await device.reconnect();

  expect(await getStatus()).toBe('geocoded');
});

test.each([ADDRESS, 'Nowhere'])('"%s" is geocoded once, even after a restart', async address => {
  await device.run(editAddress, address);

  await device.restart();
  await device.sync();

  expect(countRequests()).toBe(1);
});

test('an unknown address is not located', async () => {
  await device.run(editAddress, 'Nowhere');

  expect(await getStatus()).toBe('notLocated');
});

test('a network failure leaves the address pending, and is retried', async () => {
  device.network.interceptOnce('POST /geocode', () => 'disconnect');

  await device.run(editAddress, ADDRESS);
  expect(await getStatus()).toBe('pending');
  await practice.clock.advance(60_000);
  await flushPromises();

  expect(await getStatus()).toBe('geocoded');
});

test('an import larger than one batch is geocoded in full', async () => {
  for (let index = 0; index < 30; index++) {
    practice.addPatient({ address: ADDRESS, locationSource: null, locatedAddress: null });
  }

  await device.sync();

  const patients = await device.list('patient');
  expect(patients.filter(patient => patient.locationSource === 'geocoded')).toHaveLength(30);
});

test('an edit under a manual pin is not geocoded', async () => {
  await device.run(setPatientPin, { patientId, position: MANUAL_POSITION });

  await device.run(editAddress, ADDRESS);

  expect(countRequests()).toBe(0);
  expect(await device.find('patient', patientId)).toMatchObject(MANUAL_POSITION);
});

test('removing a manual pin geocodes the address', async () => {
  await device.run(setPatientPin, { patientId, position: MANUAL_POSITION });
  await device.run(editAddress, ADDRESS);

  await device.run(resetPatientPin, { patientId });

  expect(await device.find('patient', patientId)).toMatchObject(POSITION);
});
