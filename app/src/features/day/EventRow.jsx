import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { describeEvent } from './auditSentences';

const DATED_ACTION = /^(cashout|shift|store_report|day)_/;

/** One line of the audit trail, as a row of a `flush` card. `withDate` names the day that it concerns. */
const EventRow = ({ event, withDate }) => {
  const navigation = useNavigation();
  const { action, businessDate, createdAtLabel, reason, subjectId } = event;
  const { icon, tone, sentence, corrections } = describeEvent(event);
  const notes = [
    createdAtLabel,
    withDate && DATED_ACTION.test(action) && t('for {date}', { date: formatDate(businessDate) }),
    reason && `“${reason}”`,
  ];
  const openReceipt = () => navigation.navigate('Receipt', { cashoutId: subjectId });
  return (
    <SettingsRow
      icon={icon}
      iconTone={tone}
      title={sentence}
      subtitle={[notes.filter(Boolean).join(' · '), ...corrections].join('\n')}
      onPress={action.startsWith('cashout_') ? openReceipt : undefined}
    />
  );
};

export default EventRow;
