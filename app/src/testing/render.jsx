import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import OverlayHost from '@/components/molecules/Overlay/OverlayHost';
import { queryClient } from '@/data/queryClient';

const Stack = createNativeStackNavigator();

// Replies come over a real socket, at moments that no test can put inside `act`.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

afterEach(() => queryClient.clear());

export const Providers = ({ children }) => (
  <SafeAreaProvider>
    <QueryClientProvider client={queryClient}>
      <OverlayHost>{children}</OverlayHost>
    </QueryClientProvider>
  </SafeAreaProvider>
);

/** Renders a screen as the only route of a stack, inside the app's providers. */
export const renderScreen = (Screen, params) =>
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
