import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';
import { useSessionStore } from '@/session/store';
import { lazyScreen } from '../lazyScreen';
import { TypedEmailProvider } from './shared/typedEmail';

const Stack = createNativeStackNavigator();

const screens = {
  SignIn: lazyScreen(() => require('./SignIn')),
  SetUp: lazyScreen(() => require('./SetUp')),
  AcceptInvite: lazyScreen(() => require('./AcceptInvite')),
  ForgotPassword: lazyScreen(() => require('./ForgotPassword')),
  ResetPassword: lazyScreen(() => require('./ResetPassword')),
  ServerAddress: lazyScreen(() => require('./ServerAddress')),
};

/**
 * The linking config of the signed-out screens. A link that it does not match is opened after sign-in.
 * No link leads to ServerAddress, so none can point a phone at a stranger's server.
 */
export const guestLinks = {
  initialRouteName: 'SignIn',
  screens: {
    SignIn: 'sign-in',
    SetUp: 'setup',
    AcceptInvite: 'invite',
    ForgotPassword: 'forgot-password',
    ResetPassword: 'reset-password',
  },
};

// Asking in a screen's place keeps the link that opened it.
const WithServer = ({ navigation, children }) =>
  useSessionStore((state) => state.serverUrl)
    ? children
    : createElement(screens.ServerAddress(), { navigation });

// A link with another code opens a fresh form.
const codeOf = ({ params }) => params?.code;

const GuestNavigator = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    layout={({ children }) => <TypedEmailProvider>{children}</TypedEmailProvider>}
    screenLayout={({ navigation, children }) => <WithServer navigation={navigation}>{children}</WithServer>}
  >
    <Stack.Screen name="SignIn" getComponent={screens.SignIn} />
    <Stack.Screen name="SetUp" getComponent={screens.SetUp} getId={codeOf} />
    <Stack.Screen name="AcceptInvite" getComponent={screens.AcceptInvite} getId={codeOf} />
    <Stack.Screen name="ForgotPassword" getComponent={screens.ForgotPassword} />
    <Stack.Screen name="ResetPassword" getComponent={screens.ResetPassword} getId={codeOf} />
    <Stack.Screen name="ServerAddress" getComponent={screens.ServerAddress} />
  </Stack.Navigator>
);

export default GuestNavigator;
