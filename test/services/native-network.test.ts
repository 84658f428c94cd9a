import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../src/services/network/native-network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const HEALTH_URL = 'https://api.iscrivo.test/health';

function collectReports(connectionStates) {
  const reports = [];
  createNativeNetwork(HEALTH_URL).subscribeToConnection(isConnected => reports.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({ isConnected, isInternetReachable: false }));
  return reports;
}

it("replaces NetInfo's default address with healthUrl", () => {
  createNativeNetwork(HEALTH_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(HEALTH_URL);
});

it('does not poll', () => {
  createNativeNetwork(HEALTH_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports the first state and each change', () => {
  expect(collectReports([true, true, false, false, true])).toEqual([true, false, true]);
});

it('reports an unknown state as connected', () => {
  expect(collectReports([null])).toEqual([true]);
});
