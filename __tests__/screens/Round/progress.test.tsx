import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { flushPromises } from '../../../dev/testing/manualClock';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

afterEach(() => {
  jest.useRealTimers();
});

/** Keeps two presses within one double tap, however slowly the test runs. */
function freezeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

async function launchApp() {
  const device = await createOfflineDevice(practice);
  await renderApp(device);
  return device;
}

function addSecondVisit() {
  const patient = practice.addPatient({ firstName: 'Henri', lastName: 'Lefèvre' });
  return practice.addVisit({ patientId: patient.id, time: '08:35' });
}

const getCard = () => within(screen.getByTestId('current-visit'));

test('Start then Complete records the visit and brings up the next one', async () => {
  const visit = practice.addVisit();
  addSecondVisit();
  const device = await launchApp();

  await press('Start');
  await press('Complete');

  await screen.findByText('Next · 08:35');
  expect(getCard().getByText('Henri Lefèvre')).toBeOnTheScreen();
  expect(await device.find('visit', visit.id)).toMatchObject({ status: 'done' });
});

test('a double tap on Start does not complete the visit', async () => {
  const visit = practice.addVisit();
  const device = await launchApp();
  freezeTimers();

  await press('Start');
  fireEvent.press(await screen.findByRole('button', { name: 'Complete' }));
  await act(flushPromises);

  expect(await device.find('visit', visit.id)).toMatchObject({ status: 'inProgress' });
});

test('a double tap on Complete does not start the next visit', async () => {
  practice.addVisit({ status: 'inProgress' });
  const nextVisit = addSecondVisit();
  const device = await launchApp();
  freezeTimers();

  await press('Complete');
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  await act(flushPromises);

  expect(await device.find('visit', nextVisit.id)).toMatchObject({ status: 'planned' });
});

test('Undo returns a completed visit to in progress', async () => {
  practice.addVisit({ status: 'inProgress' });
  await launchApp();

  await press('Complete');
  await press('Undo');

  expect(await screen.findByText('Now · 08:15')).toBeOnTheScreen();
});

test('a started visit lists its care items with their instructions', async () => {
  const planItem = practice.addCarePlanItem();
  practice.addVisit({ careItems: [planItem.label], carePlanItemIds: [planItem.id] });
  await launchApp();

  await press('Start');

  expect(await screen.findByText('Dose per protocol on the fridge.')).toBeOnTheScreen();
});

test('an unticked care item stays unticked after a restart, and is recorded as not performed', async () => {
  const visit = practice.addVisit({ status: 'inProgress', careItems: ['Dressing', 'Injection'] });
  const device = await launchApp();
  await press('Injection', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Injection', checked: false });

  screen.unmount();
  await device.restart();
  await renderApp(device);
  await screen.findByRole('checkbox', { name: 'Injection', checked: false });
  await press('Complete');

  expect((await device.find('visit', visit.id))?.performedCare).toMatchObject([
    { label: 'Dressing', isPerformed: true },
    { label: 'Injection', isPerformed: false },
  ]);
});

test('an unticked care item stays the same one when a colleague edits the list', async () => {
  const visit = practice.addVisit({ status: 'inProgress', careItems: ['Dressing', 'Injection'] });
  const device = await launchApp();
  await press('Injection', 'checkbox');

  practice.server.records.save('visit', { ...visit, careItems: ['Injection', 'Blood test'] });
  await act(() => device.reconnect());

  expect(await screen.findByRole('checkbox', { name: 'Blood test' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Injection' })).not.toBeChecked();
});

test('completing a visit acknowledges the note that its card displayed', async () => {
  const visit = practice.addVisit({ status: 'inProgress' });
  const note = practice.addNote({ text: 'Hold insulin.', forNextVisit: true });
  const device = await launchApp();
  expect(getCard().getByText(/Hold insulin\./)).toBeOnTheScreen();

  await press('Complete');

  expect(await device.find('note', note.id)).toMatchObject({ acknowledgedByVisitId: visit.id });
});

test('the card shows the practice software’s comment', async () => {
  practice.addVisit({ comment: 'Fasting.' });
  await launchApp();

  expect(getCard().getByText('Fasting.')).toBeOnTheScreen();
});

test('the card says who wrote a note, and when', async () => {
  practice.addVisit();
  practice.addNote({ forNextVisit: true });
  await launchApp();

  expect(getCard().getByText(/^Karim, yesterday 19:20 · /)).toBeOnTheScreen();
});

test('a note on the card is no longer new once the visit starts', async () => {
  practice.addVisit();
  practice.addNote({ forNextVisit: true });
  await launchApp();
  const newNotes = screen.getByRole('button', { name: 'New note' });
  expect(newNotes).toHaveTextContent(/^1/);

  await press('Start');

  await waitFor(() => expect(newNotes).toHaveTextContent(/^0/));
});
