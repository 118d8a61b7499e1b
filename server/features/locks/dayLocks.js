// Which dates still take writes.
import { formatDate } from '#core/dates';
import { AppError, invalidFields } from '#core/errors';
import { t } from '#core/language';
import { preparedRow } from '#server/db/prepared.js';

const ofDate = preparedRow((db, $) =>
  db
    .selectFrom('day_locks')
    .innerJoin('users', 'users.id', 'lockedBy')
    .select(['businessDate', 'lockedBy', 'displayName as lockedByName', 'lockedAt', 'reason'])
    .where('storeId', '=', $.storeId)
    .where('businessDate', '=', $.date),
);
export const findLock = ({ db, storeId }, date) => ofDate(db, { storeId, date });

export const isLocked = async (scope, date) => Boolean(await findLock(scope, date));

export const dayLocked = (businessDate) =>
  new AppError('day_locked', {
    message: () => t('{date} is locked', { date: formatDate(businessDate) }),
    businessDate,
  });

export const refuseIfLocked = async (scope, businessDate) => {
  if (await isLocked(scope, businessDate)) throw dayLocked(businessDate);
};

export const refuseFutureDate = ({ today }, date) => {
  if (date > today)
    throw invalidFields({
      date: () => t('That date is in the future. In the store it is {date}', { date: formatDate(today) }),
    });
};

export const insertLock = async ({ db, storeId, userId, now }, businessDate, reason) => {
  // The reports first: once the lock's row exists, the database refuses any change to them.
  for (const table of ['shift_reports', 'store_reports']) {
    await db
      .updateTable(table)
      .set({ status: 'locked' })
      .where('storeId', '=', storeId)
      .where('businessDate', '=', businessDate)
      .execute();
  }
  await db
    .insertInto('day_locks')
    .values({ storeId, businessDate, lockedBy: userId, lockedAt: now, reason })
    .execute();
};
