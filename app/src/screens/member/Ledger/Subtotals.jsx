import { summarizeCashouts } from '@store-staff/core/cashoutTotals';
import { t } from '@store-staff/core/language';
import Divider from '@/components/atoms/Divider/Divider';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { TypeLines, UnpaidLines } from '@/features/cashouts/CashoutRow/TotalLines';
import { memoPerLanguage } from '@/hooks/language';
import { styles } from './styles';

/** Two ways to the same total: by type, and by who paid. A person's line is their Payout less its shift Bonus. */
const Subtotals = ({ groups, filter, staff, isLocked }) => {
  const totals = summarizeCashouts(groups, filter);
  const hasPaid = totals.completedCents > 0;
  const byType = hasPaid && !filter.type;
  const byStaff = hasPaid && !filter.staffId;

  return (
    <SectionCard title={t('Subtotals')} right={isLocked ? t('Day locked') : undefined} testID="subtotals">
      {byType && <TypeLines totals={totals} />}
      {byType && byStaff && <Divider />}
      {byStaff &&
        staff.map(({ value: staffId, label }) => (
          <Line
            key={staffId}
            label={t('By {name}', { name: label })}
            cents={summarizeCashouts(groups, { ...filter, staffId }).completedCents}
          />
        ))}
      {hasPaid && (
        <Line
          total
          label={t('Paid')}
          cents={totals.completedCents}
          style={!byType && !byStaff && styles.alone}
        />
      )}
      <UnpaidLines totals={totals} />
    </SectionCard>
  );
};

export default memoPerLanguage(Subtotals);
