import { forgotPasswordSchema } from '@store-staff/core/schemas/accounts';
import FormField from '@/components/molecules/FormField/FormField';
import { useForgotPassword } from '@/data/account';
import { emailField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const ForgotPassword = ({ navigation }) => {
  const askForCode = useForgotPassword().mutateAsync;
  const enterCode = () => navigation.navigate('ResetPassword');
  const form = useGuestForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: '' },
    send: (values) => askForCode(values).then(enterCode),
  });

  return (
    <GuestForm
      title="Forgot password"
      form={form}
      action="Send code"
      busyLabel="Sending…"
      intro="Enter the e-mail that you sign in with. A code to choose a new password is sent to it."
      links={[{ label: 'I already have a code', onPress: enterCode }]}
    >
      <FormField {...form.field('email')} {...emailField} autoFocus />
    </GuestForm>
  );
};

export default ForgotPassword;
