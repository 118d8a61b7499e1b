import { randomUUID } from 'node:crypto';
import { AppError, orNotFound } from '#core/errors';
import { MAX_MACHINES } from '#core/limits';
import { foldName } from '#core/text';
import { writeInStore } from '#server/db/transactions.js';
import { insertMachines, selectMachines, updateMachine } from './queries.js';

// Two active machines of one name could not be told apart on a report. It also makes a repeated add harmless.
const refuseSharedLabels = (machines) => {
  const seen = new Set();
  for (const { label } of machines.filter(({ active }) => active)) {
    const folded = foldName(label);
    if (seen.has(folded))
      throw new AppError('label_taken', { message: `There is already a machine named ${label}` });
    seen.add(folded);
  }
};

export const addMachines = (scope, wanted) =>
  writeInStore(scope, async (tx) => {
    const added = wanted.map(({ label, active = true }) => ({
      id: randomUUID(),
      storeId: tx.storeId,
      label,
      active,
    }));
    const all = [...(await selectMachines(tx)), ...added];
    if (all.length > MAX_MACHINES) {
      throw new AppError('too_many_machines', { message: `A store has at most ${MAX_MACHINES} machines` });
    }
    refuseSharedLabels(all);
    await insertMachines(tx, added);
    return added;
  });

export const changeMachine = (scope, id, changes) =>
  writeInStore(scope, async (tx) => {
    const machines = await selectMachines(tx);
    const machine = Object.assign(orNotFound(machines.find((each) => each.id === id)), changes);
    refuseSharedLabels(machines);
    await updateMachine(tx, machine);
    return machine;
  });
