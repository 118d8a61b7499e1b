import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import ListCard from '@/components/molecules/ListCard/ListCard';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { usePhotoUri } from '@/data/profile';
import { useInvitations, useStaff } from '@/data/staff';
import { useStore, useUser } from '@/session/store';
import Group from './Group';
import Invitations from './Invitations';
import InviteDialog from './InviteDialog';
import ReviewNotice from './ReviewNotice';

const PersonCard = ({ person, tone, onPress }) => {
  const isMe = useUser().id === person.id;
  const about = person.deletionDueDate
    ? t('To be erased on {date}', { date: formatDate(person.deletionDueDate, 'short') })
    : person.email;
  return (
    <ListCard
      avatarName={person.displayName}
      photoUri={usePhotoUri(person.photoUrl)}
      title={isMe ? t('{name} (you)', { name: person.displayName }) : person.displayName}
      subtitle={[roleLabels[person.role], about].filter(Boolean).join(' · ')}
      tone={tone}
      onPress={onPress}
    />
  );
};

const Staff = ({ navigation }) => {
  const staff = useStaff();
  const invitations = useInvitations();
  const [isInviting, setInviting] = useState(false);

  const refetch = () => Promise.all([staff.refetch(), invitations.refetch()]);

  // The person may have joined while their code was on the screen.
  const stopInviting = () => {
    setInviting(false);
    refetch();
  };

  const group = (title, tone, people) => (
    <Group title={title}>
      {people.map((person) => (
        <PersonCard
          key={person.id}
          person={person}
          tone={tone}
          onPress={() => navigation.navigate('StaffMember', { staffId: person.id })}
        />
      ))}
    </Group>
  );

  return (
    <Screen
      title={t('Staff')}
      subtitle={useStore().name}
      onRefresh={refetch}
      footer={
        <Button icon="person-add-outline" label={t('Invite by e-mail')} onPress={() => setInviting(true)} />
      }
    >
      <ReviewNotice />
      <QueryState query={staff}>
        {(people) => {
          const [leaving, others] = partition(people, (person) => person.deletionRequestedAt);
          const [active, inactive] = partition(others, (person) => person.active);
          return (
            <>
              {group(t('Deletion requests'), 'waiting', leaving)}
              {group(t('people|Active'), 'info', active)}
              <Invitations query={invitations} />
              {group(t('people|Inactive'), 'neutral', inactive)}
            </>
          );
        }}
      </QueryState>
      {isInviting && <InviteDialog onClose={stopInviting} />}
    </Screen>
  );
};

export default Staff;
