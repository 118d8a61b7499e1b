import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { describeUnpaid } from '@/features/cashouts/unpaid';
import PayoutTerms from '@/features/shift/PayoutTerms';
import { memoPerLanguage } from '@/hooks/language';
import Amount from './Amount';
import { styles } from './styles';

/** The footer's Payout, which opens into its terms. */
const Payout = ({ report, bonusCents, payoutCents }) => {
  const [showsTerms, setShowsTerms] = useState(false);
  const outside = report && describeUnpaid(report.cashouts);
  const closeTerms = () => setShowsTerms(false);

  return (
    <>
      <Touchable disabled={!report} onPress={() => setShowsTerms(true)} style={styles.payout}>
        <View style={styles.payoutLine}>
          <Amount testID="shift-payout" label={t('Payout')} variant="body" cents={payoutCents} />
          {report && <Icon name="chevron-forward" tone="action" size={14} />}
        </View>
        {outside ? (
          <Text variant="caption" tone="waiting">
            {t('Without {outside}', { outside })}
          </Text>
        ) : null}
      </Touchable>
      {showsTerms && (
        <Dialog title={t('What is in Payout')} onClose={closeTerms}>
          <PayoutTerms
            report={report}
            bonusCents={bonusCents}
            payoutCents={payoutCents}
            onLeave={closeTerms}
          />
        </Dialog>
      )}
    </>
  );
};

export default memoPerLanguage(Payout);
