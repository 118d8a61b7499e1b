import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Divider from '@/components/atoms/Divider/Divider';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import ProfitBars from '@/components/molecules/ProfitBars/ProfitBars';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { describeTrend, hasActivity, summarizeTrend } from '@/features/day/trend';
import ProfitHeadline from '@/features/period/ProfitHeadline';
import { formatRange } from '@/features/period/wording';
import { styles } from './styles';

const CHART_HEIGHT = 104;
const MOST_WEEKDAY_TICKS = 7;

const Tick = (props) => <Text variant="caption" tone="muted" scaleLimit={1.2} {...props} />;

const Axis = ({ days }) =>
  days.length <= MOST_WEEKDAY_TICKS ? (
    <View aria-hidden style={styles.ticks}>
      {days.map(({ businessDate }) => (
        <Tick key={businessDate} align="center" style={styles.tick}>
          {formatDate(businessDate).slice(0, 3)}
        </Tick>
      ))}
    </View>
  ) : (
    <Row between aria-hidden>
      {[days[0], days[Math.floor(days.length / 2)], days.at(-1)].map(({ businessDate }) => (
        <Tick key={businessDate}>{formatDate(businessDate, 'short')}</Tick>
      ))}
    </Row>
  );

const Extreme = ({ label, day }) => (
  <Line
    label={`${label} · ${formatDate(day.businessDate)}`}
    cents={day.profitCents}
    tone={day.profitCents < 0 ? 'bad' : undefined}
  />
);

const ProfitCard = ({ summary }) => {
  const { days, today } = summary;
  const { best, worst, activeCount, unlockedCount } = summarizeTrend(days);
  const bars = days.map((day) => ({
    key: day.businessDate,
    cents: hasActivity(day) ? day.profitCents : null,
    solid: day.status === 'locked',
  }));

  return (
    <SectionCard title={t('Profit')} right={formatRange(summary, today)}>
      {activeCount === 0 ? (
        <Text tone="muted">{t('No cashouts or reports on these days.')}</Text>
      ) : (
        <>
          <ProfitHeadline totals={summary} today={today} />
          {days.length > 1 && (
            <View style={styles.chart}>
              <ProfitBars bars={bars} label={describeTrend(days)} height={CHART_HEIGHT} />
              <Axis days={days} />
              {unlockedCount > 0 && (
                <Text variant="caption" tone="muted">
                  {t('Includes {count, plural, one {# day} other {# days}} not locked yet, drawn hollow', {
                    count: unlockedCount,
                  })}
                </Text>
              )}
            </View>
          )}
          {best !== worst && (
            <>
              <Divider />
              <Extreme label={t('Best')} day={best} />
              <Extreme label={t('Worst')} day={worst} />
            </>
          )}
        </>
      )}
    </SectionCard>
  );
};

export default ProfitCard;
