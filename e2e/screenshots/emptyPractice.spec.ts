import { expect } from '../support/fixtures';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';

test('empty practice', async ({ practice, openScreen, capture, strings }) => {
  const { common, notesFeed, patients } = strings;
  const page = await openScreen(practice.coordinator);

  await openTab(page, common.tabs.patients);
  await expect(page.getByText(patients.empty.active.title)).toBeVisible();
  await capture(page, 'patients-empty');

  await openTab(page, common.tabs.team);
  await capture(page, 'team-empty');

  await pressButton(page, notesFeed.title);
  await expect(page.getByText(notesFeed.empty.title)).toBeVisible();
  await capture(page, 'notes-feed-empty');
});
