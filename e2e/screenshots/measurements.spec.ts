import { createPatient, createRecords, createVisits } from '../support/practice';
import { pressButton } from '../support/pressButton';
import { test } from '../support/screenshots';
import { openVisit } from './steps';

const HALF_DAY_MS = 43_200_000;
const GLUCOSE_VALUES = [1.42, 1.18, 1.65, 1.09, 1.88, 1.21, 1.54, 0.94, 2.1, 1.32, 1.47, 1.12];

test('measurements', async ({ practice, openScreen, capture, strings }) => {
  const { common, map, measurements, patients } = strings;
  const patientId = await createPatient(practice, {
    lat: 47.21,
    lng: -1.55,
    locationSource: 'manual',
    locatedAddress: '14 rue des Lilas, 44000 Nantes',
  });
  await createVisits(practice, [{ patientId }]);
  await createRecords(
    practice.practitioners[0],
    'measurement',
    GLUCOSE_VALUES.flatMap((value, index) => {
      const measuredAt = new Date(Date.now() - (index + 1) * HALF_DAY_MS).toISOString();
      const pressure = {
        value: Math.round(105 + value * 20),
        secondaryValue: 70 + (index % 4) * 4,
      };
      return [
        { patientId, measuredAt, type: 'bloodGlucose', unit: 'g/L', value },
        { patientId, measuredAt, type: 'bloodPressure', unit: 'mmHg', ...pressure },
      ];
    }),
  );
  const page = await openScreen(practice.coordinator);
  async function pressButtons(...names: string[]) {
    for (const name of names) {
      await page.getByRole('button', { name, exact: true }).click();
    }
  }

  await openVisit(page, 'Odette Marchand');
  await pressButtons(measurements.types.bloodGlucose, '1', measurements.separatorKey, '2', '5');
  await capture(page, 'measurement-keypad');

  await pressButtons(common.save, measurements.types.insulinDose, '1', '2', '0', common.save);
  await capture(page, 'measurement-implausible');

  await pressButtons(measurements.confirm.correct, measurements.backspaceKey, common.save);
  await pressButtons(
    measurements.types.bloodPressure,
    '1',
    '3',
    measurements.next,
    '8',
    common.save,
  );
  await capture(page, 'measurement-error');

  await pressButtons(common.back, common.discard.confirm);
  await page
    .getByText(`12 ${measurements.units.insulinDose}`, { exact: true })
    .scrollIntoViewIfNeeded();
  await capture(page, 'measurement-visit');

  await pressButtons(measurements.history);
  await capture(page, 'measurement-history');

  await page.getByRole('radio', { name: measurements.types.bloodPressure }).click();
  await capture(page, 'measurement-history-blood-pressure');

  await pressButtons(common.back, common.moreActions, patients.detail.open);
  await page
    .getByRole('button', { name: measurements.history })
    .last()
    .evaluate(button => button.scrollIntoView());
  await capture(page, 'patient-chart');

  await page.getByRole('button', { name: map.card.movePin }).scrollIntoViewIfNeeded();
  await capture(page, 'patient-pin');
});

test('measurement history after its only value is deleted', async ({
  practice,
  openScreen,
  capture,
  strings,
}) => {
  const { common, measurements } = strings;
  const patientId = await createPatient(practice);
  await createVisits(practice, [{ patientId }]);
  await createRecords(practice.coordinator, 'measurement', [
    { patientId, measuredAt: new Date().toISOString(), type: 'weight', unit: 'kg', value: 62 },
  ]);
  const page = await openScreen(practice.coordinator);
  await openVisit(page, 'Odette Marchand');
  await pressButton(page, measurements.history);
  await capture(page, 'measurement-history-one-value');

  await pressButton(page, new RegExp(`^${common.delete} `));
  await capture(page, 'measurement-delete');
  await pressButton(page, common.delete);
  await page.getByText(measurements.emptyTitle).waitFor();
  await capture(page, 'measurement-history-empty');
});
