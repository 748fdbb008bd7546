import { addCivilDays } from '../../src/domain/civilDates';
import { i18n } from '../../src/i18n/i18n';
import { goOffline, restartApp, setSimulation } from '../support/device';
import { createPatient, createVisits } from '../support/practice';
import { test } from '../support/screenshots';
import { captureReadStates, chooseDate } from './steps';

test('map', async ({ seededPractice, openScreen, capture, strings, language, screenSize }) => {
  const { common, map } = strings;
  const page = await openScreen(seededPractice.coordinator);
  const openMap = () => page.getByRole('tab', { name: common.tabs.map }).click();
  await openMap();
  await page.getByRole('img', { name: map.myPosition }).waitFor();
  await capture(page, 'map');

  const patientId = await createPatient(seededPractice, {
    firstName: 'Gaston',
    lastName: 'Le Floc’h de Kerbrat',
    address: 'La Ferme du Bois, 44999 Nullepart',
  });
  await createVisits(seededPractice, [{ patientId, time: '09:05' }]);
  await setSimulation(page, 'locationDenied', true);
  await restartApp(page);
  await openMap();
  await page.getByRole('button', { name: map.see, exact: true }).waitFor();
  await capture(page, 'map-location-denied');

  await page.getByRole('button', { name: map.see, exact: true }).click();
  await capture(page, 'map-not-located');

  await setSimulation(page, 'locationDenied', false);
  const setPinButton = page.getByRole('button', {
    name: i18n.t('map.card.setPinOf', { lng: language, name: 'Gaston' }),
  });
  await setPinButton.last().click();
  await page.getByRole('button', { name: map.pin.useMyPosition }).waitFor();
  await capture(page, 'map-set-pin');

  await page.getByRole('button', { name: common.back }).click();
  if (screenSize !== 'tablet') {
    await page.getByRole('button', { name: map.showList }).click();
    await capture(page, 'map-list');
  }

  await setSimulation(page, 'noMap', true);
  await restartApp(page);
  await openMap();
  await page.getByText(map.noMap).waitFor();
  await capture(page, 'map-unavailable');

  await setPinButton.click();
  await capture(page, 'map-set-pin-without-map');

  await page.getByRole('button', { name: common.back }).click();
  await setSimulation(page, 'locationDenied', true);
  await setPinButton.click();
  await page.getByText(map.locationDenied).filter({ visible: true }).waitFor();
  await capture(page, 'map-set-pin-location-denied');
});

test('map without visits', async ({ practice, openScreen, capture, strings }) => {
  const page = await openScreen(practice.coordinator);
  await page.getByRole('tab', { name: strings.common.tabs.map }).click();
  await page.getByText(strings.map.emptyMessage).waitFor();
  await capture(page, 'map-empty');

  await goOffline(page);
  await captureReadStates(page, 'map', {
    strings,
    capture,
    open: () => chooseDate(page, strings, addCivilDays(practice.today, 1)),
  });
  await chooseDate(page, strings, addCivilDays(practice.today, -100));
  await page.getByText(strings.round.unavailable.title).waitFor();
  await capture(page, 'map-not-on-device');
});
