import { prepared, preparedRow } from '#server/db/prepared.js';

const ofStore = prepared((db, $) => db.selectFrom('machines').selectAll().where('storeId', '=', $.storeId));

// Machine 2 sorts before Machine 10.
const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const byLabel = (a, b) => naturalCollator.compare(a.label, b.label);

const toRow = (machine) => ({
  ...machine,
  active: Number(machine.active),
  hasSecondPair: Number(machine.hasSecondPair),
});
const toMachine = (row) => ({ ...row, active: row.active === 1, hasSecondPair: row.hasSecondPair === 1 });

export const selectMachines = async (scope) => (await ofStore(scope.db, scope)).map(toMachine).sort(byLabel);

export const insertMachines = ({ db }, machines) =>
  db.insertInto('machines').values(machines.map(toRow)).execute();

export const updateMachine = ({ db }, { id, storeId, ...machine }) =>
  db.updateTable('machines').set(toRow(machine)).where('id', '=', id).execute();

export const updateSecondPairs = ({ db, storeId }, hasSecondPair) =>
  db
    .updateTable('machines')
    .set({ hasSecondPair: Number(hasSecondPair) })
    .where('storeId', '=', storeId)
    .execute();

const activeCount = preparedRow((db, $) =>
  db
    .selectFrom('machines')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('storeId', '=', $.storeId)
    .where('active', '=', 1),
);
export const countActiveMachines = async (scope) => (await activeCount(scope.db, scope)).count;
