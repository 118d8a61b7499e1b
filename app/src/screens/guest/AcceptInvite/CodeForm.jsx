import { t } from '@store-staff/core/language';
import { inviteCodeSchema } from '@store-staff/core/schemas/accounts';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import { lookUpInvitation } from '@/data/account';
import { codeField } from '@/screens/guest/shared/fields';
import GuestForm from '@/screens/guest/shared/GuestForm/GuestForm';
import { useGuestForm } from '@/screens/guest/shared/useGuestForm';

const CodeForm = ({ title, linkProblem, onFound }) => {
  const form = useGuestForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    send: ({ code }) => lookUpInvitation(code).then(onFound),
  });

  return (
    <GuestForm
      title={title}
      form={form}
      action={t('Continue')}
      busyLabel={t('Checking…')}
      above={linkProblem ? <Notice tone="bad" message={linkProblem} /> : null}
      intro={t('Enter the code that your manager gave you, or the one in your invitation e-mail.')}
    >
      <FormField {...form.field('code')} {...codeField} label={t('Invitation code')} autoFocus />
    </GuestForm>
  );
};

export default CodeForm;
