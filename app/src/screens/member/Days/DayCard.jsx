import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { moneyOrDash } from '@store-staff/core/money';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { dayPills, dayTitle } from '@/features/day/labels';
import { hasActivity, isUnlocked } from '@/features/day/trend';
import { styles } from './styles';

const Figure = ({ label, cents }) => (
  <Text variant="caption" tone="muted">
    {label}{' '}
    <Text variant="strong" tone={cents < 0 ? 'bad' : 'text'} numeric>
      {moneyOrDash(cents)}
    </Text>
  </Text>
);

const DayCard = ({ day, today }) => {
  const navigation = useNavigation();
  const { businessDate: date, status } = day;
  // Today is expected to be open. Any earlier day that is still open is work left undone.
  const isOverdue = isUnlocked(day) && date < today;
  const pill = isOverdue
    ? {
        tone: 'waiting',
        icon: 'lock-open-outline',
        label: t('{status} · not locked', { status: dayPills[status].label }),
      }
    : dayPills[status];

  return (
    <ListCard
      title={date === today ? t('Today') : dayTitle(date, today)}
      tone={pill.tone}
      right={<Pill {...pill} />}
      onPress={() => navigation.navigate('StoreReport', { date })}
      style={isOverdue && styles.overdue}
    >
      {hasActivity(day) && (
        <Row wrap style={styles.figures}>
          <Figure label={t('Profit')} cents={day.profitCents} />
          <Figure label={t('Final')} cents={day.finalCents} />
        </Row>
      )}
    </ListCard>
  );
};

export default DayCard;
