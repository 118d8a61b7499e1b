import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isCameraPresent, prepareDecoder } from './camera';

const watchAppState = (notify) => {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
};

// iOS is merely `inactive` under its own prompts and Control Centre, and the camera may run on then.
const isInForeground = () => AppState.currentState !== 'background';

const findAccess = async (getPermission) => {
  if (!(await isCameraPresent())) return { status: 'missing' };
  const { granted, status, canAskAgain } = await getPermission();
  if (!granted) return { status: status === 'undetermined' ? 'unasked' : 'denied', canAskAgain };
  await prepareDecoder();
  return { status: 'ready' };
};

/**
 * Whether this screen can scan. `status` is checking, unasked, denied, missing, failed or ready, and `isOn`
 * says when to mount the camera: only while the screen is in sight. Nothing prompts the user but `ask`.
 */
export const useCamera = () => {
  const isFocused = useIsFocused();
  const isInSight = useSyncExternalStore(watchAppState, isInForeground) && isFocused;
  const [access, setAccess] = useState({ status: 'checking' });
  const latestCheck = useRef(null);

  const check = useCallback((getPermission) => {
    const found = findAccess(getPermission).catch(() => ({ status: 'failed' }));
    latestCheck.current = found;
    found.then((result) => latestCheck.current === found && setAccess(result));
  }, []);

  // The user may be coming back from the settings, or from another app that held the camera.
  useEffect(() => {
    if (isInSight) check(Camera.getCameraPermissionsAsync);
  }, [isInSight, check]);

  return {
    ...access,
    isOn: access.status === 'ready' && isInSight,
    ask: () => check(Camera.requestCameraPermissionsAsync),
    reportFailure: () => setAccess({ status: 'failed' }),
  };
};
