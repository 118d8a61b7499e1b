import { machineRunSchema } from '@store-staff/core/schemas/machines';
import { countOf } from '@store-staff/core/text';
import { useWatch } from 'react-hook-form';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useAddMachines } from '@/data/machines';
import { useServerForm } from '@/hooks/useServerForm';
import FormCheck, { SECOND_PAIR } from './FormCheck';

const AddDialog = ({ hasSecondPair, onClose }) => {
  const add = useAddMachines();
  const { control, getValues, setValue, clearErrors, submit, isSubmitting, problem } = useServerForm({
    schema: machineRunSchema,
    mode: 'onSubmit',
    defaultValues: { label: '', isRun: false, first: '1', last: '', hasSecondPair },
    send: async ({ labels }) => {
      await add.mutateAsync({ labels, hasSecondPair: getValues('hasSecondPair') });
      showToast(`${countOf(labels.length, 'machine')} added`);
      onClose();
    },
  });
  const typed = useWatch({ control });
  const labels = machineRunSchema.safeParse(typed).data?.labels;

  const setRun = (isRun) => {
    setValue('isRun', isRun);
    if (isRun && typed.label === '') setValue('label', 'Machine');
    clearErrors();
  };

  return (
    <Dialog
      title="Add machines"
      error={problem}
      onClose={onClose}
      confirm={{ label: 'Add', busyLabel: 'Adding…', busy: isSubmitting, onPress: submit }}
    >
      <FormField control={control} name="label" label="Name" autoFocus onSubmitEditing={submit} />
      <CheckRow label="Add a numbered run" checked={typed.isRun} onChange={setRun} />
      {typed.isRun && (
        <Row equal>
          <FormField control={control} name="first" label="First number" inputMode="numeric" />
          <FormField
            control={control}
            name="last"
            label="Last number"
            inputMode="numeric"
            onSubmitEditing={submit}
          />
        </Row>
      )}
      {labels?.length > 1 && (
        <Text tone="muted">{`Adds ${labels.length} machines: ${labels[0]} to ${labels.at(-1)}`}</Text>
      )}
      <FormCheck control={control} {...SECOND_PAIR} />
    </Dialog>
  );
};

export default AddDialog;
