import { screen } from '@testing-library/react-native';
import { fillFields, openSettings, recordRequests } from '../../../dev/testing/accountForms';
import { press } from '../../../dev/testing/renderApp';
import { TestPractice } from '../../../dev/testing/testPractice';
import { setWindowWidth, TABLET_WIDTH } from '../../../dev/testing/windowSize';

let practice: TestPractice;

beforeEach(async () => {
  setWindowWidth(TABLET_WIDTH);
  practice = new TestPractice();
  recordRequests(practice, 'GET /practices/members', () => ({
    joinCode: 'K7M4X9HA',
    members: [{ practitioner: practice.nurse, status: 'active', upcomingVisitCount: 0 }],
  }));
  await openSettings(practice, practice.coordinator);
});

test('a setting opens beside the list, without a back button', async () => {
  await press('Change password');

  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('choosing another setting asks before it discards typed text', async () => {
  await press(/^Camille Robert/);
  await fillFields({ 'Phone (optional)': '06 39' });

  await press('Change password');
  await press('Keep editing');

  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('06 39');
});

test('a saved form closes its pane and stays in Settings', async () => {
  recordRequests(practice, 'PATCH /practices/profile');
  await press(/^Camille Robert/);

  await press('Save');

  expect(await screen.findByText('Choose a setting to see it here.')).toBeOnTheScreen();
});

test('a member opens beside the list of members', async () => {
  await press(/^Members/);

  await press(/Léa Martin/);

  expect(await screen.findByLabelText('Planning right')).toBeOnTheScreen();
  expect(screen.getByText('K7M4 X9HA')).toBeOnTheScreen();
});

test('choosing a member asks before it discards a typed invitation', async () => {
  await press(/^Members/);
  await press('Invite a colleague');
  await fillFields({ 'E-mail': 'nora@' });

  await press(/Léa Martin/);
  await press('Keep editing');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nora@');
});
