import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

const OWN_DECODER = { locateFile: () => Asset.fromModule(decoderWasm).uri };

export const isCameraPresent = () => CameraView.isAvailableAsync();

/** Left to itself, expo-camera fetches its decoder from a CDN, and without it scans nothing in silence. */
export const prepareDecoder = () =>
  prepareZXingModule({ overrides: OWN_DECODER, fireImmediately: true }).catch((error) => {
    // A failed download would otherwise be remembered until the page is reloaded.
    purgeZXingModule();
    throw error;
  });

/**
 * expo-camera never stops a stream that arrives after its view is gone, which leaves the camera on. Call this
 * just before the view asks for its stream, and the function it returns when the view goes.
 */
export const claimNextStream = () => {
  const devices = navigator.mediaDevices;
  let stream;
  devices.getUserMedia = (constraints) => {
    delete devices.getUserMedia;
    stream = devices.getUserMedia(constraints);
    return stream;
  };
  // A stream that was refused has been reported through `onMountError`.
  return () => stream?.then((opened) => opened.getTracks().forEach((track) => track.stop())).catch(() => {});
};
