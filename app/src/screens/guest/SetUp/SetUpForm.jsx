import { t } from '@store-staff/core/language';
import { setupSchema } from '@store-staff/core/schemas/accounts';
import { useState } from 'react';
import Divider from '@/components/atoms/Divider/Divider';
import FormField from '@/components/molecules/FormField/FormField';
import TimezoneField from '@/components/molecules/TimezoneField/TimezoneField';
import { useSetUp } from '@/data/account';
import { codeField, emailField, nameField, newPasswordField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const SetUpForm = ({ title, linkCode }) => {
  const form = useGuestForm({
    schema: setupSchema,
    defaultValues: {
      code: linkCode ?? '',
      storeName: '',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      displayName: '',
      email: '',
      password: '',
    },
    send: useSetUp().mutateAsync,
  });
  const [asksForCode, setAsksForCode] = useState(!linkCode);
  if (form.formState.errors.code && !asksForCode) setAsksForCode(true);

  return (
    <GuestForm
      title={title}
      form={form}
      action={t('Create store')}
      busyLabel={t('Creating…')}
      intro={t(
        'This makes the first store, with you as its manager. You can add machines and invite staff next.',
      )}
    >
      {asksForCode && (
        <FormField
          {...form.field('code', 'storeName')}
          {...codeField}
          autoFocus
          label={t('Set-up code')}
          hint={t('From the link that the server printed')}
        />
      )}
      <FormField {...form.field('storeName', 'displayName')} label={t('Store name')} autoCapitalize="words" />
      <FormField control={form.control} name="timezone" as={TimezoneField} />
      <Divider />
      <FormField {...form.field('displayName', 'email')} {...nameField} />
      <FormField {...form.field('email', 'password')} {...emailField} />
      <FormField {...form.field('password')} {...newPasswordField} />
    </GuestForm>
  );
};

export default SetUpForm;
