import { t } from '@store-staff/core/language';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PermissionExplainer from '@/components/molecules/PermissionExplainer/PermissionExplainer';
import CameraPreview from '@/device/CameraPreview';
import { styles } from './styles';

/** The front camera behind its permission. `otherWay` is offered wherever the camera cannot be used. */
const Viewfinder = ({ onPicture, otherWay }) => {
  const camera = useRef(null);
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [state, setState] = useState('starting');

  // Coming back from the phone's settings.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (now) => now === 'active' && readPermission());
    return () => listener.remove();
  }, [readPermission]);

  const takePicture = () => {
    setState('taking');
    camera.current.takePictureAsync().then(
      ({ uri }) => onPicture(uri),
      () => setState('failed'),
    );
  };

  if (!permission) return null;
  if (!permission.granted) {
    const isDenied = permission.status === 'denied';
    return (
      <PermissionExplainer
        title={isDenied ? t('Camera access is off') : t('Use the camera?')}
        message={t('The camera is needed to take your profile photo, which only people at your stores see.')}
        denied={isDenied}
        onAllow={requestPermission}
      >
        {otherWay}
      </PermissionExplainer>
    );
  }
  if (state === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="waiting"
        title={t('The camera is not available')}
        message={t('Another app may be using it.')}
      >
        {otherWay}
      </EmptyState>
    );
  }
  return (
    <View style={styles.stage}>
      <View style={styles.lens}>
        <CameraPreview
          ref={camera}
          facing="front"
          style={styles.camera}
          onReady={() => setState((now) => (now === 'starting' ? 'ready' : now))}
          onFailure={() => setState('failed')}
        />
      </View>
      <Button
        label={t('Take the photo')}
        icon="camera"
        disabled={state === 'starting'}
        busy={state === 'taking'}
        onPress={takePicture}
      />
      {otherWay}
    </View>
  );
};

export default Viewfinder;
