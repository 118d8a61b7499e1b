import { t } from '@store-staff/core/language';
import { customerSchema } from '@store-staff/core/schemas/customers';
import { useState } from 'react';
import { useAddCustomer } from '@/data/customers';
import { randomUUID } from '@/device/ids';
import { useServerForm } from '@/hooks/useServerForm';
import CustomerDialog, { CUSTOMER_FORM } from './CustomerDialog';
import { splitTyped } from './splitTyped';
import { useDuplicatePhone } from './useDuplicatePhone';

/**
 * Starts from the search text in `typed`. `onDone(customer)` also gets the existing customer whom the user picks
 * instead of adding their number twice.
 */
const AddCustomerDialog = ({ typed, onDone, onClose }) => {
  const [id] = useState(() => randomUUID());
  const [start] = useState(() => splitTyped(typed));
  const adding = useAddCustomer(id);
  const duplicate = useDuplicatePhone(id);
  const form = useServerForm({
    ...CUSTOMER_FORM,
    schema: customerSchema,
    defaultValues: start,
    send: async (fields) => {
      if (!(await duplicate.stopsSave(fields.phone))) onDone(await adding.mutateAsync(fields));
    },
  });
  return (
    <CustomerDialog
      title={t('Add customer')}
      labels={{ save: t('Add'), anyway: t('Add anyway') }}
      form={form}
      duplicate={duplicate}
      startsOnPhone={start.name !== ''}
      onUse={onDone}
      onClose={onClose}
    />
  );
};

export default AddCustomerDialog;
