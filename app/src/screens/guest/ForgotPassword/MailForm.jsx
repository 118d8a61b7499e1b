import { t } from '@store-staff/core/language';
import { forgotPasswordSchema } from '@store-staff/core/schemas/accounts';
import FormField from '@/components/molecules/FormField/FormField';
import { useForgotPassword } from '@/data/account';
import { emailField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useTypedEmail } from '@/screens/guest/shared/typedEmail';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const MailForm = ({ title, enterCode }) => {
  const askForCode = useForgotPassword().mutateAsync;
  const [email] = useTypedEmail();
  const form = useGuestForm({
    schema: forgotPasswordSchema,
    defaultValues: { email },
    send: (values) => askForCode(values).then(() => enterCode({ from: 'mail' })),
  });

  return (
    <GuestForm
      title={title}
      form={form}
      action={t('Send code')}
      busyLabel={t('Sending…')}
      intro={t('Enter the e-mail that you sign in with. Your manager can also show you a reset code.')}
      links={[{ label: t('I already have a code'), onPress: () => enterCode() }]}
    >
      <FormField {...form.field('email')} {...emailField} autoFocus />
    </GuestForm>
  );
};

export default MailForm;
