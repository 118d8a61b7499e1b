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
        message={`Cashouts are kept as business records, so ${customer.name} cannot be deleted.`}
        onClose={onClose}
      />
    );
  }

  const onSuccess = () => {
    onDeleted();
    showToast(`${customer.name} deleted`);
  };
  return (
    <Dialog
      title={`Delete ${customer.name}?`}
      message="Their name and phone number are removed for good."
      error={deletion.error?.message}
      onClose={onClose}
      confirm={{
        label: 'Delete',
        variant: 'danger',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(undefined, { onSuccess }),
      }}
    />
  );
};

export default DeleteDialog;
