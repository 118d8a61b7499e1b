import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import { View } from 'react-native';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { useSignOut } from '@/data/account';
import { useSessionStore, useStore, useUser } from '@/session/store';
import PasswordDialog from './PasswordDialog';

const Account = () => {
  const navigation = useNavigation();
  const { stores } = useUser();
  const current = useStore();
  const selectStore = useSessionStore((state) => state.selectStore);
  const signOut = useSignOut();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <SectionCard flush title={t('Account')}>
      {stores.length > 1 && (
        <SettingsRow
          icon="swap-horizontal"
          title={t('Switch store')}
          subtitle={current.name}
          onPress={() => setDialog('store')}
        />
      )}
      <SettingsRow
        icon="mail-open-outline"
        title={t('Enter an invitation code')}
        onPress={() => navigation.navigate('JoinStore')}
      />
      <SettingsRow
        icon="lock-closed-outline"
        title={t('Change password')}
        onPress={() => setDialog('password')}
      />
      <SettingsRow icon="log-out-outline" title={t('Sign out')} onPress={() => setDialog('signOut')} />

      <Dialog visible={dialog === 'store'} title={t('Switch store')} onClose={close}>
        <View role="radiogroup" aria-label={t('Store')}>
          {stores.map(({ id, name, role }) => (
            <CheckRow
              key={id}
              role="radio"
              label={name}
              hint={roleLabels[role]}
              checked={id === current.id}
              onChange={() => (id === current.id ? close() : selectStore(id))}
            />
          ))}
        </View>
      </Dialog>
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      <Dialog
        visible={dialog === 'signOut'}
        title={t('Sign out?')}
        message={t(
          'The store’s figures leave this phone. A draft that has not synced stays, and only you see it.',
        )}
        onClose={close}
        confirm={{ label: t('Sign out'), busy: signOut.isPending, onPress: () => signOut.mutate() }}
      />
    </SectionCard>
  );
};

export default Account;
