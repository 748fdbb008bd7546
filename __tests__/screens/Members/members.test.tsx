import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  openSettings,
  recordRequests,
  refuseRequests,
} from '../../../dev/testing/accountForms';
import { buildPractitioner } from '../../../dev/testing/factories';
import { flushPromises } from '../../../dev/testing/manualClock';
import { press } from '../../../dev/testing/renderApp';
import { TestPractice } from '../../../dev/testing/testPractice';
import type { MemberSummary } from '../../../src/store/queries/memberQueries';

let practice: TestPractice;
let members: MemberSummary[];
let joinCode: string;

beforeEach(() => {
  practice = new TestPractice();
  joinCode = 'K7M4X9HA';
  members = [
    { practitioner: practice.coordinator, status: 'active', upcomingVisitCount: 0 },
    { practitioner: practice.nurse, status: 'active', upcomingVisitCount: 12 },
  ];
  recordRequests(practice, 'GET /practices/members', () => ({ joinCode, members }));
});

async function openMembers() {
  const device = await openSettings(practice, practice.coordinator);
  await press(/^Members/);
  return device;
}

async function toggleSwitch(label: string, isOn: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await act(flushPromises);
}

async function chooseDate(date: string) {
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
  await press('Done');
}

function addJoinRequest() {
  const practitioner = buildPractitioner({ displayName: 'Nora Petit', active: false });
  members.push({ practitioner, status: 'awaitingApproval', upcomingVisitCount: 0 });
  return practice.server.records.save('practitioner', practitioner);
}

test('a join request appears in Settings with the next sync', async () => {
  const device = await openSettings(practice, practice.coordinator);

  addJoinRequest();
  await act(() => device.sync());

  expect(await screen.findByText('1 request')).toBeOnTheScreen();
});

test('a request is approved only after a confirmation', async () => {
  const { id } = addJoinRequest();
  const requests = recordRequests(practice, `POST /practices/members/${id}/activate`);
  await openMembers();

  await press('Approve, Nora Petit');
  expect(requests).toHaveLength(0);
  await press('Give access');

  expect(requests).toHaveLength(1);
});

test('the join code is shared through the system sheet', async () => {
  const device = await openMembers();
  const shareText = jest.spyOn(device.platform.sharing, 'shareText');

  await press('Share');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4 X9HA'));
});

test('the new join code is shown after a rotation', async () => {
  recordRequests(practice, 'POST /practices/join-code', () => (joinCode = 'WXY34679'));
  await openMembers();

  await press('Change');
  await press('Change the code');

  expect(await screen.findByText('WXY3 4679')).toBeOnTheScreen();
});

test('a locum is invited with her end date', async () => {
  const requests = recordRequests(practice, 'POST /practices/invitations');
  await openMembers();
  await press('Invite a colleague');

  await fillFields({ 'Full name': 'Nora', 'E-mail': 'nora@example.com' });
  await toggleSwitch('Locum', true);
  await chooseDate('2027-01-31');
  await press('Send the invitation');

  expect(requests).toEqual([
    { displayName: 'Nora', email: 'nora@example.com', canPlan: false, accessEndDate: '2027-01-31' },
  ]);
});

test('an invitation cannot end in the past', async () => {
  await openMembers();
  await press('Invite a colleague');

  await toggleSwitch('Locum', true);
  await chooseDate('2027-01-11');
  await press('Send the invitation');

  expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
});

test('the planning right is granted with a switch', async () => {
  const requests = recordRequests(practice, `PATCH /practices/members/${practice.nurse.id}`);
  await openMembers();
  await press(/^Léa Martin/);

  await toggleSwitch('Planning right', true);

  expect(requests).toEqual([{ canPlan: true }]);
});

test('the last coordinator is told why she keeps her right', async () => {
  const route = `PATCH /practices/members/${practice.coordinator.id}`;
  refuseRequests(practice, route, 409, 'last_coordinator');
  await openMembers();
  await press(/^Camille Robert/);

  await toggleSwitch('Planning right', false);
  await press('Give it up');

  expect(screen.getByText(/needs one permanent coordinator/)).toBeOnTheScreen();
});

describe('deactivation', () => {
  let requests: unknown[];

  beforeEach(async () => {
    requests = recordRequests(practice, `POST /practices/members/${practice.nurse.id}/deactivate`);
    await openMembers();
    await press(/^Léa Martin/);
    await press('Deactivate');
  });

  test('needs a decision about the upcoming visits', async () => {
    await press('Confirm deactivation');

    expect(screen.getByText('Choose an option.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('hands the visits over to the chosen colleague', async () => {
    await press('Camille Robert', 'radio');
    await press('Confirm deactivation');

    expect(requests).toEqual([{ successorId: practice.coordinator.id }]);
  });

  test('can leave the visits for later', async () => {
    await press('Decide later', 'radio');
    await press('Confirm deactivation');

    expect(requests).toEqual([{}]);
  });
});

test('the visits of an expired locum are handed over without deactivating her', async () => {
  members[1]!.status = 'accessEnded';
  const requests = recordRequests(
    practice,
    `POST /practices/members/${practice.nurse.id}/hand-over`,
  );
  await openMembers();
  await press(/^Léa Martin/);
  await press(/^Hand over visits/);

  await press('Camille Robert', 'radio');
  await press('Hand over');

  expect(requests).toEqual([{ successorId: practice.coordinator.id }]);
});

test('a coordinator sets the export delay', async () => {
  const requests = recordRequests(practice, 'PATCH /practices/current');
  await openSettings(practice, practice.coordinator);
  await press(/^Cabinet des Lilas/);

  await press(/^Delay before export/);
  await press('2 hours', 'radio');
  await press('Save');

  expect(requests).toMatchObject([{ exportDelayMin: 120 }]);
});

test('offline, the members are not shown as if they were current', async () => {
  const device = await openSettings(practice, practice.coordinator);
  device.network.goOffline();

  await press(/^Members/);

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.queryByText('K7M4 X9HA')).toBeNull();
});

test('a deleted account can be handed over, and not invited', async () => {
  const practitioner = buildPractitioner({ displayName: 'Nora Petit', authSubject: null });
  members.push({ practitioner, status: 'accountDeleted', upcomingVisitCount: 3 });
  await openMembers();

  await press(/^Nora Petit/);

  expect(await screen.findByRole('button', { name: /^Hand over/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /invit/i })).not.toBeOnTheScreen();
});

test('an invitation past its end date can be sent again or cancelled', async () => {
  const practitioner = buildPractitioner({ displayName: 'Nora Petit', authSubject: null });
  members.push({ practitioner, status: 'accessEnded', upcomingVisitCount: 0 });
  await openMembers();

  await press(/^Nora Petit/);

  expect(await screen.findByRole('button', { name: /again/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cancel.* invitation/ })).toBeOnTheScreen();
});
