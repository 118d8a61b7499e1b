import { machinesMissingReadings } from '@store-staff/core/formulas';
import { memo } from 'react';
import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import { toReading } from '@/features/drafts/logic/shiftForm';
import { useDraftFields } from '@/features/drafts/useDraft';
import FigureRow from './FigureRow';
import MachineFoot from './MachineFoot';
import { styles } from './styles';

const MachineCard = ({ draft, chain, machine, showsMissing, style }) => {
  const names = fieldsOfMachine(machine.id);
  const isMissing = useDraftFields(
    draft,
    names,
    (fields) =>
      showsMissing && machinesMissingReadings([machine], [toReading(machine.id, fields)]).length > 0,
  );

  return (
    <Card role="group" aria-label={machine.label} invalid={isMissing} style={[styles.machine, style]}>
      <View style={styles.machineHead}>
        <Text weight="bold" tone="title" style={styles.machineName}>
          {machine.label}
        </Text>
        {!machine.active && <Pill label="Deactivated" icon="remove-circle-outline" />}
        {isMissing && <Pill tone="bad" label="Reading missing" />}
      </View>
      <FigureRow
        draft={draft}
        chain={chain}
        names={names}
        owner={machine.label}
        required={isMissing ? names : []}
      />
      <MachineFoot draft={draft} chain={chain} machine={machine} />
    </Card>
  );
};

export default memo(MachineCard);
