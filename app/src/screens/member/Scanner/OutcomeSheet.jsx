import { useNavigation } from '@react-navigation/native';
import { formatCode } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { verdictOf } from '@/features/payout/logic/notices';
import { useCounter } from '@/features/payout/useCounter';
import { colors, tints } from '@/theme';
import Sheet from './Sheet';
import { styles } from './styles';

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
      {t('Checking the voucher…')}
    </Text>
  </View>
);

/** Every state of a scan that cannot be paid. */
const OutcomeSheet = ({ scan, nextLabel, onEdit }) => {
  const navigation = useNavigation();
  const { scanNext, retryLookUp } = useCounter();
  const { status, code, typed, error } = scan;
  const openReceipt = () => navigation.navigate('Receipt', { cashoutId: error.details.redeemedCashoutId });

  return (
    <Sheet
      footer={
        <Row equal>
          {status === 'redeemed' && <Button variant="outline" label={t('Receipt')} onPress={openReceipt} />}
          {status === 'invalid' && typed && (
            <Button variant="outline" label={t('Edit code')} onPress={onEdit} />
          )}
          <Button
            variant={status === 'redeemed' || status === 'invalid' ? 'primary' : 'outline'}
            label={nextLabel}
            onPress={scanNext}
          />
          {status === 'failed' && <Button label={t('Try again')} onPress={retryLookUp} />}
          {/* Holds the place of the button that began the look-up, so that a double tap cancels nothing. */}
          {status === 'checking' && <Button label={t('Confirm')} disabled />}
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
