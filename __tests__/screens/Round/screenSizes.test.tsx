import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { FloatingButton } from '../../../src/components/common';
import { VisitDetailView } from '../../../src/screens/Visit/VisitDetailView';

async function launchApp(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  const practice = new TestPractice();
  practice.addVisit();
  practice.addVisit({ patientId: practice.addPatient({ firstName: 'Henri' }).id, time: '09:00' });
  await renderApp(await createOfflineDevice(practice));
}

test('on a small phone, the add button does not float over the round', async () => {
  await launchApp(360, 640);

  expect(screen.getByRole('button', { name: 'New appointment' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FloatingButton)).toBeNull();
});

test('on a tablet, starting a visit takes another patient out of the detail pane', async () => {
  await launchApp(1024, 768);
  const findPaneHeading = (name: string) =>
    within(screen.UNSAFE_getByType(VisitDetailView)).findByRole('heading', { name });
  await press(/Henri Marchand/);
  await findPaneHeading('Henri Marchand');

  await press('Start');

  expect(await findPaneHeading('Odette Marchand')).toBeOnTheScreen();
});
