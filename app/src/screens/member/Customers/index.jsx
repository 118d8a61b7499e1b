import { useIsFocused } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import { collapseSpaces } from '@store-staff/core/text';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import ListCard from '@/components/molecules/ListCard/ListCard';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SearchField from '@/components/molecules/SearchField/SearchField';
import { useCustomerSearch } from '@/data/customers';
import AddCustomerDialog from '@/features/customers/CustomerDialog/AddCustomerDialog';
import { useCustomerLine } from '@/features/customers/useCustomerLine';
import { useIsManager, useStore } from '@/session/store';

const Customers = ({ navigation }) => {
  const store = useStore();
  const isManager = useIsManager();
  const [text, setText] = useState('');
  const [isAdding, setAdding] = useState(false);
  const search = useCustomerSearch(text, { enabled: useIsFocused() });
  const lineOf = useCustomerLine();
  const typed = collapseSpaces(text);
  const add = () => setAdding(true);
  const openImport = () => navigation.navigate('CustomerImport');

  // In a long list the new customer would be out of sight.
  const showAdded = (customer) => {
    setAdding(false);
    setText(customer.name);
  };

  return (
    <Screen
      title={t('Customers')}
      subtitle={store.name}
      scroll={false}
      right={
        isManager && (
          <IconButton
            tone="inverse"
            icon="folder-open-outline"
            label={t('Import and export')}
            onPress={openImport}
          />
        )
      }
      top={<SearchField label={t('Name or phone')} value={text} onChangeText={setText} maxLength={200} />}
      footer={<Button icon="person-add-outline" label={t('Add customer')} onPress={add} />}
    >
      <PagedList
        key={typed}
        query={search}
        renderItem={({ item }) => (
          <ListCard
            testID="customer-row"
            avatarName={item.name}
            title={item.name}
            subtitle={lineOf(item)}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: item.id })}
          />
        )}
        empty={
          typed ? (
            <EmptyState
              icon="search-outline"
              title={t('No customer matches')}
              message={t('Check the spelling, or try part of the phone number.')}
              action={{ variant: 'soft', label: t('Add “{name}”', { name: typed }), onPress: add }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={messages.noCustomers}
              message={t('A name and a phone number are all it takes.')}
              action={isManager && { variant: 'soft', label: t('Import a list'), onPress: openImport }}
            />
          )
        }
      />
      {isAdding && (
        <AddCustomerDialog
          typed={search.data?.length > 0 ? '' : typed}
          onDone={showAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
};

export default Customers;
