import { t } from '@store-staff/core/language';
import { PASSWORD_LENGTH } from '@store-staff/core/limits';
import { changePasswordSchema } from '@store-staff/core/schemas/accounts';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useChangePassword } from '@/data/profile';
import { useServerForm } from '@/hooks/useServerForm';

const PasswordDialog = ({ onClose }) => {
  const change = useChangePassword();
  const { control, setFocus, submit, isSubmitting, problem } = useServerForm({
    schema: changePasswordSchema,
    mode: 'onSubmit',
    defaultValues: { currentPassword: '', password: '' },
    send: async (passwords) => {
      await change.mutateAsync(passwords);
      showToast(t('Password changed'));
      onClose();
    },
  });

  return (
    <Dialog
      title={t('Change password')}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Change'), busyLabel: t('Changing…'), busy: isSubmitting, onPress: submit }}
    >
      <FormField
        password
        control={control}
        name="currentPassword"
        label={t('Current password')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        password
        control={control}
        name="password"
        label={t('New password')}
        hint={t('At least {min} characters. Your other phones are signed out.', { min: PASSWORD_LENGTH.min })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default PasswordDialog;
