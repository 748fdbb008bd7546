import { mkdir, writeFile } from 'node:fs/promises';
import { runCommand } from '../dev/stack/processes';
import { dragByTouch, goOffline, goOnline, setSimulation, waitUntilSynced } from './support/device';
import { expect, test } from './support/fixtures';
import { createPatient, createVisits, queryServer } from './support/practice';

const PIN_LABEL = 'Visit 1, 10:00, Odette Marchand, Planned';
const BAN_FILE = `numero;rep;nom_voie;code_postal;code_insee;nom_commune;nom_ancienne_commune;lon;lat
2;bis;Avenue du Général Leclerc;44400;44143;Rezé;;-1.57;47.19
`;

async function readLocation(patientId: string) {
  const sql = 'SELECT lat, location_source AS source FROM patients WHERE id = $1';
  const [location] = await queryServer<{ lat: number; source: string }>(sql, [patientId]);
  return location;
}

test('the denied-location banner shows with the pins', async ({ seededPractice, openDevice }) => {
  const page = await openDevice(seededPractice.coordinator);
  await setSimulation(page, 'locationDenied', true);

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByTestId('map').getByRole('button', { name: /^Visit 1,/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeHidden();
});

test('an abbreviated address becomes a pin that opens the visit', async ({ practice, openDevice }, {
  outputDir,
}) => {
  await mkdir(outputDir, { recursive: true });
  await writeFile(`${outputDir}/addresses.csv`, BAN_FILE);
  await runCommand('tournelle', ['load-addresses', `${outputDir}/addresses.csv`]);
  const patientId = await createPatient(practice, { address: '2B av Gal Leclerc, bât C, Reze' });
  await createVisits(practice, [{ patientId }]);
  const page = await openDevice(practice.coordinator);

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByTestId('map').getByRole('button', { name: PIN_LABEL }).click();

  await expect(page.getByRole('heading', { name: 'Care', exact: true })).toBeVisible();
  expect(await readLocation(patientId)).toEqual({ lat: 47.19, source: 'geocoded' });
});

test('an address that is not located gets a pin by moving the map, offline', async ({
  practice,
  openDevice,
}) => {
  const patientId = await createPatient(practice, { address: 'La Ferme du Bois, 44999 Nullepart' });
  await createVisits(practice, [{ patientId }]);
  const page = await openDevice(practice.coordinator);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Address not located', { exact: true })).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Set the pin of Odette Marchand' }).click();
  const userDot = page.getByRole('img', { name: 'Your position' });
  await dragByTouch(userDot, page.getByRole('button', { name: 'Use my position' }));
  await page.getByRole('button', { name: 'Set the pin here' }).click();

  await expect(page.getByTestId('map').getByRole('button', { name: PIN_LABEL })).toBeVisible();
  await goOnline(page);
  await waitUntilSynced(page);
  const location = await readLocation(patientId);
  expect(location?.source).toBe('manual');
  // Dragging the map down moves its centre north of the user, who is at 47.2262.
  expect(location?.lat).toBeGreaterThan(47.227);
});
