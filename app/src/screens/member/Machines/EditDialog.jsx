import { machineChangeSchema } from '@store-staff/core/schemas/machines';
import { Controller } from 'react-hook-form';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { useChangeMachine } from '@/data/machines';
import { useServerForm } from '@/hooks/useServerForm';

const EditDialog = ({ machine, onClose }) => {
  const change = useChangeMachine();
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: machineChangeSchema,
    defaultValues: { label: machine.label, active: machine.active },
    send: (changes) => change.mutateAsync({ id: machine.id, ...changes }).then(onClose),
  });

  return (
    <Dialog
      title={machine.label}
      error={problem}
      onClose={onClose}
      confirm={{ label: 'Save', busyLabel: 'Saving…', busy: isSubmitting, onPress: submit }}
    >
      <FormField control={control} name="label" label="Name" onSubmitEditing={submit} />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <CheckRow
            label="Active"
            hint="Shift reports need a reading of each active machine. Readings already entered always count."
            checked={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Dialog>
  );
};

export default EditDialog;
