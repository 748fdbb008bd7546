import { fireEvent, screen } from '@testing-library/react-native';
import type { Account } from '../../../dev/memoryServer/accounts';
import { fillFields, recordRequests } from '../../../dev/testing/accountForms';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice({ joinCode: 'K7M4X9HA' });
});

async function launchApp(status: Account['status'], { isInvited = true } = {}) {
  const member = practice.addMember({ active: isInvited }, status);
  const device = new TestDevice(practice);
  await device.signIn(member);
  await renderApp(device);
  return member.account;
}

async function enterJoinCode(joinCode: string) {
  await fillFields({ 'Join code': joinCode });
  await press('Join');
}

test('an invited nurse joins with a code typed in any case and spacing', async () => {
  await launchApp(null);

  await enterJoinCode('k7m4 x9ha');

  expect(await screen.findByText('No visits planned for this day.')).toBeOnTheScreen();
});

test.each([
  ['AAAA0000', /Unknown join code/],
  ['AAAA', /has 8 characters/],
])('the code %s is refused with its reason', async (joinCode, expectedMessage) => {
  await launchApp(null);

  await enterJoinCode(joinCode);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an uninvited account waits for approval', async () => {
  await launchApp(null, { isInvited: false });

  await enterJoinCode('K7M4X9HA');

  expect(screen.getByText("Waiting for your coordinator's approval")).toBeOnTheScreen();
});

test('the round opens once the request is approved', async () => {
  const account = await launchApp('awaitingApproval');
  account.status = 'active';

  await press('Check again');

  expect(await screen.findByText('My round')).toBeOnTheScreen();
});

test.each([
  ['inactive', 'Your account is inactive'],
  ['accessEnded', 'Your access has ended'],
] as const)('an account that is %s is told so', async (status, expectedTitle) => {
  await launchApp(status);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a Réunion postcode gives the new practice its time zone and phone region', async () => {
  const requests = recordRequests(practice, 'POST /practices');
  await launchApp(null);
  await press('Create a practice');

  await fillFields({ 'Practice name': 'Cabinet du Lagon', 'Postcode (optional)': '97434' });
  fireEvent(screen.getByLabelText('Postcode (optional)'), 'change', {
    nativeEvent: { text: '97434' },
  });
  await press('Create the practice');

  expect(requests).toEqual([
    { name: 'Cabinet du Lagon', postcode: '97434', timeZone: 'Indian/Reunion', phoneRegion: 'RE' },
  ]);
});
