// Holds the cash that staff hand over, and what their phones tell them, against what they meant and the books.
// A visit is one customer's coming for one payout, which may take several attempts and corrections.
import { firstDifference } from './replyChecker.js';

export const createVisits = ({ books, journal }) => {
  const waiting = new Set();
  // By clientRequestId: `{ visit, body }`.
  const attempts = new Map();
  const reportedUnsaved = new Set();
  const shown = new Set();
  // By cashout id: `paid`, `withheld` or `to reverse`.
  const fates = new Map();
  // `PHONE CODE` of each voucher that was spent by the time that its Save on that phone was ruled out.
  const spentMeanwhile = new Set();
  let visitCount = 0;

  const failUnsaved = (id) =>
    journal.fail('unsaved-stays-unsaved', `Attempt ${id} was reported as not saved, and has a cashout`);

  const reportUnsaved = (id) => {
    reportedUnsaved.add(id);
    if (books.requests.get(id)) failUnsaved(id);
  };

  const visitOf = ({ clientRequestId }) => attempts.get(clientRequestId).visit;

  const isMeant = ({ clientRequestId, customerId, type, amountCents }) => {
    const { visit, body } = attempts.get(clientRequestId);
    const isRight = visit.code ? body.voucherCode === visit.code : visit.allowedCents.has(amountCents);
    return isRight && customerId === visit.customer.id && type === visit.type;
  };

  return {
    /** `fields` has the `customer`, the `type`, and `cents` or a voucher's `code`. */
    begin: (phone, fields) => {
      const amounts = fields.code ? [] : [fields.cents];
      const name = `visit ${(visitCount += 1)}`;
      const visit = { ...fields, phone, name, allowedCents: new Set(amounts), triedCents: new Set(amounts) };
      waiting.add(visit);
      return visit;
    },

    waitingAt: (phone) => [...waiting].filter((visit) => visit.phone === phone),

    waitingCodes: () => [...waiting].flatMap(({ code }) => code ?? []),

    /** Until the phone has taken a correction, it cannot be blamed for the amount before it. */
    correct: (visit, cents) => {
      Object.assign(visit, { cents, isTaken: false });
      visit.allowedCents.add(cents);
      visit.triedCents.add(cents);
    },

    /** A Save has ended with the app alive and its storage working. From here on the phone must not forget it. */
    taken: (visit) =>
      Object.assign(visit, { isTaken: true, allowedCents: new Set(visit.code ? [] : [visit.cents]) }),

    sendAway: (visit) => waiting.delete(visit),

    sent: (visit, body) => attempts.set(body.clientRequestId, { visit, body }),

    /** The server has saved a cashout. */
    saved: ({ clientRequestId }) => reportedUnsaved.has(clientRequestId) && failUnsaved(clientRequestId),

    retired: (phone, { id, request }) => {
      reportUnsaved(id);
      const voucher = books.vouchers.findLast(({ code }) => code === request.voucherCode);
      if (!voucher || voucher.status === 'issued') return;
      journal.count('screen: kept voucher spent meanwhile');
      spentMeanwhile.add(`${phone.name} ${voucher.code}`);
    },

    voucherShownGood: (phone, code) => {
      if (spentMeanwhile.has(`${phone.name} ${code}`))
        journal.fail('voucher-truth', `${phone.name} shows a kept voucher as good, and it is spent`);
    },

    noticeShown: ({ id }, text) => /is not on record|was not saved/.test(text) && reportUnsaved(id),

    /** Gives the receipt's visit, or nothing if the receipt is not true. */
    receiptShown: (cashout, text) => {
      const { id, clientRequestId, amountCents, customerId, businessDate } = cashout;
      const record = books.requests.get(clientRequestId) ?? null;
      const difference = firstDifference({ id, amountCents, customerId, businessDate }, record, 'the record');
      if (difference)
        return journal.fail('receipt-exists', `A receipt is shown for ${id}, but ${difference}`);
      const saysPay = text.startsWith('Pay ');
      if (saysPay && shown.has(id)) journal.fail('pay-once', `A second receipt of ${id} says "Pay"`);
      journal.count(saysPay ? 'screen: attempt paid' : 'screen: attempt found');
      shown.add(id);
      return visitOf(cashout);
    },

    isDealtWith: ({ id }) => fates.has(id),

    handOver: (cashout) => {
      const visit = visitOf(cashout);
      journal.note(`${visit.phone.name}: hands over ${cashout.amountCents} for ${visit.name}`);
      if (visit.isPaid) journal.fail('pay-once', `Cash is handed over a second time for ${visit.name}`);
      if (!isMeant(cashout))
        journal.fail('pay-as-meant', `Cashout ${cashout.id} is not what ${visit.name} was for`);
      fates.set(cashout.id, 'paid');
      visit.isPaid = true;
      waiting.delete(visit);
    },

    /** A manager has reversed or rejected it before its receipt was seen. */
    withhold: (cashout) => {
      if (!fates.has(cashout.id)) fates.set(cashout.id, 'withheld');
      if (isMeant(cashout)) waiting.delete(visitOf(cashout));
    },

    askToReverse: ({ id }) => {
      journal.count('screen: asked for a reversal');
      if (!fates.has(id)) fates.set(id, 'to reverse');
    },

    toReverse: () =>
      books.cashouts
        .slice(-40)
        .find(
          ({ id, status, businessDate }) =>
            status === 'completed' && fates.get(id) === 'to reverse' && !books.day(businessDate).isLocked,
        ),

    checkAtRest: () => {
      const unpaid = books.cashouts.find(({ id }) => !fates.has(id));
      if (unpaid)
        journal.fail(
          'ledger-is-cash',
          `The cashout of ${visitOf(unpaid).name} is on record, and nobody was told to pay it`,
        );
      const forgotten = [...waiting].find(({ isTaken }) => isTaken);
      if (forgotten)
        journal.fail(
          'nobody-forgotten',
          `${forgotten.phone.name} says no more of ${forgotten.name}, which is unpaid`,
        );
    },
  };
};
