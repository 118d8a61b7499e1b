import { voucherStatusLabels } from '@store-staff/core/messages';
import Pill from '@/components/atoms/Pill/Pill';

export const voucherTones = { issued: 'good', redeemed: 'info', void: 'neutral' };

const ICONS = { issued: 'checkmark-circle', redeemed: 'cash-outline', void: 'ban-outline' };

const VoucherStatus = ({ status, ...props }) => (
  <Pill label={voucherStatusLabels[status]} tone={voucherTones[status]} icon={ICONS[status]} {...props} />
);

export default VoucherStatus;
