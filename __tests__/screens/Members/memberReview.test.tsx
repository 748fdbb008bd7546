import { screen } from '@testing-library/react-native';
import { recordRequests } from '../../../dev/testing/accountForms';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

const NOTICE_TITLE = 'Check who has access';

let practice: TestPractice;

beforeEach(() => {
  practice = new TestPractice({ needsMemberReview: true });
  recordRequests(practice, 'GET /practices/members', () => ({ joinCode: 'K7M4X9HA', members: [] }));
});

test('after a restore, My Round leads a coordinator through the review', async () => {
  const requests = recordRequests(practice, 'PATCH /practices/current', () =>
    practice.server.records.save('practice', { ...practice.record, needsMemberReview: false }),
  );
  await renderApp(await createSignedInDevice(practice, practice.coordinator));

  await press('Check');
  await press('All checked');

  expect(requests).toEqual([{ needsMemberReview: false }]);
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('a nurse without the planning right is not asked for a review', async () => {
  await renderApp(await createSignedInDevice(practice, practice.nurse));

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});
