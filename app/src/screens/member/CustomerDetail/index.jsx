import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { businessDate } from '@store-staff/core/schemas/fields';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Notice from '@/components/molecules/Notice/Notice';
import PagedList from '@/components/molecules/PagedList/PagedList';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useCashouts } from '@/data/cashouts';
import { useCustomer } from '@/data/customers';
import CashoutRow from '@/features/cashouts/CashoutRow/CashoutRow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import DeleteDialog from './DeleteDialog';
import EditDialog from './EditDialog';
import Summary from './Summary';

const CustomerDetail = ({ navigation, route }) => {
  const { customerId } = route.params;
  const { data: date } = businessDate.safeParse(route.params.date);
  const store = useStore();
  const query = useCustomer(customerId);
  const history = useCashouts({ customerId, businessDate: date });
  const pull = usePullToRefresh(() => Promise.all([query.refetch(), history.refetch()]));
  const [openDialog, setOpenDialog] = useState(null);
  useRefetchOnFocus(query);
  useRefetchOnFocus(history);

  const customer = query.data;
  const isGone = [400, 404].includes(query.error?.status);
  if (isGone || !customer) {
    return (
      <Screen title={t('Customer')} subtitle={store.name}>
        {isGone ? (
          <EmptyState
            icon="person-outline"
            title={t('No such customer')}
            message={t('They may have been deleted.')}
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  const { count } = customer.totals;
  const close = () => setOpenDialog(null);
  return (
    <Screen
      title={t('Customer')}
      subtitle={store.name}
      scroll={false}
      right={
        <>
          <IconButton
            tone="inverse"
            icon="pencil"
            label={t('Edit customer')}
            onPress={() => setOpenDialog('edit')}
          />
          <IconButton
            tone="inverse"
            icon="trash-outline"
            label={t('Delete customer')}
            onPress={() => setOpenDialog('delete')}
          />
        </>
      }
      footer={
        <Button
          icon="cash-outline"
          label={t('New cashout')}
          onPress={() => navigation.navigate('Cashout', { customerId })}
        />
      }
    >
      <PagedList
        query={history}
        header={
          <>
            <Summary customer={customer} />
            {date && (
              <Notice
                icon="calendar-outline"
                title={t('Cashouts of {date} only', { date: formatDate(date) })}
                action={{
                  label: t('Show every date'),
                  onPress: () => navigation.setParams({ date: undefined }),
                }}
              />
            )}
            {count > 0 && !date && (
              <SectionLabel
                title={t('History')}
                right={t('{count, plural, one {# cashout} other {{count} cashouts}}', { count })}
              />
            )}
          </>
        }
        renderItem={({ item }) => <CashoutRow cashout={item} ofCustomer />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('No cashouts yet')}
            message={t('They will be listed here, newest first.')}
          />
        }
        {...pull}
      />
      {openDialog === 'edit' && <EditDialog customer={customer} onClose={close} />}
      {openDialog === 'delete' && (
        <DeleteDialog customer={customer} onDeleted={navigation.goBack} onClose={close} />
      )}
    </Screen>
  );
};

export default CustomerDetail;
