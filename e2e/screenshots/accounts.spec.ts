import { createAccount, createLogin, fillField } from '../support/accounts';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect } from '../support/fixtures';
import { pressButton } from '../support/pressButton';
import { holdRequests } from '../support/requests';
import { test } from '../support/screenshots';

test('sign-in and sign-up', async ({ openScreen, capture, strings: { auth, errors } }) => {
  const login = createLogin('anne');
  const page = await openScreen();
  await expect(page.getByText(auth.tagline)).toBeVisible();
  await capture(page, 'sign-in');

  await signIn(page, login);
  await expect(page.getByText(errors.invalid_credentials)).toBeVisible();
  await capture(page, 'sign-in-error');

  await goOffline(page);
  await signIn(page, login);
  await expect(page.getByText(errors.network_error)).toBeVisible();
  await capture(page, 'sign-in-offline');
  await goOnline(page);

  await pressButton(page, auth.signUp.title);
  await capture(page, 'sign-up-email');
  await pressButton(page, auth.sendCode);
  await fillField(page, auth.code, '482913');
  await fillField(page, auth.password, 'court');
  await pressButton(page, auth.signUp.submit);
  await capture(page, 'sign-up-code');
});

test('password reset', async ({ openScreen, capture, practice, strings: { auth, errors } }) => {
  const page = await openScreen();
  await fillField(page, auth.email, practice.coordinator.email);
  await pressButton(page, auth.forgotPassword);
  await capture(page, 'password-reset-email');

  const releaseRequests = await holdRequests(page, '/auth/forgot-password');
  await pressButton(page, auth.sendCode);
  await capture(page, 'password-reset-sending');
  await releaseRequests();

  await fillField(page, auth.code, '000000');
  await fillField(page, auth.newPassword, 'tournee du soir');
  await pressButton(page, auth.passwordReset.submit);
  await expect(page.getByText(errors.invalid_code)).toBeVisible();
  await capture(page, 'password-reset-code');
});

test('join', async ({ openScreen, capture, practice, strings: { auth, errors } }) => {
  const page = await openScreen();
  await signIn(page, await createAccount('nora', 'Marie-Bernadette de La Rochefoucauld'));
  await fillField(page, auth.join.code, 'AAAA 0000');
  await capture(page, 'join');

  await pressButton(page, auth.createPractice.title);
  await capture(page, 'create-practice');
  await pressButton(page, /^(Back|Retour)$/);

  await pressButton(page, auth.join.submit);
  await expect(page.getByText(errors.unknown_join_code)).toBeVisible();
  await capture(page, 'join-unknown-code');
  await fillField(page, auth.join.code, practice.joinCode);
  await pressButton(page, auth.join.submit);
  await expect(page.getByText(auth.membership.awaitingApproval.title)).toBeVisible();
  await capture(page, 'join-awaiting-approval');
});

test('inactive account', async ({ openScreen, capture, practice, strings: { auth } }) => {
  const page = await openScreen();
  await signIn(page, practice.inactive);
  await expect(page.getByText(auth.membership.inactive.title)).toBeVisible();
  await capture(page, 'join-inactive');
});
