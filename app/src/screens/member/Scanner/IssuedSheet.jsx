import { formatCode } from '@store-staff/core/codes';
import { formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import { useContext } from 'react';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import CustomerPicker from '@/features/customers/CustomerPicker/CustomerPicker';
import PayNotice from '@/features/payout/PayNotice';
import VoucherStatus from '@/features/vouchers/VoucherStatus';
import Sheet, { CrampedContext } from './Sheet';
import { styles } from './styles';

const Worth = ({ voucher: { amountCents, code, issuedDate }, isUnconfirmed }) => {
  const isCramped = useContext(CrampedContext);
  return (
    <View role="status" aria-live="polite" aria-label="Voucher">
      <Row between wrap>
        <Text variant={isCramped ? 'total' : 'display'} tone="title">
          {formatMoney(amountCents)}
        </Text>
        {isUnconfirmed ? (
          <Pill tone="waiting" label="Not confirmed" style={styles.centred} />
        ) : (
          <VoucherStatus status="issued" style={styles.centred} />
        )}
      </Row>
      {!isCramped && (
        <Text variant="caption" tone="muted" numeric>
          {formatCode(code)}
          {issuedDate ? ` · issued ${formatDate(issuedDate, 'withYear')}` : ''}
        </Text>
      )}
    </View>
  );
};

const IssuedSheet = ({ redemption, nextLabel }) => (
  <Sheet
    head={<Worth voucher={redemption.scan.voucher} isUnconfirmed={redemption.isUnconfirmed} />}
    footer={
      <>
        <PayNotice flow={redemption.flow} />
        <Row style={styles.sameHeight}>
          <Button variant="outline" label={nextLabel} onPress={redemption.scanNext} style={styles.lesser} />
          <Button label="Confirm" onPress={redemption.confirm} style={styles.greater} />
        </Row>
      </>
    }
  >
    <CustomerPicker
      compact
      value={redemption.customer}
      onChange={redemption.pickCustomer}
      error={redemption.customerError}
    />
  </Sheet>
);

export default IssuedSheet;
