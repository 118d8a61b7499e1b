import { useNavigation } from '@react-navigation/native';
import { formatCode } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { styles } from './styles';
import VoucherStatus, { voucherTones } from './VoucherStatus';
import { describeIssue } from './wording';

const VoucherRow = ({ voucher }) => {
  const navigation = useNavigation();
  return (
    <ListCard
      title={formatCode(voucher.code)}
      subtitle={
        voucher.status === 'redeemed'
          ? t('To {customerName} · {time}', {
              customerName: voucher.customerName,
              time: voucher.redeemedAtLabel,
            })
          : describeIssue(voucher)
      }
      tone={voucherTones[voucher.status]}
      right={
        <View style={styles.worth}>
          <Text variant="heading" numeric>
            {formatMoney(voucher.amountCents)}
          </Text>
          <VoucherStatus status={voucher.status} />
        </View>
      }
      onPress={() => navigation.navigate('VoucherDetail', { voucherId: voucher.id })}
    />
  );
};

export default VoucherRow;
