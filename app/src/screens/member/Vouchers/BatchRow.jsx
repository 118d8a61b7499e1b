import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Row from '@/components/atoms/Row/Row';
import ListCard from '@/components/molecules/ListCard/ListCard';
import VoucherStatus, { voucherTones } from '@/features/vouchers/VoucherStatus';
import { describeIssue, describeVouchers } from '@/features/vouchers/wording';

const COUNT_LABELS = {
  issued: (count) => t('vouchers|{count} left', { count }),
  redeemed: (count) => t('{count} redeemed', { count }),
  void: (count) => t('{count} void', { count }),
};

const BatchRow = ({ batch: { id, count, counts, voucher } }) => {
  const navigation = useNavigation();
  const statuses = Object.keys(COUNT_LABELS).filter((status) => counts[status] > 0);
  return (
    <ListCard
      title={describeVouchers({ count, amountCents: voucher.amountCents })}
      subtitle={describeIssue(voucher)}
      tone={voucherTones[statuses[0]]}
      onPress={() => navigation.navigate('VoucherBatch', { batchId: id })}
    >
      <Row wrap>
        {statuses.map((status) => (
          <VoucherStatus key={status} status={status} label={COUNT_LABELS[status](counts[status])} />
        ))}
      </Row>
    </ListCard>
  );
};

export default BatchRow;
