// Holds what the phones tell their users about cashouts against the books.
import { firstDifference } from './replyChecker.js';

export const createReceipts = ({ books, journal }) => {
  const reportedUnsaved = new Set();
  const toldToPay = new Set();
  const shown = new Set();
  const paidVisits = new Set();

  const failUnsaved = (id) =>
    journal.fail('unsaved-stays-unsaved', `Attempt ${id} was reported as not saved, and has a cashout`);

  return {
    /** The server has saved a cashout. Its note names the customer's visit, which may take several attempts. */
    saved: ({ clientRequestId, note }) => {
      if (reportedUnsaved.has(clientRequestId)) failUnsaved(clientRequestId);
      if (paidVisits.has(note)) journal.fail('visit-once', `There is a second cashout for ${note}`);
      paidVisits.add(note);
    },

    reportedUnsaved: (id) => {
      reportedUnsaved.add(id);
      if (books.requests.get(id)) failUnsaved(id);
    },

    /**
     * A receipt is on screen: `paid` says "Pay", `found` says "Saved after all" and `seen` is a copy.
     * A phone whose storage failed cannot remember that it said "Pay", so it may go on to say "Saved after all".
     */
    shown: (kind, { id, clientRequestId, amountCents, customerId, businessDate }, hasStorageFailed) => {
      const receipt = { id, amountCents, customerId, businessDate };
      const difference = firstDifference(receipt, books.requests.get(clientRequestId) ?? null, 'the record');
      if (difference) journal.fail('receipt-exists', `A receipt is shown for ${id}, but ${difference}`);
      const asksAgain = kind === 'paid' ? shown.has(id) : kind === 'found' && toldToPay.has(id);
      if (asksAgain) journal.fail('pay-once', `Cashout ${id} asks for its cash a second time, as "${kind}"`);
      if (kind === 'paid' && !hasStorageFailed) toldToPay.add(id);
      shown.add(id);
    },

    checkAllShown: () => {
      const hidden = books.cashouts.find(({ id }) => !shown.has(id));
      if (hidden)
        journal.fail('cashout-shown', `The cashout of attempt ${hidden.clientRequestId} was never shown`);
    },
  };
};
