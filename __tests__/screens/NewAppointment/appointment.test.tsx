import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TODAY } from '../../../dev/testing/factories';
import { pickDateTime, press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { AppError } from '../../../src/domain/errors';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function openForm(member = practice.nurse) {
  const device = await createOfflineDevice(practice, member);
  await renderApp(device);
  await press('New appointment');
  return device;
}

async function choosePatient(name = 'Odette Marchand') {
  await press(/^Patient, /);
  await press(new RegExp(`^${name}`));
}

test('saving with the defaults adds an unplanned visit now to the round of the user', async () => {
  practice.clock.setTime('2027-01-12T07:01:00.000Z');
  const device = await openForm();

  await choosePatient();
  await press('Add to round');

  expect(await screen.findByText('Unplanned')).toBeOnTheScreen();
  expect(await device.list('visit')).toMatchObject([
    {
      practitionerId: practice.nurse.id,
      date: TEST_TODAY,
      time: '08:05',
      durationMin: 15,
      origin: 'unplanned',
    },
  ]);
});

test('a time outside 05:00 to 23:00 is refused beside the field', async () => {
  const device = await openForm();
  await choosePatient();

  await pickDateTime('Time', '03:30');
  await press('Add to round');

  expect(screen.getByText('Choose a time between 05:00 and 23:00.')).toBeOnTheScreen();
  expect(await device.list('visit')).toEqual([]);
});

test('a duration over 240 minutes is refused', async () => {
  await openForm();
  await press('Other', 'radio');

  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '241');
  await press('Add to round');

  expect(screen.getByText('Choose a duration between 5 and 240 minutes.')).toBeOnTheScreen();
});

test('an overlap is shown and does not block the save', async () => {
  practice.addVisit({ time: '09:15', durationMin: 30 });
  const device = await openForm();
  await choosePatient();

  await pickDateTime('Time', '09:20');
  await screen.findByText('Overlaps Odette Marchand, 09:15 to 09:45.');
  await press('Add to round');

  expect(await device.list('visit')).toHaveLength(2);
});

test('care comes from the plan, from added text and from text still in the field', async () => {
  const planItem = practice.addCarePlanItem();
  const device = await openForm();
  await choosePatient();

  await press('Insulin injection', 'checkbox');
  await press('Other');
  fireEvent.changeText(screen.getByLabelText('Other care'), 'Blood test');
  await press('Add this care');
  fireEvent.changeText(screen.getByLabelText('Other care'), ' Dressing ');
  await press('Add to round');

  expect(await device.list('visit')).toMatchObject([
    { carePlanItemIds: [planItem.id], careItems: ['Insulin injection', 'Blood test', 'Dressing'] },
  ]);
});

test('care chosen from the plan of one patient is not saved for another', async () => {
  practice.addCarePlanItem();
  practice.addPatient({ firstName: 'Henri', lastName: 'Lefèvre' });
  const device = await openForm();
  await choosePatient();
  await press('Insulin injection', 'checkbox');

  await choosePatient('Henri Lefèvre');
  await press('Add to round');

  expect(await device.list('visit')).toMatchObject([{ carePlanItemIds: [], careItems: [] }]);
});

test('the note is saved against the new visit', async () => {
  const device = await openForm();
  await choosePatient();

  fireEvent.changeText(screen.getByLabelText('Note'), 'Fasting.');
  await press('Add to round');

  const [visit] = await device.list('visit');
  expect(await device.list('note')).toMatchObject([{ text: 'Fasting.', visitId: visit?.id }]);
});

test('a coordinator adds a visit for a colleague', async () => {
  const device = await openForm(practice.coordinator);
  await choosePatient();

  await press(/^Practitioner, /);
  await press('Karim Diallo', 'radio');
  await press('Add to round');

  expect(screen.getByText('Visit added for Karim Diallo: today, 08:00')).toBeOnTheScreen();
  expect(await device.list('visit')).toMatchObject([{ practitionerId: practice.colleague.id }]);
});

test('an inactive colleague and a locum whose access has ended are not offered', async () => {
  practice.addMember({ displayName: 'Bruno Faure', active: false });
  practice.addMember({ displayName: 'Bruno Petit', accessEndDate: '2027-01-11' });
  await openForm(practice.coordinator);

  await press(/^Practitioner, /);

  expect(screen.getByText('Karim Diallo')).toBeOnTheScreen();
  expect(screen.queryByText(/^Bruno/)).toBeNull();
});

test('a nurse without the planning right cannot choose a colleague', async () => {
  await openForm();

  expect(screen.getByRole('button', { name: /^Practitioner, / })).toBeDisabled();
});

test('a failed save is explained and keeps the input', async () => {
  const device = await openForm();
  await choosePatient();
  jest
    .spyOn(device.workspace, 'runAction')
    .mockRejectedValueOnce(new AppError('storage_full', 'database or disk is full'));

  await press('Add to round');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Patient, Odette Marchand' })).toBeOnTheScreen();
});

test('going back with input asks first', async () => {
  await openForm();
  await choosePatient();

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
