import {
  newVoucherBatchSchema,
  newVoucherSchema,
  voucherFilterSchema,
  voucherLookupSchema,
} from '#core/schemas/vouchers';
import { int, listOf, ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forManagers, forMembers } from '#server/http/routeOptions.js';
import { Voucher } from './replies.js';
import { getBatch, getVoucher, issueVouchers, listVouchers, lookUpVoucher, voidVoucher } from './service.js';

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

  store.post(
    '/vouchers',
    forManagers('Issue a voucher', { body: newVoucherSchema, response: repeatable(Voucher) }),
    async ({ scope, body }, reply) => {
      const { items, replayed } = await issueVouchers(scope, body);
      return createdOrReplayed(reply, { ...items[0], replayed });
    },
  );

  store.post(
    '/vouchers/batch',
    forManagers('Issue a batch of vouchers', {
      body: newVoucherBatchSchema,
      response: repeatable(listOf(Voucher)),
    }),
    async ({ scope, body }, reply) =>
      createdOrReplayed(reply, { ...(await issueVouchers(scope, body)), nextCursor: null }),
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
