// Issuing vouchers exactly once, and what the manager is told meanwhile. The simulation drives this very module.
import { createAttempts } from '../attempts/attempts.js';
import { describeVouchers } from './describeVouchers.js';

const ORDERS = {
  idOf: (batch) => batch.items?.[0]?.clientRequestId,
  isSame: (a, b) => a.request.amountCents === b.request.amountCents && a.request.count === b.request.count,
  replaces: () => true,
  upgrade: ({ clientRequestId, ...request }) => {
    const attempt = { id: clientRequestId, request };
    return { attempt, unsaved: [attempt] };
  },
};

/** Attempts whose `request` is `{ amountCents, count }` and whose result is `{ items }`. */
export const createIssuer = (options) => createAttempts({ ...options, kind: ORDERS });

/** `{ title, message, order }`, or null with nothing to tell. Only a notice with an `order` can be put away. */
export const issueNoticeOf = ({ status, attempt, error, refusal, unsaved: [order], isSaving }) => {
  if (isSaving) return null;
  if (status === 'unknown') {
    const title = `Issuing ${describeVouchers(attempt.request)} was not confirmed`;
    const cause =
      error && error.code !== 'no_connection' ? `${error.message}.` : 'The server has not answered.';
    const next =
      order && !ORDERS.isSame(order, attempt)
        ? `Your order of ${describeVouchers(order.request)} was not sent, since this one has to be checked first.`
        : 'Nothing more is issued until it is checked.';
    return { title, message: `${cause} ${next}` };
  }
  const unissued = refusal?.order ?? order;
  if (!unissued) return null;
  return {
    title: refusal ? refusal.error.message : 'Not issued',
    message: `Your order of ${describeVouchers(unissued.request)} was not issued.`,
    order: unissued,
  };
};
