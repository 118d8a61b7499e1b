import { prepared } from '#server/db/prepared.js';

const ofStore = prepared((db, $) => db.selectFrom('machines').selectAll().where('storeId', '=', $.storeId));

// Machine 2 sorts before Machine 10.
const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const byLabel = (a, b) => naturalCollator.compare(a.label, b.label);

const toRow = (machine) => ({ ...machine, active: Number(machine.active) });

export const selectMachines = async (scope) =>
  (await ofStore(scope.db, scope)).map((row) => ({ ...row, active: row.active === 1 })).sort(byLabel);

export const insertMachines = ({ db }, machines) =>
  db.insertInto('machines').values(machines.map(toRow)).execute();

export const updateMachine = ({ db }, { id, label, active }) =>
  db.updateTable('machines').set(toRow({ label, active })).where('id', '=', id).execute();
