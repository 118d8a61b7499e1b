import { memo, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Notice from '@/components/molecules/Notice/Notice';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { machinesUpTo } from '@/features/drafts/logic/shiftForm';
import { useLayout } from '@/hooks/scaling';
import MachineCard from './MachineCard';
import Progress from './Progress';
import { styles } from './styles';

// Below this, half the width has no room for a machine's four fields.
const PAIRED_FROM_DP = 720;
const FIRST_SCREENFUL = 6;
const CARDS_AHEAD = 4;
const CARDS_PER_STEP = 8;

/**
 * How many cards to draw. The first screenful comes at once and the rest in steps that yield to typing.
 * No card is ever recycled, since a reused input could carry a keystroke to another machine.
 */
const useDrawnCount = (machines, chain) => {
  const [count, setCount] = useState(FIRST_SCREENFUL);
  // Typing can outrun the steps, and Next must always find its field.
  const needed = useStore(chain.store, ({ furthestIndex }) =>
    Math.min(Math.max(count, machinesUpTo(furthestIndex) + CARDS_AHEAD), machines.length),
  );

  useEffect(() => {
    if (needed >= machines.length) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount(needed + CARDS_PER_STEP)));
    return () => clearTimeout(timer);
  }, [needed, machines.length]);
  return needed;
};

const pairsOf = (items) =>
  items.flatMap((_item, index) => (index % 2 ? [] : [items.slice(index, index + 2)]));

const Machines = ({ draft, chain, sheet, showsMissing }) => {
  const { machines, settings } = sheet;
  const { width, fontScale } = useLayout();
  const isPaired = width / Math.max(fontScale, 1) >= PAIRED_FROM_DP;
  const drawn = machines.slice(0, useDrawnCount(machines, chain));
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

  if (machines.length === 0) {
    return <Notice title="No machines to read" message="A manager adds the store’s machines under Manage." />;
  }
  return (
    <>
      <SectionLabel
        title={settings.readsMeters ? 'Machines · running totals' : 'Machines · this shift only'}
        right={<Progress draft={draft} chain={chain} sheet={sheet} />}
        style={styles.machinesLabel}
      />
      <View style={styles.list}>
        {isPaired
          ? pairsOf(drawn).map((pair) => (
              <View key={pair[0].id} style={styles.pair}>
                {pair.map(cardOf)}
              </View>
            ))
          : drawn.map(cardOf)}
      </View>
    </>
  );
};

export default memo(Machines);
