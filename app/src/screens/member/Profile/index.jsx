import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { profileSchema } from '@store-staff/core/schemas/accounts';
import Button from '@/components/atoms/Button/Button';
import FormField from '@/components/molecules/FormField/FormField';
import LanguageChoice from '@/components/molecules/LanguageChoice/LanguageChoice';
import Notice from '@/components/molecules/Notice/Notice';
import PersonCard from '@/components/molecules/PersonCard/PersonCard';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useCurrentUser } from '@/data/account';
import { usePhotoUri, useSaveProfile } from '@/data/profile';
import { useEditForm } from '@/hooks/useEditForm';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore, useUser } from '@/session/store';
import Account from './Account';
import Deletion from './Deletion';

const describeResetCode = (name, date) =>
  name
    ? t(
        '{name} issued a password reset code for you on {date}. If you did not ask for it, change your password.',
        { name, date },
      )
    : t(
        'A manager issued a password reset code for you on {date}. If you did not ask for it, change your password.',
        { date },
      );

const Profile = ({ navigation }) => {
  const user = useUser();
  const store = useStore();
  const { refetch } = useCurrentUser();
  useRefetchOnFocus({ refetch });
  const save = useSaveProfile();
  const { control, hasChanges, submit, isSubmitting, problem } = useEditForm({
    schema: profileSchema,
    values: { phone: user.phone ?? '', address: user.address ?? '' },
    send: (changes) => save.mutateAsync(changes).then(() => showToast(t('Profile saved'))),
  });

  return (
    <Screen
      narrow
      title={t('Profile')}
      subtitle={store?.name}
      onRefresh={refetch}
      footer={
        hasChanges && (
          <>
            {problem && <Notice tone="bad" title={t('Profile not saved')} message={problem} />}
            <Button label={t('Save')} busy={isSubmitting} busyLabel={t('Saving…')} onPress={submit} />
          </>
        )
      }
    >
      <PersonCard person={user} role={store?.role} photoUri={usePhotoUri(user.photoUrl)}>
        <Button
          variant="link"
          label={user.photoUrl ? t('Change photo') : t('Add a photo')}
          onPress={() => navigation.navigate('ProfilePhoto')}
        />
      </PersonCard>
      {user.resetCodesIssued?.map(({ issuedBy, issuedByName, issuedOn }) => (
        <Notice
          key={issuedBy}
          icon="key-outline"
          message={describeResetCode(issuedByName, formatDate(issuedOn, 'long'))}
        />
      ))}
      <SectionCard title={t('Contact')}>
        <FormField control={control} name="phone" label={t('Phone')} inputMode="tel" autoComplete="tel" />
        <FormField
          multiline
          control={control}
          name="address"
          label={t('Address')}
          autoComplete="street-address"
        />
      </SectionCard>
      <SectionCard title={t('Language')}>
        <LanguageChoice />
      </SectionCard>
      <Account />
      <Deletion />
    </Screen>
  );
};

export default Profile;
