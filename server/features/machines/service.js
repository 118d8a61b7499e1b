import { randomUUID } from 'node:crypto';
import { AppError, orNotFound } from '#core/errors';
import { t } from '#core/language';
import { MAX_MACHINES } from '#core/limits';
import { foldName } from '#core/text';
import { writeInStore } from '#server/db/transactions.js';
import { effectOfEdits } from '../audit/edits.js';
import { recordEvent } from '../audit/queries.js';
import { insertMachines, selectMachines, updateMachine, updateSecondPairs } from './queries.js';

// Two active machines of one name could not be told apart on a report. It also makes a repeated add harmless.
const refuseSharedLabels = (machines) => {
  const seen = new Set();
  for (const { label } of machines.filter(({ active }) => active)) {
    const folded = foldName(label);
    if (seen.has(folded))
      throw new AppError('label_taken', {
        message: () => t('There is already a machine named {label}', { label }),
      });
    seen.add(folded);
  }
};

export const addMachines = (scope, wanted) =>
  writeInStore(scope, async (tx) => {
    const added = wanted.map(({ label, active = true, hasSecondPair = true }) => ({
      id: randomUUID(),
      storeId: tx.storeId,
      label,
      active,
      hasSecondPair,
      addedOn: tx.today,
      deactivatedOn: null,
    }));
    const all = [...(await selectMachines(tx)), ...added];
    if (all.length > MAX_MACHINES) {
      throw new AppError('too_many_machines', {
        message: () => t('A store has at most {max} machines', { max: MAX_MACHINES }),
      });
    }
    refuseSharedLabels(all);
    await insertMachines(tx, added);
    return added;
  });

export const changeMachine = (scope, id, changes) =>
  writeInStore(scope, async (tx) => {
    const machines = await selectMachines(tx);
    const machine = orNotFound(machines.find((each) => each.id === id));
    const effect = effectOfEdits(machine, changes);
    if (!effect) return machine;
    const event = { subjectId: id, label: machine.label, ...effect };

    Object.assign(machine, changes);
    if ('active' in effect.to) machine.deactivatedOn = machine.active ? null : tx.today;
    refuseSharedLabels(machines);
    await updateMachine(tx, machine);
    await recordEvent(tx, 'machine_changed', event);
    return machine;
  });

export const changeAllMachines = (scope, { hasSecondPair }) =>
  writeInStore(scope, async (tx) => {
    const count = (await selectMachines(tx)).filter((each) => each.hasSecondPair !== hasSecondPair).length;
    if (count > 0) {
      await updateSecondPairs(tx, hasSecondPair);
      await recordEvent(tx, 'machines_changed', { count, hasSecondPair });
    }
    return selectMachines(tx);
  });
