import { t } from '@store-staff/core/language';
import { chunk } from 'es-toolkit/array/chunk';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import WindowedRows from '@/components/molecules/WindowedRows/WindowedRows';
import { splitField } from '@/features/drafts/logic/kinds';
import { memoPerLanguage } from '@/hooks/language';
import { useLayout } from '@/hooks/scaling';
import MachineCard from './MachineCard';
import NoMachines from './NoMachines';
import Progress from './Progress';
import { styles } from './styles';

// Below this, half the width has no room for a machine's four fields.
const PAIRED_FROM_DP = 720;
const USUAL_CARD_DP = { amounts: 150, meters: 240 };

const keyOfRow = ([first]) => first.id;

const Cards = ({ draft, chain, sheet: { machines, settings }, showsMissing }) => {
  const { width, fontScale } = useLayout();
  const isPaired = width / Math.max(fontScale, 1) >= PAIRED_FROM_DP;
  const rows = useMemo(() => chunk(machines, isPaired ? 2 : 1), [machines, isPaired]);
  const currentId = useStore(chain.store, ({ current }) => current && splitField(current).machineId);
  const cardOf = (machine) => (
    <MachineCard
      key={machine.id}
      draft={draft}
      chain={chain}
      machine={machine}
      readsMeters={settings.readsMeters}
      showsMissing={showsMissing}
      style={isPaired ? styles.half : styles.stacked}
    />
  );

  return (
    <WindowedRows
      viewport={chain.viewport}
      items={rows}
      keyOf={keyOfRow}
      rowHeight={USUAL_CARD_DP[settings.readsMeters ? 'meters' : 'amounts']}
      keptIndex={rows.findIndex((row) => row.some(({ id }) => id === currentId))}
      renderItem={(row) => (isPaired ? <View style={styles.pair}>{row.map(cardOf)}</View> : row.map(cardOf))}
      style={styles.list}
    />
  );
};

const MachineList = ({ showsMissing, ...form }) => {
  const { machines, settings } = form.sheet;
  if (machines.length === 0) return <NoMachines />;
  return (
    <>
      <SectionLabel
        title={settings.readsMeters ? t('Machines · running totals') : t('Machines · this shift only')}
        right={<Progress {...form} />}
        style={styles.machinesLabel}
      />
      <Cards {...form} showsMissing={showsMissing} />
    </>
  );
};

export default memoPerLanguage(MachineList);
