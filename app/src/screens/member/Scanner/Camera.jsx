import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { claimNextStream } from '@/device/camera';
import CameraPreview from '@/device/CameraPreview';
import { useLayout } from '@/hooks/scaling';
import { movedDown } from './styles';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Fills the screen, and slides so that its middle is at `aimY`: a resize would make the picture jump. */
const Camera = ({ aimY, isTorchOn, onRead, onFailure }) => {
  const { height } = useLayout();
  useLayoutEffect(claimNextStream, []);

  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });
  const handleScanned = useCallback(({ data }) => latestOnRead.current(data), []);

  return (
    <CameraPreview
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={handleScanned}
      onFailure={onFailure}
      style={[StyleSheet.absoluteFill, movedDown(Math.min(0, aimY - height / 2))]}
    />
  );
};

export default Camera;
