import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { Children } from 'react';
import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import Icon from '@/components/atoms/Icon/Icon';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import { describeDecision, statusPill } from '@/features/cashouts/cashoutLooks';
import { detailsOf } from './details';
import { seals, styles } from './styles';

/** `kind` is `pay`, `found` or `copy`. Children go right under the amount, where no scrolling hides them. */
const Slip = ({ cashout, kind, words, children }) => {
  const { seal, icon, title, advice } = words;
  const isRejected = cashout.status === 'rejected';
  const remark =
    cashout.status === 'pending_approval'
      ? t('Not in Payout until a manager approves it.')
      : describeDecision(cashout);

  return (
    <Card flush testID="receipt">
      <View style={[styles.head, kind === 'found' && styles.shortHead]}>
        <View style={[styles.seal, kind === 'found' && styles.smallSeal, seals[seal]]}>
          <Icon name={icon} tone={seal === 'copy' ? 'muted' : 'inverse'} size={kind === 'pay' ? 36 : 26} />
        </View>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="title"
          tone={seal === 'bad' ? 'bad' : 'title'}
          align="center"
          style={styles.wrapping}
        >
          {title}
        </Text>
        <Text variant="display" tone={isRejected ? 'muted' : 'text'} style={isRejected && styles.struck}>
          {formatMoney(cashout.amountCents)}
        </Text>
        {kind === 'found' && (
          <Text variant="strong" align="center" style={styles.wrapping}>
            {t('for {name}', { name: cashout.customerName })}
          </Text>
        )}
        <Pill {...statusPill(cashout)} style={styles.pill} />
        {advice ? (
          <Text variant="strong" tone="waiting" align="center">
            {advice}
          </Text>
        ) : null}
        {remark ? (
          <Text tone="muted" align="center" style={styles.wrapping}>
            {remark}
          </Text>
        ) : null}
      </View>
      {Children.toArray(children).length > 0 ? <View style={styles.aside}>{children}</View> : null}
      <View style={styles.perforation}>
        <View style={styles.dashes} />
      </View>
      <View style={styles.details}>
        {detailsOf(cashout).map(([label, text]) => (
          <Line key={label} label={label} value={text} />
        ))}
      </View>
    </Card>
  );
};

export default Slip;
