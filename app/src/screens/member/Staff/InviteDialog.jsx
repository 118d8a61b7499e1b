import { msg, t, translated } from '@store-staff/core/language';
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

const ROLES = translated([
  { value: 'staff', label: msg('Staff'), icon: 'person-outline' },
  { value: 'manager', label: msg('Manager'), icon: 'key-outline' },
]);

const MailNotice = ({ invitation: { email, mailed, mailPending } }) => {
  if (mailed) return <Notice tone="good" message={t('Also mailed to {email}.', { email })} />;
  const message = mailPending
    ? t('A mail to {email} is still being sent.', { email })
    : t('No mail was sent to {email}.', { email });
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
        title={t('Invitation code')}
        message={t('Ask them to point their phone’s camera here.')}
        issued={invitation}
        screen="invite"
        introduce={(code) =>
          t('Join {name} on Store Staff. Your invitation code is {code}', { name: store.name, code })
        }
        testID="invitation-code"
        onClose={onClose}
      >
        <MailNotice invitation={invitation} />
      </CodeDialog>
    );
  }
  return (
    <Dialog
      title={t('Invite to {name}', { name: store.name })}
      error={problem}
      onClose={onClose}
      confirm={{ label: t('Invite'), busyLabel: t('Inviting…'), busy: isSubmitting, onPress: submit }}
    >
      <FormField
        control={control}
        name="email"
        label={t('E-mail')}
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
          <ChoiceGroup label={t('Role')} options={ROLES} value={field.value} onChange={field.onChange} />
        )}
      />
    </Dialog>
  );
};

export default InviteDialog;
