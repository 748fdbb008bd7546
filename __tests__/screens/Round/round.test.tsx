import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import {
  createOfflineDevice,
  createSignedInDevice,
  TestDevice,
} from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { Visit } from '../../../src/domain/entities';

const EMPTY_DAY_MESSAGE = 'No visits planned for this day.';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function launchApp() {
  const device = await createSignedInDevice(practice);
  await renderApp(device);
  return device;
}

function addVisitTo(firstName: string, fields: Partial<Visit>) {
  return practice.addVisit({ patientId: practice.addPatient({ firstName }).id, ...fields });
}

async function chooseDate(date: string) {
  await press('Choose a date');
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
  await press('Done');
}

describe('dates', () => {
  test('an empty day says when the next round begins', async () => {
    practice.addVisit({ date: '2027-01-13', time: '06:30' });
    await launchApp();

    expect(screen.getByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Your next round: tomorrow at 06:30.')).toBeOnTheScreen();
  });

  test('a visit of another day cannot be started', async () => {
    practice.addVisit({ date: '2027-01-13' });
    await launchApp();

    await press('Wednesday 13 January 2027');

    expect(await screen.findByText('Odette Marchand')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('the date picker reaches a date beyond the strip', async () => {
    practice.addVisit({ date: '2028-03-01' });
    await launchApp();

    await chooseDate('2028-03-01');

    expect(await screen.findByText('Odette Marchand')).toBeOnTheScreen();
  });

  test('offline, a date that the device does not hold is never called empty', async () => {
    await renderApp(await createOfflineDevice(practice));

    await chooseDate('2026-06-01');

    expect(await screen.findByText('This day is not on this device')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_DAY_MESSAGE)).toBeNull();
  });

  test('a day is never called empty before the first sync has finished', async () => {
    const device = new TestDevice(practice);
    device.network.intercept('GET /sync', () => 'disconnect');
    await device.signIn();
    await renderApp(device);

    expect(await screen.findByText(/The first download has not finished/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_DAY_MESSAGE)).not.toBeOnTheScreen();
  });

  test('the round advances to the new day at midnight', async () => {
    practice.addVisit({ date: '2027-01-13', time: '06:30' });
    practice.clock.setTime('2027-01-12T22:59:00.000Z');
    await launchApp();

    await act(() => practice.clock.advance(120_000));

    expect(await screen.findByText('Next · 06:30')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('the evening tab chosen last night is not kept in the morning', async () => {
    for (const date of ['2027-01-12', '2027-01-13']) {
      practice.addVisit({ date, time: '06:30' });
      practice.addVisit({ date, time: '18:00' });
    }
    practice.clock.setTime('2027-01-12T22:59:00.000Z');
    await launchApp();
    await press('Evening · 1', 'tab');

    await act(() => practice.clock.advance(120_000));

    expect(await screen.findByText('Next · 06:30')).toBeOnTheScreen();
  });

  test('the evening still comes up by itself after a look at its tab', async () => {
    practice.addVisit({ status: 'inProgress' });
    addVisitTo('Henri', { time: '18:00' });
    await launchApp();
    await press('Evening · 1', 'tab');
    await press('Morning · 1', 'tab');

    await press('Complete');

    expect(await screen.findByText('Next · 18:00')).toBeOnTheScreen();
  });

  test('finished visits are collapsed until asked for', async () => {
    addVisitTo('Henri', { time: '07:00', status: 'done' });
    practice.addVisit();
    await launchApp();
    expect(screen.queryByText('Henri Marchand')).toBeNull();

    await press('1 finished visit');

    expect(screen.getByText('Henri Marchand')).toBeOnTheScreen();
  });

  test('the evening tab shows the evening visits', async () => {
    practice.addVisit();
    addVisitTo('Henri', { time: '18:00' });
    await launchApp();

    await press('Evening · 1', 'tab');

    expect(screen.getByText('Henri Marchand')).toBeOnTheScreen();
    expect(screen.queryByText('Odette Marchand')).toBeNull();
  });

  test('a begun evening round is shown even though a morning visit was skipped', async () => {
    practice.addVisit();
    addVisitTo('Henri', { time: '17:30', status: 'done' });
    addVisitTo('Paul', { time: '18:00' });
    await launchApp();

    expect(screen.getByText('Next · 18:00')).toBeOnTheScreen();
  });

  test('a past day opens on the period of its missed visit', async () => {
    practice.addVisit({ date: '2027-01-11', status: 'done' });
    addVisitTo('Henri', { date: '2027-01-11', time: '18:00' });
    await launchApp();

    await press(/^Monday 11 January 2027/);

    expect(await screen.findByText('Henri Marchand')).toBeOnTheScreen();
  });

  test('the arrows reorder the round', async () => {
    practice.addVisit();
    addVisitTo('Henri', { time: '09:00' });
    await launchApp();

    await press('Reorder');
    await press('Move Henri Marchand up');
    await press('Finish reordering');

    expect(await screen.findByText('Next · 09:00')).toBeOnTheScreen();
  });
});

describe('flags', () => {
  test('an unplanned visit is tagged', async () => {
    practice.addVisit({ origin: 'unplanned' });
    await launchApp();

    expect(screen.getByText('Unplanned')).toBeOnTheScreen();
  });

  test('the colleague badge names the colleague and the time', async () => {
    practice.addVisit();
    practice.addVisit({
      practitionerId: practice.colleague.id,
      status: 'done',
      completedAt: '2027-01-12T06:12:00.000Z',
    });
    await launchApp();

    expect(screen.getByText('Visited by Karim, 07:12')).toBeOnTheScreen();
  });

  test('a row flags a note for its visit', async () => {
    addVisitTo('Henri', { time: '07:00' });
    practice.addVisit();
    practice.addNote({ forNextVisit: true });
    await launchApp();

    expect(within(screen.getByTestId('visit-row')).getByText('Note to read')).toBeOnTheScreen();
  });

  test('the next visit shows the patient’s alerts', async () => {
    practice.addVisit({ patientId: practice.addPatient({ alerts: 'Allergic to iodine' }).id });
    await launchApp();

    expect(screen.getByText('Allergic to iodine')).toBeOnTheScreen();
  });

  test('a row shows the patient’s alerts', async () => {
    practice.addVisit({ time: '07:00' });
    practice.addVisit({ patientId: practice.addPatient({ alerts: 'Allergic to iodine' }).id });
    await launchApp();

    expect(screen.getByTestId('visit-row')).toHaveTextContent(/Allergic to iodine/);
  });

  test('the date strip flags a day with missed visits', async () => {
    for (const status of ['planned', 'missed', 'done'] as const) {
      practice.addVisit({ date: '2027-01-11', status });
    }
    await launchApp();

    expect(screen.getByLabelText('Monday 11 January 2027, 2 missed visits')).toBeOnTheScreen();
  });

  test('a visit left in progress on an earlier day is flagged today', async () => {
    practice.addVisit({ date: '2027-01-11', status: 'inProgress' });
    await launchApp();

    expect(screen.getByText('Started and never completed')).toBeOnTheScreen();
    expect(screen.getByText('Odette Marchand, yesterday 08:15')).toBeOnTheScreen();
  });
});

describe('sync pill', () => {
  test('reads Synced after a sync', async () => {
    await launchApp();

    expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });

  test('counts a change that is on its way', async () => {
    practice.addVisit();
    const device = await launchApp();
    device.network.intercept('POST /sync/changes', () => 'stall');

    await press('Start');

    expect(await screen.findByRole('button', { name: 'Pending 1 change' })).toBeOnTheScreen();
  });

  test('reads Error when the server fails', async () => {
    const device = await launchApp();
    device.network.intercept('GET /sync', () => ({ status: 500, body: {} }));

    await act(() => device.sync());

    expect(await screen.findByRole('button', { name: 'Error' })).toBeOnTheScreen();
  });

  test('says since when the device is offline, and how many changes wait', async () => {
    practice.addVisit();
    await renderApp(await createOfflineDevice(practice));

    await press('Start');

    await waitFor(() =>
      expect(screen.getByText('Offline since 08:00 · 1 pending')).toBeOnTheScreen(),
    );
  });
});
