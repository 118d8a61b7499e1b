// Each rule takes a request that reached the server, changes the books, and gives the fields that the reply
// must have. It reads the server's reply only to learn the random id or code of a new record.
import { refusal } from './books.js';

const refusalOfVoucher = (voucher) => {
  if (!voucher || voucher.status === 'void') return refusal('voucher_invalid');
  return voucher.status === 'redeemed' ? refusal('already_redeemed') : null;
};

const voucherWith = (books, field, value) => books.vouchers.findLast((voucher) => voucher[field] === value);

export const pay = (books, { userId, today, body, reply }) => {
  const { clientRequestId, customerId, type, note = null } = body;
  const earlier = books.requests.get(clientRequestId);
  if (earlier) return { ...earlier, replayed: true };
  const day = books.day(today);
  const voucher = type === 'voucher' ? voucherWith(books, 'code', body.voucherCode) : null;
  const refused = day.isLocked ? refusal('day_locked') : type === 'voucher' && refusalOfVoucher(voucher);
  if (refused) {
    books.requests.set(clientRequestId, null);
    return refused;
  }
  if (earlier === null) return refusal('request_retired');

  const cashout = {
    id: reply.id,
    clientRequestId,
    customerId,
    staffId: userId,
    type,
    note,
    amountCents: voucher ? voucher.amountCents : body.amountCents,
    voucherId: voucher ? voucher.id : null,
    status: type === 'without_proof' ? 'pending_approval' : 'completed',
    businessDate: today,
  };
  if (voucher) voucher.status = 'redeemed';
  books.requests.set(clientRequestId, cashout);
  books.cashouts.push(cashout);
  day.cashouts.push(cashout);
  day.changes += 1;
  return cashout;
};

export const settle = ({ requests }, { body: { clientRequestId } }) => {
  if (!requests.has(clientRequestId)) requests.set(clientRequestId, null);
  return { cashout: requests.get(clientRequestId) };
};

export const decide = (books, _request, id, action) => {
  const cashout = books.cashouts.findLast((each) => each.id === id);
  const day = books.day(cashout.businessDate);
  if (day.isLocked) return refusal('day_locked');
  if (action === 'reverse' && cashout.status === 'pending_approval') return refusal('not_completed');
  if (cashout.status !== (action === 'reverse' ? 'completed' : 'pending_approval'))
    return refusal('already_decided');
  cashout.status = action === 'approve' ? 'completed' : 'rejected';
  day.changes += 1;
  return cashout;
};

const voucherFields = ({ id, amountCents, status }) => ({ id, amountCents, status });

const batchOf = ({ vouchers }, id) => {
  const items = vouchers.filter(({ clientRequestId }) => clientRequestId === id).map(voucherFields);
  return items.length > 0 ? { items } : null;
};

export const issueVouchers = (books, { body: { clientRequestId, amountCents, count }, reply }) => {
  if (books.requests.has(clientRequestId)) return refusal('request_retired');
  const earlier = batchOf(books, clientRequestId);
  if (earlier) return { ...earlier, replayed: true };
  for (let index = 0; index < count; index++) {
    const { id, code } = reply.items?.[index] ?? {};
    books.vouchers.push({ id, code, clientRequestId, amountCents, status: 'issued' });
  }
  return batchOf(books, clientRequestId);
};

export const settleIssue = (books, { body: { clientRequestId } }) => {
  const batch = batchOf(books, clientRequestId);
  if (!batch) books.requests.set(clientRequestId, null);
  return { batch };
};

export const lookUpVoucher = (books, { body }) => {
  const voucher = voucherWith(books, 'code', body.code);
  return refusalOfVoucher(voucher) ?? voucherFields(voucher);
};

export const voidVoucher = (books, _request, id) => {
  const voucher = voucherWith(books, 'id', id);
  if (voucher.status === 'redeemed') return refusal('already_redeemed');
  voucher.status = 'void';
  return voucherFields(voucher);
};
