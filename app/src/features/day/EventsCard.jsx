import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Card from '@/components/atoms/Card/Card';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { eventsOf } from './dayEvents';
import { styles } from './styles';

/** The day's ordinary events, folded so that they take no attention from the findings. */
const EventsCard = ({ report }) => {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const events = eventsOf(report);
  if (events.length === 0) return null;
  return (
    <Card flush>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
        <Text variant="strong" tone="muted" style={styles.words}>
          {t('Also on this day')}
        </Text>
        <Text tone="muted" numeric>
          {events.length}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
      </Touchable>
      {isOpen &&
        events.map(({ title, detail, link }, index) => (
          <SettingsRow
            key={index}
            title={title}
            subtitle={detail}
            onPress={link && (() => navigation.navigate(link.name, link.params))}
          />
        ))}
    </Card>
  );
};

export default EventsCard;
