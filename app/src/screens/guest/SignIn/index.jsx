import { reworded, t } from '@store-staff/core/language';
import { signInSchema } from '@store-staff/core/schemas/accounts';
import { Image } from 'expo-image';
import { View } from 'react-native';
import logo from '@/assets/splash-icon.png';
import Text from '@/components/atoms/Text/Text';
import FormField from '@/components/molecules/FormField/FormField';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import LanguageChoice from '@/components/molecules/LanguageChoice/LanguageChoice';
import Notice from '@/components/molecules/Notice/Notice';
import { useSignIn } from '@/data/account';
import { presetServerAddress } from '@/device/presetServer';
import { emailField, passwordField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useTypedEmail } from '@/screens/guest/shared/typedEmail';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';
import { useSessionStore } from '@/session/store';
import { styles } from './styles';

const Welcome = () => {
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const hasLeft = useSessionStore((state) => state.hasLeft);
  if (signOutReason)
    return (
      <Notice
        tone="waiting"
        title={reworded(signOutReason)}
        message={!hasLeft && t('Your report drafts are kept on this phone.')}
      />
    );
  return (
    <HeroCard style={styles.hero}>
      <Image source={logo} accessibilityLabel={t('Store Staff logo')} style={styles.logo} />
      <View style={styles.words}>
        <Text variant="total" tone="inverse">
          Store Staff
        </Text>
        <Text tone="inverse">{t('Cashouts and end-of-day reports')}</Text>
      </View>
    </HeroCard>
  );
};

const SignIn = ({ navigation }) => {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const form = useGuestForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: useSignIn().mutateAsync,
  });
  const [, setTypedEmail] = useTypedEmail();

  const openForgotPassword = () => {
    setTypedEmail(form.getValues('email'));
    navigation.navigate('ForgotPassword');
  };

  return (
    <GuestForm
      title={t('Sign in')}
      subtitle={new URL(serverUrl).host}
      form={form}
      action={t('Sign in')}
      busyLabel={t('Signing in…')}
      above={<Welcome />}
      below={
        <View style={styles.languages}>
          <LanguageChoice />
        </View>
      }
      links={[
        { label: t('Forgot password?'), onPress: openForgotPassword },
        { label: t('I have an invitation'), onPress: () => navigation.navigate('AcceptInvite') },
        !presetServerAddress() && {
          label: t('Change server'),
          onPress: () => navigation.navigate('ServerAddress'),
        },
      ]}
    >
      <FormField {...form.field('email', 'password')} {...emailField} />
      <FormField {...form.field('password')} {...passwordField} />
    </GuestForm>
  );
};

export default SignIn;
