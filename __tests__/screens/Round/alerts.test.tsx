import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice();
});

async function launchAppAndMoveVisit() {
  const visit = practice.addVisit();
  const device = await createSignedInDevice(practice);
  await renderApp(device);
  const updatedBy = practice.coordinator.id;
  practice.server.records.save('visit', { ...visit, time: '09:00', updatedBy });
  await act(() => device.sync());
}

test('a change to the round names its author', async () => {
  await launchAppAndMoveVisit();

  expect(await screen.findByText('Last changed by Camille')).toBeOnTheScreen();
});

describe('several alerts', () => {
  beforeEach(async () => {
    practice.addVisit({ date: '2027-01-11', status: 'inProgress' });
    await launchAppAndMoveVisit();
  });

  test('collapse into one notice that names each', async () => {
    expect(
      await screen.findByText('Your round has changed\nStarted and never completed'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('round-changes')).not.toBeOnTheScreen();
  });

  test('expand on request', async () => {
    await press('Show');

    expect(screen.getByTestId('round-changes')).toBeOnTheScreen();
    expect(screen.getByText('Odette Marchand, yesterday 08:15')).toBeOnTheScreen();
  });
});
