import { memo, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Notice from '../../../components/molecules/Notice/Notice';
import SectionLabel from '../../../components/molecules/SectionLabel/SectionLabel';
import { splitField } from '../../../state/drafts/logic/kinds';
import { useLayout } from '../../../utils/scaling';
import MachineCard from './MachineCard';
import Progress from './Progress';
import { styles } from './styles';

const FIRST_SCREENFUL = 6;
const CARDS_PER_STEP = 8;

/**
 * How many cards to draw. The first screenful comes at once and the rest in steps that yield to typing.
 * No card is ever recycled, since a reused input could carry a keystroke to another machine.
 */
const useDrawnCount = (machines, chain) => {
  const [count, setCount] = useState(FIRST_SCREENFUL);
  const awaited = useStore(chain.store, (state) => state.awaited);
  const awaitedIndex = awaited ? machines.findIndex(({ id }) => id === splitField(awaited).machineId) : -1;
  // The cards below the awaited one give it room to scroll to the top.
  if (awaitedIndex >= count) setCount(awaitedIndex + FIRST_SCREENFUL);

  useEffect(() => {
    if (count >= machines.length) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount((drawn) => drawn + CARDS_PER_STEP)));
    return () => clearTimeout(timer);
  }, [count, machines.length]);
  return count;
};

const Machines = ({ draft, chain, machines, showsMissing }) => {
  const { columns } = useLayout();
  const drawnCount = useDrawnCount(machines, chain);
  if (machines.length === 0) {
    return <Notice title="No machines to read" message="A manager adds the store’s machines under Manage." />;
  }
  return (
    <>
      <SectionLabel
        title="Machines · this shift only"
        right={<Progress draft={draft} chain={chain} machines={machines} />}
        style={styles.machinesLabel}
      />
      <View style={columns > 1 ? styles.grid : styles.list}>
        {machines.slice(0, drawnCount).map((machine) => (
          <MachineCard
            key={machine.id}
            draft={draft}
            chain={chain}
            machine={machine}
            showsMissing={showsMissing}
            style={columns > 1 && styles.half}
          />
        ))}
      </View>
    </>
  );
};

export default memo(Machines);
