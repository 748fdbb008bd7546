import { formatJoinCode } from '../../src/domain/accountSchemas';
import { createAccount } from '../support/accounts';
import { expect } from '../support/fixtures';
import { getAccessToken, postJson, queryServer } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { createDay, openTab } from '../support/team';
import { captureRequestStates, dismissToast } from './steps';

test('members', async ({ openScreen, capture, closeDetail, practice, strings }) => {
  const { common, devices, members, settings } = strings;
  await createDay(practice, practice.practitioners[0], 12);
  const login = await createAccount(
    'marie-bernadette.de-la-rochefoucauld',
    'Marie-Bernadette de La Rochefoucauld',
  );
  await expect(
    postJson('/practices/join', { joinCode: practice.joinCode }, await getAccessToken(login)),
  ).rejects.toThrow('awaiting_approval');
  const page = await openScreen(practice.coordinator);
  const open = async (): Promise<void> => {
    await openTab(page, common.tabs.settings);
    await pressButton(page, new RegExp(settings.membersDescription));
  };

  await captureRequestStates(page, 'members', {
    strings,
    capture,
    open,
    path: '/practices/members',
  });
  await expect(page.getByText(members.request.title)).toBeVisible();
  await capture(page, 'members');
  await expect(page.getByText(formatJoinCode(practice.joinCode))).toBeAttached();
  await page.getByText('Bruno Faure').scrollIntoViewIfNeeded();
  await capture(page, 'members-join-code');

  await pressButton(page, members.invite.title);
  await capture(page, 'members-invite');
  await closeDetail(page);
  await pressButton(page, /Inès Robert/);
  await capture(page, 'member-invited');
  await closeDetail(page);

  await pressButton(page, /Léa Martin/);
  await page.getByRole('switch', { name: members.access.locum }).click();
  await pressButton(page, common.done);
  await dismissToast(page, members.access.saved);
  await capture(page, 'member');
  await pressButton(page, new RegExp(devices.description));
  await expect(page.getByText(devices.emptyTitle, { exact: true })).toBeVisible();
  await capture(page, 'devices-empty');
  await pressButton(page, common.back);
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
