import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left to itself, netinfo pings Google to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const watchForeground = (listener) =>
  AppState.addEventListener('change', (state) => listener(state === 'active'));
