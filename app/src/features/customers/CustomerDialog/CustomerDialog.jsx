import { msg, t, translated } from '@store-staff/core/language';
import { useWatch } from 'react-hook-form';
import Button from '@/components/atoms/Button/Button';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';

// Checked on blur, an error would move Cancel away from under the finger that is pressing it.
export const CUSTOMER_FORM = translated({
  mode: 'onSubmit',
  whenUnreachable: msg('No connection — customer not saved'),
});

/** What adding and editing share. `onUse(customer)` offers the owner of a number instead of adding it twice. */
const CustomerDialog = ({ title, labels, form, duplicate, startsOnPhone, onUse, onClose, children }) => {
  const { control, submit, isSubmitting, problem, setFocus } = form;
  const owners = duplicate.ownersOf(useWatch({ control, name: 'phone' }));
  return (
    <Dialog
      title={title}
      error={problem}
      onClose={onClose}
      confirm={{
        label: owners.length > 0 ? labels.anyway : labels.save,
        busyLabel: t('Saving…'),
        busy: isSubmitting,
        onPress: submit,
      }}
    >
      <FormField
        control={control}
        name="name"
        label={t('Name')}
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
        label={t('Phone')}
        autoFocus={startsOnPhone}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {owners.length > 0 && (
        <Notice
          tone="waiting"
          icon="people-outline"
          title={t('This number is already in use')}
          message={t('It belongs to {names}.', { names: owners.map((owner) => owner.name).join(', ') })}
        />
      )}
      {onUse &&
        owners.map((owner) => (
          <Button
            key={owner.id}
            variant="soft"
            label={t('Use {name}', { name: owner.name })}
            onPress={() => onUse(owner)}
          />
        ))}
      {children}
    </Dialog>
  );
};

export default CustomerDialog;
