import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { followingLanguage } from '@/hooks/language';
import { useSessionStore } from '@/session/store';
import AcceptInvite from './AcceptInvite';
import ForgotPassword from './ForgotPassword';
import ResetPassword from './ResetPassword';
import ServerAddress from './ServerAddress';
import SetUp from './SetUp';
import { TypedEmailProvider } from './shared/typedEmail';
import SignIn from './SignIn';

const Stack = createNativeStackNavigator();

const screens = {
  SignIn: followingLanguage(SignIn),
  SetUp: followingLanguage(SetUp),
  AcceptInvite: followingLanguage(AcceptInvite),
  ForgotPassword: followingLanguage(ForgotPassword),
  ResetPassword: followingLanguage(ResetPassword),
  ServerAddress: followingLanguage(ServerAddress),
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
  useSessionStore((state) => state.serverUrl) ? children : <screens.ServerAddress navigation={navigation} />;

// A link with another code opens a fresh form.
const codeOf = ({ params }) => params?.code;

const GuestNavigator = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    layout={({ children }) => <TypedEmailProvider>{children}</TypedEmailProvider>}
    screenLayout={({ navigation, children }) => <WithServer navigation={navigation}>{children}</WithServer>}
  >
    <Stack.Screen name="SignIn" component={screens.SignIn} />
    <Stack.Screen name="SetUp" component={screens.SetUp} getId={codeOf} />
    <Stack.Screen name="AcceptInvite" component={screens.AcceptInvite} getId={codeOf} />
    <Stack.Screen name="ForgotPassword" component={screens.ForgotPassword} />
    <Stack.Screen name="ResetPassword" component={screens.ResetPassword} getId={codeOf} />
    <Stack.Screen name="ServerAddress" component={screens.ServerAddress} />
  </Stack.Navigator>
);

export default GuestNavigator;
