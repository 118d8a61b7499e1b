import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';
import { describeChange } from './wording';

const ProfitHeadline = ({ totals, today }) => (
  <View style={styles.headline} testID="period-profit">
    <Row between wrap>
      <Text variant="display" tone={totals.profitCents < 0 ? 'bad' : 'title'}>
        {formatMoney(totals.profitCents)}
      </Text>
      {totals.provisional && <Pill tone="waiting" icon="lock-open-outline" label={t('Provisional')} />}
    </Row>
    <Text>{describeChange(totals, today)}</Text>
  </View>
);

export default ProfitHeadline;
