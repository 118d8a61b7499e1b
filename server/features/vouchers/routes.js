import { voucherFilterSchema, voucherLookupSchema, voucherSearchSchema } from '#core/schemas/vouchers';
import { int, listOf, ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { outstanding, Voucher, VoucherBatch } from './replies.js';
import {
  getBatch,
  getVoucher,
  listBatches,
  listVouchers,
  lookUpVoucher,
  searchVouchers,
  voidBatch,
  voidVoucher,
} from './service.js';

export const voucherRoutes = async (store) => {
  // These two are POSTs, so that codes stay out of URLs and proxy logs.
  store.post(
    '/vouchers/lookup',
    forMembers('Look a voucher up by its code', { body: voucherLookupSchema, response: ok(Voucher) }),
    ({ scope, body }) => lookUpVoucher(scope, body.code),
  );

  store.post(
    '/vouchers/search',
    forManagers('Find vouchers by any part of their code', {
      body: voucherSearchSchema,
      response: ok(listOf(Voucher)),
    }),
    ({ scope, body }) => searchVouchers(scope, body),
  );

  store.get(
    '/vouchers',
    forManagers('List vouchers with the total outstanding', {
      querystring: voucherFilterSchema,
      response: ok(listOf(Voucher, outstanding)),
    }),
    ({ scope, query }) => listVouchers(scope, query),
  );

  store.get(
    '/vouchers/batches',
    forManagers('List batches, each with its first voucher of the status asked for', {
      querystring: voucherFilterSchema,
      response: ok(listOf(VoucherBatch, outstanding)),
    }),
    ({ scope, query }) => listBatches(scope, query),
  );

  store.post(
    '/vouchers/batch/:id/void',
    forManagers('Void every issued voucher of a batch', {
      response: ok(listOf(Voucher, { voidedCount: int })),
    }),
    ({ scope, params }) => voidBatch(scope, params.id),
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
