import { t } from '@store-staff/core/language';
import { machineChangeSchema } from '@store-staff/core/schemas/machines';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { useChangeAllMachines, useChangeMachine } from '@/data/machines';
import { useEditForm } from '@/hooks/useEditForm';
import FormCheck, { SECOND_PAIR } from './FormCheck';

const EditDialog = ({ machine: { id, label, active, hasSecondPair }, machines, onClose }) => {
  const change = useChangeMachine();
  const changeAll = useChangeAllMachines();
  const [isForAll, setForAll] = useState(false);
  const { control, getValues, submit, isSubmitting, problem } = useEditForm({
    schema: machineChangeSchema,
    values: { label, active, hasSecondPair },
    send: async (changes) => {
      await change.mutateAsync({ id, ...changes });
      if (isForAll) await changeAll.mutateAsync({ hasSecondPair: getValues('hasSecondPair') });
      onClose();
    },
  });
  const chosen = useWatch({ control, name: 'hasSecondPair' });
  const othersDiffer = machines.some((other) => other.id !== id && other.hasSecondPair !== chosen);

  return (
    <Dialog
      title={label}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Save'), busyLabel: t('Saving…'), busy: isSubmitting, onPress: submit }}
    >
      <FormField control={control} name="label" label={t('Name')} onSubmitEditing={submit} />
      <FormCheck
        control={control}
        name="active"
        label={t('machine|Active')}
        hint={t(
          'Shift reports need a reading of each active machine. Readings already entered always count.',
        )}
      />
      <FormCheck control={control} {...SECOND_PAIR} />
      {othersDiffer && (
        <CheckRow
          label={chosen ? t('Every machine has them') : t('No machine has them')}
          checked={isForAll}
          onChange={setForAll}
        />
      )}
    </Dialog>
  );
};

export default EditDialog;
