import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

/** IN, OUT and net of a machine or a shift, as a row of a `flush` card. */
const NetRow = ({ label, inCents, outCents, total, onPress }) => {
  const Frame = onPress ? Touchable : View;
  const netCents = inCents - outCents;
  return (
    <Frame
      accessible
      aria-label={t('{label}: IN {totalIn}, OUT {totalOut}, net {net}', {
        label,
        totalIn: formatMoney(inCents),
        totalOut: formatMoney(outCents),
        net: formatMoney(netCents),
      })}
      role={onPress ? 'button' : 'group'}
      onPress={onPress}
      style={[styles.row, total && styles.totalRow]}
    >
      <View style={styles.words}>
        <Row between wrap style={styles.tight}>
          <Text variant={total ? 'heading' : 'strong'} tone={total ? 'title' : 'text'} style={styles.shrink}>
            {label}
          </Text>
          <Text
            variant={total ? 'total' : 'strong'}
            tone={netCents < 0 ? 'bad' : 'text'}
            numeric
            style={styles.amount}
          >
            {formatMoney(netCents)}
          </Text>
        </Row>
        <Row wrap style={styles.tight}>
          <Text variant="caption" tone="muted" numeric>
            IN {formatMoney(inCents)}
          </Text>
          <Text variant="caption" tone="muted" numeric>
            OUT {formatMoney(outCents)}
          </Text>
        </Row>
      </View>
      {onPress ? <Icon name="chevron-forward" tone="muted" size={18} /> : null}
    </Frame>
  );
};

export default NetRow;
