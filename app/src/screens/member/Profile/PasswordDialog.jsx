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
      showToast('Password changed');
      onClose();
    },
  });

  return (
    <Dialog
      title="Change password"
      error={problem}
      onClose={onClose}
      confirm={{ label: 'Change', busyLabel: 'Changing…', busy: isSubmitting, onPress: submit }}
    >
      <FormField
        password
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        password
        control={control}
        name="password"
        label="New password"
        hint={`At least ${PASSWORD_LENGTH.min} characters. Your other phones are signed out.`}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default PasswordDialog;
