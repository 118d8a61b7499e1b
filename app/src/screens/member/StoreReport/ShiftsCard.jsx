import { t } from '@store-staff/core/language';
import Text from '@/components/atoms/Text/Text';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import FoldedRows from '@/features/day/FoldedRows';
import { isCounted, isReportDue } from '@/features/day/labels';
import ShiftRow from '@/features/day/ShiftRow';

const isSettled = (shift) => !shift.needsLockReason && !shift.changedSinceSubmit;

const ShiftsCard = ({ shifts }) => {
  if (shifts.length === 0) {
    return (
      <SectionCard title={t('Shifts')}>
        <Text tone="muted">{t('Nobody has paid a cashout or started a shift report on this day.')}</Text>
      </SectionCard>
    );
  }

  const dueCount = shifts.filter(isReportDue).length;
  const unsettledFirst = [...shifts].sort((a, b) => isSettled(a) - isSettled(b));
  return (
    <SectionCard
      flush
      title={t('Shifts')}
      right={
        dueCount > 0 && t('{count} of {dueCount} in', { count: shifts.filter(isCounted).length, dueCount })
      }
    >
      <FoldedRows
        rows={unsettledFirst.map((shift) => (
          <ShiftRow key={shift.staffId} shift={shift} />
        ))}
        showAllLabel={t('Show all {count, plural, one {# person} other {# people}}', {
          count: shifts.length,
        })}
      />
    </SectionCard>
  );
};

export default ShiftsCard;
