import { roleLabels } from '@store-staff/core/messages';
import { inviteSchema } from '@store-staff/core/schemas/accounts';
import { Controller } from 'react-hook-form';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import { useInvite } from '@/data/staff';
import CodeDialog from '@/features/staff/CodeDialog';
import { useServerForm } from '@/hooks/useServerForm';
import { useStore } from '@/session/store';
import MemberDialog from './MemberDialog';

const ROLES = [
  { value: 'staff', label: roleLabels.staff, icon: 'person-outline' },
  { value: 'manager', label: roleLabels.manager, icon: 'key-outline' },
];

const MailNotice = ({ invitation: { email, mailed, mailPending } }) => {
  if (mailed) return <Notice tone="good" message={`Also mailed to ${email}.`} />;
  const message = mailPending ? `A mail to ${email} is still being sent.` : `No mail was sent to ${email}.`;
  return <Notice icon="mail-outline" message={message} />;
};

const InviteDialog = ({ onClose }) => {
  const store = useStore();
  const { mutateAsync, data: invitation, error, variables } = useInvite();
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: inviteSchema,
    mode: 'onSubmit',
    defaultValues: { email: '', role: 'staff' },
    send: mutateAsync,
  });

  if (error?.code === 'already_member')
    return <MemberDialog member={error.details} wantedRole={variables.role} onClose={onClose} />;
  if (invitation) {
    return (
      <CodeDialog
        title="Invitation code"
        message="Ask them to point their phone’s camera here."
        issued={invitation}
        screen="invite"
        introduce={(code) => `Join ${store.name} on Store Staff. Your invitation code is ${code}`}
        testID="invitation-code"
        onClose={onClose}
      >
        <MailNotice invitation={invitation} />
      </CodeDialog>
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
