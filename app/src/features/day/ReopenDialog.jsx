import { t } from '@store-staff/core/language';
import { reopenReasonSchema } from '@store-staff/core/schemas/reports';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { useReopen } from '@/data/days';
import { useServerForm } from '@/hooks/useServerForm';

/** `reports` says which to reopen, as `useReopen` takes it. */
const ReopenDialog = ({ date, reports, title, message, hint, onClose }) => {
  const reopen = useReopen(date);
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: reopenReasonSchema,
    defaultValues: { reason: '' },
    send: ({ reason }) => reopen.mutateAsync({ ...reports, reason }).then(onClose),
  });
  return (
    <Dialog
      title={title}
      message={message}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Reopen'), busy: isSubmitting, busyLabel: t('Reopening…'), onPress: submit }}
    >
      <FormField control={control} name="reason" label={t('Reason (optional)')} hint={hint} />
    </Dialog>
  );
};

export default ReopenDialog;
