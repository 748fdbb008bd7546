import { addCivilDays } from '../../src/domain/civilDates';
import { goOffline, restartApp, setSimulation } from '../support/device';
import { expect } from '../support/fixtures';
import { createPatient, createVisits, pushChanges, queryServer } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { failRequests, holdRequests } from '../support/requests';
import { test } from '../support/screenshots';
import { chooseDate, dismissToast, openVisit, startsWith } from './steps';

test.beforeEach(async ({ practice }) => {
  const patientId = await createPatient(practice);
  const { practitionerId } = practice.practitioners[0];
  await createVisits(practice, [
    { patientId, careItems: ['Pansement'] },
    { patientId, practitionerId, date: addCivilDays(practice.today, -1) },
  ]);
});

test('Document Capture and viewer', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await page.getByText(media.scan.legibilityHint).waitFor();
  await setSimulation(page, 'noScanner', true);
  await pressButton(page, media.scan.addPage);
  await capture(page, 'scan-camera');
  await pressButton(page, media.camera.takePicture);
  await pressButton(page, media.crop.shrink);
  await capture(page, 'scan-crop');
  await pressButton(page, media.crop.accept);
  await page.getByText(media.scan.legibilityHint).waitFor();
  await capture(page, 'scan-review');

  const saveLabel = media.scan.save_other.replace('{{count}}', '2');
  await pressButton(page, media.scan.accept);
  await setSimulation(page, 'storageFull', true);
  await pressButton(page, saveLabel);
  await capture(page, 'scan-storage-full');
  await setSimulation(page, 'storageFull', false);
  await pressButton(page, saveLabel);
  await dismissToast(page, media.scan.saved);

  await pressButton(page, startsWith(media.documentTypes.prescription));
  await capture(page, 'document-viewer');
  await page.getByRole('tab', { name: media.viewer.scor }).click();
  await page.getByRole('button', { name: media.viewer.toggleZoom }).waitFor();
  await capture(page, 'document-viewer-scor');
  await goOffline(page);
  await pressButton(page, media.viewer.nextPage);
  await capture(page, 'document-viewer-offline');
  await pressButton(page, common.delete);
  await capture(page, 'document-delete');
});

test('Medical Photo and viewers', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.photoLabel));
  await pressButton(page, media.camera.takePicture);
  await page.getByRole('radio', { name: media.bodySites.leftLeg }).click();
  await capture(page, 'photo-form');
  await page.getByRole('textbox', { name: media.photo.comment }).fill('4 × 3 cm, exsudat modéré.');
  await setSimulation(page, 'storageFull', true);
  await pressButton(page, common.save);
  await page.getByText(strings.errors.storage_full).waitFor();
  await capture(page, 'photo-storage-full');
  await setSimulation(page, 'storageFull', false);
  await pressButton(page, common.save);
  await dismissToast(page, media.photo.saved);

  await pressButton(page, startsWith(media.tiles.photoLabel));
  await capture(page, 'photo-camera');
  await pressButton(page, media.camera.takePicture);
  await page.getByRole('textbox', { name: media.photo.comment }).fill('3 × 2 cm, bourgeonnante.');
  await capture(page, 'photo-form-follow-up');
  await pressButton(page, common.save);
  await dismissToast(page, media.photo.saved);

  const thumbnail = page.getByRole('button', { name: startsWith(media.bodySites.leftLeg) }).first();
  await thumbnail.scrollIntoViewIfNeeded();
  await capture(page, 'visit-media');
  await thumbnail.click();
  await capture(page, 'photo-viewer');
  await pressButton(page, media.viewer.compare);
  await pressButton(page, media.viewer.toggleZoom);
  await capture(page, 'photo-comparison');

  // Léa has no coming visit to this patient, so her device holds no image, as after the 7 days.
  const colleaguePage = await openScreen(practice.practitioners[0]);
  await holdRequests(colleaguePage, '/media');
  await chooseDate(colleaguePage, strings, addCivilDays(practice.today, -1));
  await openVisit(colleaguePage, 'Odette Marchand');
  await pressButton(colleaguePage, startsWith(media.bodySites.leftLeg));
  await colleaguePage.getByRole('progressbar').waitFor();
  await capture(colleaguePage, 'photo-viewer-loading');

  await failRequests(colleaguePage, '/media');
  await pressButton(colleaguePage, media.viewer.newerPhoto);
  await colleaguePage.getByText(common.errorTitle).waitFor();
  await capture(colleaguePage, 'photo-viewer-error');

  await goOffline(colleaguePage);
  await pressButton(colleaguePage, common.retry);
  await colleaguePage.getByText(media.viewer.offlineTitle).waitFor();
  await capture(colleaguePage, 'photo-viewer-expired-offline');
});

test('Camera denied and empty scan', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await pressButton(page, media.scan.remove);
  await pressButton(page, media.scan.confirmRemoval);
  await capture(page, 'scan-empty');
  await pressButton(page, common.back);

  await setSimulation(page, 'cameraDenied', true);
  await pressButton(page, startsWith(media.tiles.photoLabel));
  await page.getByText(media.camera.deniedTitle).waitFor();
  await capture(page, 'photo-camera-denied');
  await pressButton(page, common.back);
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await page.getByText(media.camera.deniedTitle).waitFor();
  await capture(page, 'scan-camera-denied');
});

test('Uploads in Sync Status', async ({ practice, openScreen, capture, strings }) => {
  const { media } = strings;
  const page = await openScreen(practice.coordinator);
  let uploadCount = 0;
  // The second page stays in flight.
  await page.route('**/api/media', route => uploadCount++ === 0 && route.continue());
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await pressButton(page, media.scan.addPage);
  await pressButton(page, media.scan.accept);
  await pressButton(page, media.scan.save_other.replace('{{count}}', '2'));
  await dismissToast(page, media.scan.saved);
  await restartApp(page);

  await pressButton(page, startsWith(strings.syncPill.pending_one.replace('{{count}}', '1')));
  await page.getByRole('progressbar', { name: media.documentTypes.prescription }).waitFor();
  await capture(page, 'sync-status-upload');
});

test('a document of ten pages', async ({ practice, openScreen, capture, strings: { media } }) => {
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.scanLabel));
  const addButton = page.getByRole('button', { name: media.scan.addPage });
  for (let pageCount = 1; pageCount < 10; pageCount++) {
    await addButton.click();
    await page.getByText(media.scan.legibilityHint).waitFor();
  }
  await page.getByText(media.scan.pageLimit).waitFor();
  await capture(page, 'scan-page-limit');
});

test('a photo deleted while it is open', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, startsWith(media.tiles.photoLabel));
  await pressButton(page, media.camera.takePicture);
  await page.getByRole('radio', { name: media.bodySites.leftLeg }).click();
  await pressButton(page, common.save);
  await dismissToast(page, media.photo.saved);
  await pressButton(page, startsWith(media.bodySites.leftLeg));
  const listPhotos = () =>
    queryServer<{ id: string }>('SELECT id FROM medical_photos WHERE practice_id = $1', [
      practice.id,
    ]);
  await expect.poll(listPhotos).toHaveLength(1);

  const [photo] = await listPhotos();
  await pushChanges(practice.coordinator, [
    { entity: 'medicalPhoto', entityId: photo!.id, op: 'delete', changedFields: {} },
  ]);
  await page.getByText(media.viewer.missingTitle).waitFor();
  await capture(page, 'photo-viewer-deleted');
});
