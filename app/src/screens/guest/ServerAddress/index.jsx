import * as z from 'zod';
import FormField from '@/components/molecules/FormField/FormField';
import { useChooseServer } from '@/data/account';
import { serverAddressSchema } from '@/http/serverAddress';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';
import { useSessionStore } from '@/session/store';

const schema = z.object({ address: serverAddressSchema });

/** Gets `navigation` only when it is opened from Sign-in. On a new phone it stands in for every screen. */
const ServerAddress = ({ navigation }) => {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const chooseServer = useChooseServer().mutateAsync;
  const form = useGuestForm({
    schema,
    defaultValues: { address: serverUrl ?? '' },
    send: ({ address }) => chooseServer(address).then(() => navigation?.goBack()),
    whenUnreachable: 'No Store Staff server answers there. Check the address and your connection.',
  });

  return (
    <GuestForm
      title="Connect to your store"
      form={form}
      action="Connect"
      busyLabel="Connecting…"
      intro="Ask your manager for the address, or paste the link from your invitation. This phone remembers it."
    >
      <FormField
        {...form.field('address')}
        label="Server address"
        placeholder="store.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </GuestForm>
  );
};

export default ServerAddress;
