import type { Page } from '@playwright/test';
import { goOffline, restartApp, setSimulation } from '../support/device';
import { createPatient, createVisits } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';

const startsWith = (text: string) => new RegExp(`^${text}`);

test.beforeEach(async ({ practice }) => {
  await createVisits(practice, [{ patientId: await createPatient(practice) }]);
});

function openVisit(page: Page) {
  return page
    .getByRole('button', { name: /Odette Marchand/ })
    .first()
    .click();
}

async function waitForToast(page: Page, message: string) {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'hidden', timeout: 20_000 });
}

test('Document Capture and viewer', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page);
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
  await waitForToast(page, media.scan.saved);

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
  await openVisit(page);
  await pressButton(page, startsWith(media.tiles.photoLabel));
  await pressButton(page, media.camera.takePicture);
  await page.getByRole('radio', { name: media.bodySites.leftLeg }).click();
  await capture(page, 'photo-form');
  await page.getByRole('textbox', { name: media.photo.comment }).fill('4 × 3 cm, exsudat modéré.');
  await pressButton(page, common.save);
  await waitForToast(page, media.photo.saved);

  await pressButton(page, startsWith(media.tiles.photoLabel));
  await capture(page, 'photo-camera');
  await pressButton(page, media.camera.takePicture);
  await page.getByRole('textbox', { name: media.photo.comment }).fill('3 × 2 cm, bourgeonnante.');
  await pressButton(page, common.save);
  await waitForToast(page, media.photo.saved);

  const thumbnail = page.getByRole('button', { name: startsWith(media.bodySites.leftLeg) }).first();
  await thumbnail.scrollIntoViewIfNeeded();
  await capture(page, 'visit-media');
  await thumbnail.click();
  await capture(page, 'photo-viewer');
  await pressButton(page, media.viewer.compare);
  await pressButton(page, media.viewer.toggleZoom);
  await capture(page, 'photo-comparison');
});

test('Camera denied and empty scan', async ({ practice, openScreen, capture, strings }) => {
  const { media, common } = strings;
  const page = await openScreen(practice.coordinator);
  await openVisit(page);
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await pressButton(page, media.scan.remove);
  await pressButton(page, media.scan.confirmRemoval);
  await capture(page, 'scan-empty');
  await pressButton(page, common.back);

  await setSimulation(page, 'cameraDenied', true);
  await pressButton(page, startsWith(media.tiles.photoLabel));
  await capture(page, 'photo-camera-denied');
});

test('Uploads in Sync Status', async ({ practice, openScreen, capture, strings }) => {
  const { media } = strings;
  const page = await openScreen(practice.coordinator);
  let uploadCount = 0;
  // The second page stays in flight.
  await page.route('**/api/media', route => uploadCount++ === 0 && route.continue());
  await openVisit(page);
  await pressButton(page, startsWith(media.tiles.scanLabel));
  await pressButton(page, media.scan.addPage);
  await pressButton(page, media.scan.accept);
  await pressButton(page, media.scan.save_other.replace('{{count}}', '2'));
  await waitForToast(page, media.scan.saved);
  await restartApp(page);

  await pressButton(page, startsWith(strings.syncPill.pending_one.replace('{{count}}', '1')));
  await page.getByRole('progressbar', { name: media.documentTypes.prescription }).waitFor();
  await capture(page, 'sync-status-upload');
});
