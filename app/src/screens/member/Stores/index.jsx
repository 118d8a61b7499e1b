import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import Screen from '@/components/molecules/Screen/Screen';
import { useSessionStore, useStore, useUser } from '@/session/store';
import RenameDialog from './RenameDialog';

const Stores = ({ navigation }) => {
  const { stores } = useUser();
  const current = useStore();
  const selectStore = useSessionStore((state) => state.selectStore);
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Screen
      narrow
      title={t('Stores')}
      subtitle={current.name}
      right={
        <IconButton
          tone="inverse"
          icon="pencil"
          label={t('Rename this store')}
          onPress={() => setRenaming(true)}
        />
      }
      footer={<Button icon="add" label={t('Add a store')} onPress={() => navigation.navigate('NewStore')} />}
    >
      {stores.map(({ id, name, role, timezone }) => (
        <ListCard
          key={id}
          icon="storefront-outline"
          title={name}
          subtitle={`${roleLabels[role]} · ${timezone.replaceAll('_', ' ')}`}
          right={id === current.id && <Pill tone="good" label={t('Current')} />}
          onPress={id === current.id ? undefined : () => selectStore(id)}
        />
      ))}
      <Text variant="caption" tone="muted" align="center">
        {t(
          'Each store has its own customers, machines, staff and reports. Switching changes only this phone.',
        )}
      </Text>
      {isRenaming && <RenameDialog store={current} onClose={() => setRenaming(false)} />}
    </Screen>
  );
};

export default Stores;
