import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { acceptInviteSchema, joinStoreSchema } from '@store-staff/core/schemas/accounts';
import FormField from '@/components/molecules/FormField/FormField';
import ListCard from '@/components/molecules/ListCard/ListCard';
import TextField from '@/components/molecules/TextField/TextField';
import { useAcceptInvite } from '@/data/account';
import { emailField, nameField, newPasswordField, passwordField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const JoinForm = ({ title, invitation: { code, storeId, storeName, email, role, hasAccount } }) => {
  const accept = useAcceptInvite(storeId);
  const form = useGuestForm({
    schema: (hasAccount ? joinStoreSchema : acceptInviteSchema).omit({ code: true }),
    defaultValues: { displayName: '', password: '' },
    send: (values) => accept.mutateAsync({ ...values, code }),
    whenUnreachable: t(
      'No connection. Try again; if the invitation is then used up, sign in with this password.',
    ),
  });

  return (
    <GuestForm
      title={title}
      form={form}
      action={t('Join store')}
      busyLabel={t('Joining…')}
      above={
        <ListCard
          icon="storefront-outline"
          title={storeName}
          subtitle={t('Your role: {role}', { role: roleLabels[role] })}
        />
      }
      intro={hasAccount ? t('This e-mail already has an account. Enter its password to join.') : null}
    >
      <TextField {...emailField} value={email} readOnly />
      {!hasAccount && <FormField {...form.field('displayName', 'password')} {...nameField} />}
      <FormField {...form.field('password')} {...(hasAccount ? passwordField : newPasswordField)} />
    </GuestForm>
  );
};

export default JoinForm;
