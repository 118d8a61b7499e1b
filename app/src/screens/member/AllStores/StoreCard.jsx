import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { styles } from '@/features/day/styles';
import { describePrevious, markProvisional } from '@/features/period/wording';

const waitingIn = ({ findings, daysToLock, pendingCount }) =>
  [
    findings.length > 0 && {
      tone: 'bad',
      icon: 'search-outline',
      label: t('{count, plural, one {# finding} other {# findings}}', { count: findings.length }),
    },
    daysToLock > 0 && {
      tone: 'waiting',
      icon: 'lock-open-outline',
      label: t('{count, plural, one {# day} other {# days}} to lock', { count: daysToLock }),
    },
    pendingCount > 0 && {
      tone: 'waiting',
      label: t('{count, plural, one {# pending cashout} other {# pending cashouts}}', {
        count: pendingCount,
      }),
    },
  ].filter(Boolean);

const StoreCard = ({ store, onPress }) => {
  const waiting = waitingIn(store);
  const pills = waiting.length > 0 ? waiting : [{ tone: 'good', label: t('Nothing waits') }];
  const figures = { IN: store.totalInCents, OUT: store.totalOutCents, [t('Cashouts')]: store.cashoutsCents };
  return (
    <ListCard title={store.storeName} tone={pills[0].tone} onPress={onPress}>
      <Line
        label={markProvisional(t('Profit'), store.provisional)}
        hint={describePrevious(store.previous.profitCents)}
        cents={store.profitCents}
        tone={store.profitCents < 0 ? 'bad' : undefined}
      />
      <Row wrap style={styles.tight}>
        {Object.entries(figures).map(([label, cents]) => (
          <Text key={label} variant="caption" tone="muted" numeric>
            {label} {formatMoney(cents)}
          </Text>
        ))}
      </Row>
      <Row wrap>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
    </ListCard>
  );
};

export default StoreCard;
