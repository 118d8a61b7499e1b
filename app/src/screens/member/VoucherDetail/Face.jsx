import { formatCode } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Card from '@/components/atoms/Card/Card';
import Text from '@/components/atoms/Text/Text';
import { QR_CORRECTION } from '@/features/vouchers/template';
import VoucherStatus from '@/features/vouchers/VoucherStatus';
import { styles } from './styles';

const QR_SIZE_DP = 248;
const QR_QUIET_ZONE_DP = 32;

/** Only a voucher that can still be paid shows its QR. */
const Face = ({ voucher }) => (
  <Card style={styles.face}>
    <Text variant="display" tone={voucher.status === 'issued' ? 'title' : 'muted'}>
      {formatMoney(voucher.amountCents)}
    </Text>
    <VoucherStatus status={voucher.status} style={styles.centred} />
    {voucher.status === 'issued' && (
      <View accessible role="img" aria-label={t('Voucher QR code')}>
        <QRCode value={voucher.code} ecl={QR_CORRECTION} size={QR_SIZE_DP} quietZone={QR_QUIET_ZONE_DP} />
      </View>
    )}
    <Text variant="title" numeric selectable testID="voucher-code" style={styles.code}>
      {formatCode(voucher.code)}
    </Text>
  </Card>
);

export default Face;
