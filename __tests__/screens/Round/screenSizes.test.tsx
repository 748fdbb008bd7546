import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import { FloatingButton } from '../../../src/components/common';
import { ReorderableList } from '../../../src/screens/Round/ReorderableList';
import { VisitDetailView } from '../../../src/screens/Visit/VisitDetailView';

async function launchApp(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  const practice = new TestPractice();
  const visit = practice.addVisit();
  practice.addVisit({ patientId: practice.addPatient({ firstName: 'Henri' }).id, time: '09:00' });
  const device = await createOfflineDevice(practice);
  await renderApp(device);
  return { device, practice, visit };
}

const findPaneHeading = (name: string) =>
  within(screen.UNSAFE_getByType(VisitDetailView)).findByRole('heading', { name });

/** Lays out a 600 pt list whose header is 200 pt high. */
function layOutCard(cardHeight: number) {
  const views = [
    [screen.UNSAFE_getByType(ReorderableList), 600],
    [screen.getByTestId('round-header'), 200],
    [screen.getByTestId('current-visit'), cardHeight],
  ] as const;
  for (const [view, height] of views) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  }
}

test('on a tall phone, the add button floats below a card of ordinary height', async () => {
  await launchApp(390, 844);

  layOutCard(220);

  expect(screen.UNSAFE_queryAllByType(FloatingButton)).toHaveLength(1);
});

test('on a tall phone, the add button moves to the toolbar rather than cover a long card', async () => {
  await launchApp(390, 844);

  layOutCard(380);

  expect(screen.getByRole('button', { name: 'New appointment' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(FloatingButton)).toHaveLength(0);
});

test('the add button does not cover the arrows while reordering', async () => {
  await launchApp(390, 844);

  await press('Reorder');

  expect(screen.UNSAFE_queryAllByType(FloatingButton)).toHaveLength(0);
});

test('on a small phone, the add button does not float over the round', async () => {
  await launchApp(360, 640);

  expect(screen.getByRole('button', { name: 'New appointment' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FloatingButton)).toBeNull();
});

test('on a tablet, starting a visit takes another patient out of the detail pane', async () => {
  await launchApp(1024, 768);
  await press(/Henri Marchand/);
  await findPaneHeading('Henri Marchand');

  await press('Start');

  expect(await findPaneHeading('Odette Marchand')).toBeOnTheScreen();
});

test('on a tablet, the detail pane leaves a visit that is completed in it', async () => {
  await launchApp(1024, 768);
  await press(/Henri Marchand/);
  await findPaneHeading('Henri Marchand');

  await press('Start visit');
  await press('Complete visit');

  expect(await findPaneHeading('Odette Marchand')).toBeOnTheScreen();
});

test('on a tablet, a finished visit stays in the detail pane once selected', async () => {
  await launchApp(1024, 768);
  await press('Start');
  await press('Complete');
  await screen.findByRole('button', { name: 'Undo' });

  await press('1 finished visit');
  await press(/^08:15/);

  expect(await findPaneHeading('Odette Marchand')).toBeOnTheScreen();
});

test('on a tablet, a note being typed survives the reassignment of its visit', async () => {
  const { device, practice, visit } = await launchApp(1024, 768);
  await findPaneHeading('Odette Marchand');
  await press(/Add note/);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Plaie propre');

  practice.server.records.update('visit', visit.id, { practitionerId: practice.colleague.id });
  await act(() => device.reconnect());
  await press('Save note');

  await findPaneHeading('Henri Marchand');
  expect(await device.list('note')).toMatchObject([{ text: 'Plaie propre', visitId: visit.id }]);
});
