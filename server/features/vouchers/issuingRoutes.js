import { newVoucherBatchSchema, newVoucherSchema } from '#core/schemas/vouchers';
import { listOf, object, ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forManagers } from '#server/http/routeOptions.js';
import { issueVouchers, settleIssue } from './issuing.js';
import { Voucher } from './replies.js';

export const issuingRoutes = async (store) => {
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
    async ({ scope, body }, reply) => createdOrReplayed(reply, await issueVouchers(scope, body)),
  );

  store.post(
    '/vouchers/settle',
    forManagers('Find the vouchers that an attempt issued, or retire its id', {
      body: newVoucherSchema.pick({ clientRequestId: true }),
      response: ok(object({ batch: listOf(Voucher).nullable() })),
    }),
    ({ scope, body }) => settleIssue(scope, body.clientRequestId),
  );
};
