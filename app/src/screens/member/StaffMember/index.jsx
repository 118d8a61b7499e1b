import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import PersonCard from '@/components/molecules/PersonCard/PersonCard';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { usePhotoUri } from '@/data/profile';
import { useStaff } from '@/data/staff';
import ActionDialog from '@/features/staff/ActionDialog';
import { actionsFor } from '@/features/staff/actions';
import CodeDialog from '@/features/staff/CodeDialog';
import { useStore, useUser } from '@/session/store';
import NameDialog from './NameDialog';

const Person = ({ person, onAction }) => {
  const actions = actionsFor(person);
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <PersonCard person={person} role={person.role} photoUri={usePhotoUri(person.photoUrl)}>
        {person.canRename && (
          <Button variant="link" label={t('Correct name')} onPress={() => setRenaming(true)} />
        )}
      </PersonCard>
      {isRenaming && <NameDialog person={person} onClose={() => setRenaming(false)} />}
      {person.deletionDueDate && (
        <Notice
          tone="waiting"
          title={t('Asked for data deletion')}
          message={t('Their details are erased automatically on {date}.', {
            date: formatDate(person.deletionDueDate, 'long'),
          })}
        />
      )}
      {person.isLastManager && (
        <Notice
          message={t(
            'This is the store’s only manager. Make someone else a manager before changing this account.',
          )}
        />
      )}
      {(person.phone || person.address) && (
        <Card>
          {person.phone && <Line label={t('Phone')} value={person.phone} />}
          {person.address && <Line label={t('Address')} value={person.address} />}
        </Card>
      )}
      {actions.length > 0 && (
        <Card flush>
          {actions.map((action, index) => (
            <SettingsRow
              key={action.title}
              icon={action.icon}
              title={action.title}
              subtitle={action.hint}
              danger={action.isDestructive}
              onPress={() => onAction({ person, index })}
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
  // With the person as they were when asked, since carrying an action out takes it off their list.
  const [asked, setAsked] = useState(null);
  const action = asked && actionsFor(asked.person)[asked.index];
  const [resetCode, setResetCode] = useState(null);
  const person = staff.data?.find(({ id }) => id === staffId);

  const finish = (reply) => {
    setAsked(null);
    if (action.request.action === 'resetCode') setResetCode(reply);
    else if (isMe) navigation.navigate('Home');
    else if (action.request.action === 'remove') navigation.goBack();
  };

  return (
    <Screen narrow title={t('Staff member')} subtitle={useStore().name} onRefresh={staff.refetch}>
      <QueryState query={staff}>
        {() =>
          person ? (
            <Person person={person} onAction={setAsked} />
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('Not in this store')}
              message={t('This person may have been removed.')}
            />
          )
        }
      </QueryState>
      {action && person && (
        <ActionDialog action={action} person={person} onDone={finish} onClose={() => setAsked(null)} />
      )}
      {resetCode && person && (
        <CodeDialog
          title={t('Reset code')}
          message={t('Ask {displayName} to point their phone’s camera here, and choose a new password.', {
            displayName: person.displayName,
          })}
          issued={resetCode}
          screen="reset-password"
          introduce={(code) => t('Choose a new Store Staff password. Your reset code is {code}', { code })}
          testID="reset-code"
          onClose={() => setResetCode(null)}
        />
      )}
    </Screen>
  );
};

export default StaffMember;
