import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';

const START_PATIENCE_MS = 8000;

/** A CameraView that also fails when it never gets ready: Android reports no error once the camera is bound. */
const CameraPreview = ({ onReady, onFailure, ...props }) => {
  const [isReady, setReady] = useState(false);
  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(giveUp, START_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  const markReady = () => {
    setReady(true);
    onReady?.();
  };
  return <CameraView onCameraReady={markReady} onMountError={onFailure} {...props} />;
};

export default CameraPreview;
