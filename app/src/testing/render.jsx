import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import OverlayHost from '@/components/molecules/Overlay/OverlayHost';
import { queryClient } from '@/data/queryClient';

const Stack = createNativeStackNavigator();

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
