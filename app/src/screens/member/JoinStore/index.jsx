import { t } from '@store-staff/core/language';
import { joinStoreSchema } from '@store-staff/core/schemas/accounts';
import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { useJoinStore } from '@/data/stores';
import { useServerForm } from '@/hooks/useServerForm';
import { useUser } from '@/session/store';

const JoinStore = ({ navigation, route }) => {
  const join = useJoinStore();
  const { control, setFocus, submit, isSubmitting, problem } = useServerForm({
    schema: joinStoreSchema,
    values: { code: route.params?.code ?? '', password: '' },
    // Opening another store replaces every screen. This one is left only if the store was open already.
    send: (form) => join.mutateAsync(form, { onSuccess: () => navigation.popToTop() }),
  });

  return (
    <Screen
      narrow
      title={t('Join a store')}
      subtitle={useUser().email}
      footer={
        <>
          {problem && <Notice tone="bad" title={problem} />}
          <Button label={t('Join')} busy={isSubmitting} busyLabel={t('Joining…')} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="code"
          label={t('Invitation code')}
          hint={t('From the invitation mail, or from the store’s manager')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          password
          control={control}
          name="password"
          label={t('Your password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
};

export default JoinStore;
