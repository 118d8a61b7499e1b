import { formatDate } from '@store-staff/core/dates';
import { useState } from 'react';
import Card from '@/components/atoms/Card/Card';
import Dialog from '@/components/molecules/Dialog/Dialog';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import PersonCard from '@/components/molecules/PersonCard/PersonCard';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { usePhotoUri } from '@/data/profile';
import { useStaff, useStaffAction } from '@/data/staff';
import { useStore, useUser } from '@/session/store';
import { actionsFor } from './actions';

const ActionDialog = ({ action, staffId, onDone, onClose }) => {
  const { mutate, isPending, error } = useStaffAction(staffId);
  return (
    <Dialog
      title={`${action.title}?`}
      message={action.effect}
      error={error?.message}
      onClose={onClose}
      confirm={{
        label: action.title,
        variant: action.isDestructive ? 'danger' : 'primary',
        busy: isPending,
        onPress: () => mutate(action.request, { onSuccess: onDone }),
      }}
    />
  );
};

const Person = ({ person, onAction }) => {
  const actions = actionsFor(person);
  return (
    <>
      <PersonCard person={person} role={person.role} photoUri={usePhotoUri(person.photoUrl)} />
      {person.deletionDueDate && (
        <Notice
          tone="waiting"
          title="Asked for data deletion"
          message={`Their details are erased automatically on ${formatDate(person.deletionDueDate, 'long')}.`}
        />
      )}
      {person.isLastManager && (
        <Notice message="This is the store’s only manager. Make someone else a manager before changing this account." />
      )}
      {(person.phone || person.address) && (
        <Card>
          {person.phone && <Line label="Phone" value={person.phone} />}
          {person.address && <Line label="Address" value={person.address} />}
        </Card>
      )}
      {actions.length > 0 && (
        <Card flush>
          {actions.map((action) => (
            <SettingsRow
              key={action.title}
              icon={action.icon}
              title={action.title}
              subtitle={action.hint}
              danger={action.isDestructive}
              onPress={() => onAction(action)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

const StaffMember = ({ navigation, route }) => {
  const { staffId } = route.params;
  const staff = useStaff();
  const isMe = useUser().id === staffId;
  const [action, setAction] = useState(null);
  const person = staff.data?.find(({ id }) => id === staffId);

  const finish = () => {
    setAction(null);
    if (isMe) navigation.navigate('Home');
    else if (action.request.action === 'remove') navigation.goBack();
  };

  return (
    <Screen narrow title="Staff member" subtitle={useStore().name} onRefresh={staff.refetch}>
      <QueryState query={staff}>
        {() =>
          person ? (
            <Person person={person} onAction={setAction} />
          ) : (
            <EmptyState
              icon="person-outline"
              title="Not in this store"
              message="This person may have been removed."
            />
          )
        }
      </QueryState>
      {action && (
        <ActionDialog action={action} staffId={staffId} onDone={finish} onClose={() => setAction(null)} />
      )}
    </Screen>
  );
};

export default StaffMember;
