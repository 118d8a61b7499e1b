import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { moneyOrDash } from '@store-staff/core/money';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import { useLayout } from '@/hooks/scaling';
import { useUser } from '@/session/store';
import { styles } from './styles';

// Below this width, the two ways to pay share a row only at their compact size.
const FULL_ACTIONS_DP = 375;

const Part = ({ label, cents, onPress }) => (
  <Touchable onPress={onPress} style={styles.part}>
    <Text tone="inverse">
      {label}{' '}
      <Text tone="inverse" weight="bold" numeric>
        {moneyOrDash(cents)}
      </Text>
    </Text>
  </Touchable>
);

const Totals = ({ home, isStale }) => {
  const navigation = useNavigation();
  const user = useUser();
  const compact = useLayout().width < FULL_ACTIONS_DP;
  const look = { variant: 'light', compact, style: compact ? styles.compactAction : styles.action };
  const openLedger = (filter) => navigation.navigate('Ledger', { date: home?.businessDate, ...filter });

  return (
    <HeroCard>
      <Touchable onPress={() => openLedger()}>
        <Row between>
          <Text variant="strong" tone="inverse" style={styles.shrink}>
            {home && isStale
              ? t('Cashouts paid on {date}', { date: formatDate(home.businessDate) })
              : t('Cashouts paid today')}
          </Text>
          <Icon name="chevron-forward" tone="inverse" size={18} />
        </Row>
        <Text variant="display" tone="inverse">
          {moneyOrDash(home?.paidTodayCents)}
        </Text>
      </Touchable>
      <View style={styles.parts}>
        <Part label={t('Mine')} cents={home?.myPaidCents} onPress={() => openLedger({ staffId: user.id })} />
        <Part
          label={t('Pending')}
          cents={home?.pendingCents}
          onPress={() => openLedger({ status: 'pending_approval' })}
        />
      </View>
      <Row wrap>
        <Button
          {...look}
          icon="scan-outline"
          label={t('Scan voucher')}
          onPress={() => navigation.navigate('Scanner')}
        />
        <Button
          {...look}
          icon="cash-outline"
          label={t('Pay cash')}
          onPress={() => navigation.navigate('Cashout')}
        />
      </Row>
    </HeroCard>
  );
};

export default Totals;
