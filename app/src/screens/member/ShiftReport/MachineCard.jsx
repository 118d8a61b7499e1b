import { isReadingBlank, machinesMissingReadings, machineTotals } from '@store-staff/core/formulas';
import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button/Button';
import Card from '../../../components/atoms/Card/Card';
import Pill from '../../../components/atoms/Pill/Pill';
import Text from '../../../components/atoms/Text/Text';
import { useDraftFields, useIsReadOnly } from '../../../state/drafts';
import { fieldsOfMachine, toReading } from '../../../state/drafts/logic/shiftForm';
import Amount from './Amount';
import FigureRow from './FigureRow';
import { styles } from './styles';

const MachineCard = ({ draft, chain, machine, showsMissing, style }) => {
  const isReadOnly = useIsReadOnly(draft);
  const names = fieldsOfMachine(machine.id);
  const reading = toReading(machine.id, useDraftFields(draft, names));
  const { inCents, outCents } = machineTotals(reading);
  const isInReadable = reading.in1Cents !== undefined && reading.in2Cents !== undefined;
  const isOutReadable = reading.out1Cents !== undefined && reading.out2Cents !== undefined;
  const isUntouched = isInReadable && isOutReadable && isReadingBlank(reading);
  const isMissing = showsMissing && machinesMissingReadings([machine], [reading]).length > 0;

  const fillWith = (text) => draft.edit(Object.fromEntries(names.map((name) => [name, text])));
  const markNoActivity = () => {
    fillWith('0.00');
    const { isTyping, current } = chain.store.getState();
    if (isTyping && names.includes(current)) chain.focusAfter(names.at(-1));
  };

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
      <View style={styles.machineFoot}>
        {isUntouched && !isReadOnly ? (
          <Button
            variant="link"
            label="No activity"
            aria-label={`No activity on ${machine.label}`}
            onPress={markNoActivity}
            style={styles.footAction}
          />
        ) : (
          <>
            <Amount label="IN" cents={isInReadable && !isUntouched ? inCents : null} />
            <Amount label="OUT" cents={isOutReadable && !isUntouched ? outCents : null} />
          </>
        )}
      </View>
      {!machine.active && !isUntouched && !isReadOnly && (
        <View style={styles.machineFoot}>
          <Text variant="caption" tone="muted" style={styles.machineName}>
            A whole reading still counts.
          </Text>
          <Button
            variant="dangerLink"
            label="Clear"
            aria-label={`Clear ${machine.label}`}
            onPress={() => fillWith('')}
            style={styles.footAction}
          />
        </View>
      )}
    </Card>
  );
};

export default memo(MachineCard);
