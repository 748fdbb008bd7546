import { formatJoinCode } from '../../src/domain/accountSchemas';
import { createAccount, createLogin, fillField } from '../support/accounts';
import { goOffline, signIn } from '../support/device';
import { expect } from '../support/fixtures';
import { getAccessToken, postJson, queryServer } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';

test('sign-in and sign-up', async ({ openScreen, capture, strings: { auth, errors } }) => {
  const login = createLogin('anne');
  const page = await openScreen();
  await expect(page.getByText(auth.tagline)).toBeVisible();
  await capture(page, 'sign-in');

  await signIn(page, login);
  await expect(page.getByText(errors.invalid_credentials)).toBeVisible();
  await capture(page, 'sign-in-error');

  await pressButton(page, auth.signUp.title);
  await capture(page, 'sign-up-email');
  await pressButton(page, auth.sendCode);
  await fillField(page, auth.code, '482913');
  await fillField(page, auth.newPassword, 'court');
  await pressButton(page, auth.signUp.submit);
  await capture(page, 'sign-up-code');
});

test('join', async ({ openScreen, capture, practice, strings: { auth, errors } }) => {
  const page = await openScreen();
  await signIn(page, await createAccount('nora', 'Nora Petit'));
  await fillField(page, auth.join.code, 'AAAA 0000');
  await capture(page, 'join');

  await pressButton(page, auth.createPractice.title);
  await capture(page, 'create-practice');
  await pressButton(page, /^(Back|Retour)$/);

  await pressButton(page, auth.join.submit);
  await expect(page.getByText(errors.unknown_join_code)).toBeVisible();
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

test('settings', async ({ openScreen, capture, practice, strings }) => {
  const { common, devices, settings } = strings;
  await postJson('/auth/sign-in', { ...practice.coordinator, deviceName: 'iPad' });
  const page = await openScreen(practice.coordinator);
  await page.getByRole('tab', { name: common.tabs.settings }).click();
  await capture(page, 'settings');

  for (const [rowName, fileName] of [
    ['Camille Durand', 'settings-profile'],
    ['^Cabinet des Lilas', 'settings-practice'],
    [devices.description, 'devices'],
    [settings.changePassword.title, 'settings-password'],
    [settings.deleteAccount.title, 'settings-delete-account'],
  ] as const) {
    await pressButton(page, new RegExp(rowName));
    await capture(page, fileName);
    await pressButton(page, common.back);
  }

  await goOffline(page);
  await pressButton(page, new RegExp(devices.description));
  await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
  await capture(page, 'devices-offline');
  await pressButton(page, common.back);
  await pressButton(page, settings.signOut.action);
  await capture(page, 'settings-sign-out');
});

test('members', async ({ openScreen, capture, seededPractice: practice, strings }) => {
  const { common, members, settings } = strings;
  const accessToken = await getAccessToken(await createAccount('nora', 'Nora Petit'));
  await expect(
    postJson('/practices/join', { joinCode: practice.joinCode }, accessToken),
  ).rejects.toThrow('awaiting_approval');
  const page = await openScreen(practice.coordinator);
  await page.getByRole('tab', { name: common.tabs.settings }).click();

  await pressButton(page, new RegExp(settings.membersDescription));
  await expect(page.getByText(members.request.title)).toBeVisible();
  await capture(page, 'members');
  await expect(page.getByText(formatJoinCode(practice.joinCode))).toBeAttached();
  await page.getByText('Bruno Faure').scrollIntoViewIfNeeded();
  await capture(page, 'members-join-code');

  await pressButton(page, members.invite.title);
  await capture(page, 'members-invite');
  await pressButton(page, common.back);

  await pressButton(page, /Léa Martin/);
  await capture(page, 'member');
  await pressButton(page, members.deactivate.action);
  await capture(page, 'member-deactivate');
});

test('member review', async ({ openScreen, capture, practice, strings: { members } }) => {
  await queryServer('UPDATE practices SET needs_member_review = true WHERE id = $1', [practice.id]);
  const page = await openScreen(practice.coordinator);
  await capture(page, 'round-member-review');

  await pressButton(page, members.review.open);
  await expect(page.getByText(members.review.instructions)).toBeVisible();
  await capture(page, 'members-review');
});
