import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Button from '@/components/atoms/Button/Button';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useAuditTrail } from '@/data/audit';
import EventRow from '@/features/day/EventRow';

const LATEST_EVENTS = 5;

/** The end of a locked day's trail. The trail's own screen says so if it cannot be loaded. */
const TrailCard = ({ date }) => {
  const navigation = useNavigation();
  const { data: events = [] } = useAuditTrail(date);
  return (
    <SectionCard flush title={t('Audit trail')}>
      {events.slice(0, LATEST_EVENTS).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      <Button
        variant="link"
        label={t('Show the whole trail')}
        onPress={() => navigation.navigate('AuditTrail', { date })}
      />
    </SectionCard>
  );
};

export default TrailCard;
