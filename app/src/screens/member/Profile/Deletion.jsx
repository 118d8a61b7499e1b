import { formatDate } from '@store-staff/core/dates';
import { ERASURE_AFTER_DAYS } from '@store-staff/core/limits';
import { useState } from 'react';
import Card from '@/components/atoms/Card/Card';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { useRequestDeletion, useWithdrawDeletion } from '@/data/profile';
import { useUser } from '@/session/store';

const RequestDialog = ({ onClose }) => {
  const { stores } = useUser();
  const request = useRequestDeletion();
  return (
    <Dialog
      title="Request data deletion?"
      message={`Your name, e-mail, phone, address and photo are erased when a manager agrees, or after ${ERASURE_AFTER_DAYS} days, and you can no longer sign in. Cashouts and reports stay, without your name. Until then you can withdraw.`}
      error={request.error?.message}
      onClose={onClose}
      confirm={{
        label: 'Request',
        variant: 'danger',
        busy: request.isPending,
        onPress: () => request.mutate(undefined, { onSuccess: onClose }),
      }}
    >
      {stores.some(({ role }) => role === 'manager') && (
        <Notice
          tone="waiting"
          icon="key-outline"
          title="Hand over first"
          message="If you are a store’s only manager, make someone else a manager, or it is left without one."
        />
      )}
    </Dialog>
  );
};

const Deletion = () => {
  const { deletionDueDate } = useUser();
  const withdraw = useWithdrawDeletion();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {deletionDueDate ? (
        <Notice
          tone="waiting"
          title="Data deletion requested"
          message={`Your details are erased on ${formatDate(deletionDueDate, 'long')}, or sooner by a manager.`}
          action={{
            label: 'Withdraw the request',
            busy: withdraw.isPending,
            onPress: () => withdraw.mutate(),
          }}
        />
      ) : (
        <Card flush>
          <SettingsRow
            danger
            icon="trash-outline"
            title="Request data deletion"
            onPress={() => setAsking(true)}
          />
        </Card>
      )}
      {withdraw.error && (
        <Notice tone="bad" title="The request still stands" message={withdraw.error.message} />
      )}
      {isAsking && <RequestDialog onClose={() => setAsking(false)} />}
    </>
  );
};

export default Deletion;
