import { readCodeLink } from '@store-staff/core/codeLinks';
import { t } from '@store-staff/core/language';
import * as z from 'zod';
import FormField from '@/components/molecules/FormField/FormField';
import { useChooseServer } from '@/data/account';
import { serverAddressSchema } from '@/http/serverAddress';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';
import { useSessionStore } from '@/session/store';

const schema = z.object({ address: serverAddressSchema });

const SCREENS_BY_PATH = { invite: 'AcceptInvite', setup: 'SetUp', 'reset-password': 'ResetPassword' };

/** Gets `route` only when it is opened from Sign-in. On a new phone it stands in for every screen. */
const ServerAddress = ({ navigation, route }) => {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const chooseServer = useChooseServer().mutateAsync;

  const moveOn = (typed) => {
    const link = readCodeLink(typed);
    if (route) navigation.goBack();
    if (link) navigation.navigate(SCREENS_BY_PATH[link.screen], { code: link.code });
  };

  const form = useGuestForm({
    schema,
    defaultValues: { address: serverUrl ?? '' },
    send: ({ address }) => chooseServer(address).then(() => moveOn(form.getValues('address'))),
    whenUnreachable: t('No Store Staff server answers there. Check the address and your connection.'),
  });

  return (
    <GuestForm
      title={t('Connect to your store')}
      form={form}
      action={t('Connect')}
      busyLabel={t('Connecting…')}
      intro={t(
        'Ask your manager for the address, or paste the link from your invitation. This phone remembers it.',
      )}
    >
      <FormField
        {...form.field('address')}
        label={t('Server address')}
        placeholder="store.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </GuestForm>
  );
};

export default ServerAddress;
