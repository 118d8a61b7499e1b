import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchForeground, watchNetwork } from './deviceEvents';

const PROBE_INTERVAL_MS = 3000;

const useConnectionStore = create(() => ({ hasNetwork: true, serverAnswers: true }));
const reconnectListeners = new Set();
let probeTimer = null;

const announceReconnect = () => reconnectListeners.forEach((listener) => listener());

/** False only while the phone says that it has no network at all. True promises nothing. */
export const hasNetwork = () => useConnectionStore.getState().hasNetwork;

/** For showing, never for deciding: there is a network, and the last request was answered. */
export const useIsOnline = () => useConnectionStore((state) => state.hasNetwork && state.serverAnswers);

/**
 * Calls `listener` whenever a retry is worth it: the network is back, the app is in the foreground again,
 * or a server that had stopped answering answers. Returns the function that unsubscribes.
 */
export const onReconnect = (listener) => {
  reconnectListeners.add(listener);
  return () => {
    reconnectListeners.delete(listener);
  };
};

export const noteServerAnswered = () => useConnectionStore.setState({ serverAnswers: true });

/** Bad Wi-Fi stays "connected" and raises no event when it mends, so `probe` is tried until it resolves. */
export const noteServerSilent = (probe) => {
  useConnectionStore.setState({ serverAnswers: false });
  probeTimer ??= setTimeout(() => {
    probeTimer = null;
    if (!hasNetwork() || !focusManager.isFocused()) noteServerSilent(probe);
    else probe().then(announceReconnect, () => noteServerSilent(probe));
  }, PROBE_INTERVAL_MS);
};

/** Connects the phone's network and foreground events to this module and to react-query. Call once. */
export const watchConnection = () => {
  watchNetwork((isConnected) => {
    if (isConnected === hasNetwork()) return;
    useConnectionStore.setState({ hasNetwork: isConnected });
    onlineManager.setOnline(isConnected);
    if (isConnected) announceReconnect();
  });
  watchForeground((isActive) => {
    focusManager.setFocused(isActive);
    if (isActive) announceReconnect();
  });
};
