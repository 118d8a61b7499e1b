import { formatDate } from '@store-staff/core/dates';
import { View } from 'react-native';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { memoPerLanguage } from '@/hooks/language';
import { Amount, Marks } from './parts';
import { styles } from './styles';

/** A cashout in one line of a card, for a customer who is already named. */
const CashoutLine = ({ cashout, withDate }) => (
  <Row between wrap testID="cashout-line">
    <View style={styles.words}>
      <Text>
        {withDate ? `${formatDate(cashout.businessDate, 'short')}, ` : ''}
        {cashout.localTime} <Text tone="muted">· {cashout.staffName}</Text>
      </Text>
      <Marks cashout={cashout} />
    </View>
    <Amount cashout={cashout} variant="strong" />
  </Row>
);

export default memoPerLanguage(CashoutLine);
