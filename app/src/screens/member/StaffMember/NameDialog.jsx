import { t } from '@store-staff/core/language';
import { staffChangeSchema } from '@store-staff/core/schemas/accounts';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { useStaffAction } from '@/data/staff';
import { useEditForm } from '@/hooks/useEditForm';

const NameDialog = ({ person, onClose }) => {
  const { mutateAsync } = useStaffAction(person.id);
  const form = useEditForm({
    schema: staffChangeSchema,
    mode: 'onSubmit',
    values: { displayName: person.displayName },
    send: (changes) => mutateAsync({ action: 'change', changes }).then(onClose),
  });
  return (
    <Dialog
      title={t('Correct name')}
      error={form.problem}
      onClose={onClose}
      confirm={{ label: t('Save'), busyLabel: t('Saving…'), busy: form.isSubmitting, onPress: form.submit }}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t('Name')}
        hint={t('It changes on all their records, and the audit trail says who changed it.')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
};

export default NameDialog;
