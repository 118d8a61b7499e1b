import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import GuestNavigator from '@/screens/guest/Navigator';
import { useSessionStore } from '@/session/store';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';

const INVITATION = { storeName: 'Maple Street', email: 'sam@example.com', role: 'staff', hasAccount: false };

test.each([
  ['a new phone', null],
  ['Change server', 'https://old.example.com'],
])('an invitation pasted as the address keeps its code, from %s', async (_name, serverUrl) => {
  const server = await startScriptedServer(({ path }) => [200, path === '/health' ? {} : INVITATION]);
  useSessionStore.setState({ status: 'signedOut', serverUrl });
  render(
    <NavigationContainer>
      <GuestNavigator />
    </NavigationContainer>,
    { wrapper: Providers },
  );
  if (serverUrl) fireEvent.press(await screen.findByRole('button', { name: 'Change server' }));

  const shared = `Join Maple Street on Store Staff. Your invitation code is ABCD ${server.url}/invite?code=ABCD`;
  fireEvent.changeText(await screen.findByLabelText('Server address'), shared);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  await screen.findByText('Your role: Staff');
  expect(server.requests.at(-1)).toMatchObject({ path: '/auth/lookup-invite', text: '{"code":"ABCD"}' });
});
