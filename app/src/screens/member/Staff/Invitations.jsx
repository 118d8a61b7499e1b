import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Dialog from '@/components/molecules/Dialog/Dialog';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { useRevokeInvitation } from '@/data/staff';
import Group from './Group';

const RevokeDialog = ({ invitation, onClose }) => {
  const revoke = useRevokeInvitation();
  return (
    <Dialog
      title={t('Revoke this invitation?')}
      message={t('The code for {email} stops working at once.', { email: invitation.email })}
      error={revoke.error?.message}
      onClose={onClose}
      confirm={{
        label: t('Revoke'),
        variant: 'danger',
        busy: revoke.isPending,
        onPress: () => revoke.mutate(invitation.id, { onSuccess: onClose }),
      }}
    />
  );
};

const Invitations = ({ query }) => {
  const [revoked, setRevoked] = useState(null);
  const invitations = query.data ?? [];
  return (
    <>
      <Group title={t('Invited')}>
        {invitations.map((invitation) => (
          <ListCard
            key={invitation.id}
            icon="mail-outline"
            title={invitation.email}
            subtitle={t('{role} · until {time}', {
              role: roleLabels[invitation.role],
              time: invitation.expiresAtLabel,
            })}
            right={
              <Button
                variant="dangerLink"
                label={t('Revoke')}
                aria-label={t('Revoke the invitation for {email}', { email: invitation.email })}
                onPress={() => setRevoked(invitation)}
              />
            }
          />
        ))}
      </Group>
      {query.hasNextPage && <Button variant="link" label={t('More invitations')} onPress={query.loadMore} />}
      {query.isError && (
        <Button
          variant="link"
          icon="refresh"
          label={t('Load the invitations again')}
          onPress={() => query.refetch()}
        />
      )}
      {revoked && <RevokeDialog invitation={revoked} onClose={() => setRevoked(null)} />}
    </>
  );
};

export default Invitations;
