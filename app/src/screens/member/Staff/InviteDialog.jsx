import { formatCode } from '@store-staff/core/codes';
import { roleLabels } from '@store-staff/core/messages';
import { inviteSchema } from '@store-staff/core/schemas/accounts';
import { Controller } from 'react-hook-form';
import Text from '@/components/atoms/Text/Text';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useInvite } from '@/data/staff';
import { shareText } from '@/device/sharing';
import { useServerForm } from '@/hooks/useServerForm';
import { useStore } from '@/session/store';

const ROLES = [
  { value: 'staff', label: roleLabels.staff, icon: 'person-outline' },
  { value: 'manager', label: roleLabels.manager, icon: 'key-outline' },
];

const share = ({ code, link }, storeName) =>
  shareText(
    [`Join ${storeName} on Store Staff. Your invitation code is ${formatCode(code)}`, link]
      .filter(Boolean)
      .join('\n'),
  ).then(
    (outcome) => outcome === 'copied' && showToast('Invitation copied'),
    () => showToast('Sharing is not available here. Read the code out instead', 'error'),
  );

const InviteDialog = ({ onClose }) => {
  const store = useStore();
  const { mutateAsync, data: invitation } = useInvite();
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: inviteSchema,
    mode: 'onSubmit',
    defaultValues: { email: '', role: 'staff' },
    send: mutateAsync,
  });

  if (invitation) {
    return (
      <Dialog
        title="Invitation code"
        closeLabel="Done"
        onClose={onClose}
        confirm={{ label: 'Share', icon: 'share-outline', onPress: () => share(invitation, store.name) }}
      >
        <Text selectable variant="total" align="center" testID="invitation-code">
          {formatCode(invitation.code)}
        </Text>
        <Text tone="muted" align="center">
          {`It works once, until ${invitation.expiresAtLabel}, and is not shown again.`}
        </Text>
        {invitation.mailed ? (
          <Notice tone="good" message={`Also mailed to ${invitation.email}.`} />
        ) : (
          <Notice
            tone="waiting"
            icon="mail-outline"
            message={`No mail was sent. Give the code to ${invitation.email} yourself.`}
          />
        )}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={`Invite to ${store.name}`}
      error={problem}
      onClose={onClose}
      confirm={{ label: 'Invite', busyLabel: 'Inviting…', busy: isSubmitting, onPress: submit }}
    >
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <ChoiceGroup label="Role" options={ROLES} value={field.value} onChange={field.onChange} />
        )}
      />
    </Dialog>
  );
};

export default InviteDialog;
