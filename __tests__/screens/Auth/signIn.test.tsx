import { screen } from '@testing-library/react-native';
import { fillFields, recordRequests, refuseRequests } from '../../../dev/testing/accountForms';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

const NEW_PASSWORD = 'tournee du soir';

let practice: TestPractice;
let device: TestDevice;

beforeEach(async () => {
  practice = new TestPractice();
  device = new TestDevice(practice);
  await renderApp(device);
});

async function signIn(email = practice.nurse.email, password = practice.nurse.account.password) {
  await fillFields({ 'E-mail': email, Password: password });
  await press('Sign in');
}

async function requestCode(linkName: string, route: string) {
  const requests = recordRequests(practice, route);
  await fillFields({ 'E-mail': practice.nurse.email });
  await press(linkName);
  await press('Send the code');
  return requests;
}

const issueTokens = () => practice.server.accounts.signIn(practice.nurse.account);

test('a member lands on her round, whatever the case and spacing of her address', async () => {
  await signIn(` ${practice.nurse.email.toUpperCase()} `);

  expect(await screen.findByText('My round')).toBeOnTheScreen();
});

test('a wrong password is reported and the address is kept', async () => {
  await signIn(practice.nurse.email, 'wrong');

  expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(practice.nurse.email);
});

test('a sign-in succeeds after a failed one', async () => {
  await signIn(practice.nurse.email, 'wrong');

  await signIn();

  expect(await screen.findByText('My round')).toBeOnTheScreen();
});

test('a malformed address is reported beside its field', async () => {
  await signIn('lea@cabinet');

  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('without a network, the screen says that the server cannot be reached', async () => {
  device.network.goOffline();

  await signIn();

  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
});

test('the password can be shown', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await press('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a sign-up asks for mail in the language of the app', async () => {
  const requests = await requestCode('Create an account', 'POST /auth/sign-up');

  expect(requests).toEqual([{ email: practice.nurse.email, language: 'en' }]);
});

test('a sign-up sends the code, the name and the password together', async () => {
  const requests = recordRequests(practice, 'POST /auth/verify-email', issueTokens);
  await requestCode('Create an account', 'POST /auth/sign-up');

  await fillFields({ '6-digit code': '482 913', 'Full name': 'Léa', Password: NEW_PASSWORD });
  await press('Create my account');

  expect(requests).toMatchObject([{ code: '482913', displayName: 'Léa', password: NEW_PASSWORD }]);
});

test('a password reset ends signed in', async () => {
  recordRequests(practice, 'POST /auth/reset-password', issueTokens);
  await requestCode('Forgot password?', 'POST /auth/forgot-password');

  await fillFields({ '6-digit code': '482913', 'New password': NEW_PASSWORD });
  await press('Save the password');

  expect(await screen.findByText('My round')).toBeOnTheScreen();
});

test('a wrong code is reported and the new password is kept', async () => {
  refuseRequests(practice, 'POST /auth/reset-password', 422, 'invalid_code');
  await requestCode('Forgot password?', 'POST /auth/forgot-password');

  await fillFields({ '6-digit code': '482913', 'New password': NEW_PASSWORD });
  await press('Save the password');

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a short password is refused on the device', async () => {
  await requestCode('Forgot password?', 'POST /auth/forgot-password');

  await fillFields({ '6-digit code': '482913', 'New password': 'x'.repeat(11) });
  await press('Save the password');

  expect(screen.getByText('Use at least 12 characters.')).toBeOnTheScreen();
});
