import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushPromises } from '../../../dev/testing/manualClock';
import { pickDateTime, press, renderApp } from '../../../dev/testing/renderApp';
import { buildSeriesInput } from '../../../dev/testing/series';
import { createOfflineDevice, createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '../../../dev/testing/windowSize';
import { createSeries } from '../../../src/services/actions/seriesActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
  setWindowWidth(PHONE_WIDTH);
});

async function openTeamTab(member = practice.coordinator) {
  const device = await createOfflineDevice(practice, member);
  await renderApp(device);
  await press('Team', 'tab');
  return device;
}

test('a morning is handed over offline in four taps, and the recipient can be called', async () => {
  practice.addMember({ displayName: 'Inès Robert', phone: '+33639980001' });
  ['08:00', '09:00', '18:00'].forEach(time => practice.addVisit({ time }));
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openTeamTab();

  await press('Léa, today, 3 visits, 08:00 to 18:00', 'radio');
  await press('Hand over');
  await press('Morning · 2', 'radio');
  await press(/Inès Robert/);
  await press('Call Inès');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByLabelText('Inès, today, 2 visits, 08:00 to 09:00')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:+33639980001');
});

test('Take back returns a hand-over to its source', async () => {
  const visit = practice.addVisit();
  const device = await openTeamTab(practice.nurse);
  await press('Hand over');
  await press(/Karim Diallo/);

  await press('Take back');
  fireEvent.press(screen.getAllByRole('button', { name: 'Take back' }).at(-1)!);
  await act(flushPromises);

  expect(await device.find('visit', visit.id)).toMatchObject({ practitionerId: practice.nurse.id });
  expect(screen.queryByTestId('hand-over')).not.toBeOnTheScreen();
});

test('"See all" lists every visit that was added to the round', async () => {
  const device = await createSignedInDevice(practice);
  ['08:00', '09:00', '10:00', '11:00'].forEach(time => practice.addVisit({ time }));
  await device.sync();
  await renderApp(device);

  await press('See all');

  expect(screen.getByText('Odette Marchand, today 11:00 · added')).toBeOnTheScreen();
});

test("a locum's row warns of the visits after her access ends", async () => {
  const locum = practice.addMember({ displayName: 'Inès Robert', accessEndDate: '2027-01-13' });
  practice.addVisit({ practitionerId: locum.id, date: '2027-01-14' });

  await openTeamTab();

  expect(await screen.findByText(/^Last day of access: 13 Jan/)).toBeOnTheScreen();
});

test('the Move button reassigns a visit to another day without a drag', async () => {
  const visit = practice.addVisit();
  const device = await openTeamTab(practice.nurse);

  await press('Move Odette Marchand');
  await press('Karim', 'radio');
  await pickDateTime('Date', '2027-01-14');
  await press('Move visit');

  expect(await device.find('visit', visit.id)).toMatchObject({
    practitionerId: practice.colleague.id,
    date: '2027-01-14',
  });
});

test('a long press on a done visit says why it does not move', async () => {
  const visit = practice.addVisit({ status: 'done' });
  await openTeamTab(practice.nurse);
  await screen.findByRole('heading', { name: 'Léa (you) · today' });
  await act(flushPromises);

  act(() => fireGestureHandler(getByGestureTestId(`drag-${visit.id}`)));

  expect(await screen.findByText('Done and cancelled visits cannot be moved.')).toBeOnTheScreen();
});

test('a week that the device does not hold is not shown as days off', async () => {
  await openTeamTab();

  for (let weekCount = 0; weekCount < 9; weekCount++) {
    await press('Previous week');
  }

  expect(await screen.findByText('This week is not on this device')).toBeOnTheScreen();
  expect(screen.queryByText('Off')).toBeNull();
});

test('a tablet lists the visits inside the cells', async () => {
  setWindowWidth(TABLET_WIDTH);
  practice.addVisit({ date: '2027-01-15' });

  await openTeamTab();

  expect(await screen.findByLabelText('08:15 Odette Marchand, Planned')).toBeOnTheScreen();
});

test('a tablet adds an appointment to the selected cell', async () => {
  setWindowWidth(TABLET_WIDTH);
  await openTeamTab();

  await press('Karim, tomorrow, No visits', 'radio');
  await press('New appointment');

  expect(await screen.findByLabelText('Practitioner, Karim Diallo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date, Tomorrow')).toBeOnTheScreen();
});

test('a day is handed over to a locum who has not joined yet', async () => {
  practice.addMember({ displayName: 'Inès Robert', authSubject: null }, null);
  practice.addVisit();
  await openTeamTab(practice.nurse);

  await press('Hand over');
  await press(/Inès Robert/);

  expect(await screen.findByLabelText('Inès, today, 1 visit, 08:15')).toBeOnTheScreen();
});

test('the selected colleague stays selected in the next week', async () => {
  await openTeamTab();
  await press('Karim, today, No visits', 'radio');

  await press('Next week');

  expect(await screen.findByRole('radio', { name: /^Karim/, checked: true })).toBeOnTheScreen();
});

test('a past day says how many of its visits were missed', async () => {
  practice.addVisit({ date: '2027-01-11' });
  await openTeamTab();

  await press('Previous week');

  expect(await screen.findByLabelText(/^Léa, yesterday, .*, 1 missed visit$/)).toBeOnTheScreen();
});

test('a week that an unsent series has not filled yet is called incomplete', async () => {
  const device = await openTeamTab();
  await act(() =>
    device.run(createSeries, { ...buildSeriesInput(practice), patientId: practice.patient.id }),
  );
  await screen.findByLabelText(/^Léa, today, 2 visits/);
  expect(screen.queryByText(/This week is incomplete/)).toBeNull();

  await press('Next week');

  expect(await screen.findByText(/This week is incomplete/)).toBeOnTheScreen();
});

test('an earlier hand-over shrinks to its status', async () => {
  ['08:00', '18:00'].forEach(time => practice.addVisit({ time }));
  await openTeamTab(practice.nurse);
  await press('Hand over');
  await press('Morning · 1', 'radio');
  await press(/Karim Diallo/);

  await press('Hand over');
  await press(/Camille Robert/);

  expect(
    screen.getByRole('button', { name: /1 visit to Camille/, expanded: true }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /1 visit to Karim/, expanded: false }),
  ).toHaveTextContent(/Waiting to send/);
});
