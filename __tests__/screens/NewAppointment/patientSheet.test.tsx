import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

const NEW_PATIENT = {
  'Last name': 'Hoarau',
  'First name': 'Marie',
  'Date of birth': '09031942',
  Address: '3 rue de Paris, Saint-Denis',
};

async function openSheet(practice = new TestPractice()) {
  const device = await createOfflineDevice(practice);
  await renderApp(device);
  await press('New appointment');
  await press(/^Patient, /);
  return device;
}

async function fillNewPatient(fields: Record<string, string>) {
  await press('New patient');
  for (const [label, text] of Object.entries({ ...NEW_PATIENT, ...fields })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

test('a name without a match starts the form of a new patient', async () => {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'hoarau');
  await screen.findByText('No patient matches “hoarau”.');

  await press('New patient');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Hoarau');
});

test('a new patient is selected, with her phone number in E.164', async () => {
  const device = await openSheet(new TestPractice({ phoneRegion: 'RE' }));

  await fillNewPatient({ 'Phone (optional)': '0692 12 34 56' });
  await press('Save patient');

  expect(await screen.findByRole('button', { name: 'Patient, Marie Hoarau' })).toBeOnTheScreen();
  expect(await device.list('patient')).toContainEqual(
    expect.objectContaining({ birthDate: '1942-03-09', phone: '+262692123456' }),
  );
});

test('invalid details are refused beside their fields', async () => {
  const device = await openSheet();

  await fillNewPatient({ 'Phone (optional)': '06 12', 'Date of birth': '31021942' });
  await press('Save patient');

  expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a valid date.')).toBeOnTheScreen();
  expect(await device.list('patient')).toHaveLength(1);
});

test('an existing record with the same name and birth date is offered instead', async () => {
  await openSheet();

  await fillNewPatient({ 'Last name': 'marchand', 'Date of birth': '08031942' });
  await press('Use it');

  expect(await screen.findByRole('button', { name: 'Patient, Odette Marchand' })).toBeOnTheScreen();
});
