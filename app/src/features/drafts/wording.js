import { BILLS, COINS } from '@store-staff/core/drawer';
import { msg, t, translated } from '@store-staff/core/language';
import { figureLabels, meterLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { CASH_COUNT, NOTE, splitField } from './logic/kinds';

const LABELS = translated({
  [NOTE]: msg('Note'),
  [CASH_COUNT]: msg('Bills and coins'),
  noActivity: msg('No activity'),
  resetReason: msg('Meter reset'),
});

/** `Start`, `IN 1` or `IN 1 Now`. */
export const boxLabel = (name) => {
  const { meters, figure } = splitField(name);
  const label = figureLabels[figure] ?? LABELS[figure];
  return meters ? `${label} ${meterLabels[meters]}` : label;
};

/** `Start`, `Note` or `Machine 3 IN 1`. */
export const fieldLabel = (name, machines = []) => {
  const { machineId } = splitField(name);
  if (!machineId) return boxLabel(name);
  return `${machines.find(({ id }) => id === machineId)?.label ?? t('Machine')} ${boxLabel(name)}`;
};

/** A bill or a coin: `$20` or `25¢`. */
export const pieceLabel = (cents) => (BILLS.includes(cents) ? `$${cents / 100}` : `${cents}¢`);

/** `4 × $100, 20 × 25¢` */
export const describeCashCount = (cashCount) =>
  [...BILLS, ...COINS]
    .filter((cents) => cashCount[cents] > 0)
    .map((cents) => `${cashCount[cents]}\u00a0×\u00a0${pieceLabel(cents)}`)
    .join(', ');

/** A field's value in words. Text that could not be read is quoted as typed. */
export const valueLabel = (value, text) => {
  if (value === undefined) return `“${text}”`;
  if (value === null) return t('blank');
  if (value === true) return t('yes');
  return typeof value === 'number' ? formatMoney(value) : value;
};

/** As `valueLabel`, for a field of any kind. */
export const fieldValueLabel = (name, value, text) =>
  name === CASH_COUNT && value ? describeCashCount(JSON.parse(value)) : valueLabel(value, text);
