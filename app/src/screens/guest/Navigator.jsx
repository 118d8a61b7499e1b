import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSessionStore } from '@/session/store';
import AcceptInvite from './AcceptInvite';
import ForgotPassword from './ForgotPassword';
import ResetPassword from './ResetPassword';
import ServerAddress from './ServerAddress';
import SetUp from './SetUp';
import { TypedEmailProvider } from './shared/typedEmail';
import SignIn from './SignIn';

const Stack = createNativeStackNavigator();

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
  useSessionStore((state) => state.serverUrl) ? children : <ServerAddress navigation={navigation} />;

// A link with another code opens a fresh form.
const codeOf = ({ params }) => params?.code;

const GuestNavigator = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    layout={({ children }) => <TypedEmailProvider>{children}</TypedEmailProvider>}
    screenLayout={({ navigation, children }) => <WithServer navigation={navigation}>{children}</WithServer>}
  >
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="SetUp" component={SetUp} getId={codeOf} />
    <Stack.Screen name="AcceptInvite" component={AcceptInvite} getId={codeOf} />
    <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
    <Stack.Screen name="ResetPassword" component={ResetPassword} getId={codeOf} />
    <Stack.Screen name="ServerAddress" component={ServerAddress} />
  </Stack.Navigator>
);

export default GuestNavigator;
