import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { TEST_NOW, TEST_TODAY } from '../../dev/testing/factories';
import {
  createOfflineDevice,
  createSignedInDevice,
  TestDevice,
} from '../../dev/testing/testDevice';
import { TestPractice } from '../../dev/testing/testPractice';
import { updatePreferences } from '../../src/services/actions/preferenceActions';
import { startVisit } from '../../src/services/actions/visitStatusActions';
import { useSyncBanner } from '../../src/store/hooks';
import { useGetPreferencesQuery } from '../../src/store/queries/practiceQueries';
import { useGetOverlapsQuery, useGetVisitDetailQuery } from '../../src/store/queries/visitQueries';
import { connectStore, createStore } from '../../src/store/store';
import { useRound } from '../../src/store/useRound';

let practice: TestPractice;

beforeEach(() => {
  // RTK Query batches its notifications and expires its cache on timers.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  practice = new TestPractice();
});

afterEach(() => {
  jest.useRealTimers();
});

function renderStoreHook<Result>(device: TestDevice, useHook: () => Result) {
  const store = createStore(device.services);
  connectStore(store, device.services);
  const wrapper = ({ children }: { children: React.ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  return { store, ...renderHook(useHook, { wrapper }) };
}

async function renderRound(device: TestDevice, date = TEST_TODAY) {
  const view = renderStoreHook(device, () => useRound(date));
  await waitFor(() => expect(view.result.current.availability).not.toBe('loading'));
  return view;
}

describe('the round', () => {
  test('shows an action without waiting for the network', async () => {
    const { id: visitId } = practice.addVisit();
    const device = await createOfflineDevice(practice);
    const { result } = await renderRound(device);

    await act(() => device.run(startVisit, { visitId }));

    await waitFor(() => expect(result.current.round?.items[0]?.displayedStatus).toBe('inProgress'));
  });

  test('keeps the identity of unchanged rows when one is inserted before them', async () => {
    practice.addVisit({ time: '09:00' });
    const device = await createSignedInDevice(practice);
    const { result } = await renderRound(device);
    const item = result.current.round?.items[0];
    practice.addVisit({ time: '07:00' });

    await act(() => device.sync());

    await waitFor(() => expect(result.current.round?.items).toHaveLength(2));
    expect(result.current.round?.items[1]).toBe(item);
  });

  test('names the colleague who already visited the patient', async () => {
    practice.addVisit();
    practice.addVisit({
      practitionerId: practice.colleague.id,
      status: 'done',
      completedAt: TEST_NOW,
    });

    const { result } = await renderRound(await createSignedInDevice(practice));

    expect(result.current.round?.items).toMatchObject([
      { colleagueVisit: { practitionerName: 'Karim Diallo', completedAt: TEST_NOW } },
    ]);
  });

  test("flags yesterday's visit that is still in progress", async () => {
    const visit = practice.addVisit({ date: '2027-01-11', status: 'inProgress' });

    const { result } = await renderRound(await createSignedInDevice(practice));

    expect(result.current.round?.unfinishedItems).toMatchObject([{ id: visit.id }]);
  });

  test('of an empty day tells when the next one begins', async () => {
    practice.addVisit({ date: '2027-01-14', time: '06:30' });

    const { result } = await renderRound(await createSignedInDevice(practice));

    expect(result.current.round?.nextRound).toEqual({ date: '2027-01-14', time: '06:30' });
  });

  test('is unavailable, not empty, while the first sync cannot finish', async () => {
    const device = new TestDevice(practice);
    await device.signIn();
    device.network.goOffline();
    await device.sync();

    const { result } = await renderRound(device);

    expect(result.current.availability).toBe('unavailable');
  });

  test('of an old date is loaded from the server, and never appears empty meanwhile', async () => {
    practice.addVisit({ date: '2026-06-01' });
    const readyItemCounts = new Set<number | undefined>();

    renderStoreHook(await createSignedInDevice(practice), () => {
      const { availability, round } = useRound('2026-06-01');
      if (availability === 'ready') {
        readyItemCounts.add(round?.items.length);
      }
    });

    await waitFor(() => expect(readyItemCounts).toContain(1));
    expect(readyItemCounts).not.toContain(0);
  });

  test('of an old date is unavailable offline', async () => {
    const { result } = await renderRound(await createOfflineDevice(practice), '2026-06-01');

    expect(result.current.availability).toBe('unavailable');
  });
});

test('Visit Detail lists the last five notes apart from the highlighted one', async () => {
  const { id: visitId } = practice.addVisit();
  [1, 2, 3, 4, 5, 6, 7].forEach(day =>
    practice.addNote({
      text: `Day ${day}`,
      createdAt: `2027-01-0${day}T08:00:00.000Z`,
      forNextVisit: day === 6,
    }),
  );
  const device = await createSignedInDevice(practice);

  const { result } = renderStoreHook(
    device,
    () => useGetVisitDetailQuery({ visitId, today: TEST_TODAY }).data,
  );

  await waitFor(() => expect(result.current?.noteCount).toBe(7));
  expect(result.current?.nextVisitNotes).toMatchObject([
    { text: 'Day 6', authorName: 'Karim Diallo' },
  ]);
  expect(result.current?.latestNotes.map(note => note.text)).toEqual([
    'Day 7',
    'Day 5',
    'Day 4',
    'Day 3',
    'Day 2',
  ]);
});

test('a visit that is being moved does not overlap itself', async () => {
  const visit = practice.addVisit({ time: '09:00' });
  const otherVisit = practice.addVisit({ time: '09:15' });
  const slot = { ...visit, visitId: visit.id, time: '09:05' };

  const { result } = renderStoreHook(
    await createSignedInDevice(practice),
    () => useGetOverlapsQuery(slot).data,
  );

  await waitFor(() => expect(result.current).toMatchObject([{ id: otherVisit.id }]));
});

test('a preference survives a restart', async () => {
  const device = await createOfflineDevice(practice);
  await device.run(updatePreferences, { keepScreenOn: true });
  await device.restart();

  const { result } = renderStoreHook(device, () => useGetPreferencesQuery().data);

  await waitFor(() => expect(result.current).toMatchObject({ keepScreenOn: true }));
});

test('a sync that changes nothing does not render the banner again', async () => {
  const device = await createSignedInDevice(practice);
  const useCountedBanner = jest.fn(useSyncBanner);
  renderStoreHook(device, useCountedBanner);

  await act(() => device.sync());

  expect(useCountedBanner).toHaveBeenCalledTimes(1);
});

test('sign-out leaves no patient data in the store', async () => {
  practice.addVisit();
  const device = await createSignedInDevice(practice);
  const { store, unmount } = await renderRound(device);
  unmount();

  await device.session.signOut();

  expect(JSON.stringify(store.getState())).not.toContain('Marchand');
});
