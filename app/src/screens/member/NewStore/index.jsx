import { t } from '@store-staff/core/language';
import { storeSchema } from '@store-staff/core/schemas/accounts';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import FormField from '@/components/molecules/FormField/FormField';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import TimezoneField from '@/components/molecules/TimezoneField/TimezoneField';
import { useAddStore } from '@/data/stores';
import { randomUUID } from '@/device/ids';
import { useServerForm } from '@/hooks/useServerForm';
import { useStore } from '@/session/store';

const NewStore = () => {
  const [id] = useState(() => randomUUID());
  const add = useAddStore();
  const { control, submit, isSubmitting, problem } = useServerForm({
    schema: storeSchema,
    defaultValues: { name: '', timezone: useStore().timezone },
    send: (store) => add.mutateAsync({ ...store, id }),
  });

  return (
    <Screen
      narrow
      title={t('New store')}
      footer={
        <>
          {problem && <Notice tone="bad" title={problem} />}
          <Button label={t('Add store')} busy={isSubmitting} busyLabel={t('Adding…')} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormField control={control} name="name" label={t('Store name')} autoCapitalize="words" />
        <FormField control={control} name="timezone" label={t('Timezone')} as={TimezoneField} />
      </Card>
      <Notice message={t('You become its manager, and the app switches to it.')} />
    </Screen>
  );
};

export default NewStore;
