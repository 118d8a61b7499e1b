import { formatDate } from '@store-staff/core/dates';
import { businessDate } from '@store-staff/core/schemas/fields';
import { countOf } from '@store-staff/core/text';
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
      <Screen title="Customer" subtitle={store.name}>
        {isGone ? (
          <EmptyState icon="person-outline" title="No such customer" message="They may have been deleted." />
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
      title="Customer"
      subtitle={store.name}
      scroll={false}
      right={
        <>
          <IconButton
            tone="inverse"
            icon="pencil"
            label="Edit customer"
            onPress={() => setOpenDialog('edit')}
          />
          <IconButton
            tone="inverse"
            icon="trash-outline"
            label="Delete customer"
            onPress={() => setOpenDialog('delete')}
          />
        </>
      }
      footer={
        <Button
          icon="cash-outline"
          label="New cashout"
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
                title={`Cashouts of ${formatDate(date)} only`}
                action={{
                  label: 'Show every date',
                  onPress: () => navigation.setParams({ date: undefined }),
                }}
              />
            )}
            {count > 0 && !date && <SectionLabel title="History" right={countOf(count, 'cashout')} />}
          </>
        }
        renderItem={({ item }) => <CashoutRow cashout={item} ofCustomer />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No cashouts yet"
            message="They will be listed here, newest first."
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
