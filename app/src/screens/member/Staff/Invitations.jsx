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
      title="Revoke this invitation?"
      message={`The code for ${invitation.email} stops working at once.`}
      error={revoke.error?.message}
      onClose={onClose}
      confirm={{
        label: 'Revoke',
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
      <Group title="Invited">
        {invitations.map((invitation) => (
          <ListCard
            key={invitation.id}
            icon="mail-outline"
            title={invitation.email}
            subtitle={`${roleLabels[invitation.role]} · until ${invitation.expiresAtLabel}`}
            right={
              <Button
                variant="dangerLink"
                label="Revoke"
                aria-label={`Revoke the invitation for ${invitation.email}`}
                onPress={() => setRevoked(invitation)}
              />
            }
          />
        ))}
      </Group>
      {query.hasNextPage && <Button variant="link" label="More invitations" onPress={query.loadMore} />}
      {query.isError && (
        <Button
          variant="link"
          icon="refresh"
          label="Load the invitations again"
          onPress={() => query.refetch()}
        />
      )}
      {revoked && <RevokeDialog invitation={revoked} onClose={() => setRevoked(null)} />}
    </>
  );
};

export default Invitations;
