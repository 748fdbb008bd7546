import { createAccount, fillField } from '../support/accounts';
import { signIn, waitUntilSynced } from '../support/device';
import { expect } from '../support/fixtures';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';

test('empty practice', async ({ openScreen, capture, strings }) => {
  const { auth, common, notesFeed, patients } = strings;
  const page = await openScreen();
  await signIn(page, await createAccount('anne', 'Anne Le Gall'));
  await pressButton(page, auth.createPractice.title);
  await fillField(page, strings.practiceForm.name, 'Cabinet du Port');
  await pressButton(page, auth.createPractice.submit);
  await waitUntilSynced(page);

  await openTab(page, common.tabs.patients);
  await expect(page.getByText(patients.empty.active.title)).toBeVisible();
  await capture(page, 'patients-empty');
  await openTab(page, patients.filters.toRenew);
  await capture(page, 'patients-to-renew-empty');
  await openTab(page, patients.filters.archived);
  await capture(page, 'patients-archived-empty');

  await openTab(page, common.tabs.team);
  await capture(page, 'team-no-colleagues');

  await pressButton(page, notesFeed.title);
  await expect(page.getByText(notesFeed.empty.title)).toBeVisible();
  await capture(page, 'notes-feed-empty');
});
