import { t } from '@store-staff/core/language';
import Button from '@/components/atoms/Button/Button';
import Pill from '@/components/atoms/Pill/Pill';
import { afterPaint } from '@/device/afterPaint';
import { nextGap, progressOf } from '@/features/drafts/logic/shiftForm';
import { useDraftState, useIsReadOnly } from '@/features/drafts/useDraft';

/** `31 of 40`. A tap goes to the next figure that is missing. */
const Progress = ({ draft, chain, sheet }) => {
  const { machinesRead, machineCount } = useDraftState(
    draft,
    (state) => progressOf(state.draft, sheet),
    afterPaint,
  );
  const isReadOnly = useIsReadOnly(draft);
  const label = t('{read} of {count}', { read: machinesRead, count: machineCount });
  if (isReadOnly || machineCount === 0) return null;
  if (machinesRead === machineCount) return <Pill tone="good" label={label} />;

  const jump = () => chain.focus(nextGap(draft.getState().draft, sheet, chain.store.getState().current));
  return (
    <Button
      variant="link"
      icon="arrow-down-circle-outline"
      label={label}
      aria-label={t('{read} of {count} machines read. Go to the next gap', {
        read: machinesRead,
        count: machineCount,
      })}
      onPress={jump}
    />
  );
};

export default Progress;
