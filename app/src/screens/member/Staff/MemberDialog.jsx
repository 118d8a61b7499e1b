import { t } from '@store-staff/core/language';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import { useStaff } from '@/data/staff';
import ActionDialog from '@/features/staff/ActionDialog';
import { actionsFor } from '@/features/staff/actions';

const explain = ({ displayName, active }, wantedRole) => {
  if (active)
    return t('{displayName} already belongs to this store, and needs no invitation.', { displayName });
  return wantedRole === 'manager'
    ? t('{displayName} was deactivated here. They come back as a manager, with their own password.', {
        displayName,
      })
    : t('{displayName} was deactivated here. They come back as staff, with their own password.', {
        displayName,
      });
};

/** Offers what inviting someone who already belongs to the store was meant to do. */
const MemberDialog = ({ member: { staffId, ...member }, wantedRole, onClose }) => {
  const person = { ...useStaff().data?.find(({ id }) => id === staffId), ...member, id: staffId };
  const explanation = explain(person, wantedRole);
  const offer = actionsFor({ ...member, canChange: true }).find(({ request: { changes } }) =>
    member.active ? changes.role === wantedRole : changes.active,
  );
  if (!offer) return <Dialog title={t('Already in this store')} message={explanation} onClose={onClose} />;

  const request = { action: 'change', changes: { ...offer.request.changes, role: wantedRole } };
  return (
    <ActionDialog action={{ ...offer, request }} person={person} onDone={onClose} onClose={onClose}>
      <Notice icon="person-outline" message={explanation} />
    </ActionDialog>
  );
};

export default MemberDialog;
