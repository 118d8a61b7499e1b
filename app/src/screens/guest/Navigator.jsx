import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Screen from '../../components/molecules/Screen/Screen';

const Stack = createNativeStackNavigator();

/** The linking config of the signed-out screens. A link that it does not match is opened after sign-in. */
export const guestLinks = { initialRouteName: 'SignIn', screens: { SignIn: 'sign-in' } };

const SignIn = () => <Screen title="Sign in" />;

const GuestNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="SignIn" component={SignIn} />
  </Stack.Navigator>
);

export default GuestNavigator;
