import { TEST_TODAY } from '../../../dev/testing/factories';
import { addSeries, getDate, getVisitId, SERIES_ID } from '../../../dev/testing/series';
import { createOfflineDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { CarePlanItem } from '../../../src/domain/entities';
import {
  createCarePlanItem,
  deleteCarePlanItem,
  updateCarePlanItem,
} from '../../../src/services/actions/carePlanActions';
import { updatePatient } from '../../../src/services/actions/patientActions';
import { completeVisit, startVisit } from '../../../src/services/actions/visitStatusActions';
import { readPatientLists } from '../../../src/store/queries/patientCareQueries';
import { readVisitDetail } from '../../../src/store/queries/visitQueries';

let practice: TestPractice;
let device: TestDevice;
let item: CarePlanItem;

beforeEach(async () => {
  practice = new TestPractice();
  item = practice.addCarePlanItem({ label: 'Insulin', instructions: '12 IU', endDate: getDate(9) });
  addSeries(practice, { carePlanItemIds: [item.id] });
  device = await createOfflineDevice(practice);
});

const editItem = (fields: Partial<CarePlanItem>) =>
  device.run(updateCarePlanItem, { item, input: { ...item, ...fields } });
const readVisit = (visitId: string) =>
  device.query(readVisitDetail, { visitId, today: TEST_TODAY });

async function countPatientsToRenew() {
  return (await device.query(readPatientLists, { text: '', today: TEST_TODAY })).toRenew.length;
}

async function startAndCompleteVisit(visitId: string) {
  await device.run(startVisit, { visitId });
  await device.run(completeVisit, { visitId });
}

test('changed instructions are marked on the open visits only', async () => {
  await startAndCompleteVisit(getVisitId(0));

  await editItem({ instructions: '14 IU' });

  expect(await readVisit(getVisitId(0))).toMatchObject({ changedCareIndexes: [] });
  expect(await readVisit(getVisitId(1))).toMatchObject({ changedCareIndexes: [0] });
});

test('the mark goes once the nurse has given the changed care', async () => {
  await editItem({ instructions: '14 IU' });

  await startAndCompleteVisit(getVisitId(0));

  expect(await readVisit(getVisitId(1))).toMatchObject({ changedCareIndexes: [] });
});

test('another edit marks nothing', async () => {
  await editItem({ frequency: 'Morning and evening' });

  expect(await readVisit(getVisitId(1))).toMatchObject({ changedCareIndexes: [] });
});

test.each([
  [8, 0],
  [7, 1],
  [0, 1],
])('an item that ends in %i days gives %i renewal warning', async (dayOffset, expectedCount) => {
  await editItem({ endDate: getDate(dayOffset) });

  expect(await countPatientsToRenew()).toBe(expectedCount);
  expect((await readVisit(getVisitId(0)))?.endingCareItems).toHaveLength(expectedCount);
});

test('a later item with the same label silences the renewal warning', async () => {
  await editItem({ endDate: getDate(3) });

  await device.run(createCarePlanItem, { ...item, startDate: getDate(4), endDate: getDate(34) });

  expect(await countPatientsToRenew()).toBe(0);
});

test.each([20, 3])('the series follows when its only care now ends in %i days', async dayOffset => {
  await editItem({ endDate: getDate(dayOffset) });

  expect(await device.find('visitSeries', SERIES_ID)).toMatchObject({
    endDate: getDate(dayOffset),
  });
});

test('care that upcoming visits give cannot be deleted', async () => {
  await expect(device.run(deleteCarePlanItem, { itemId: item.id })).rejects.toMatchObject({
    code: 'care_in_use',
  });
});

test('a patient edit sends only what changed, with phone numbers in E.164', async () => {
  const { patient } = practice;
  const contacts = [{ role: 'doctor', name: 'Dr Morel', phone: '02 40 12 34 56' }];

  await device.run(updatePatient, {
    patient,
    input: { ...patient, phone: patient.phone ?? '', contacts },
  });

  const [change] = await device.listChanges('pending');
  expect(change?.changedFields).toEqual({ contacts: [{ ...contacts[0], phone: '+33240123456' }] });
});
