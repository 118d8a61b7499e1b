import { formatMoney } from '@store-staff/core/money';
import { useState } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/atoms/Icon/Icon';
import Text from '../../../components/atoms/Text/Text';
import Touchable from '../../../components/atoms/Touchable/Touchable';
import Dialog from '../../../components/molecules/Dialog/Dialog';
import { fieldLabel } from '../shared/drafts/wording';
import { NEGATIVE_FINAL } from '../shared/shift/FinalTerms';
import PayoutTerms from '../shared/shift/PayoutTerms';
import Amount from './Amount';
import { styles } from './styles';
import { useFigures } from './useFigures';

const outsidePayout = ({ pendingCents, rejectedCents }) => {
  const parts = [
    pendingCents > 0 && `${formatMoney(pendingCents)} pending`,
    rejectedCents > 0 && `${formatMoney(rejectedCents)} rejected`,
  ].filter(Boolean);
  return parts.length > 0 ? `Without ${parts.join(' and ')}` : null;
};

const Warning = ({ children }) => (
  <View role="status" aria-live="polite" style={styles.warning}>
    <Icon name="warning-outline" tone="bad" size={14} />
    <Text variant="caption" weight="semibold" tone="bad" align="right" style={styles.shrink}>
      {children}
    </Text>
  </View>
);

const Totals = ({ draft, chain, machines, report }) => {
  const { payoutCents, finalCents, bonusCents, unreadable } = useFigures(draft, machines, report);
  const [showsTerms, setShowsTerms] = useState(false);
  const outside = report && outsidePayout(report.cashouts);
  const finalTone = finalCents < 0 ? 'bad' : 'good';
  const closeTerms = () => setShowsTerms(false);

  return (
    <View style={styles.totals}>
      <Touchable disabled={!report} onPress={() => setShowsTerms(true)} style={styles.payout}>
        <View style={styles.payoutLine}>
          <Amount testID="shift-payout" label="Payout" variant="body" cents={payoutCents} />
          {report && <Icon name="chevron-forward" tone="action" size={14} />}
        </View>
        {outside && (
          <Text variant="caption" tone="waiting">
            {outside}
          </Text>
        )}
      </Touchable>
      <View style={styles.final}>
        <Amount
          testID="shift-final"
          label="Final"
          variant="body"
          amountVariant="total"
          tone={finalCents === null ? 'muted' : finalTone}
          cents={finalCents}
        />
        {finalCents < 0 && <Warning>{NEGATIVE_FINAL}</Warning>}
        {unreadable && (
          <Touchable onPress={() => chain.focus(unreadable)} style={styles.fixLink}>
            <Warning>{`Correct ${fieldLabel(unreadable, machines)}`}</Warning>
          </Touchable>
        )}
      </View>
      {showsTerms && (
        <Dialog title="What is in Payout" onClose={closeTerms}>
          <PayoutTerms
            report={report}
            bonusCents={bonusCents}
            payoutCents={payoutCents}
            onLeave={closeTerms}
          />
        </Dialog>
      )}
    </View>
  );
};

export default Totals;
