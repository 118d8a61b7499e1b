import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, lens } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { renderScreen } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import Scanner from '.';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  const { useEffect } = require('react');
  const lens = { opens: true };
  const CameraView = ({ onCameraReady, ...props }) => {
    useEffect(() => void (lens.opens && onCameraReady()), [onCameraReady]);
    return <View testID="camera" {...props} />;
  };
  return {
    lens,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView,
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const FIFTY = '7K3M9QXD2HWA';
const NINETY = 'A1B2C3D4E5F6';
const UNKNOWN = '000000000000';
const AMOUNTS_CENTS = { [FIFTY]: 5000, [NINETY]: 9000 };

const answerLookUp = (code) =>
  code in AMOUNTS_CENTS
    ? [200, { code, amountCents: AMOUNTS_CENTS[code], status: 'issued', issuedDate: '2027-03-03' }]
    : [409, { code: 'voucher_invalid', message: 'Voucher not valid' }];

const appStateListeners = new Set();

afterEach(() => jest.useRealTimers());
beforeEach(() => {
  lens.opens = true;
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

/** Resolves to the codes that the server is asked about, as they come. */
const openScanner = async (permission, lookUp = answerLookUp) => {
  const lookedUp = [];
  const server = await startScriptedServer(({ path, text }) => {
    if (!path.endsWith('/vouchers/lookup')) return [404, { code: 'not_found', message: 'Not found' }];
    lookedUp.push(JSON.parse(text).code);
    return lookUp(lookedUp.at(-1));
  });
  await signIn({ serverUrl: server.url });
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  renderScreen(Scanner);
  await act(async () => {});
  return lookedUp;
};

const camera = () => screen.queryByTestId('camera');
const shown = (text) => screen.findByText(text);
const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Reports the codes as the camera does: all before React has drawn the first. */
const see = (...codes) =>
  act(async () => {
    const { onBarcodeScanned } = camera().props;
    codes.forEach((data) => onBarcodeScanned({ type: 'qr', data }));
  });

describe('the camera permission', () => {
  test('is explained before the system asks for it', async () => {
    await openScanner(UNASKED);
    await shown('Scan with the camera');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(camera()).toBeNull();

    Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    await tap('Continue');
    expect(camera().props).toMatchObject({
      facing: 'back',
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
  });

  test('when denied, offers the settings and a typed code', async () => {
    const lookedUp = await openScanner(DENIED);
    await shown('The camera is not allowed');
    expect(screen.queryByText('Ask again')).toBeNull();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    fireEvent.changeText(screen.getByLabelText('Voucher code'), ' alb2-c3d4 e5f6');
    await tap('Look up');
    await shown('$90.00');
    expect(lookedUp).toEqual([NINETY]);
  });

  test('can be asked for again while the system allows it', async () => {
    await openScanner(DENIED_ONCE);
    Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    await tap('Ask again');
    expect(camera()).not.toBeNull();
  });

  test.each([
    ['granted', DENIED, GRANTED, true],
    ['taken away', GRANTED, DENIED, false],
  ])('is noticed when %s in the settings', async (_change, before, after, hasCamera) => {
    await openScanner(before);
    await moveApp('background');
    Camera.getCameraPermissionsAsync.mockResolvedValue(after);
    await moveApp('active');
    expect(camera() !== null).toBe(hasCamera);
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  test('stops in the background and returns with the scan kept', async () => {
    const lookedUp = await openScanner(GRANTED);
    await see(FIFTY);
    await shown('$50.00');
    await moveApp('background');
    expect(camera()).toBeNull();
    await moveApp('active');
    await see(FIFTY);
    await shown('$50.00');
    expect(lookedUp).toEqual([FIFTY]);
  });

  test('has a torch', async () => {
    await openScanner(GRANTED);
    expect(camera().props.enableTorch).toBe(false);
    await tap('Turn the torch on');
    expect(camera().props.enableTorch).toBe(true);
    await tap('Turn the torch off');
    expect(camera().props.enableTorch).toBe(false);
  });

  test('that will not start leaves typing and a second try', async () => {
    await openScanner(GRANTED);
    await act(async () => camera().props.onMountError({ message: 'Camera could not be started' }));
    await shown('The camera did not start');
    expect(screen.getByLabelText('Voucher code')).toBeOnTheScreen();
    Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    await tap('Try again');
    expect(camera()).not.toBeNull();
  });

  test.each([
    ['never gets ready gives way to typing the code', false],
    ['is ready stays on', true],
  ])('a camera that %s', async (_what, opens) => {
    await openScanner(GRANTED);
    await moveApp('background');
    lens.opens = opens;
    jest.useFakeTimers();
    await moveApp('active');
    await act(() => jest.advanceTimersByTimeAsync(7999));
    expect(camera()).not.toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(camera() !== null).toBe(opens);
    expect(screen.queryByLabelText('Voucher code') === null).toBe(opens);
  });
});

describe('the latch', () => {
  test('looks up and buzzes once, however many codes follow', async () => {
    const lookedUp = await openScanner(GRANTED);
    await see(FIFTY, FIFTY, NINETY, FIFTY);
    await shown('$50.00');
    await see(...Array(50).fill(FIFTY), NINETY);
    await shown('A different voucher is in view');
    expect(screen.queryByText('$90.00')).toBeNull();
    expect(lookedUp).toEqual([FIFTY]);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('after Scan next, reads another code at once and the same code after a pause', async () => {
    const lookedUp = await openScanner(GRANTED);
    await see(UNKNOWN);
    await shown('Voucher not valid');
    expect(Haptics.notificationAsync.mock.calls).toEqual([['error']]);

    fireEvent.press(screen.getByRole('button', { name: 'Scan next' }));
    await see(UNKNOWN, FIFTY);
    await shown('$50.00');
    await tap('Scan next');
    await waitFor(() => {
      act(() => camera().props.onBarcodeScanned({ data: FIFTY }));
      expect(screen.getByText('$50.00')).toBeOnTheScreen();
    });
    expect(lookedUp).toEqual([UNKNOWN, FIFTY, FIFTY]);
  });

  test('drops a late answer about the voucher before', async () => {
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    await openScanner(GRANTED, async (code) => {
      if (code === FIFTY) await gate;
      return answerLookUp(code);
    });
    const lookUps = jest.spyOn(require('@/data/vouchers'), 'lookUpVoucher');
    await see(FIFTY);
    await tap('Scan next');
    await see(NINETY);
    await shown('$90.00');
    release();
    await act(() => lookUps.mock.results[0].value);
    expect(screen.getByText('$90.00')).toBeOnTheScreen();
    lookUps.mockRestore();
  });

  test('keeps a code that could not be checked, and tries it again on a tap', async () => {
    let isReachable = false;
    const lookedUp = await openScanner(GRANTED, (code) => (isReachable ? answerLookUp(code) : null));
    await see(FIFTY);
    await shown('No connection');
    await see(FIFTY);
    expect(screen.queryByText('Voucher not valid')).toBeNull();
    isReachable = true;
    await tap('Try again');
    await shown('$50.00');
    expect(lookedUp).toEqual([FIFTY, FIFTY]);
  });

  test('reads nothing over a code that is being typed', async () => {
    const lookedUp = await openScanner(GRANTED);
    await tap('Enter a code by hand');
    await see(FIFTY);
    fireEvent.changeText(screen.getByLabelText('Voucher code'), NINETY);
    await tap('Look up');
    await shown('$90.00');
    expect(lookedUp).toEqual([NINETY]);
  });
});
