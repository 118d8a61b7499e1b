import { setupSchema } from '@store-staff/core/schemas/accounts';
import Divider from '@/components/atoms/Divider/Divider';
import FormField from '@/components/molecules/FormField/FormField';
import TimezoneField from '@/components/molecules/TimezoneField/TimezoneField';
import { useSetUp } from '@/data/account';
import { codeField, emailField, nameField, newPasswordField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const SetUp = ({ route }) => {
  const form = useGuestForm({
    schema: setupSchema,
    defaultValues: {
      code: route.params?.code ?? '',
      storeName: '',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      displayName: '',
      email: '',
      password: '',
    },
    send: useSetUp().mutateAsync,
  });

  return (
    <GuestForm
      title="Set up your store"
      form={form}
      action="Create store"
      busyLabel="Creating…"
      intro="This makes the first store, with you as its manager. You can add machines and invite staff next."
    >
      <FormField {...form.field('storeName', 'displayName')} label="Store name" autoCapitalize="words" />
      <FormField control={form.control} name="timezone" as={TimezoneField} />
      <Divider />
      <FormField {...form.field('displayName', 'email')} {...nameField} />
      <FormField {...form.field('email', 'password')} {...emailField} />
      <FormField {...form.field('password')} {...newPasswordField} />
      <Divider />
      <FormField
        {...form.field('code')}
        {...codeField}
        label="Set-up code"
        hint="From the link that the server printed"
      />
    </GuestForm>
  );
};

export default SetUp;
