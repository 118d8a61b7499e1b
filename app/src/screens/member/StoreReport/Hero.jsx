import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { moneyOrDash } from '@store-staff/core/money';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import ProfitBars from '@/components/molecules/ProfitBars/ProfitBars';
import { useTrends } from '@/data/days';
import { describeTrend, hasActivity } from '@/features/day/trend';
import { BARS_HEIGHT, styles } from './styles';

const RECENT_DAYS = 14;

/** Asks for the fortnight together with the day's report, and not once that is drawn. */
export const useRecentAhead = (date) => useTrends(RECENT_DAYS, date, { notifyOnChangeProps: [] });

/** The fortnight that ends on this date, whose own bar follows what is typed. */
const Recent = ({ date, profitCents }) => {
  const navigation = useNavigation();
  const days = useTrends(RECENT_DAYS, date, { refetchOnMount: false }).data?.days;
  const bars = days?.map((day) => {
    const solid = day.businessDate === date;
    const savedCents = hasActivity(day) ? day.profitCents : null;
    return { key: day.businessDate, cents: solid ? profitCents : savedCents, solid };
  });
  return (
    <Touchable
      aria-label={t('Past days')}
      onPress={() => navigation.navigate('Days', undefined, { pop: true })}
      style={styles.recent}
    >
      <View style={styles.bars}>
        {bars && <ProfitBars inverse bars={bars} label={describeTrend(days)} height={BARS_HEIGHT} />}
      </View>
      <Row style={styles.recentLink}>
        <Text variant="caption" tone="inverse">
          {t('Past days')}
        </Text>
        <Icon name="chevron-forward" tone="inverse" size={12} />
      </Row>
    </Touchable>
  );
};

const Figure = ({ label, cents, variant, style }) => (
  <View
    accessible
    role="group"
    aria-label={cents === null ? t('{label} not known yet', { label }) : `${label} ${moneyOrDash(cents)}`}
    style={style}
  >
    <Text variant="strong" tone="inverse">
      {label}
    </Text>
    <Text variant={variant} tone="inverse">
      {moneyOrDash(cents)}
    </Text>
  </View>
);

const Hero = ({ date, report, totals: { profitCents, finalCents }, badge }) => (
  <HeroCard style={styles.hero}>
    <Row wrap>
      {badge}
      {report?.status === 'submitted' && (
        <Text variant="caption" tone="inverse" style={styles.shrink}>
          {t('by {name}, {time}', { name: report.submittedByName, time: report.submittedAtLabel })}
        </Text>
      )}
      {profitCents < 0 && <Pill tone="bad" icon="trending-down" label={t('Loss')} />}
      {finalCents < 0 && <Pill tone="bad" label={t('Negative Final')} />}
    </Row>
    <Row between wrap style={styles.figures}>
      <Figure label={t('Profit')} cents={profitCents} variant="display" />
      <Figure label={t('Final')} cents={finalCents} variant="total" style={styles.final} />
    </Row>
    <Recent date={date} profitCents={profitCents} />
  </HeroCard>
);

export default Hero;
