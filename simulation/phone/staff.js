// A person at the counter, who reads the words on the screen and does just what they say. They remember whom
// they paid and who is waiting, and know nothing else.
import { formatMoney } from '#core/money';
import { asTyped, someCents } from './amounts.js';

const UNKNOWN_CODE = 'ZZZZZZZZZZZZ';
const TYPES = ['normal', 'normal', 'bonus', 'without_proof'];

const textOf = ({ title, message, advice, warning }) =>
  [title, message, advice, warning && textOf(warning)].filter(Boolean).join('. ');

export const staffAt = (environment, phone, counter, screen) => {
  const { random, scheduler, journal, odds, visits, books, server } = environment;
  let beingSaved = null;
  // Whose voucher they hold under the camera.
  let scanned = null;

  const state = counter.getState;
  const waiting = () => visits.waitingAt(phone);
  const waitingFor = ({ request }) =>
    waiting().find(({ code, customer, type, triedCents }) =>
      code
        ? code === request.voucherCode
        : customer.id === request.customerId && type === request.type && triedCents.has(request.amountCents),
    );

  const readReceipt = (words, cashout, attempt) => {
    const text = textOf(words);
    const visit = visits.receiptShown(cashout, text);
    if (!visit) return;
    const isWrong = !visit.code && cashout.amountCents !== visit.cents;
    if (text.includes('do not pay')) visits.withhold(cashout);
    else if (text.startsWith('Pay ')) visits.handOver(cashout);
    else if (isWrong && text.includes(`If ${formatMoney(cashout.amountCents)} is wrong, don’t pay it`))
      visits.askToReverse(cashout);
    else if (!visits.isDealtWith(cashout)) visits.handOver(cashout);
    // Somebody else may have brought a copy of that voucher.
    if (visit.code) visits.sendAway(waitingFor(attempt));
  };

  const readScreen = () => {
    for (const { order, ...notice } of screen.notices()) {
      const text = textOf(notice);
      visits.noticeShown(order, text);
      if (/was not saved\..* Don’t pay/.test(text)) visits.sendAway(waitingFor(order));
    }
    const scan = screen.scan();
    if (scan?.status === 'issued') visits.voucherShownGood(phone, scan.code);
    if (scan?.status === 'redeemed' || scan?.status === 'invalid')
      visits.sendAway(waiting().find(({ code }) => code === scan.code));
  };

  const goTo = (place, params) => {
    if (screen.place === 'scanner') counter.closeScanner();
    screen.place = place;
    if (place === 'scanner') counter.openScanner(params);
  };

  const confirmAndSave = async (visit) => {
    if (!counter.confirm()) return;
    beingSaved = visit;
    if (random.chance(odds.putAway)) scheduler.after(random.between(0, 500), phone.putAway);
    await counter.save();
    journal.note(
      `${phone.name}: Save for ${visit.name} ends as ${state().refusal?.error.code ?? state().status}`,
    );
    if (state().refusal?.error.code !== 'phone_storage') visits.taken(visit);
  };

  const typeAndSave = (visit) => {
    counter.edit({ amount: asTyped(random, visit.cents).text });
    return confirmAndSave(visit);
  };

  // Two payouts of one type for one customer cannot be told from a correction. So one who is waiting is served again.
  const nextVisit = (type, fields) => {
    const customer = random.pick(server.customers);
    const clashes = (visit) =>
      (visit.customer === customer && visit.type === type) || (visit.code && visit.code === fields.code);
    return waiting().find(clashes) ?? visits.begin(phone, { customer, type, ...fields });
  };

  const payNextCustomer = async () => {
    const visit = nextVisit(random.pickOften(TYPES), { cents: someCents(random) });
    goTo('form');
    if (state().form.customer?.id !== visit.customer.id) {
      counter.chooseCustomer(null);
      counter.chooseCustomer(visit.customer);
    }
    counter.edit({ type: visit.type, reason: 'Printer jam' });
    await typeAndSave(visit);
  };

  const visitOnForm = () => {
    const { customer, type } = state().form;
    return waiting().find((visit) => visit.customer.id === customer?.id && visit.type === type);
  };

  const correctAmount = () => {
    const visit = visitOnForm();
    visits.correct(visit, someCents(random));
    goTo('form');
    return typeAndSave(visit);
  };

  // Everyone scans the same few vouchers, or a copy of one that waits at another phone, so that they race each
  // other and the manager's Void.
  const someCode = () => {
    if (random.chance(0.05)) return UNKNOWN_CODE;
    const waitingCodes = visits.waitingCodes();
    if (waitingCodes.length > 0 && random.chance(0.4)) return random.pickOften(waitingCodes.reverse());
    return random.pickOften(books.vouchers.slice(-5).reverse()).code;
  };

  const scanVoucher = async () => {
    scanned = nextVisit('voucher', { code: someCode() });
    goTo('scanner');
    counter.readCode(scanned.code);
  };

  const followScan = ({ status, voucher }) => {
    if (status === 'checking') return null;
    if (!waiting().includes(scanned)) return counter.scanNext();
    if (!voucher) return counter.retryLookUp();
    counter.pickCustomer(scanned.customer);
    // A voucher that is spent elsewhere while its Save is in doubt would be too rare, if left to chance.
    if (random.chance(0.1)) phone.goOffline(random.between(20_000, 120_000));
    return confirmAndSave(scanned);
  };

  const followNotice = ({ order, actions, ...notice }) => {
    const visit = waitingFor(order);
    if (!actions.includes('dismiss') && actions.includes('openReceipt')) return counter.receiptLeft();
    if (!visit) return actions.includes('dismiss') && counter.dismiss(order);
    if (textOf(notice).includes('Save again')) {
      // They type it afresh only where the phone never took their correction.
      return visit.allowedCents.has(order.request.amountCents) ? typeAndSave(visit) : confirmAndSave(visit);
    }
    if (actions.includes('openVoucher')) {
      scanned = visit;
      return goTo('scanner', { orderId: order.id });
    }
    if (actions.includes('reopen')) counter.reopen(order);
    return goTo('form');
  };

  const followScreen = async () => {
    const { status, isSaving } = state();
    if (isSaving) return;
    if (status === 'found') await counter.acknowledge();
    else if (status === 'shown') {
      goTo('form');
      await counter.receiptLeft();
    } else if (screen.scan()) await followScan(screen.scan());
    else if (screen.notices().length > 0) await followNotice(screen.notices()[0]);
  };

  const dismissible = () =>
    state().status !== 'unknown' && screen.notices().find(({ actions }) => actions.includes('dismiss'));

  const giveUp = () => {
    const { order } = dismissible();
    visits.sendAway(waitingFor(order));
    return counter.dismiss(order);
  };

  const action = (name, weight, when, run) => ({
    name,
    weight,
    when: () => !state().isSaving && Boolean(when()),
    run,
  });

  return {
    readReceipt,
    readScreen,
    followScreen,
    visitBeingSaved: () => beingSaved,
    actions: [
      action('Save a new cashout', 14, () => true, payNextCustomer),
      action('correct the amount', 20, visitOnForm, correctAmount),
      action('scan a voucher', 6, () => books.vouchers.length > 0, scanVoucher),
      action('see to the scanned voucher', 120, () => screen.scan() && !scanned?.isTaken, followScreen),
      action('do what a notice says', 30, () => screen.notices().length > 0, followScreen),
      action('scan the next voucher', 20, () => screen.scan() && scanned?.isTaken, scanVoucher),
      action('give a payout up', 3, dismissible, giveUp),
    ],
  };
};
