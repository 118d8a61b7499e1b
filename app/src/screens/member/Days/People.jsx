import { t } from '@store-staff/core/language';
import { cashoutTypeLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { styles } from '@/features/day/styles';

const describeDrawers = (cents) => {
  if (cents === 0) return t('Drawers even');
  return cents > 0
    ? t('Drawers {amount} over', { amount: formatMoney(cents) })
    : t('Drawers {amount} short', { amount: formatMoney(-cents) });
};

const describeGap = (cents) => {
  if (cents === 0) return t('Paid as much as OUT');
  return cents > 0
    ? t('Paid {amount} more than OUT', { amount: formatMoney(cents) })
    : t('Paid {amount} less than OUT', { amount: formatMoney(-cents) });
};

const Person = ({ person, findings }) => {
  const { staffId, staffName, cashouts, overShortCents, paidOverOutCents, unreportedCents } = person;
  // Small slips add up over a month, so only a sum with a finding behind it is red.
  const toneFor = (kind) =>
    findings.some((each) => each.kind === kind && each.staffId === staffId) ? 'bad' : 'neutral';
  const types = Object.keys(cashoutTypeLabels).filter((type) => cashouts.byType[type] > 0);

  return (
    <View style={styles.row} testID="period-person">
      <View style={styles.words}>
        <Row between wrap style={styles.tight}>
          <Text variant="strong" style={styles.shrink}>
            {staffName}
          </Text>
          <Text variant="strong" numeric style={styles.amount}>
            {formatMoney(cashouts.completedCents)}
          </Text>
        </Row>
        <Row wrap style={styles.tight}>
          {types.map((type) => (
            <Text key={type} variant="caption" tone="muted" numeric>
              {cashoutTypeLabels[type]} {formatMoney(cashouts.byType[type])}
            </Text>
          ))}
        </Row>
        {unreportedCents > 0 && (
          <Text variant="caption" tone="waiting">
            {t('{amount} of it is in no submitted report', { amount: formatMoney(unreportedCents) })}
          </Text>
        )}
        <Row wrap style={styles.tight}>
          {overShortCents !== null && (
            <Pill
              tone={toneFor('drawer_off')}
              icon="file-tray-outline"
              label={describeDrawers(overShortCents)}
            />
          )}
          {paidOverOutCents !== null && (
            <Pill tone={toneFor('paid_over_out')} icon="cash-outline" label={describeGap(paidOverOutCents)} />
          )}
        </Row>
      </View>
    </View>
  );
};

const People = ({ staff, findings }) =>
  staff.length > 0 && (
    <SectionCard flush title={t('People')} right={t('Cashouts')}>
      {staff.map((person) => (
        <Person key={person.staffId} person={person} findings={findings} />
      ))}
    </SectionCard>
  );

export default People;
