import { t } from '@store-staff/core/language';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import { useStaffAction } from '@/data/staff';

const lapsing = (count) =>
  t(
    '{count, plural, one {The invitation that they sent stops working. Invite that person again if needed.} other {The # invitations that they sent stop working. Invite those people again if needed.}}',
    { count },
  );

/** Asks before one of `actionsFor(person)`, and gives the server's answer to `onDone`. */
const ActionDialog = ({ action, person, onDone, onClose, children }) => {
  const { mutate, isPending, error } = useStaffAction(person.id);
  return (
    <Dialog
      title={action.question}
      message={action.effect}
      error={error?.message}
      onClose={onClose}
      confirm={{
        label: action.confirmLabel ?? action.title,
        variant: action.isDestructive ? 'danger' : 'primary',
        busy: isPending,
        onPress: () => mutate(action.request, { onSuccess: onDone }),
      }}
    >
      {children}
      {/* Only a manager has any, and every action on a manager takes that role away. */}
      {person.openInvitationCount > 0 && (
        <Notice tone="waiting" icon="mail-outline" message={lapsing(person.openInvitationCount)} />
      )}
    </Dialog>
  );
};

export default ActionDialog;
