import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  openSettings,
  recordRequests,
  refuseRequests,
} from '../../../dev/testing/accountForms';
import { press } from '../../../dev/testing/renderApp';
import type { TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { startVisit } from '../../../src/services/actions/visitStatusActions';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice({ phoneRegion: 'RE' });
});

async function openSettingsWithPendingChange(): Promise<TestDevice> {
  const visit = practice.addVisit();
  const device = await openSettings(practice);
  device.network.goOffline();
  await act(() => device.run(startVisit, { visitId: visit.id }));
  return device;
}

test('a nurse sees her profile and her practice, but not the members', async () => {
  await openSettings(practice);

  expect(screen.getByText('Léa Martin')).toBeOnTheScreen();
  expect(screen.getByText('Cabinet des Lilas')).toBeOnTheScreen();
  expect(screen.queryByText('Members')).toBeNull();
});

test('sign-out needs no confirmation when everything is synced', async () => {
  await openSettings(practice);

  await press('Sign out');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('sign-out is blocked while a change is pending', async () => {
  const device = await openSettingsWithPendingChange();

  await press('Sign out');

  expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
  expect(device.session.state.status).toBe('signedIn');
});

test('sign-out goes ahead with a pending change once confirmed', async () => {
  await openSettingsWithPendingChange();

  await press('Sign out');
  await press('Sign out anyway');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('the screen stays on from the toggle until the sign-out', async () => {
  const device = await openSettings(practice);
  const setKeepAwake = jest.spyOn(device.platform.display, 'setKeepAwake');

  fireEvent(screen.getByLabelText('Keep screen on'), 'valueChange', true);
  await waitFor(() => expect(setKeepAwake).toHaveBeenLastCalledWith(true));
  await press('Sign out');

  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a phone number is read in the region of the practice', async () => {
  const requests = recordRequests(practice, 'PATCH /practices/profile');
  await openSettings(practice);
  await press(/^Léa Martin/);

  await fillFields({ 'Phone (optional)': '0692 12 34 56' });
  await press('Save');

  expect(requests).toMatchObject([{ phone: '+262692123456' }]);
});

test('the profession is chosen in the profile, and shown with the practice', async () => {
  const { records } = practice.server;
  practice.server.addJsonRoute('PATCH /practices/profile', ({ body }) =>
    records.save('practitioner', {
      ...records.get('practitioner', practice.nurse.id),
      ...(body as object),
    }),
  );
  await openSettings(practice);
  await press(/^Léa Martin/);

  await press('Profession, Nurse');
  await press('Midwife', 'radio');
  await press('Save');

  expect(await screen.findByText('Midwife')).toBeOnTheScreen();
});

test('a saved profile is shown on return to Settings', async () => {
  const { records } = practice.server;
  recordRequests(practice, 'PATCH /practices/profile', () =>
    records.save('practitioner', {
      ...records.get('practitioner', practice.nurse.id),
      displayName: 'Léa Roux',
    }),
  );
  await openSettings(practice);
  await press(/^Léa Martin/);

  await fillFields({ 'Full name': 'Léa Roux' });
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Léa Roux/ })).toBeOnTheScreen();
});

test('leaving an edited profile asks first', async () => {
  await openSettings(practice);
  await press(/^Léa Martin/);

  await fillFields({ 'Full name': 'Léa Roux' });
  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a wrong current password is reported', async () => {
  refuseRequests(practice, 'POST /auth/change-password', 403, 'wrong_password');
  await openSettings(practice);
  await press('Change password');

  await fillFields({ 'Current password': 'wrong', 'New password': 'tournee du soir' });
  await press('Save');

  expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
});

test('an account is not deleted while its work is unsent', async () => {
  await openSettingsWithPendingChange();
  await press('Delete my account');

  await fillFields({ 'Current password': practice.nurse.account.password });
  await press('Delete permanently');

  expect(screen.getByText(/Sync it first/)).toBeOnTheScreen();
});

test('a deleted account returns to Sign-in with a confirmation', async () => {
  recordRequests(practice, 'POST /auth/delete-account');
  await openSettings(practice);
  await press('Delete my account');

  await fillFields({ 'Current password': practice.nurse.account.password });
  await press('Delete permanently');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
