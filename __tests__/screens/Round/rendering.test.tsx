import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';
import * as tagsModule from '../../../src/components/visits/VisitTags';

afterEach(() => {
  jest.restoreAllMocks();
});

test('a colleague’s change renders only the row that it concerns', async () => {
  const practice = new TestPractice();
  const visits = ['08:00', '08:20', '08:40', '09:00', '09:20'].map(time =>
    practice.addVisit({ patientId: practice.addPatient().id, time }),
  );
  // Every row and card renders its tags, which are not memoised.
  const renderTags = jest.spyOn(tagsModule, 'VisitTags');
  const device = await createSignedInDevice(practice);
  await renderApp(device);
  renderTags.mockClear();

  practice.addVisit({
    patientId: visits[2]!.patientId,
    practitionerId: practice.colleague.id,
    status: 'done',
    completedAt: '2027-01-12T06:12:00.000Z',
  });
  await act(() => device.sync());
  await screen.findByText('Visited by Karim, 07:12');

  expect(renderTags.mock.calls.map(([{ item }]) => item.visit.time)).toEqual(['08:40']);
});
