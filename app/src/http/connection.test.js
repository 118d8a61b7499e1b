import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { hasNetwork, noteServerSilent, onReconnect, watchConnection } from './connection';

const [[netInfoSettings]] = NetInfo.configure.mock.calls;

jest.useFakeTimers();
watchConnection();
const [[emitNetwork]] = NetInfo.addEventListener.mock.calls;
const [[, emitAppState]] = AppState.addEventListener.mock.calls;

const reconnected = jest.fn();
onReconnect(reconnected);

test('netinfo is told never to ping a host of its own', () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('the network coming back and the app coming forward are each one reconnect', () => {
  emitNetwork({ isConnected: false });
  expect(hasNetwork()).toBe(false);
  emitNetwork({ isConnected: true });
  emitNetwork({ isConnected: null });
  expect(hasNetwork()).toBe(true);
  expect(reconnected).toHaveBeenCalledTimes(1);
  emitAppState('background');
  emitAppState('active');
  expect(reconnected).toHaveBeenCalledTimes(2);
});

test('a silent server is probed, only in the foreground, until it answers', async () => {
  const probe = jest.fn().mockRejectedValueOnce(new Error('No connection')).mockResolvedValue();
  noteServerSilent(probe);
  noteServerSilent(probe);
  emitAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(probe).not.toHaveBeenCalled();

  emitAppState('active');
  reconnected.mockClear();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(probe).toHaveBeenCalledTimes(2);
  expect(reconnected).toHaveBeenCalledTimes(1);
});
