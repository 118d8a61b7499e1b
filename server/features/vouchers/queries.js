import { PAGE_PROBE } from '#server/db/paging.js';
import { prepared, preparedRow } from '#server/db/prepared.js';

export const withRedemption = (db) =>
  db
    .selectFrom('vouchers as voucher')
    .leftJoin('users as issuer', 'issuer.id', 'voucher.issuedBy')
    .leftJoin('cashouts as cashout', 'cashout.id', 'voucher.redeemedCashoutId')
    .leftJoin('users as payer', 'payer.id', 'cashout.staffId')
    .leftJoin('customers as customer', 'customer.id', 'cashout.customerId')
    .selectAll('voucher')
    .select([
      'issuer.displayName as issuedByName',
      'cashout.createdAt as redeemedAt',
      'cashout.status as cashoutStatus',
      'payer.displayName as paidByName',
      'customer.name as customerName',
    ]);

const findBy = (column) => {
  const query = preparedRow((db, $) =>
    withRedemption(db).where('voucher.storeId', '=', $.storeId).where(column, '=', $.value),
  );
  return ({ db, storeId }, value) => query(db, { storeId, value });
};

export const findVoucher = findBy('voucher.id');
export const findVoucherByCode = findBy('voucher.code');

/** Looks in every store, since a request id is unique across them. */
export const selectBatch = ({ db }, clientRequestId) =>
  withRedemption(db).where('voucher.clientRequestId', '=', clientRequestId).orderBy('batchIndex').execute();

const vouchersMatching = ({ db, storeId }, { status, after }) =>
  withRedemption(db)
    .where('voucher.storeId', '=', storeId)
    .$if(Boolean(status), (query) => query.where('voucher.status', '=', status))
    .$if(Boolean(after), (query) => query.where('voucher.seq', '<', after.seq))
    .orderBy('voucher.seq', 'desc')
    .limit(PAGE_PROBE);

export const selectVouchers = (scope, filter) => vouchersMatching(scope, filter).execute();

/** The page is found in the index alone, which in a store of 100,000 vouchers is several times as fast. */
export const selectVouchersWith = ({ db, storeId }, codePart, after) => {
  const page = db
    .selectFrom('vouchers')
    .select('seq')
    .where('storeId', '=', storeId)
    .where('code', 'like', `%${codePart}%`)
    .$if(Boolean(after), (query) => query.where('seq', '<', after.seq))
    .orderBy('seq', 'desc')
    .limit(PAGE_PROBE);
  return withRedemption(db).where('voucher.seq', 'in', page).orderBy('voucher.seq', 'desc').execute();
};

/** One voucher for each batch that has any with this status: the first of those. */
export const selectBatchLeads = (scope, filter) =>
  vouchersMatching(scope, filter)
    .where(({ eb, not, exists, selectFrom }) =>
      filter.status
        ? not(
            exists(
              selectFrom('vouchers as earlier')
                .select('earlier.id')
                .whereRef('earlier.clientRequestId', '=', 'voucher.clientRequestId')
                .whereRef('earlier.batchIndex', '<', 'voucher.batchIndex')
                .where('earlier.status', '=', filter.status),
            ),
          )
        : eb('voucher.batchIndex', '=', 0),
    )
    .execute();

export const countBatchesByStatus = ({ db }, clientRequestIds) =>
  db
    .selectFrom('vouchers')
    .select(({ fn }) => ['clientRequestId', 'status', fn.countAll().as('count')])
    .where('clientRequestId', 'in', clientRequestIds)
    .groupBy(['clientRequestId', 'status'])
    .execute();

export const sumOutstanding = ({ db, storeId }) =>
  db
    .selectFrom('vouchers')
    .select(({ fn, lit }) => [
      fn.countAll().as('outstandingCount'),
      fn.coalesce(fn.sum('amountCents'), lit(0)).as('outstandingCents'),
    ])
    .where('storeId', '=', storeId)
    .where('status', '=', 'issued')
    .executeTakeFirst();

export const insertVouchers = ({ db }, vouchers) => db.insertInto('vouchers').values(vouchers).execute();

const spend = prepared((db, $) =>
  db.updateTable('vouchers').set({ status: $.status, redeemedCashoutId: $.cashoutId }).where('id', '=', $.id),
);
export const markRedeemed = ({ db }, id, cashoutId) => spend(db, { id, status: 'redeemed', cashoutId });
export const markVoid = ({ db }, id) => spend(db, { id, status: 'void', cashoutId: null });
