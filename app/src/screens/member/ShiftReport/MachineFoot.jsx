import { isReadingBlank, machineTotals } from '@store-staff/core/formulas';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import { toReading } from '@/features/drafts/logic/shiftForm';
import { useDraftFields, useIsReadOnly } from '@/features/drafts/useDraft';
import Amount from './Amount';
import { styles } from './styles';

/** A total is null while there is no true figure to show. */
const totalsOf = (reading) => {
  const { inCents, outCents } = machineTotals(reading);
  const isInReadable = reading.in1Cents !== undefined && reading.in2Cents !== undefined;
  const isOutReadable = reading.out1Cents !== undefined && reading.out2Cents !== undefined;
  const isUntouched = isInReadable && isOutReadable && isReadingBlank(reading);
  return {
    isUntouched,
    inCents: isInReadable && !isUntouched ? inCents : null,
    outCents: isOutReadable && !isUntouched ? outCents : null,
  };
};

/** Under a machine's fields: its totals, or "No activity" while it has no figure. */
const MachineFoot = ({ draft, chain, machine }) => {
  const isReadOnly = useIsReadOnly(draft);
  const names = fieldsOfMachine(machine.id);
  const { isUntouched, inCents, outCents } = useDraftFields(draft, names, (fields) =>
    totalsOf(toReading(machine.id, fields)),
  );

  const fillWith = (text) => draft.edit(Object.fromEntries(names.map((name) => [name, text])));
  const markNoActivity = () => {
    fillWith('0.00');
    const { isTyping, current } = chain.store.getState();
    if (isTyping && names.includes(current)) chain.focusAfter(names.at(-1));
  };

  return (
    <>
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
            <Amount label="IN" cents={inCents} />
            <Amount label="OUT" cents={outCents} />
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
    </>
  );
};

export default MachineFoot;
