import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { afterPaint } from '@/device/afterPaint';
import { fieldLabel } from '@/features/drafts/wording';
import { negativeFinalOf } from '@/features/shift/FinalTerms';
import Amount from './Amount';
import Payout from './Payout';
import { styles } from './styles';
import { useFigures } from './useFigures';

const Warning = ({ children }) => (
  <View role="status" aria-live="polite" style={styles.warning}>
    <Icon name="warning-outline" tone="bad" size={14} />
    <Text variant="caption" weight="semibold" tone="bad" align="right" style={styles.shrink}>
      {children}
    </Text>
  </View>
);

const Totals = ({ draft, chain, sheet, report }) => {
  const { payoutCents, finalCents, bonusCents, unreadable } = useFigures(draft, sheet, report, afterPaint);
  const finalTone = finalCents < 0 ? 'bad' : 'good';

  return (
    <View style={styles.totals}>
      <Payout report={report} bonusCents={bonusCents} payoutCents={payoutCents} />
      <View style={styles.final}>
        <Amount
          testID="shift-final"
          label={t('Final')}
          variant="body"
          amountVariant="total"
          tone={finalCents === null ? 'muted' : finalTone}
          cents={finalCents}
        />
        {finalCents < 0 && <Warning>{negativeFinalOf(sheet.settings).title}</Warning>}
        {unreadable && (
          <Touchable onPress={() => chain.focus(unreadable)} style={styles.fixLink}>
            <Warning>{t('Correct {field}', { field: fieldLabel(unreadable, sheet.machines) })}</Warning>
          </Touchable>
        )}
      </View>
    </View>
  );
};

export default Totals;
