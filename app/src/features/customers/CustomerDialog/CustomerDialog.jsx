import { zodResolver } from '@hookform/resolvers/zod';
import { customerSchema } from '@store-staff/core/schemas/customers';
import { formatPhone } from '@store-staff/core/text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import Button from '@/components/atoms/Button/Button';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import { useFindByPhone, useSaveCustomer } from '@/data/customers';
import { randomUUID } from '@/device/ids';
import { splitTyped } from './splitTyped';

/**
 * Edits `customer`, or adds one starting from the search text in `typed`. `onDone(customer)` also gets the
 * existing customer whom the user picks instead of adding their number twice.
 */
const CustomerDialog = ({ customer, typed = '', onDone, onClose }) => {
  const isNew = !customer;
  const [id] = useState(() => customer?.id ?? randomUUID());
  const [start] = useState(() =>
    isNew ? splitTyped(typed) : { name: customer.name, phone: formatPhone(customer.phone) },
  );
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(customerSchema),
    defaultValues: start,
  });
  const typedPhone = useWatch({ control, name: 'phone' });
  const findByPhone = useFindByPhone();
  const saving = useSaveCustomer({ isNew });
  const [warned, setWarned] = useState(null);
  const [error, setError] = useState(null);
  const owners = warned?.typedPhone === typedPhone ? warned.owners : [];

  const save = handleSubmit(async (fields) => {
    setError(null);
    try {
      if (owners.length === 0 && fields.phone !== customer?.phone) {
        const others = (await findByPhone(fields.phone)).filter((other) => other.id !== id);
        if (others.length > 0) return setWarned({ typedPhone, owners: others.slice(0, 3) });
      }
      onDone(await saving.mutateAsync({ id, ...fields }));
    } catch (failure) {
      setError(failure.code === 'no_connection' ? 'No connection — customer not saved' : failure.message);
    }
  });

  const verb = isNew ? 'Add' : 'Save';
  const startsOnPhone = isNew && start.name !== '';
  return (
    <Dialog
      title={isNew ? 'Add customer' : 'Edit customer'}
      error={error}
      onClose={onClose}
      confirm={{
        label: owners.length > 0 ? `${verb} anyway` : verb,
        busyLabel: 'Saving…',
        busy: formState.isSubmitting,
        onPress: save,
      }}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!startsOnPhone}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        autoFocus={startsOnPhone}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {owners.length > 0 && (
        <Notice
          tone="waiting"
          icon="people-outline"
          title="This number is already in use"
          message={`It belongs to ${owners.map((owner) => owner.name).join(', ')}.`}
        />
      )}
      {isNew &&
        owners.map((owner) => (
          <Button key={owner.id} variant="soft" label={`Use ${owner.name}`} onPress={() => onDone(owner)} />
        ))}
    </Dialog>
  );
};

export default CustomerDialog;
