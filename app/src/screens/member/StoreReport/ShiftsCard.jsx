import Text from '@/components/atoms/Text/Text';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import FoldedRows from '@/features/day/FoldedRows';
import { isCounted, isReportDue } from '@/features/day/labels';
import ShiftRow from '@/features/day/ShiftRow';

const isSettled = (shift) => !shift.needsLockReason && !shift.changedSinceSubmit;

const ShiftsCard = ({ shifts }) => {
  if (shifts.length === 0) {
    return (
      <SectionCard title="Shifts">
        <Text tone="muted">Nobody has paid a cashout or started a shift report on this day.</Text>
      </SectionCard>
    );
  }

  const dueCount = shifts.filter(isReportDue).length;
  const unsettledFirst = [...shifts].sort((a, b) => isSettled(a) - isSettled(b));
  return (
    <SectionCard
      flush
      title="Shifts"
      right={dueCount > 0 && `${shifts.filter(isCounted).length} of ${dueCount} in`}
    >
      <FoldedRows
        rows={unsettledFirst.map((shift) => (
          <ShiftRow key={shift.staffId} shift={shift} />
        ))}
        showAllLabel={`Show all ${shifts.length} people`}
      />
    </SectionCard>
  );
};

export default ShiftsCard;
