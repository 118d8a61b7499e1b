import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import AttemptWatcher from '@/features/payout/AttemptWatcher';
import Receipt from '@/screens/member/Receipt';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import Cashout from './';

const Stack = createNativeStackNavigator();

const dana = { id: 'dana', name: 'Dana Ruiz', phone: '5552013344', lastCashoutDate: '2027-03-04' };
const READS = {
  suggestions: {
    amountsCents: [2000, 4000],
    usualCents: 4000,
    unusualAboveCents: 20000,
    recentCustomers: [dana],
  },
  home: { businessDate: '2027-03-04' },
  'recent-cashouts': { items: [], today: '2027-03-04' },
};

const cashoutFor = (body) => ({
  ...body,
  id: '9f3a61c2-0000-4000-8000-000000000000',
  status: 'completed',
  businessDate: '2027-03-04',
  localTime: '6:42 PM',
  customerName: 'Dana Ruiz',
  staffName: 'Sam Okafor',
});

const WatchedCashout = (props) => (
  <>
    <Cashout {...props} />
    <AttemptWatcher />
  </>
);

const openCashout = async (write) => {
  const server = await startScriptedServer(({ method, path, text }) =>
    method === 'POST' ? write(path, JSON.parse(text)) : [200, READS[path.split('/').at(-1)] ?? { items: [] }],
  );
  await signIn({ serverUrl: server.url });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Cashout" component={WatchedCashout} />
        <Stack.Screen name="Receipt" component={Receipt} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
};

const tap = async (...names) => {
  for (const name of names) {
    fireEvent.press(await waitFor(() => screen.getByRole('button', { name, disabled: false })));
  }
};

test('four taps lead to a receipt that says whom to pay', async () => {
  const bodies = [];
  await openCashout((_path, body) => {
    bodies.push(body);
    return [201, cashoutFor(body)];
  });
  await tap('Dana Ruiz', '$40', 'Confirm', 'Save');

  expect(await screen.findByText('Pay Dana Ruiz')).toBeOnTheScreen();
  expect(screen.getByText('9F3A-61C2')).toBeOnTheScreen();
  expect(bodies).toEqual([
    {
      clientRequestId: expect.any(String),
      customerId: 'dana',
      type: 'normal',
      amountCents: 4000,
      note: null,
      phoneTime: expect.any(String),
    },
  ]);
});

test('a lost reply keeps the form, and the next Save finds the cashout instead of sending another', async () => {
  const bodies = [];
  let canSettle = false;
  await openCashout((path, body) => {
    if (path.endsWith('/settle')) return canSettle ? [200, { cashout: cashoutFor(bodies[0]) }] : null;
    bodies.push(body);
    return null;
  });
  await tap('Dana Ruiz', '$40', 'Confirm', 'Save');

  expect(await screen.findByText('No connection — cashout not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40.00');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('cashout-attempt'))).toHaveLength(1);

  await tap('Confirm', 'Save');
  canSettle = true;
  expect(await screen.findByText('Saved after all')).toBeOnTheScreen();
  expect(bodies).toHaveLength(1);
});
