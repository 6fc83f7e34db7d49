import {DeviceEventEmitter, NativeModules} from 'react-native';

const ONLINE_STATE = {type: 'wifi', isConnected: true};
const OFFLINE_STATE = {type: 'none', isConnected: false};

/** Runs the library's own JavaScript over a stand-in for its iOS module. */
async function startMonitor() {
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: async () => ONLINE_STATE,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const monitor = jest.requireActual('./networkMonitor').createNetworkMonitor();
  await new Promise(resolve => setTimeout(resolve));
  return monitor;
}

beforeEach(() => {
  global.fetch = jest.fn();
});

test('a connected device is online', async () => {
  const monitor = await startMonitor();

  expect(monitor.isOnline()).toBe(true);
});

test('a subscriber reads the new state when the connection drops', async () => {
  const monitor = await startMonitor();
  const observedStates = [];
  monitor.subscribe(() => observedStates.push(monitor.isOnline()));

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(observedStates.at(-1)).toBe(false);
});

test('no reachability request is made', async () => {
  await startMonitor();

  expect(fetch).not.toHaveBeenCalled();
});
