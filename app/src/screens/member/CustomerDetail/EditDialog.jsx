import { t } from '@store-staff/core/language';
import { notedCustomerSchema } from '@store-staff/core/schemas/customers';
import { formatPhone } from '@store-staff/core/text';
import FormField from '@/components/molecules/FormField/FormField';
import { useChangeCustomer } from '@/data/customers';
import CustomerDialog, { CUSTOMER_FORM } from '@/features/customers/CustomerDialog/CustomerDialog';
import { useDuplicatePhone } from '@/features/customers/CustomerDialog/useDuplicatePhone';
import { useEditForm } from '@/hooks/useEditForm';
import { useIsManager } from '@/session/store';

const EditDialog = ({ customer: { id, name, phone, note }, onClose }) => {
  const isManager = useIsManager();
  const change = useChangeCustomer(id);
  const duplicate = useDuplicatePhone(id);
  const form = useEditForm({
    ...CUSTOMER_FORM,
    schema: notedCustomerSchema,
    values: { name, phone: formatPhone(phone), note: note ?? '' },
    send: async (changes) => {
      if (await duplicate.stopsSave(changes.phone)) return false;
      await change.mutateAsync(changes);
      onClose();
    },
  });
  return (
    <CustomerDialog
      title={t('Edit customer')}
      labels={{ save: t('Save'), anyway: t('Save anyway') }}
      form={form}
      duplicate={duplicate}
      onClose={onClose}
    >
      {isManager && (
        <FormField
          multiline
          control={form.control}
          name="note"
          label={t('Note for staff (optional)')}
          hint={t('Staff see it before they save a cashout, as in “Ask for ID”.')}
        />
      )}
    </CustomerDialog>
  );
};

export default EditDialog;
