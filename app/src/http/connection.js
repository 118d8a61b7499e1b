import { focusManager, onlineManager } from '@tanstack/react-query';
import { watchForeground, watchNetwork } from '@/device/deviceEvents';

const PROBE_INTERVAL_MS = 3000;

const reconnectListeners = new Set();
let isNetworkUp = true;
let probeTimer = null;

const announceReconnect = () => reconnectListeners.forEach((listener) => listener());

/** False only while the phone says that it has no network at all. True promises nothing. */
export const hasNetwork = () => isNetworkUp;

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

/** Bad Wi-Fi stays "connected" and raises no event when it mends, so `probe` is tried until it resolves. */
export const noteServerSilent = (probe) => {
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
    isNetworkUp = isConnected;
    onlineManager.setOnline(isConnected);
    if (isConnected) announceReconnect();
  });
  watchForeground((isActive) => {
    focusManager.setFocused(isActive);
    if (isActive) announceReconnect();
  });
};
