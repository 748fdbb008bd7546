import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

beforeEach(async () => {
  const practice = new TestPractice();
  const otherPatient = practice.addPatient({ firstName: 'Henri', lastName: 'Lefèvre' });
  practice.addVisit();
  practice.addNote({ text: 'Ate well.' });
  practice.addNote({ text: 'Left for hospital.', patientId: otherPatient.id });
  await renderApp(await createOfflineDevice(practice));
  await press(/New notes/);
});

test('Mark all as read clears the unread marks', async () => {
  await screen.findByText('New · 2');

  await press('Mark all as read');

  expect(await screen.findByText('Ate well.')).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
});

test('a patient’s name opens her notes alone', async () => {
  await press('All notes about Henri Lefèvre');

  expect(await screen.findByText('Notes · Henri Lefèvre')).toBeOnTheScreen();
  expect(screen.queryByText('Ate well.')).toBeNull();
});
