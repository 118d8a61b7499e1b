import { useNavigation } from '@react-navigation/native';
import { formatCode } from '@store-staff/core/codes';
import { messages } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { colors, tints } from '@/theme';
import Sheet from './Sheet';
import { styles } from './styles';

const whoWasPaid = ({ paidByName, amountCents, customerName, cashoutStatus }) => {
  const paid = `${paidByName} paid ${formatMoney(amountCents)} to ${customerName}.`;
  return cashoutStatus === 'rejected'
    ? `${paid} That cashout was reversed. Don’t pay: a manager issues a new voucher.`
    : `${paid} Don’t pay it again.`;
};

const verdictOf = ({ status, code, error }) => {
  if (status === 'redeemed') {
    return { tone: 'bad', icon: 'hand-left', title: error.message, message: whoWasPaid(error.details) };
  }
  if (status === 'invalid') {
    const message = code
      ? 'It is void, or not one of this store’s. Don’t pay.'
      : 'This QR code is not a voucher.';
    return { tone: 'bad', icon: 'close-circle', title: messages.voucherInvalid, message };
  }
  return {
    tone: 'waiting',
    icon: error.code === 'no_connection' ? 'cloud-offline-outline' : 'time-outline',
    title: error.message,
    message: 'The voucher could not be checked, and may well be good. Don’t pay yet.',
  };
};

const Verdict = ({ tone, icon, title, message }) => {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert" aria-live="assertive" style={[styles.verdict, tints[tone]]}>
      <Icon name={icon} tone={tone} size={36} />
      <Text variant="title" tone={tone} align="center">
        {title}
      </Text>
      <Text align="center">{message}</Text>
    </View>
  );
};

const Checking = () => (
  <View role="status" aria-live="polite" style={styles.verdict}>
    <ActivityIndicator size="large" color={colors.brand} aria-hidden />
    <Text variant="heading" tone="title" align="center">
      Checking the voucher…
    </Text>
  </View>
);

/** Every state of a scan that cannot be paid. */
const OutcomeSheet = ({ redemption: { scan, scanNext, retry }, nextLabel, onEdit }) => {
  const navigation = useNavigation();
  const { status, code, typed, error } = scan;
  const openReceipt = () => navigation.navigate('Receipt', { cashoutId: error.details.redeemedCashoutId });

  return (
    <Sheet
      footer={
        <Row equal>
          {status === 'redeemed' && <Button variant="outline" label="Receipt" onPress={openReceipt} />}
          {status === 'invalid' && typed && <Button variant="outline" label="Edit code" onPress={onEdit} />}
          <Button
            variant={status === 'redeemed' || status === 'invalid' ? 'primary' : 'outline'}
            label={nextLabel}
            onPress={scanNext}
          />
          {status === 'failed' && <Button label="Try again" onPress={retry} />}
          {/* Holds the place of the button that began the look-up, so that a double tap cancels nothing. */}
          {status === 'checking' && <Button label="Confirm" disabled />}
        </Row>
      }
    >
      {status === 'checking' ? <Checking /> : <Verdict {...verdictOf(scan)} />}
      {code ? (
        <Text variant="strong" tone="muted" align="center" numeric>
          {formatCode(code)}
        </Text>
      ) : null}
    </Sheet>
  );
};

export default OutcomeSheet;
