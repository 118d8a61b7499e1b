import { t } from '@store-staff/core/language';
import { body, reason } from '@store-staff/core/schemas/fields';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import { useServerForm } from '@/hooks/useServerForm';
import { filledWith } from './useMachineEntry';

const schema = body({ reason });

const ResetDialog = ({ draft, machine, onClose }) => {
  const names = fieldsOfMachine(machine.id);
  const { control, submit } = useServerForm({
    schema,
    mode: 'onSubmit',
    defaultValues: { reason: '' },
    send: async (form) => {
      draft.edit({
        ...filledWith(names.metersBefore, ''),
        [names.noActivity]: '',
        [names.resetReason]: form.reason,
      });
      onClose();
    },
  });
  return (
    <Dialog
      title={t('Meter reset or replaced')}
      message={t('{label} will take the totals that it shows now, and the amounts for this shift.', {
        label: machine.label,
      })}
      confirm={{ label: t('Continue'), onPress: submit }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        label={t('What happened?')}
        autoFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default ResetDialog;
