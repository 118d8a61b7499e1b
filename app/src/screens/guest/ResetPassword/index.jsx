import { t } from '@store-staff/core/language';
import { RESET_CODE_MINUTES } from '@store-staff/core/limits';
import { resetPasswordSchema } from '@store-staff/core/schemas/accounts';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { signOut, useResetPassword } from '@/data/account';
import { codeField, newPasswordField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';
import { useUser } from '@/session/store';

const MailNotice = () => (
  <Notice
    icon="mail-outline"
    message={t(
      'If your e-mail has an account, a code is on its way and works for {resetCodeMinutes} minutes. If none comes, ask your manager for one.',
      { resetCodeMinutes: RESET_CODE_MINUTES },
    )}
  />
);

const ResetPassword = ({ navigation, route }) => {
  const title = t('Reset password');
  const isSignedIn = useUser() !== null;
  const reset = useResetPassword();
  const form = useGuestForm({
    schema: resetPasswordSchema,
    defaultValues: { code: route.params?.code ?? '', password: '' },
    send: reset.mutateAsync,
    whenUnreachable: t('No connection. Try again; if the code is then used up, sign in with this password.'),
  });

  if (reset.isSuccess) {
    return (
      <Screen title={title} narrow onBack={null}>
        <EmptyState
          role="status"
          tone="good"
          icon="checkmark-circle"
          title={t('Password changed')}
          message={t('You are signed out on every phone. Sign in with the new password.')}
          action={{
            label: t('Go to sign in'),
            onPress: () => (isSignedIn ? signOut() : navigation.popToTop()),
          }}
        />
      </Screen>
    );
  }

  return (
    <GuestForm
      title={title}
      form={form}
      action={t('Change password')}
      busyLabel={t('Changing…')}
      above={route.params?.from === 'mail' && <MailNotice />}
    >
      <FormField {...form.field('code', 'password')} {...codeField} label={t('Reset code')} />
      <FormField {...form.field('password')} {...newPasswordField} label={t('New password')} />
    </GuestForm>
  );
};

export default ResetPassword;
