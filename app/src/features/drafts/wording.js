import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { NOTE, splitField } from './logic/kinds';

/** `Start`, `Note` or `Machine 3 IN 1`. */
export const fieldLabel = (name, machines = []) => {
  if (name === NOTE) return 'Note';
  const { machineId, figure } = splitField(name);
  if (!machineId) return figureLabels[figure];
  return `${machines.find(({ id }) => id === machineId)?.label ?? 'Machine'} ${figureLabels[figure]}`;
};

/** A field's value in words. Text that could not be read is quoted as typed. */
export const valueLabel = (value, text) => {
  if (value === undefined) return `“${text}”`;
  if (value === null) return 'blank';
  return typeof value === 'number' ? formatMoney(value) : value;
};
