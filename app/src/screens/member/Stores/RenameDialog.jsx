import { t } from '@store-staff/core/language';
import { storeNameSchema } from '@store-staff/core/schemas/accounts';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { useRenameStore } from '@/data/stores';
import { useServerForm } from '@/hooks/useServerForm';

const RenameDialog = ({ store, onClose }) => {
  const rename = useRenameStore();
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: storeNameSchema,
    mode: 'onSubmit',
    defaultValues: { name: store.name },
    send: (form) => rename.mutateAsync(form).then(onClose),
  });
  return (
    <Dialog
      title={t('Rename this store')}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Save'), busyLabel: t('Saving…'), busy: isSubmitting, onPress: submit }}
    >
      <FormField
        control={control}
        name="name"
        label={t('Store name')}
        hint={t('Vouchers that are already printed stay valid.')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default RenameDialog;
