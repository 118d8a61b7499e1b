import { prepared } from '#server/db/prepared.js';
import { withRedemption } from '../vouchers/queries.js';

/** Of every store, since staff may note down the code of a voucher that was brought to the wrong one. */
export const selectPayableCodes = async ({ db }) => {
  const vouchers = await db
    .selectFrom('vouchers')
    .select('code')
    // Naming the stores lets their index skip the spent vouchers.
    .where('storeId', 'in', db.selectFrom('stores').select('id'))
    .where('status', '=', 'issued')
    .execute();
  return new Set(vouchers.map(({ code }) => code));
};

const vouchers = (db) => withRedemption(db).select('cashout.businessDate as redeemedDate');

const redeemed = prepared((db, $) =>
  vouchers(db)
    .where('voucher.id', 'in', (eb) =>
      eb
        .selectFrom('cashouts')
        .select('voucherId')
        .where('storeId', '=', $.storeId)
        .where('businessDate', '=', $.date),
    )
    .orderBy('voucher.seq'),
);
export const selectVouchersRedeemedOn = ({ db, storeId }, date) => redeemed(db, { storeId, date });

const created = prepared((db, $) =>
  vouchers(db)
    .where('voucher.storeId', '=', $.storeId)
    .where('voucher.seq', '>', $.afterSeq)
    .where('voucher.createdAt', '>=', $.since)
    .where('voucher.createdAt', '<', $.until)
    .orderBy('voucher.seq')
    .limit($.limit),
);
/** Takes `{ since, until, afterSeq, limit }`, the first two in UTC. */
export const selectVouchersCreated = ({ db, storeId }, page) => created(db, { storeId, ...page });
