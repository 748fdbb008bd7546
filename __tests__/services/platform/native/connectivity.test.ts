import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../../../../src/services/platform/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfo = jest.mocked(NetInfo);

function emitState(type: string, strength: number) {
  const [listener] = netInfo.addEventListener.mock.lastCall!;
  listener({
    type,
    isConnected: true,
    isInternetReachable: true,
    details: { strength },
  } as NetInfoState);
}

test('turns the reachability probe off', () => {
  createConnectivity();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('reports a change of network, and not a change of signal strength', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState('wifi', 80);
  emitState('wifi', 40);
  emitState('cellular', 40);

  expect(listener).toHaveBeenCalledTimes(2);
});
