import { useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '@store-staff/core/dates';
import { reportStatusLabels } from '@store-staff/core/messages';
import { countOf } from '@store-staff/core/text';
import Pill from '../../../components/atoms/Pill/Pill';
import ListCard from '../../../components/molecules/ListCard/ListCard';

const STATUS_PILLS = {
  none: { label: 'Not started', tone: 'neutral' },
  draft: { label: reportStatusLabels.draft, tone: 'info', icon: 'create-outline' },
  submitted: { label: reportStatusLabels.submitted, tone: 'good' },
  locked: { label: reportStatusLabels.locked, tone: 'neutral', icon: 'lock-closed' },
};

const ShiftCard = ({ shift, today }) => {
  const navigation = useNavigation();
  const { businessDate, status, machinesRead, machineCount } = shift;
  const isToday = businessDate === today;
  return (
    <ListCard
      title={
        isToday ? 'My shift report' : `Finish your report for ${formatRelativeDate(businessDate, today)}`
      }
      subtitle={
        machineCount > 0 ? `${machinesRead} of ${countOf(machineCount, 'machine')} read` : 'No machines yet'
      }
      tone={isToday ? 'info' : 'waiting'}
      right={<Pill {...STATUS_PILLS[status]} />}
      chevron={false}
      onPress={() => navigation.navigate('ShiftReport', { date: businessDate })}
    />
  );
};

export default ShiftCard;
