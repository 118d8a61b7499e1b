import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Pill from '@/components/atoms/Pill/Pill';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import ListCard from '@/components/molecules/ListCard/ListCard';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useMachines } from '@/data/machines';
import { useStore } from '@/session/store';
import AddDialog from './AddDialog';
import EditDialog from './EditDialog';

const Machines = () => {
  const query = useMachines();
  const [isAdding, setAdding] = useState(false);
  const [editedId, setEditedId] = useState(null);
  const machines = query.data ?? [];
  const edited = machines.find(({ id }) => id === editedId);
  const active = machines.filter((machine) => machine.active);
  const inactive = machines.filter((machine) => !machine.active);

  return (
    <Screen
      title={t('Machines')}
      subtitle={useStore().name}
      scroll={false}
      footer={<Button icon="add" label={t('Add machines')} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={query}
        items={[...active, ...inactive]}
        header={
          machines.length > 0 && (
            <SectionLabel
              title={t('{count, plural, one {{count} active machine} other {{count} active machines}}', {
                count: active.length,
              })}
              right={inactive.length > 0 && t('{count} inactive', { count: inactive.length })}
            />
          )
        }
        empty={
          <EmptyState
            icon="hardware-chip-outline"
            title={t('No machines yet')}
            message={t(
              'Add each machine that staff read at the end of a shift. A numbered run adds many at once.',
            )}
          />
        }
        renderItem={({ item }) => (
          <ListCard
            icon="hardware-chip-outline"
            testID="machine"
            title={item.label}
            subtitle={item.hasSecondPair ? undefined : t('IN 1 and OUT 1 only')}
            tone={item.active ? 'info' : 'neutral'}
            right={!item.active && <Pill label={t('machine|Inactive')} icon="pause-circle-outline" />}
            onPress={() => setEditedId(item.id)}
          />
        )}
      />
      {isAdding && (
        <AddDialog hasSecondPair={active.at(-1)?.hasSecondPair ?? true} onClose={() => setAdding(false)} />
      )}
      {edited && <EditDialog machine={edited} machines={machines} onClose={() => setEditedId(null)} />}
    </Screen>
  );
};

export default Machines;
