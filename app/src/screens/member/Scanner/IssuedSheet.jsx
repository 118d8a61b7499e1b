import { formatCode } from '@store-staff/core/codes';
import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { useContext } from 'react';
import { Keyboard, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import CustomerPicker from '@/features/customers/CustomerPicker/CustomerPicker';
import LockedNotice from '@/features/payout/LockedNotice';
import PayNotice from '@/features/payout/PayNotice';
import { useCounter, useCounterState } from '@/features/payout/useCounter';
import VoucherStatus from '@/features/vouchers/VoucherStatus';
import Sheet, { CrampedContext } from './Sheet';
import { styles } from './styles';

const Worth = ({ voucher: { amountCents, code, issuedDate }, isUnconfirmed }) => {
  const isCramped = useContext(CrampedContext);
  return (
    <View role="status" aria-live="polite" aria-label={t('Voucher')}>
      <Row between wrap>
        <Text variant={isCramped ? 'total' : 'display'} tone="title">
          {formatMoney(amountCents)}
        </Text>
        {isUnconfirmed ? (
          <Pill tone="waiting" label={t('Not confirmed')} style={styles.centred} />
        ) : (
          <VoucherStatus status="issued" style={styles.centred} />
        )}
      </Row>
      {!isCramped && (
        <Text variant="caption" tone="muted" numeric>
          {issuedDate
            ? t('{code} · issued {date}', {
                code: formatCode(code),
                date: formatDate(issuedDate, 'withYear'),
              })
            : formatCode(code)}
        </Text>
      )}
    </View>
  );
};

const IssuedSheet = ({ scan, customer, nextLabel }) => {
  const counter = useCounter();
  const showsProblems = useCounterState(({ scanner }) => scanner?.showsProblems);
  const confirm = () => counter.confirm() && Keyboard.dismiss();
  return (
    <Sheet
      head={<Worth voucher={scan.voucher} isUnconfirmed={scan.status === 'unconfirmed'} />}
      footer={
        <>
          <PayNotice place="scanner" to={1} />
          <Row style={styles.sameHeight}>
            <Button variant="outline" label={nextLabel} onPress={counter.scanNext} style={styles.lesser} />
            <Button label={t('Confirm')} onPress={confirm} style={styles.greater} />
          </Row>
        </>
      }
    >
      <LockedNotice />
      <CustomerPicker
        compact
        value={customer}
        onChange={counter.pickCustomer}
        error={showsProblems ? t('Choose a customer') : undefined}
      />
    </Sheet>
  );
};

export default IssuedSheet;
