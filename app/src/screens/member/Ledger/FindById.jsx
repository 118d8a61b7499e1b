import { parseReceiptId } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SearchField from '@/components/molecules/SearchField/SearchField';
import { useCashouts } from '@/data/cashouts';
import CashoutRow from '@/features/cashouts/CashoutRow/CashoutRow';

const FindById = ({ onClose }) => {
  const [text, setText] = useState('');
  const receiptId = parseReceiptId(text);
  const matches = useCashouts({ receiptId }, { enabled: receiptId !== null });

  return (
    <Screen
      narrow
      title={t('Find a cashout')}
      subtitle={t('From any date')}
      onBack={onClose}
      scroll={false}
      top={
        <SearchField
          label={t('Cashout ID')}
          autoFocus
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
        />
      }
    >
      {receiptId ? (
        <PagedList
          singleColumn
          query={matches}
          renderItem={({ item }) => <CashoutRow cashout={item} withDate />}
          empty={
            <EmptyState
              icon="search-outline"
              title={t('No cashout has this ID')}
              message={t('Check it against the receipt.')}
            />
          }
        />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('Type the ID on the receipt')}
          message={t('It has 8 digits and letters A to F, like 9F3A-61C2.')}
        />
      )}
    </Screen>
  );
};

export default FindById;
