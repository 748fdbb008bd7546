import { act, screen } from '@testing-library/react-native';
import { createMemoryGeolocation, SAMPLE_FIX } from '../../../dev/platform/memoryGeolocation';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Visit } from '../../../src/domain/entities';
import type { Platform } from '../../../src/services/platform/platform';

const NO_MAP = { maps: { View: null } };

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

function addLocatedVisit(firstName: string, lat: number, fields: Partial<Visit> = {}) {
  const patient = practice.addPatient({ firstName, lat, lng: -1.55, locationSource: 'geocoded' });
  return practice.addVisit({ patientId: patient.id, ...fields });
}

async function openMap(overrides: Partial<Platform> = {}) {
  const device = await createSignedInDevice(practice, practice.nurse, overrides);
  device.network.goOffline();
  await renderApp(device);
  await press('Map', 'tab');
  return device;
}

test('pins are numbered in the order of the round, with their status', async () => {
  addLocatedVisit('Henri', 47.21, { time: '09:00', order: 1, status: 'done' });
  addLocatedVisit('Aïcha', 47.22, { time: '08:00', order: 2 });

  await openMap();

  expect(screen.getByLabelText('Visit 1, 09:00, Henri Marchand, Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visit 2, 08:00, Aïcha Marchand, Planned')).toBeOnTheScreen();
});

test('the evening chosen last night is not kept in the morning', async () => {
  for (const date of ['2027-01-12', '2027-01-13']) {
    addLocatedVisit('Henri', 47.21, { date, time: '06:30' });
    addLocatedVisit('Aïcha', 47.22, { date, time: '18:00' });
  }
  practice.clock.setTime('2027-01-12T22:59:00.000Z');
  await openMap();
  await press('Evening · 1', 'tab');

  await act(() => practice.clock.advance(120_000));

  expect(await screen.findByLabelText('Visit 1, 06:30, Henri Marchand, Planned')).toBeOnTheScreen();
});

test('a tap on a pin opens the visit', async () => {
  addLocatedVisit('Henri', 47.21, { careItems: ['Leg dressing'] });
  await openMap();

  await press('Visit 1, 08:15, Henri Marchand, Planned');

  expect(await screen.findByRole('heading', { name: 'Care' })).toBeOnTheScreen();
});

test('a pin shared by two visits offers both', async () => {
  addLocatedVisit('Henri', 47.21);
  addLocatedVisit('Aïcha', 47.21, { time: '08:30' });
  await openMap();

  await press(/Henri Marchand, Planned; Visit 2/);

  expect(screen.getByText('2 visits at this address')).toBeOnTheScreen();
});

test("the user's position is shown when location is granted", async () => {
  addLocatedVisit('Henri', 47.21);

  await openMap();

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
});

test('a denied location keeps the pins and offers the settings', async () => {
  addLocatedVisit('Henri', 47.21);
  const openSettings = jest.fn(async () => {});
  const geolocation = { ...createMemoryGeolocation({ isGranted: () => false }), openSettings };
  await openMap({ geolocation });

  await press('Settings');

  expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Visit 1, 08:15, Henri Marchand, Planned')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

test('the position is no longer watched on another tab', async () => {
  addLocatedVisit('Henri', 47.21);
  const stopWatch = jest.fn();
  await openMap({ geolocation: { ...createMemoryGeolocation(), watchPosition: () => stopWatch } });

  await press('Round', 'tab');

  expect(stopWatch).toHaveBeenCalledTimes(1);
});

test('another date shows its own visits', async () => {
  addLocatedVisit('Henri', 47.21, { date: '2027-01-13' });
  await openMap();
  expect(screen.getByText('No visits planned for this day.')).toBeOnTheScreen();

  await press('Wednesday 13 January 2027');

  expect(await screen.findByLabelText('Visit 1, 08:15, Henri Marchand, Planned')).toBeOnTheScreen();
});

test('without a map, the visits are a numbered list', async () => {
  practice.addVisit();

  await openMap(NO_MAP);

  expect(screen.queryByTestId('map')).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Visit 1, .*Address not located$/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['with', {}],
  ['without', NO_MAP],
])("%s a map, an unlocated patient's pin is set at the user's position", async (_, overrides) => {
  practice.addVisit();
  const device = await openMap(overrides);

  await press('Set the pin of Odette Marchand');
  await press('Set the pin here');

  expect(await device.find('patient', practice.patient.id)).toMatchObject({
    lat: SAMPLE_FIX.lat,
    lng: SAMPLE_FIX.lng,
    locationSource: 'manual',
  });
});

test('a pin cannot be set while the map shows the whole country', async () => {
  practice.addVisit();
  await openMap({ geolocation: createMemoryGeolocation({ isGranted: () => false }) });

  await press('Set the pin of Odette Marchand');

  expect(await screen.findByRole('button', { name: 'Set the pin here' })).toBeDisabled();
});

test('without a map, a pin cannot be set from an approximate position', async () => {
  practice.addVisit();
  const fix = { ...SAMPLE_FIX, accuracyMeters: 2000 };
  await openMap({ ...NO_MAP, geolocation: createMemoryGeolocation({ fix }) });

  await press('Set the pin of Odette Marchand');

  expect(await screen.findByText(/only accurate to 2000 m/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set the pin here' })).toBeDisabled();
});

test("Patient Detail shows the patient's pin", async () => {
  addLocatedVisit('Henri', 47.21);
  await openMap();
  await press('Patients', 'tab');

  await press(/Marchand Henri/);

  expect(await screen.findByLabelText('Home of Henri Marchand')).toBeOnTheScreen();
});
