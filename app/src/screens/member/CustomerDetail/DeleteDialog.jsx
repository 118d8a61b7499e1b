import { t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useDeleteCustomer } from '@/data/customers';

const DeleteDialog = ({ customer, onDeleted, onClose }) => {
  const deletion = useDeleteCustomer(customer.id);

  if (customer.totals.count > 0 || deletion.error?.code === 'customer_has_transactions') {
    return (
      <Dialog
        title={messages.customerHasTransactions}
        message={t('Cashouts are kept as business records, so {name} cannot be deleted.', {
          name: customer.name,
        })}
        onClose={onClose}
      />
    );
  }

  const onSuccess = () => {
    onDeleted();
    showToast(t('{name} deleted', { name: customer.name }));
  };
  return (
    <Dialog
      title={t('Delete {name}?', { name: customer.name })}
      message={t('Their name and phone number are removed for good.')}
      error={deletion.error?.message}
      onClose={onClose}
      confirm={{
        label: t('Delete'),
        variant: 'danger',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(undefined, { onSuccess }),
      }}
    />
  );
};

export default DeleteDialog;
