import { fieldsOfMachine } from '@/features/drafts/logic/kinds';
import { machineEntry } from '@/features/drafts/logic/machineEntry';
import { useDraftFields } from '@/features/drafts/useDraft';

/** Follows what `selector` makes of one machine's entry, compared shallowly. No other machine's typing calls it. */
export const useMachineEntry = ({ draft, machine, readsMeters }, selector, when) =>
  useDraftFields(
    draft,
    fieldsOfMachine(machine.id).all,
    (fields) => selector(machineEntry(machine, readsMeters, fields)),
    when,
  );

/** Texts for `draft.edit` that put the same `text` into each of these fields. */
export const filledWith = (names, text) =>
  Object.fromEntries(Object.values(names).map((name) => [name, text]));
