import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { machineLabel } from '@/features/day/labels';
import NetRow from '@/features/day/NetRow';

const Ranking = ({ machines, onOpen }) => {
  const [isWhole, setWhole] = useState(false);
  if (machines.length === 0) return null;
  const ranked = machines.map((machine, index) => ({ ...machine, place: index + 1 }));
  // The best two and the worst are the ones that a manager acts on.
  const shown = isWhole ? ranked : ranked.filter(({ place }) => place <= 2 || place === ranked.length);

  return (
    <SectionCard flush title={t('Machines ranked')} right={t('Net')}>
      {shown.map((machine) => (
        <NetRow
          key={machine.machineId}
          label={`${machine.place}. ${machineLabel(machine)}`}
          inCents={machine.inCents}
          outCents={machine.outCents}
          onPress={() => onOpen(machine.machineId)}
        />
      ))}
      {ranked.length > 3 && (
        <Button
          variant="link"
          label={
            isWhole
              ? t('Show fewer')
              : t('Show all {count, plural, one {# machine} other {# machines}}', { count: ranked.length })
          }
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </SectionCard>
  );
};

export default Ranking;
