import { t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';
import { useCurrentUser, useSignOut } from '@/data/account';
import { useUser } from '@/session/store';

const NoStore = ({ navigation }) => {
  const user = useUser();
  const { refetch } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen title="Store Staff" subtitle={user.displayName} onRefresh={refetch}>
      <EmptyState
        icon="storefront-outline"
        title={messages.askManager}
        message={t('Your account is not linked to a store. A manager can invite {email}.', {
          email: user.email,
        })}
        action={{ label: t('Enter an invitation code'), onPress: () => navigation.navigate('JoinStore') }}
      >
        <Button
          variant="outline"
          label={t('Sign out')}
          busy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <Button
          variant="link"
          label={t('Profile and data deletion')}
          onPress={() => navigation.navigate('Profile')}
        />
      </EmptyState>
    </Screen>
  );
};

export default NoStore;
