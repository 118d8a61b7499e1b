// The app's real cashier, used as the Cashout, Scanner and Receipt screens and the AttemptWatcher use it.
import { createCashier } from '../../app/src/features/payout/cashier.js';
import { someCents } from './amounts.js';

const ATTEMPT_KEY = 'cashout-attempt';
const SETTLE_EVERY_MS = 5000;
const SETTLE_TIMEOUT_MS = 8000;
const UNKNOWN_CODE = 'ZZZZZZZZZZZZ';

export const openCounter = (environment, phone, { storage, api, every }) => {
  const { random, scheduler, journal, receipts, books, server } = environment;
  // The request that Save would send.
  let form = null;
  let onScreen = { status: 'idle' };
  let latestId = null;

  const show = (state) => {
    const before = onScreen;
    const { status, attempt, cashout } = state;
    if (!phone.tokens || (status === before.status && attempt?.id === before.attempt?.id)) return;
    onScreen = state;
    journal.note(`${phone.name}: shows ${status} ${attempt?.id ?? ''}`);
    if (status !== 'idle') journal.count(`screen: attempt ${status}`);
    if (status === 'retired') receipts.reportedUnsaved(attempt.id);
    if (cashout) receipts.shown(status, cashout, phone.staleKeys.has(ATTEMPT_KEY));

    const isOldNews = status === 'seen' && before.status === 'idle';
    const isNews = cashout && cashout.id !== before.cashout?.id && !isOldNews;
    if (isNews && (status === 'paid' || form?.customerId === cashout.customerId)) form = null;
    if (attempt && !cashout && attempt.request.type !== 'voucher') form ??= attempt.request;
  };

  const cashier = createCashier({
    storage,
    key: ATTEMPT_KEY,
    api: {
      create: (body) => api.post('/cashouts', body),
      settle: (clientRequestId) => api.post('/cashouts/settle', { clientRequestId }, SETTLE_TIMEOUT_MS),
    },
    newId: () => (latestId = environment.newId()),
    onChange: show,
    hasNetwork: () => phone.isOnline,
    now: scheduler.nowMs,
  });

  const isIn = (...statuses) => statuses.includes(cashier.getState().status);
  const acknowledge = () => cashier.acknowledge(cashier.getState().attempt.id);
  every(SETTLE_EVERY_MS, () => isIn('unknown', 'paid', 'found') && cashier.settle());

  const save = async () => {
    if (cashier.getState().isSaving) return;
    latestId = null;
    const { outcome } = await cashier.save(form, {});
    journal.count(`screen: Save ${outcome}`);
    journal.note(`${phone.name}: Save ends as ${outcome}`);
    if (outcome === 'refused' && latestId) receipts.reportedUnsaved(latestId);
  };

  const nextVisit = (fields) => ({
    customerId: random.pick(server.customers).id,
    note: `visit ${(environment.visitCount += 1)}`,
    ...fields,
  });

  const payNextCustomer = () => {
    const type = random.pickOften(['normal', 'normal', 'bonus', 'without_proof']);
    const reason = type === 'without_proof' ? 'Printer jam' : undefined;
    form = nextVisit({ type, amountCents: someCents(random), reason });
    return save();
  };

  // Everyone scans the same few vouchers, so that they race each other and the manager's Void.
  const scanVoucher = async () => {
    const code = random.chance(0.05)
      ? UNKNOWN_CODE
      : random.pickOften(books.vouchers.slice(-3).reverse()).code;
    await api.post('/vouchers/lookup', { code });
    if (!cashier.getState().isSaving) form = nextVisit({ type: 'voucher', voucherCode: code });
  };

  const isFree = () => !cashier.getState().isSaving;

  return {
    catchUp: () => {
      show(cashier.getState());
      cashier.settle();
    },
    isUnsettled: () => isIn('unknown') || !isFree(),
    hasReceiptOpen: () => isIn('paid', 'found'),
    leaveReceipt: { name: 'leave the receipt', weight: 1, run: acknowledge },
    actions: [
      { name: 'Save a new cashout', weight: 16, when: () => isFree() && !form, run: payNextCustomer },
      { name: 'Save a new cashout', weight: 6, when: () => isFree() && form !== null, run: payNextCustomer },
      { name: 'Save the form as it stands', weight: 25, when: () => isFree() && form !== null, run: save },
      { name: 'scan a voucher', weight: 5, when: () => books.vouchers.length > 0, run: scanVoucher },
      { name: 'dismiss the notice', weight: 8, when: () => isIn('retired', 'seen'), run: acknowledge },
      { name: 'open Home', weight: 1, run: () => api.get('/home') },
    ],
  };
};
