import { t } from '@store-staff/core/language';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import WindowedRows from '@/components/molecules/WindowedRows/WindowedRows';
import { machineLabel } from '@/features/day/labels';
import NetRow from '@/features/day/NetRow';
import NothingCounted from './NothingCounted';

const USUAL_ROW_DP = 58;

const ByMachine = ({ report: { machines, totalInCents, totalOutCents }, viewport }) =>
  machines.length === 0 ? (
    <NothingCounted />
  ) : (
    <SectionCard
      flush
      title={t('{count, plural, one {# machine} other {# machines}}', { count: machines.length })}
      right={t('Net')}
    >
      {/* The total comes first here: under a hundred machines it would be a long way down. */}
      <NetRow total label={t('All machines')} inCents={totalInCents} outCents={totalOutCents} />
      <WindowedRows
        viewport={viewport}
        items={machines}
        keyOf={({ machineId }) => machineId}
        rowHeight={USUAL_ROW_DP}
        renderItem={(machine) => (
          <NetRow label={machineLabel(machine)} inCents={machine.inCents} outCents={machine.outCents} />
        )}
      />
    </SectionCard>
  );

export default ByMachine;
