// Issuing vouchers exactly once, and what the manager is told meanwhile. The simulation drives this very module.
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { createAttempts } from '../attempts/attempts.js';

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

const notConfirmed = ({ count, amountCents }) =>
  t('Issuing {count, plural, one {# voucher} other {# vouchers}} of {amount} was not confirmed', {
    count,
    amount: formatMoney(amountCents),
  });

const notSent = ({ count, amountCents }) =>
  t(
    'Your order of {count, plural, one {# voucher} other {# vouchers}} of {amount} was not sent, since this one has to be checked first.',
    { count, amount: formatMoney(amountCents) },
  );

const notIssued = ({ count, amountCents }) =>
  t('Your order of {count, plural, one {# voucher} other {# vouchers}} of {amount} was not issued.', {
    count,
    amount: formatMoney(amountCents),
  });

/** `{ title, message, order }`, or null with nothing to tell. Only a notice with an `order` can be put away. */
export const issueNoticeOf = ({ status, attempt, error, refusal, unsaved: [order], isSaving }) => {
  if (isSaving) return null;
  if (status === 'unknown') {
    const title = notConfirmed(attempt.request);
    const cause =
      error && error.code !== 'no_connection' ? `${error.message}.` : t('The server has not answered.');
    const next =
      order && !ORDERS.isSame(order, attempt)
        ? notSent(order.request)
        : t('Nothing more is issued until it is checked.');
    return { title, message: `${cause} ${next}` };
  }
  const unissued = refusal?.order ?? order;
  if (!unissued) return null;
  return {
    title: refusal ? refusal.error.message : t('Not issued'),
    message: notIssued(unissued.request),
    order: unissued,
  };
};
