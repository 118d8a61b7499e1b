import { cashoutTypeLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import { statusPill, TYPE_ICONS } from '../cashoutLooks';
import { styles } from './styles';

export const Amount = ({ cashout, variant }) => {
  const isRejected = cashout.status === 'rejected';
  return (
    <Text variant={variant} numeric tone={isRejected ? 'muted' : 'text'} style={isRejected && styles.struck}>
      {formatMoney(cashout.amountCents)}
    </Text>
  );
};

/** Pills for whatever sets a cashout apart from a completed normal one. */
export const Marks = ({ cashout }) => {
  const { type, status } = cashout;
  return (
    <>
      {type !== 'normal' && (
        <Pill
          tone={type === 'bonus' ? 'info' : 'neutral'}
          icon={TYPE_ICONS[type]}
          label={cashoutTypeLabels[type]}
        />
      )}
      {status !== 'completed' && <Pill {...statusPill(cashout)} />}
    </>
  );
};
