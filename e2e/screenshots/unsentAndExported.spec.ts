import { createPatient, createRecords, createVisits } from '../support/practice';
import { linkPracticeSoftware, removeExportDelay } from '../support/practiceSoftware';
import { pressButton } from '../support/pressButton';
import { holdRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { openTab } from '../support/team';
import { openVisit } from './steps';

test('a change that is on its way', async ({ practice, openScreen, capture, strings }) => {
  const { common, settings, syncPill, visit } = strings;
  await createVisits(practice, [{ patientId: await createPatient(practice) }]);
  const page = await openScreen(practice.coordinator);
  await holdRequests(page, '/sync/changes');

  await page
    .getByTestId('current-visit')
    .getByRole('button', { name: visit.actions.start, exact: true })
    .click();
  await page.getByText(syncPill.pending_one.replace('{{count}}', '1')).waitFor();
  await capture(page, 'round-pending');

  await openTab(page, common.tabs.settings);
  await pressButton(page, settings.signOut.action);
  await page.getByText(settings.signOut.pendingMessage).waitFor();
  await capture(page, 'settings-sign-out-pending');
});

test('an exported note', async ({ practice, openScreen, capture, strings }) => {
  const patientId = await createPatient(practice);
  await createVisits(practice, [{ patientId }]);
  const software = await linkPracticeSoftware(practice);
  await removeExportDelay(practice);
  await createRecords(practice.coordinator, 'note', [
    {
      patientId,
      text: 'Plaie propre, en voie de cicatrisation.',
      createdAt: new Date().toISOString(),
    },
  ]);
  await software.confirmExport((await software.fetchExports())[0]!);
  const page = await openScreen(practice.coordinator);

  await openVisit(page, 'Odette Marchand');
  await page.getByRole('button', { name: strings.visit.notes.delete }).scrollIntoViewIfNeeded();
  await capture(page, 'visit-exported-note');
});
