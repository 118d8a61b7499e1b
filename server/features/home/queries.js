import { READING_FIELDS } from '#core/formulas';
import { preparedRow } from '#server/db/prepared.js';

const progress = preparedRow((db, $) =>
  db
    .selectFrom('machines')
    .leftJoin('machine_readings as reading', (join) =>
      READING_FIELDS.reduce(
        (complete, field) => complete.on(field, 'is not', null),
        join.onRef('reading.machineId', '=', 'machines.id').on('reading.shiftReportId', '=', $.shiftId),
      ),
    )
    .select(({ fn }) => [fn.countAll().as('machineCount'), fn.count('reading.id').as('machinesRead')])
    .where('storeId', '=', $.storeId)
    .where('active', '=', 1),
);
export const countMachinesRead = ({ db, storeId }, shiftId) => progress(db, { storeId, shiftId });

const deletionRequests = preparedRow((db, $) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('storeId', '=', $.storeId)
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null),
);
export const countDeletionRequests = async (scope) => (await deletionRequests(scope.db, scope)).count;
