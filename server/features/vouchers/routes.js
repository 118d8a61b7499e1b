import { voucherFilterSchema, voucherLookupSchema } from '#core/schemas/vouchers';
import { int, listOf, ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { Voucher } from './replies.js';
import { getBatch, getVoucher, listVouchers, lookUpVoucher, voidVoucher } from './service.js';

export const voucherRoutes = async (store) => {
  // A POST, so that the code stays out of URLs and proxy logs.
  store.post(
    '/vouchers/lookup',
    forMembers('Look a voucher up by its code', { body: voucherLookupSchema, response: ok(Voucher) }),
    ({ scope, body }) => lookUpVoucher(scope, body.code),
  );

  store.get(
    '/vouchers',
    forManagers('List vouchers with the total outstanding', {
      querystring: voucherFilterSchema,
      response: ok(listOf(Voucher, { outstandingCount: int, outstandingCents: int })),
    }),
    ({ scope, query }) => listVouchers(scope, query),
  );

  store.get(
    '/vouchers/batch/:id',
    forManagers('Read the vouchers that one request issued', { response: ok(listOf(Voucher)) }),
    ({ scope, params }) => getBatch(scope, params.id),
  );

  store.get('/vouchers/:id', forManagers('Read a voucher', { response: ok(Voucher) }), ({ scope, params }) =>
    getVoucher(scope, params.id),
  );

  store.post(
    '/vouchers/:id/void',
    forManagers('Void an issued voucher', { response: ok(Voucher) }),
    ({ scope, params }) => voidVoucher(scope, params.id),
  );
};
