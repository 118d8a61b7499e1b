import { profileSchema } from '@store-staff/core/schemas/accounts';
import Button from '@/components/atoms/Button/Button';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import PersonCard from '@/components/molecules/PersonCard/PersonCard';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useCurrentUser } from '@/data/account';
import { usePhotoUri, useSaveProfile } from '@/data/profile';
import { useServerForm } from '@/hooks/useServerForm';
import { useStore, useUser } from '@/session/store';
import Account from './Account';
import Deletion from './Deletion';

const contactOf = ({ phone, address }) => ({ phone: phone ?? '', address: address ?? '' });

const Profile = ({ navigation }) => {
  const user = useUser();
  const store = useStore();
  const { refetch } = useCurrentUser();
  const save = useSaveProfile();
  const { control, formState, reset, submit, isSubmitting, problem } = useServerForm({
    schema: profileSchema,
    values: contactOf(user),
    // The user is read again in the background, which must not wipe what is being typed.
    resetOptions: { keepDirtyValues: true },
    send: async (contact) => {
      await save.mutateAsync(contact);
      reset(contactOf(contact), { keepDirtyValues: false });
      showToast('Profile saved');
    },
  });
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;

  return (
    <Screen
      narrow
      title="Profile"
      subtitle={store?.name}
      onRefresh={refetch}
      footer={
        hasChanges && (
          <>
            {problem && <Notice tone="bad" title="Profile not saved" message={problem} />}
            <Button label="Save" busy={isSubmitting} busyLabel="Saving…" onPress={submit} />
          </>
        )
      }
    >
      <PersonCard person={user} role={store?.role} photoUri={usePhotoUri(user.photoUrl)}>
        <Button
          variant="link"
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          onPress={() => navigation.navigate('ProfilePhoto')}
        />
      </PersonCard>
      <SectionCard title="Contact">
        <FormField control={control} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
        <FormField multiline control={control} name="address" label="Address" autoComplete="street-address" />
      </SectionCard>
      <Account />
      <Deletion />
    </Screen>
  );
};

export default Profile;
