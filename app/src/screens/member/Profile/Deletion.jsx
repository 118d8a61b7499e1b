import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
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
      title={t('Hand over first')}
      message={t(
        'You are the only manager of {name}. Make someone else a manager, or it is left without one.',
        { name },
      )}
    />
  ));

const RequestDialog = ({ onClose }) => {
  const request = useRequestDeletion();
  return (
    <Dialog
      title={t('Request data deletion?')}
      message={t(
        'Your name, e-mail, phone, address and photo are erased when a manager agrees, or after {erasureAfterDays} days, and you can no longer sign in. Cashouts and reports stay, without your name. Until then you can withdraw.',
        { erasureAfterDays: ERASURE_AFTER_DAYS },
      )}
      error={request.error?.message}
      onClose={onClose}
      confirm={{
        label: t('Request'),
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
          title={t('Data deletion requested')}
          message={
            lastManagerOf.length > 0
              ? t('Your details are erased on {dueDate}.', { dueDate })
              : t('Your details are erased on {dueDate}, or sooner by a manager.', { dueDate })
          }
          action={{
            label: t('Withdraw the request'),
            busy: withdraw.isPending,
            onPress: () => withdraw.mutate(),
          }}
        />
      ) : (
        <Card flush>
          <SettingsRow
            danger
            icon="trash-outline"
            title={t('Request data deletion')}
            onPress={() => setAsking(true)}
          />
        </Card>
      )}
      {deletionDueDate && <HandOver />}
      {withdraw.error && (
        <Notice tone="bad" title={t('The request still stands')} message={withdraw.error.message} />
      )}
      {isAsking && <RequestDialog onClose={() => setAsking(false)} />}
    </>
  );
};

export default Deletion;
