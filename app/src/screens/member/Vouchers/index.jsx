import { t } from '@store-staff/core/language';
import { useState } from 'react';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SearchField from '@/components/molecules/SearchField/SearchField';
import { useVoucherSearch } from '@/data/vouchers';
import VoucherRow from '@/features/vouchers/VoucherRow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import FilteredList from './FilteredList';
import IssueBar from './IssueBar';

const Matches = ({ text }) => {
  const search = useVoucherSearch(text);
  useRefetchOnFocus(search);
  return (
    <PagedList
      query={search}
      renderItem={({ item }) => <VoucherRow voucher={item} />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('No voucher matches')}
          message={t('Try fewer characters. Any part of the code will do.')}
        />
      }
    />
  );
};

const Vouchers = () => {
  const store = useStore();
  // Not a route param: in a browser those are part of the address.
  const [text, setText] = useState('');
  return (
    <Screen
      title={t('Vouchers')}
      subtitle={store.name}
      scroll={false}
      top={
        <SearchField
          label={t('Any part of a code')}
          autoCapitalize="characters"
          maxLength={40}
          value={text}
          onChangeText={setText}
        />
      }
      footer={<IssueBar />}
    >
      {text.trim() ? <Matches text={text} /> : <FilteredList />}
    </Screen>
  );
};

export default Vouchers;
