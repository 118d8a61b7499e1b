import { machineTotals } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { figuresOfMachine } from '@store-staff/core/readings';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import { afterPaint } from '@/device/afterPaint';
import { fieldsOfMachine, splitField, YES } from '@/features/drafts/logic/kinds';
import { useIsReadOnly } from '@/features/drafts/useDraft';
import Amount from './Amount';
import CardNote from './CardNote';
import { styles } from './styles';
import { filledWith, useMachineEntry } from './useMachineEntry';

/** A total is null while there is no true figure to show. */
const totalsOf = ({ kind, reading, isUntouched, unreadable, goneBack }) => {
  const totalOf = (side) => {
    const isWrong = [...unreadable, ...goneBack].some((name) => splitField(name).figure.startsWith(side));
    const lacksTotals = kind === 'meters' && reading[`${side}1Cents`] === null;
    return isUntouched || isWrong || lacksTotals ? null : machineTotals(reading)[`${side}Cents`];
  };
  return { inCents: totalOf('in'), outCents: totalOf('out') };
};

const whyClearable = ({ machine, readsMeters, kind }) => {
  if (readsMeters && kind === 'amounts')
    return t('Typed as amounts for the shift. Clear them to type running totals.');
  if (!readsMeters && kind !== 'amounts')
    return t('Typed as running totals. Clear them to type amounts for the shift.');
  return machine.active ? null : t('A whole reading still counts.');
};

/** Under a machine's fields: its totals, or "No activity" while it has no figure. */
const MachineFoot = (card) => {
  const { draft, chain, machine, kind } = card;
  const isReadOnly = useIsReadOnly(draft);
  const names = fieldsOfMachine(machine.id);
  const { isUntouched, isTyped } = useMachineEntry(card, (entry) => ({
    isUntouched: entry.isUntouched,
    isTyped: entry.isTyped,
  }));
  const { inCents, outCents } = useMachineEntry(card, totalsOf, afterPaint);
  const clearable = isTyped && !isReadOnly && whyClearable(card);

  const markNoActivity = () => {
    const amounts = figuresOfMachine(machine).map((figure) => names.amounts[figure]);
    draft.edit(kind === 'meters' ? { [names.noActivity]: YES } : filledWith(amounts, '0.00'));
    const { isTyping, current } = chain.store.getState();
    if (isTyping && names.all.includes(current)) chain.focusAfter(names.amounts.out2Cents);
  };

  return (
    <>
      <View style={styles.machineFoot}>
        {isUntouched && !isReadOnly ? (
          <Button
            variant="link"
            label={t('No activity')}
            aria-label={t('No activity on {label}', { label: machine.label })}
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
      {clearable ? (
        <CardNote
          text={clearable}
          action={{
            variant: 'dangerLink',
            label: t('Clear'),
            'aria-label': t('Clear {label}', { label: machine.label }),
            onPress: () => draft.edit(filledWith(names.all, '')),
          }}
        />
      ) : null}
    </>
  );
};

export default MachineFoot;
