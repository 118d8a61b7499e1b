import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { Image } from 'expo-image';
import { picture } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { useSessionStore } from '@/session/store';
import { renderScreen } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import ProfilePhoto from './';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { useEffect, useImperativeHandle } = require('react');
  const state = { status: 'undetermined', answer: 'denied', mounts: true };
  const read = async () => ({ status: state.status, granted: state.status === 'granted' });
  const CameraView = ({ ref, onCameraReady, onMountError }) => {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///selfie.jpg' }) }));
    useEffect(() => (state.mounts ? onCameraReady() : onMountError()), [onCameraReady, onMountError]);
    return null;
  };
  const ask = () => {
    state.status = state.answer;
    return read();
  };
  return {
    camera: state,
    CameraView,
    useCameraPermissions: createPermissionHook({ getMethod: read, requestMethod: ask }),
  };
});

jest.mock('expo-image-manipulator', () => {
  const state = { releasePicture: jest.fn(), bytes: null };
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: async () => ({
      width: 3000,
      height: 4001,
      release: state.releasePicture,
      saveAsync: async () => ({ base64: state.bytes.toString('base64') }),
    }),
  };
  return {
    picture: Object.assign(state, context),
    SaveFormat: {},
    ImageManipulator: { manipulate: () => context },
  };
});

const TWO_MB = 2 * 1024 * 1024;
const press = async (name) => {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
};
const sees = (text) => screen.findByText(text);
const goBack = jest.fn();
const expectSaved = async () => {
  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(useSessionStore.getState().user.photoUrl).toBe('/api/v1/photos/1');
};

let uploads;

beforeEach(async () => {
  Object.assign(camera, { status: 'undetermined', answer: 'denied', mounts: true });
  picture.bytes = Buffer.from('the resized picture');
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///holiday.jpg' }] });
  const server = await startScriptedServer(() => [200, { photoUrl: '/api/v1/photos/1' }]);
  uploads = () => server.requests.filter(({ method }) => method === 'PUT');
  await signIn({ serverUrl: server.url });
  renderScreen(() => <ProfilePhoto navigation={{ goBack }} />);
  await sees('Use the camera');
});

test('the camera is explained before it is asked for, and a refusal leads to settings or the gallery', async () => {
  await press('Use the camera');
  await sees('Use the camera?');
  expect(camera.status).toBe('undetermined');

  await press('Continue');
  await sees('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await press('Choose from gallery');
  await sees('Save photo');
});

test('permission given in settings is noticed on return, and the picture is saved', async () => {
  camera.status = 'denied';
  await press('Use the camera');
  await sees('Camera access is off');

  camera.status = 'granted';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await press('Take the photo');
  await press('Save photo');
  await expectSaved();
});

test('a camera that will not start leaves the gallery', async () => {
  Object.assign(camera, { status: 'granted', mounts: false });
  await press('Use the camera');
  await sees('The camera is not available');
  await sees('Choose from gallery');
});

test('the middle square is resized to 512 px and sent with the session', async () => {
  await press('Choose from gallery');
  await press('Save photo');
  await expectSaved();
  expect(picture.crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(picture.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(uploads()).toEqual([
    { method: 'PUT', path: '/me/photo', token: 'access-1', text: 'the resized picture' },
  ]);
});

test('one byte over 2 MB is refused before it is sent, and 2 MB is not', async () => {
  picture.bytes = Buffer.alloc(TWO_MB + 1, 'x');
  await press('Choose from gallery');
  await press('Save photo');
  await sees('This photo is over 2 MB even after resizing. Choose another');
  expect(uploads()).toEqual([]);

  picture.bytes = Buffer.alloc(TWO_MB, 'x');
  await press('Save photo');
  await expectSaved();
  expect(uploads()[0].text.length).toBe(TWO_MB);
});

test('a picture is kept out of the image cache, and freed once it is resized', async () => {
  await press('Choose from gallery');
  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
  await press('Save photo');
  await expectSaved();
  expect(picture.release).toHaveBeenCalledTimes(2);
  expect(picture.releasePicture).toHaveBeenCalledTimes(2);
});
