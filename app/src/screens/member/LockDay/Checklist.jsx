import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import FormField from '@/components/molecules/FormField/FormField';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import DecisionCard from '@/features/cashouts/DecisionCard/DecisionCard';
import { isCounted, shiftsLeftOut } from '@/features/day/labels';
import ShiftRow from '@/features/day/ShiftRow';
import { styles } from './styles';

const DONE = { icon: 'checkmark-circle', iconTone: 'good' };
const TO_DO = { icon: 'alert-circle-outline', iconTone: 'waiting' };

const ReportStep = ({ report: { submittedAt, submittedByName, submittedAtLabel }, onOpenReport }) =>
  submittedAt ? (
    <SettingsRow
      {...DONE}
      title={t('Store report submitted')}
      subtitle={`${submittedByName}, ${submittedAtLabel}`}
    />
  ) : (
    <SettingsRow
      {...TO_DO}
      title={t('Store report not submitted')}
      subtitle={t('Enter its figures and submit it')}
      onPress={onOpenReport}
    />
  );

const CashoutsStep = ({ report: { pendingCashouts } }) =>
  pendingCashouts.length === 0 ? (
    <SettingsRow {...DONE} title={t('No pending cashouts')} />
  ) : (
    <>
      <SettingsRow
        {...TO_DO}
        title={t('{count, plural, one {# cashout} other {# cashouts}} to decide', {
          count: pendingCashouts.length,
        })}
        subtitle={t('Paid without proof, and not in Payout yet')}
      />
      <View style={[styles.stepBody, styles.well]}>
        {pendingCashouts.map((cashout) => (
          <DecisionCard key={cashout.id} cashout={cashout} />
        ))}
      </View>
    </>
  );

const ShiftsStep = ({ report, control }) => {
  const leftOut = shiftsLeftOut(report);
  const countIn = report.shifts.filter(isCounted).length;
  if (leftOut.length === 0) {
    return (
      <SettingsRow
        {...DONE}
        title={t('No shift report missing')}
        subtitle={t('{count, plural, one {# report submitted} other {# reports submitted}}', {
          count: countIn,
        })}
      />
    );
  }
  return (
    <>
      <SettingsRow
        {...TO_DO}
        title={t('{count, plural, one {# shift report} other {# shift reports}} not submitted', {
          count: leftOut.length,
        })}
        subtitle={t('Wait, or give a reason. Once the day is locked, those machine figures can never count.')}
      />
      {leftOut.map((shift) => (
        <ShiftRow key={shift.staffId} shift={shift} />
      ))}
      <View style={styles.stepBody}>
        <FormField
          control={control}
          name="reason"
          label={t('Reason for locking anyway')}
          hint={t('It goes in the audit trail')}
        />
      </View>
    </>
  );
};

const Checklist = ({ report, control, onOpenReport }) => (
  <SectionCard flush title={t('Checklist')}>
    <ReportStep report={report} onOpenReport={onOpenReport} />
    <CashoutsStep report={report} />
    <ShiftsStep report={report} control={control} />
  </SectionCard>
);

export default Checklist;
