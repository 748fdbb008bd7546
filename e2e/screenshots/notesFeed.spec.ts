import { setSimulation } from '../support/device';
import { createPatient, createRecords, createVisits } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { captureReadStates, restoreDatabase } from './steps';

test('notes feed', async ({ practice, openScreen, capture, strings }) => {
  const { common, notesFeed, round, visit } = strings;
  const patientId = await createPatient(practice);
  const otherPatientId = await createPatient(practice, {
    firstName: 'Éléonore-Marie-Bernadette',
    lastName: 'de La Villemarqué-Kerouartz',
  });
  await createVisits(practice, [
    { patientId: await createPatient(practice, { firstName: 'Paul' }) },
  ]);
  const getTime = (hourCount: number) => new Date(Date.now() - hourCount * 3_600_000).toISOString();
  await createRecords(practice.practitioners[0], 'note', [
    { patientId, createdAt: getTime(1), text: 'Pas d’insuline sous 0,90 g/L.', forNextVisit: true },
    {
      patientId: otherPatientId,
      createdAt: getTime(13),
      text: 'Rougeur du mollet gauche, sans fièvre. Le Dr Morel passe demain. '.repeat(3),
    },
    // These stay unread below the fold, so that "Mark all as read" has something to write.
    ...Array.from({ length: 8 }, (_, index) => ({
      patientId: otherPatientId,
      createdAt: getTime(30 + index * 24),
      text: 'Pansement refait, plaie propre.',
    })),
  ]);
  await createRecords(practice.coordinator, 'note', [
    { patientId, createdAt: getTime(24), text: 'A bien mangé. Sa fille passe vendredi.' },
  ]);
  const page = await openScreen(practice.coordinator);

  await captureReadStates(page, 'notes-feed', {
    strings,
    capture,
    open: () => pressButton(page, new RegExp(round.summary.newNotes_one)),
  });
  await page.getByTestId('feed-note').first().waitFor();
  await capture(page, 'notes-feed');

  await setSimulation(page, 'databaseError', true);
  await pressButton(page, notesFeed.markAllRead);
  await page.getByText(common.staleData).waitFor();
  await capture(page, 'notes-feed-out-of-date');
  await restoreDatabase(page, strings);

  await page.getByTestId('feed-note').first().getByRole('button').first().click();
  await capture(page, 'notes-feed-patient');
  await pressButton(page, visit.notes.delete);
  await capture(page, 'note-delete');
});
