import * as z from 'zod';
import { saying, t } from '../language.js';
import { MAX_MACHINE_LABEL_LENGTH, MAX_MACHINES } from '../limits.js';
import { body, flag, requiredLine } from './fields.js';

const machineLabel = requiredLine(saying('Enter a name'), MAX_MACHINE_LABEL_LENGTH);

export const newMachineSchema = body({
  label: machineLabel,
  active: flag.default(true),
  hasSecondPair: flag.default(true),
});

export const machineChangeSchema = body({ label: machineLabel, active: flag, hasSecondPair: flag }).partial();

export const newMachineBatchSchema = body({
  labels: z
    .array(machineLabel, saying('Send a list of names'))
    .min(1, saying('Add at least one machine'))
    .max(MAX_MACHINES, saying('A store has at most {max} machines', { max: MAX_MACHINES })),
  hasSecondPair: flag.default(true),
});

export const allMachinesChangeSchema = body({ hasSecondPair: flag });

const RUN_NUMBER = /^\d{1,6}$/;

/** The form that adds one machine, or a run like Machine 1 to Machine 12. Yields `{ labels }`. */
export const machineRunSchema = body({
  label: machineLabel,
  isRun: flag,
  first: z.string().trim(),
  last: z.string().trim(),
}).transform(({ label, isRun, first, last }, context) => {
  if (!isRun) return { labels: [label] };
  const refuse = (field, message) => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  if (!RUN_NUMBER.test(first)) return refuse('first', t('Enter a whole number'));
  if (!RUN_NUMBER.test(last)) return refuse('last', t('Enter a whole number'));
  const count = Number(last) - Number(first) + 1;
  if (count < 1) return refuse('last', t('Use {first} or more', { first }));
  if (count > MAX_MACHINES)
    return refuse('last', t('A store has at most {max} machines', { max: MAX_MACHINES }));

  // A first number of 01 asks for 02, 03 and so on.
  const labelOf = (offset) => `${label} ${String(Number(first) + offset).padStart(first.length, '0')}`;
  if (labelOf(count - 1).length > MAX_MACHINE_LABEL_LENGTH) {
    return refuse(
      'label',
      t('Use at most {max} characters, the number included', { max: MAX_MACHINE_LABEL_LENGTH }),
    );
  }
  return { labels: Array.from({ length: count }, (_, offset) => labelOf(offset)) };
});
