import { screen } from '@testing-library/react-native';
import { createMemoryPlatform } from '../../../dev/platform/createMemoryPlatform';
import { openSettings } from '../../../dev/testing/accountForms';
import { pickDateTime, press } from '../../../dev/testing/renderApp';
import { type TestMember, TestPractice } from '../../../dev/testing/testPractice';
import { getPeriod } from '../../../src/screens/Connector/billingPeriods';

const ROUTE = 'GET /connector/billing';

let practice: TestPractice;
const shareFile = jest.fn();

beforeEach(() => {
  shareFile.mockClear();
  practice = new TestPractice();
  practice.server.addJsonRoute(ROUTE, () => ({ actCount: 2, xlsxBase64: 'AQID' }));
});

async function openBilling(member: TestMember) {
  const sharing = { ...createMemoryPlatform().sharing, shareFile };
  const device = await openSettings(practice, member, { sharing });
  await press(/^Acts for billing/);
  return device;
}

test('a nurse shares her own acts of this month', async () => {
  const device = await openBilling(practice.nurse);

  await press('Share the spreadsheet');

  expect(device.network.listRequests(ROUTE)[0]?.query.practitionerId).toBe(practice.nurse.id);
  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'acts_2027-01-01_2027-01-12.xlsx', base64: 'AQID' }),
  );
});

test('a coordinator shares last month for the whole team', async () => {
  const device = await openBilling(practice.coordinator);

  await press(/^Practitioner, /);
  await press('Whole team', 'radio');
  await press('Last month', 'radio');
  await press('Share the spreadsheet');

  expect(device.network.listRequests(ROUTE)[0]?.query).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
    language: 'en',
  });
});

test('a period without acts shares nothing and says so', async () => {
  practice.server.addJsonRoute(ROUTE, () => ({ actCount: 0, xlsxBase64: 'AQID' }));
  await openBilling(practice.nurse);

  await press('Share the spreadsheet');

  expect(await screen.findByText('No acts were performed in this period.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('an end date before the start date blocks sharing', async () => {
  await openBilling(practice.nurse);

  await pickDateTime('To', '2026-12-20');

  expect(screen.getByText('Choose an end date on or after the start date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share the spreadsheet' })).toBeDisabled();
});

test('on a Sunday, this week starts on the previous Monday', () => {
  expect(getPeriod('thisWeek', '2027-01-03').startDate).toBe('2026-12-28');
});
