import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { formatDecimal } from '@store-staff/core/money';
import { settingsFormSchema } from '@store-staff/core/schemas/settings';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '@/components/atoms/Button/Button';
import Divider from '@/components/atoms/Divider/Divider';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import TimezoneField from '@/components/molecules/TimezoneField/TimezoneField';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useChangeSettings } from '@/data/settings';
import { useEditForm } from '@/hooks/useEditForm';
import { useStore } from '@/session/store';
import { DayEndQuestion, Question, YesNoQuestion } from './Questions';
import { describeTolerance } from './wording';

const ConfirmLeaving = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  return (
    <Dialog
      visible={leaving !== null}
      title={t('Leave without saving?')}
      message={t('The answers that you changed are not saved yet.')}
      confirm={{ variant: 'danger', label: t('Leave'), onPress: () => navigation.dispatch(leaving) }}
      closeLabel={t('Stay')}
      onClose={() => setLeaving(null)}
    />
  );
};

const SettingsForm = ({ query }) => {
  const saved = query.data;
  const change = useChangeSettings();
  const { control, hasChanges, submit, isSubmitting, problem } = useEditForm({
    schema: settingsFormSchema,
    values: { ...saved, toleranceCents: formatDecimal(saved.toleranceCents) },
    send: (changes) => change.mutateAsync(changes).then(() => showToast(t('Settings saved'))),
  });
  const answers = useWatch({ control });
  const movesDayEnd = answers.timezone !== saved.timezone || answers.dayEndsAtHour !== saved.dayEndsAtHour;

  return (
    <Screen
      narrow
      title={t('Settings')}
      subtitle={useStore().name}
      footer={
        <>
          {problem && <Notice tone="bad" title={t('Settings not saved')} message={problem} />}
          <Button label={t('Save')} busy={isSubmitting} busyLabel={t('Saving…')} onPress={submit} />
        </>
      }
    >
      <StaleNotice query={query} />
      <SectionCard title={t('The day')}>
        <Question title={t('Where is the store?')}>
          <FormField control={control} name="timezone" as={TimezoneField} hideLabel />
        </Question>
        <Divider />
        <DayEndQuestion control={control} />
        {movesDayEnd && (
          <Notice
            tone="waiting"
            message={t(
              'What is already saved keeps its date. Today never moves back once it has a cashout or a report.',
            )}
          />
        )}
      </SectionCard>
      <SectionCard title={t('Machines')}>
        <YesNoQuestion control={control} name="readsMeters" />
        <Divider />
        <YesNoQuestion control={control} name="cashoutsPayMachineOut" />
      </SectionCard>
      <SectionCard title={t('The drawer')}>
        <YesNoQuestion control={control} name="countsDrawer" />
        {answers.countsDrawer && (
          <>
            <Divider />
            <YesNoQuestion control={control} name="machineCashInDrawer" />
          </>
        )}
      </SectionCard>
      <SectionCard title={t('Differences')}>
        <Question
          title={t('How large a difference is worth a look?')}
          effect={describeTolerance(answers.toleranceCents)}
        >
          <FormField
            control={control}
            name="toleranceCents"
            as={MoneyField}
            variant="inline"
            label={t('More than')}
          />
        </Question>
      </SectionCard>
      <ConfirmLeaving hasChanges={hasChanges} />
    </Screen>
  );
};

export default SettingsForm;
