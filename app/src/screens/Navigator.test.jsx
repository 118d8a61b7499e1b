import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSessionStore } from '@/session/store';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import Navigator from './Navigator';

jest.mock('expo-linking', () => ({ createURL: () => 'storestaff://' }));

const seesTitle = (name) => screen.findByRole('heading', { name });
const openLink = (url) => act(async () => Linking.addEventListener.mock.calls.at(-1)[1]({ url }));

test('the phone’s links are guarded at launch, wait for sign-in, and are followed while the app runs', async () => {
  const { url: serverUrl } = await startScriptedServer(() => [
    404,
    { code: 'not_found', message: 'Not found' },
  ]);
  Linking.getInitialURL.mockResolvedValue('storestaff://store-report');
  await signIn({ serverUrl, role: 'staff' });
  render(<Navigator />, { wrapper: Providers });
  await seesTitle('Access denied');
  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));
  await seesTitle('Maple Street');

  await act(() => useSessionStore.getState().end());
  await seesTitle('Sign in');
  await openLink('storestaff://manage/stores');
  await act(() => signIn({ serverUrl, role: 'manager' }));
  await seesTitle('Stores');

  await openLink('storestaff://profile');
  await seesTitle('Profile');
});
