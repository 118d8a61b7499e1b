import { t } from '@store-staff/core/language';
import { machineRunSchema } from '@store-staff/core/schemas/machines';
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
      showToast(
        t('{count, plural, one {{count} machine added} other {{count} machines added}}', {
          count: labels.length,
        }),
      );
      onClose();
    },
  });
  const typed = useWatch({ control });
  const labels = machineRunSchema.safeParse(typed).data?.labels;

  const setRun = (isRun) => {
    setValue('isRun', isRun);
    if (isRun && typed.label === '') setValue('label', t('Machine'));
    clearErrors();
  };

  return (
    <Dialog
      title={t('Add machines')}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Add'), busyLabel: t('Adding…'), busy: isSubmitting, onPress: submit }}
    >
      <FormField control={control} name="label" label={t('Name')} autoFocus onSubmitEditing={submit} />
      <CheckRow label={t('Add a numbered run')} checked={typed.isRun} onChange={setRun} />
      {typed.isRun && (
        <Row equal>
          <FormField control={control} name="first" label={t('First number')} inputMode="numeric" />
          <FormField
            control={control}
            name="last"
            label={t('Last number')}
            inputMode="numeric"
            onSubmitEditing={submit}
          />
        </Row>
      )}
      {labels?.length > 1 && (
        <Text tone="muted">
          {t('Adds {count} machines: {first} to {last}', {
            count: labels.length,
            first: labels[0],
            last: labels.at(-1),
          })}
        </Text>
      )}
      <FormCheck control={control} {...SECOND_PAIR} />
    </Dialog>
  );
};

export default AddDialog;
