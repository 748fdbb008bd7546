import type { Page } from '@playwright/test';
import { createAccount, createLogin, fillField, isStoredOnDevice } from './support/accounts';
import { goOffline, goOnline, signIn, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { readMailedCode, readMailedJoinCode } from './support/mail';
import { pickDateTime } from './support/pickDateTime';
import { createPatient, createVisits, type Login } from './support/practice';
import { pressButton } from './support/pressButton';
import { completeNextVisit } from './support/team';

const EMPTY_DAY_MESSAGE = 'No visits planned for this day.';

async function signUp(page: Page, login: Login, name: string): Promise<void> {
  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', login.email);
  await pressButton(page, 'Send the code');
  await fillField(page, '6-digit code', await readMailedCode(login.email));
  await fillField(page, 'Full name', name);
  await fillField(page, 'Password', login.password);
  await pressButton(page, 'Create my account');
}

async function enterJoinCode(page: Page, joinCode: string): Promise<void> {
  await fillField(page, 'Join code', joinCode);
  await pressButton(page, /^Join$/);
}

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, name);
}

async function openPatientPicker(page: Page): Promise<void> {
  await pressButton(page, 'New appointment');
  await pressButton(page, /^Patient, /);
}

async function enterNewPatient(page: Page): Promise<void> {
  await pressButton(page, 'New patient');
  await fillField(page, 'Last name', 'Marchand');
  await fillField(page, 'First name', 'Odette');
  await page.getByLabel('Date of birth').pressSequentially('09031942');
  await fillField(page, 'Address', '1 quai Duguay, 44000 Nantes');
  await pressButton(page, 'Save patient');
}

async function saveAppointment(page: Page, time: string): Promise<void> {
  await pickDateTime(page, 'Time', time);
  await page.getByRole('textbox', { name: 'Care' }).fill('Dressing');
  await pressButton(page, 'Add to round');
}

test('acceptance 1: a new install signs in, joins and shows the empty day', async ({
  openDevice,
  practice,
}) => {
  const page = await openDevice();

  await signIn(page, practice.invited);
  await enterJoinCode(page, practice.joinCode.toLowerCase());

  await expect(page.getByRole('heading', { name: 'My round' })).toBeVisible();
  await expect(page.getByText(EMPTY_DAY_MESSAGE)).toBeVisible();
});

test('two nurses start a practice without any seed, and see each other’s visits', async ({
  openDevice,
}) => {
  const [founder, colleague] = [createLogin('anne'), createLogin('yann')];
  const founderPage = await openDevice();
  await signUp(founderPage, founder, 'Anne Le Gall');
  await pressButton(founderPage, 'Create a practice');
  await fillField(founderPage, 'Practice name', 'Cabinet du Port');
  await pressButton(founderPage, 'Create the practice');
  await founderPage.getByRole('tab', { name: 'Team' }).click();
  await pressButton(founderPage, 'Invite a colleague');
  await fillField(founderPage, 'Full name', 'Yann');
  await fillField(founderPage, 'E-mail', colleague.email);
  await pressButton(founderPage, 'Send the invitation');

  const colleaguePage = await openDevice();
  await signUp(colleaguePage, colleague, 'Yann Morvan');
  await enterJoinCode(colleaguePage, await readMailedJoinCode(colleague.email));
  await expect(colleaguePage.getByText(EMPTY_DAY_MESSAGE)).toBeVisible();

  await founderPage.getByRole('tab', { name: 'Round' }).click();
  await openPatientPicker(founderPage);
  await enterNewPatient(founderPage);
  await saveAppointment(founderPage, '08:00');
  await openPatientPicker(colleaguePage);
  await pressButton(colleaguePage, /Marchand/);
  await saveAppointment(colleaguePage, '18:00');

  await completeNextVisit(founderPage);
  await expect(colleaguePage.getByText(/Visited by Anne/)).toBeVisible({ timeout: 30_000 });
  await completeNextVisit(colleaguePage);
  await expect(founderPage.getByText(/Visited by Yann/)).toBeVisible({ timeout: 30_000 });
});

test('a leaked join code opens no patient data until a coordinator approves', async ({
  openDevice,
  practice,
}) => {
  await createPatient(practice, { lastName: 'Marchand' });
  const page = await openDevice();
  await signIn(page, await createAccount('nora', 'Nora Petit'));

  await enterJoinCode(page, practice.joinCode);

  await expect(page.getByText("Waiting for your coordinator's approval")).toBeVisible();
  expect(await isStoredOnDevice(page, 'Marchand')).toBe(false);

  const coordinatorPage = await openDevice(practice.coordinator);
  await openSetting(coordinatorPage, /^Members/);
  await pressButton(coordinatorPage, 'Approve, Nora Petit');
  await pressButton(coordinatorPage, 'Give access');

  await waitUntilSynced(page);
  expect(await isStoredOnDevice(page, 'Marchand')).toBe(true);
});

test('a revoked device is signed out when it reconnects, and erases its cache', async ({
  openDevice,
  practice,
}) => {
  await createPatient(practice, { lastName: 'Marchand' });
  const lostPage = await openDevice(practice.practitioners[0]);
  await goOffline(lostPage);
  const coordinatorPage = await openDevice(practice.coordinator);
  await openSetting(coordinatorPage, /^Members/);
  await pressButton(coordinatorPage, /^Léa Martin/);
  await pressButton(coordinatorPage, /^Devices/);
  await pressButton(coordinatorPage, /^Revoke /);
  await pressButton(coordinatorPage, 'Revoke access');
  await expect(coordinatorPage.getByText('Revoked', { exact: true })).toBeVisible();
  expect(await isStoredOnDevice(lostPage, 'Marchand')).toBe(true);

  await goOnline(lostPage);

  await expect(lostPage.getByText(/access was revoked/)).toBeVisible();
  expect(await isStoredOnDevice(lostPage, 'Marchand')).toBe(false);
});

test('a deactivated nurse loses access at once, and a colleague gets her visits', async ({
  openDevice,
  practice,
}) => {
  const [nurse] = practice.practitioners;
  const patientId = await createPatient(practice, { lastName: 'Marchand' });
  await createVisits(practice, [{ patientId, practitionerId: nurse.practitionerId }]);
  const nursePage = await openDevice(nurse);
  const page = await openDevice(practice.coordinator);

  await openSetting(page, /^Members/);
  await pressButton(page, /^Léa Martin/);
  await pressButton(page, 'Deactivate');
  await page.getByRole('radio', { name: 'Camille Durand' }).click();
  await pressButton(page, 'Confirm deactivation');

  await expect(nursePage.getByText('Your account is inactive')).toBeVisible();
  expect(await isStoredOnDevice(nursePage, 'Marchand')).toBe(false);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Round' }).click();
  await expect(page.getByText('Odette Marchand')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ openDevice, practice }) => {
  const { email } = practice.coordinator;
  const page = await openDevice();

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send the code');
  await fillField(page, '6-digit code', await readMailedCode(email));
  await fillField(page, 'New password', 'un tout autre secret');
  await pressButton(page, 'Save the password');

  await waitUntilSynced(page);
  await openDevice({ email, password: 'un tout autre secret' });
});

test('a deleted account returns to Sign-in and no longer signs in', async ({
  openDevice,
  practice,
}) => {
  const [nurse] = practice.practitioners;
  const page = await openDevice(nurse);

  await openSetting(page, /^Delete my account/);
  await fillField(page, 'Current password', nurse.password);
  await pressButton(page, 'Delete permanently');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signIn(page, nurse);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
});
