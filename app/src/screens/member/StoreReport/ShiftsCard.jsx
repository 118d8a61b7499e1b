import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { isCounted } from '@/features/day/labels';
import ShiftRow from '@/features/day/ShiftRow';

// A large team must not push the figures to type off the screen.
const FOLDED_ROWS = 3;

const isSettled = (shift) => isCounted(shift) && !shift.changedSinceSubmit;

const ShiftsCard = ({ shifts }) => {
  const [isWhole, setWhole] = useState(false);
  if (shifts.length === 0) {
    return (
      <SectionCard title="Shifts">
        <Text tone="muted">Nobody has paid a cashout or started a shift report on this day.</Text>
      </SectionCard>
    );
  }

  const canFold = shifts.length > FOLDED_ROWS + 1;
  const unsettledFirst = [...shifts].sort((a, b) => isSettled(a) - isSettled(b));
  return (
    <SectionCard flush title="Shifts" right={`${shifts.filter(isCounted).length} of ${shifts.length} in`}>
      {(canFold && !isWhole ? unsettledFirst.slice(0, FOLDED_ROWS) : unsettledFirst).map((shift) => (
        <ShiftRow key={shift.staffId} shift={shift} />
      ))}
      {canFold && (
        <Button
          variant="link"
          label={isWhole ? 'Show fewer' : `Show all ${shifts.length} people`}
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </SectionCard>
  );
};

export default ShiftsCard;
