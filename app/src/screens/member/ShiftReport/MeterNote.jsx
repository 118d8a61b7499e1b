import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { figuresOfMachine } from '@store-staff/core/readings';
import { useStore } from 'zustand';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import CardNote from './CardNote';
import { filledWith, useMachineEntry } from './useMachineEntry';

/** The last reading's totals that a typed Before departs from, in words. One above Now is a later shift's. */
const describeDeparted = ({ machine, typed: { metersBefore: before, metersNow: now } }) => {
  const last = machine.lastReading?.meters ?? {};
  const figures = figuresOfMachine(machine).filter((figure) => typeof last[figure] === 'number');
  if (figures.some((figure) => now[figure] !== null && now[figure] < last[figure])) return '';
  return figures
    .filter((figure) => before[figure] !== null && before[figure] !== last[figure])
    .map((figure) => `${figureLabels[figure]} ${formatMoney(last[figure])}`)
    .join(', ');
};

/** One line on where a machine's totals come from, with the one thing that can be done about it. */
const MeterNote = ({ isReadOnly, onReset, ...card }) => {
  const { draft, chain, machine } = card;
  const { label, lastReading } = machine;
  const names = fieldsOfMachine(machine.id);
  const isCurrent = useStore(chain.store, ({ current }) => names.all.includes(current));
  const { resetReason, noActivity, isCorrected, departed } = useMachineEntry(card, (entry) => ({
    resetReason: entry.typed.resetReason,
    noActivity: entry.typed.noActivity,
    isCorrected: Object.values(entry.typed.metersBefore).some((cents) => cents !== null),
    departed: describeDeparted(entry),
  }));
  const clearing = (fields, link) =>
    !isReadOnly && { ...link, onPress: () => draft.edit(filledWith(fields, '')) };

  if (resetReason) {
    const undo = { label: t('Undo'), 'aria-label': t('Undo the reset of {label}', { label }) };
    return (
      <CardNote
        text={t('Meter reset or replaced: {resetReason}', { resetReason })}
        action={clearing([names.resetReason, ...Object.values(names.amounts)], undo)}
      />
    );
  }
  if (isReadOnly) return null;
  if (noActivity) {
    const undo = { label: t('Undo'), 'aria-label': t('Undo No activity on {label}', { label }) };
    return (
      <CardNote
        text={t('No activity: Now stays equal to Before')}
        action={clearing([names.noActivity], undo)}
      />
    );
  }

  const date = lastReading && formatDate(lastReading.businessDate, 'short');
  if (departed) {
    const use = { label: t('Use it'), 'aria-label': t('Use it as Before on {label}', { label }) };
    return (
      <CardNote
        text={t('{staffName}’s reading of {date} ends on {totals}', {
          staffName: lastReading.staffName,
          date,
          totals: departed,
        })}
        action={clearing(names.metersBefore, use)}
      />
    );
  }
  const source = lastReading
    ? t('Before: {staffName}, {date}', { staffName: lastReading.staffName, date })
    : t('No earlier reading, so type Before too');
  return (
    <CardNote
      text={lastReading && isCorrected ? t('Before is as typed') : source}
      action={
        isCurrent && {
          label: t('Meter reset'),
          'aria-label': t('Meter reset on {label}', { label }),
          onPress: onReset,
        }
      }
    />
  );
};

export default MeterNote;
