import type { Page } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  dragByTouch,
  goOffline,
  goOnline,
  restartApp,
  setSimulation,
  waitUntilSynced,
} from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits, queryServer, type TestPractice } from './support/practice';
import { pressButton } from './support/pressButton';

let patientId: string;

test.beforeEach(async ({ practice }) => {
  patientId = await createPatient(practice);
  await createVisits(practice, [{ patientId }]);
});

function openVisit(page: Page) {
  return pressButton(page, /Odette Marchand/);
}

async function scanTwoPages(page: Page) {
  await pressButton(page, /^Capture SCOR document/);
  await pressButton(page, 'Add page');
  await page.getByRole('img', { name: 'Page 2 of 2' }).waitFor();
  await pressButton(page, 'It is legible');
  await pressButton(page, 'Save 2 pages');
  await page.getByText('Document saved').waitFor();
}

async function takePhoto(page: Page) {
  await pressButton(page, /^Take medical photo/);
  await pressButton(page, 'Take picture');
  await page.getByRole('radio', { name: 'Left heel' }).click();
  await pressButton(page, 'Save');
}

function listDocuments({ id }: TestPractice) {
  return queryServer<{ id: string }>(
    'SELECT id, pages, upload_state FROM documents WHERE practice_id = $1',
    [id],
  );
}

function getImageSize(page: Page, name: string | RegExp) {
  return page
    .getByRole('img', { name })
    .last()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return { width: image.naturalWidth, height: image.naturalHeight };
    });
}

test('acceptance 7: a visit and a 2-page document recorded in airplane mode are uploaded on reconnection', async ({
  practice,
  openDevice,
}) => {
  const page = await openDevice(practice.coordinator);
  await goOffline(page);
  await openVisit(page);
  await pressButton(page, 'Start visit');
  await pressButton(page, 'Complete visit');
  await scanTwoPages(page);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Offline since.* [2-9] pending/ })).toBeVisible();

  await goOnline(page);

  await waitUntilSynced(page);
  expect(await listDocuments(practice)).toMatchObject([{ pages: 2, upload_state: 'uploaded' }]);
});

test('acceptance 9: with the camera denied, Take medical photo explains and offers Settings', async ({
  practice,
  openDevice,
}) => {
  const page = await openDevice(practice.coordinator);
  await setSimulation(page, 'cameraDenied', true);
  await openVisit(page);

  await pressButton(page, /^Take medical photo/);

  await expect(page.getByText(/needs the camera to scan documents/)).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(page.getByText('Camera access is off')).toBeVisible();
});

for (const moment of ['before', 'after']) {
  test(`an app killed ${moment} the server stores a page loses and duplicates nothing`, async ({
    practice,
    openDevice,
  }) => {
    const page = await openDevice(practice.coordinator);
    // The answer to the first upload never reaches the app.
    await page.evaluate(isDelivered => {
      const { send } = XMLHttpRequest.prototype;
      const report = () => console.info('upload in flight');
      XMLHttpRequest.prototype.send = function (body) {
        if (!(body instanceof FormData)) {
          send.call(this, body);
        } else if (isDelivered) {
          this.onloadend = report;
          send.call(this, body);
        } else {
          report();
        }
      };
    }, moment === 'after');
    const uploadInFlight = page.waitForEvent('console', log => log.text() === 'upload in flight');
    await openVisit(page);
    await scanTwoPages(page);
    await uploadInFlight;

    await restartApp(page);

    await waitUntilSynced(page);
    const documents = await listDocuments(practice);
    expect(documents).toMatchObject([{ pages: 2, upload_state: 'uploaded' }]);
    const names = await readdir(join(process.env.MEDIA_DIRECTORY!, practice.id, documents[0]!.id));
    expect(names.filter(name => name.endsWith('.jpg'))).toEqual(['page-01.jpg', 'page-02.jpg']);
  });
}

test('the black-and-white result appears once the job has built it', async ({
  practice,
  openDevice,
}) => {
  const page = await openDevice(practice.coordinator);
  await openVisit(page);
  await scanTwoPages(page);
  await pressButton(page, /^Prescription, 2 pages/);
  const download = page.waitForResponse(answer => answer.url().endsWith('/scor') && answer.ok());

  await page.getByRole('tab', { name: 'Black and white' }).click();

  await download;
  expect(await getImageSize(page, 'Page 1 of 2')).toEqual({ width: 1414, height: 2000 });
});

test("a colleague's photo opens offline for a patient who is due", async ({
  practice,
  openDevice,
}) => {
  const [nurse] = practice.practitioners;
  await createVisits(practice, [{ patientId, practitionerId: nurse.practitionerId }]);
  const nursePage = await openDevice(nurse);
  const authorPage = await openDevice(practice.coordinator);
  await openVisit(authorPage);
  const prefetch = nursePage.waitForEvent('requestfinished', {
    predicate: request => request.url().endsWith('/pages/1'),
    timeout: 60_000,
  });
  await takePhoto(authorPage);
  await prefetch;
  await openVisit(nursePage);
  await goOffline(nursePage);

  await pressButton(nursePage, 'Left heel, Today');

  expect(await getImageSize(nursePage, 'Left heel, Today')).toEqual({ width: 1500, height: 2000 });
});

test('without the scanner, a dragged corner crops the page', async ({ practice, openDevice }) => {
  const page = await openDevice(practice.coordinator);
  await setSimulation(page, 'noScanner', true);
  await openVisit(page);
  await pressButton(page, /^Capture SCOR document/);
  await pressButton(page, 'Take picture');

  await dragByTouch(page.getByTestId('crop-topLeft'), page.getByTestId('crop-topRight'));
  await pressButton(page, 'Keep page');

  expect((await getImageSize(page, 'Page 1 of 1')).width).toBeLessThan(400);
});
