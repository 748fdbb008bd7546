import { screen } from '@testing-library/react-native';
import { fillFields } from '../../../dev/testing/accountForms';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { setWindowWidth, TABLET_WIDTH } from '../../../dev/testing/windowSize';

const NEW_PATIENT_ADDRESS = '3 rue Crébillon, 44000 Nantes';

beforeEach(async () => {
  setWindowWidth(TABLET_WIDTH);
  await renderApp(await createOfflineDevice(new TestPractice()));
  await press('Patients', 'tab');
  await press('New patient');
  await fillFields({
    'Last name': 'Lefèvre',
    'First name': 'Henri',
    'Date of birth': '02051938',
    Address: NEW_PATIENT_ADDRESS,
  });
  await press('Save patient');
});

test('a new patient opens beside the list', async () => {
  expect(await screen.findByText(NEW_PATIENT_ADDRESS)).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('another patient replaces the new one in the detail pane', async () => {
  await press(/Marchand/);

  await screen.findAllByRole('heading', { name: 'Odette Marchand' });
  expect(screen.queryByText(NEW_PATIENT_ADDRESS)).not.toBeOnTheScreen();
});
