import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Navigator from '@/screens/Navigator';
import { useSessionStore } from '@/session/store';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';

jest.mock('expo-linking', () => ({ createURL: () => 'storestaff://' }));

const INVITATION = { storeName: 'Maple Street', email: 'sam@example.com', role: 'staff', hasAccount: false };

const connectTo = (address) => {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
};

test('a new phone asks for its server once, then follows the invitation link that opened it', async () => {
  const website = await startScriptedServer(() => [200, '<html></html>', 'text/html']);
  const server = await startScriptedServer(({ path }) => [200, path === '/health' ? {} : INVITATION]);
  Linking.getInitialURL.mockResolvedValue('storestaff://invite?code=ABCD');
  await useSessionStore.getState().restore();
  render(<Navigator />, { wrapper: Providers });

  await screen.findByLabelText('Server address');
  connectTo(website.url);
  await screen.findByText(/No Store Staff server answers there/);
  connectTo(`${server.url}/invite?code=ABCD`);
  await screen.findByText('Your role: Staff');
  expect(server.requests.at(-1)).toMatchObject({ path: '/auth/lookup-invite', text: '{"code":"ABCD"}' });
});
