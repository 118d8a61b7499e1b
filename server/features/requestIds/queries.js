// One table holds the ids of cashouts and every retired id, of cashouts and of voucher orders alike.
import { preparedRow } from '#server/db/prepared.js';

const claim = preparedRow((db, $) =>
  db
    .insertInto('cashout_requests')
    .values({ id: $.id, storeId: $.storeId, staffId: $.userId, retiredAt: $.retiredAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id'),
);

/** Takes a clientRequestId, for a cashout or to retire it. False when it was taken before. */
export const claimRequest = async ({ db, storeId, userId }, id, retiredAt = null) =>
  Boolean(await claim(db, { id, storeId, userId, retiredAt }));

export const findRequest = ({ db }, id) =>
  db.selectFrom('cashout_requests').selectAll().where('id', '=', id).executeTakeFirst();
