import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields } from '../../../dev/testing/accountForms';
import { TEST_NOW } from '../../../dev/testing/factories';
import { pickDateTime, press, renderApp } from '../../../dev/testing/renderApp';
import { addSeries, getDate, listDayTimes, listDayVisits } from '../../../dev/testing/series';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { toRule } from '../../../src/domain/recurrence';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function openPatientsTab() {
  const device = await createOfflineDevice(practice);
  await renderApp(device);
  await press('Patients', 'tab');
  return device;
}

test('search ignores accents, case and punctuation', async () => {
  practice.addPatient({ firstName: 'Hélène', lastName: 'D’Arc' });
  await openPatientsTab();

  fireEvent.changeText(await screen.findByRole('searchbox'), 'HELENE darc');

  await screen.findByText('1 patient');
  expect(screen.getByTestId('patient-row')).toHaveTextContent(/D’Arc Hélène/);
});

test('a new patient is flagged as the duplicate of an archived one', async () => {
  const archivedAt = '2026-11-02T10:00:00.000Z';
  practice.addPatient({
    firstName: 'Henri',
    lastName: 'Lefèvre',
    birthDate: '1938-05-02',
    archivedAt,
  });
  await openPatientsTab();
  await press('New patient');

  fireEvent.changeText(await screen.findByLabelText('Last name'), 'lefevre');
  fireEvent.changeText(screen.getByLabelText('Date of birth'), '02051938');

  expect(await screen.findByText(/Henri Lefèvre already has a record/)).toBeOnTheScreen();
});

test('a suggested act leads to its repeating visits', async () => {
  const device = await openPatientsTab();
  await press(/Marchand/);

  await press('Add care');
  await press('Insulin injection');
  await press('7 days', 'radio');
  await press('Save');
  await press('Add a time');
  await screen.findByText('14 visits, from 12 Jan to 18 Jan.');
  await press('Plan visits');

  await screen.findByText('Every day · 08:00, 18:00');
  expect(await device.list('carePlanItem')).toMatchObject([
    { actCode: 'AMI 1', endDate: getDate(6) },
  ]);
});

test('new care joins the visits that the patient already has', async () => {
  addSeries(practice);
  const device = await openPatientsTab();
  await press(/Marchand/);

  await press('Add care');
  await press('Blood glucose');
  await press('Save');
  await screen.findByText('Edit repeating visits');
  await press('Save');

  expect(await listDayVisits(device, 1)).toMatchObject([
    { careItems: ['Blood glucose', 'Insulin'] },
    { careItems: ['Blood glucose', 'Insulin'] },
  ]);
});

describe('"This and following"', () => {
  let device: TestDevice;

  beforeEach(async () => {
    addSeries(practice);
    device = await createOfflineDevice(practice);
    await renderApp(device);
    await press(/Odette Marchand/);
    await press('More actions');
  });

  async function changeFollowingTimes(time: string) {
    await press('Change time');
    await press('This and following', 'radio');
    await pickDateTime('Time', time);
    await press('Save');
  }

  test('changes the time of the later visits', async () => {
    await changeFollowingTimes('07:30');

    await waitFor(async () => expect(await listDayTimes(device, 5)).toEqual(['07:30', '18:00']));
  });

  test('can be undone', async () => {
    await changeFollowingTimes('07:30');

    await press('Undo');

    await waitFor(async () => expect(await listDayTimes(device, 5)).toEqual(['08:00', '18:00']));
  });

  test('warns a nurse that she cannot take her visits back', async () => {
    await press('Change practitioner');

    await press('This and following', 'radio');

    expect(screen.getByText(/can give these visits back to you/)).toBeOnTheScreen();
  });
});

test('a first contact is typed without going through the whole record', async () => {
  const device = await openPatientsTab();
  await press(/Marchand/);

  await press('Add');
  await fillFields({ Name: 'Claire Marchand' });
  await press('Save patient');

  expect(await device.list('patient')).toMatchObject([
    { lastName: 'Marchand', contacts: [{ role: 'relative', name: 'Claire Marchand' }] },
  ]);
});

test('archiving can be undone', async () => {
  addSeries(practice);
  const device = await openPatientsTab();
  await press(/Marchand/);

  await press('More actions');
  await press('End care and archive');
  await press('End care and archive');
  await screen.findByText('Care ended');
  await press('Undo');

  expect(await device.list('visit')).toHaveLength(20);
});

test('older visits load on demand, and say when they cannot', async () => {
  practice.addVisit({ date: '2026-06-15', status: 'done' });
  const device = await openPatientsTab();
  await press(/Marchand/);
  await press('Visits', 'tab');

  await press('Load older visits');
  await screen.findByText(/The server cannot be reached/);
  device.network.goOnline();
  await press('Load older visits');

  expect(await screen.findByText(/15 Jun 2026/)).toBeOnTheScreen();
});

describe('care that ended before its visit', () => {
  async function startVisitWithEndedCare() {
    const item = practice.addCarePlanItem({
      label: 'Anticoagulant',
      startDate: getDate(-9),
      endDate: getDate(-1),
    });
    const visit = practice.addVisit({
      status: 'inProgress',
      careItems: [item.label],
      carePlanItemIds: [item.id],
    });
    const device = await createOfflineDevice(practice);
    await renderApp(device);
    return async () => (await device.find('visit', visit.id))?.performedCare;
  }

  test('is not recorded as performed', async () => {
    const getPerformedCare = await startVisitWithEndedCare();
    await screen.findByText('Ended');

    await press('Complete');

    expect(await getPerformedCare()).toMatchObject([{ isPerformed: false }]);
  });

  test('is recorded once it is ticked', async () => {
    const getPerformedCare = await startVisitWithEndedCare();

    await press(/Anticoagulant/, 'checkbox');
    await press('Complete');

    expect(await getPerformedCare()).toMatchObject([{ isPerformed: true }]);
  });
});

test('the series form warns before it replaces a change planned for a later day', async () => {
  const series = addSeries(practice);
  practice.server.records.save('visitSeries', {
    ...series,
    startDate: getDate(5),
    times: ['08:00', null],
    earlierRules: [toRule(series)],
  });
  await openPatientsTab();
  await press(/Marchand/);
  await press(/Every day/);

  await pickDateTime('Apply from', getDate(2));

  expect(screen.getByText(/^Saving replaces the change already planned/)).toBeOnTheScreen();
});

test('new repeating visits warn of the visit that they overlap', async () => {
  practice.addVisit({ time: '08:05', durationMin: 10 });
  await openPatientsTab();
  await press(/Marchand/);

  await press('Plan visits');

  expect(await screen.findByText('Overlaps Odette Marchand, 08:05 to 08:15.')).toBeOnTheScreen();
});

test('Renew opens on the length of the renewal', async () => {
  practice.addCarePlanItem({ endDate: getDate(2) });
  await openPatientsTab();
  await press(/Marchand/);

  await press('Renew');

  const labels = await screen.findAllByText(/^(Extend by|Instructions \(optional\))$/);
  expect(labels[0]).toHaveTextContent('Extend by');
});

test('a coordinator without patients is offered an import', async () => {
  practice.server.records.save('patient', { ...practice.patient, archivedAt: TEST_NOW });
  await renderApp(await createOfflineDevice(practice, practice.coordinator));
  await press('Patients', 'tab');

  await press('Import a file');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
