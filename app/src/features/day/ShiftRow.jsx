import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { formatMoney, moneyOrDash } from '@store-staff/core/money';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { overShortLook } from '@/features/shift/overShort';
import { shiftPill } from './labels';
import { styles } from './styles';

/** One person's day, as a row of a `flush` card. It opens their report. */
const ShiftRow = ({ shift }) => {
  const navigation = useNavigation();
  const { businessDate: date, staffId, staffName, payoutCents, finalCents } = shift;
  const drawer =
    Number.isInteger(shift.overShortCents) && overShortLook(shift.overShortCents, shift.settings);
  const isShort = finalCents < 0;
  return (
    <Touchable onPress={() => navigation.navigate('StaffShift', { date, staffId })} style={styles.row}>
      <View style={styles.words}>
        <Row between wrap style={styles.tight}>
          <Text variant="strong" style={styles.shrink}>
            {staffName}
          </Text>
          <Pill {...shiftPill(shift)} />
        </Row>
        <Row wrap style={styles.tight}>
          <Text variant="caption" tone="muted" numeric>
            {t('Payout {amount}', { amount: formatMoney(payoutCents) })}
          </Text>
          <Text variant="caption" tone={isShort ? 'bad' : 'muted'} weight={isShort && 'bold'} numeric>
            {t('Final {amount}', { amount: moneyOrDash(finalCents) })}
          </Text>
          {drawer && (
            <Text variant="caption" tone={drawer.tone} weight={drawer.tone === 'bad' && 'bold'} numeric>
              {t('Drawer: {verdict}', { verdict: drawer.label })}
            </Text>
          )}
        </Row>
      </View>
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Touchable>
  );
};

export default ShiftRow;
