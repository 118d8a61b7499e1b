import { formatDate } from '@store-staff/core/dates';
import { ERASURE_AFTER_DAYS } from '@store-staff/core/limits';
import { useState } from 'react';
import Card from '@/components/atoms/Card/Card';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { useRequestDeletion, useWithdrawDeletion } from '@/data/profile';
import { useUser } from '@/session/store';

const HandOver = () =>
  useUser().lastManagerOf.map(({ id, name }) => (
    <Notice
      key={id}
      tone="waiting"
      icon="key-outline"
      title="Hand over first"
      message={`You are the only manager of ${name}. Make someone else a manager, or it is left without one.`}
    />
  ));

const RequestDialog = ({ onClose }) => {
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
      <HandOver />
    </Dialog>
  );
};

const Deletion = () => {
  const { deletionDueDate, lastManagerOf } = useUser();
  const dueDate = deletionDueDate && formatDate(deletionDueDate, 'long');
  const withdraw = useWithdrawDeletion();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {deletionDueDate ? (
        <Notice
          tone="waiting"
          title="Data deletion requested"
          message={
            lastManagerOf.length > 0
              ? `Your details are erased on ${dueDate}.`
              : `Your details are erased on ${dueDate}, or sooner by a manager.`
          }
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
      {deletionDueDate && <HandOver />}
      {withdraw.error && (
        <Notice tone="bad" title="The request still stands" message={withdraw.error.message} />
      )}
      {isAsking && <RequestDialog onClose={() => setAsking(false)} />}
    </>
  );
};

export default Deletion;
