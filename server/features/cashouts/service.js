// The money path: each function is one transaction, and so one commit.
import { randomUUID } from 'node:crypto';
import { AppError, orNotFound, parseOrThrow } from '#core/errors';
import { t } from '#core/language';
import { cashoutRequestSchema, newCashoutSchema } from '#core/schemas/cashouts';
import { calendarDateAt, formatStoreTime } from '#core/storeTime';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { compareClocks } from '../clockCheck/clockCheck.js';
import { dayLocked, refuseIfLocked } from '../locks/dayLocks.js';
import { claimRequest, findRequest } from '../requestIds/queries.js';
import { countedCents, followDecision } from '../shifts/payout.js';
import { markRedeemed } from '../vouchers/queries.js';
import { countIfWrongCode, findRedeemable } from '../vouchers/service.js';
import { presentCashout } from './present.js';
import {
  findCashout,
  findCashoutOfRequest,
  findLockAndCustomer,
  recordCashout,
  recordDecision,
} from './queries.js';

const UNDECIDED = {
  decision: null,
  decidedBy: null,
  decidedByName: null,
  decidedAt: null,
  decisionReason: null,
};

/** What became of an id that is already taken: its cashout, or null when it was retired. */
const outcomeOf = async (tx, clientRequestId, lockRefusal) => {
  const { storeId, staffId, retiredAt } = await findRequest(tx, clientRequestId);
  if (storeId !== tx.storeId || staffId !== tx.userId) throw lockRefusal ?? new AppError('request_conflict');
  return retiredAt ? null : presentCashout(tx, await findCashoutOfRequest(tx, clientRequestId));
};

/** What the cashout is made from. Throws the reason why it cannot be paid. */
const examine = async (tx, body) => {
  const form = parseOrThrow(newCashoutSchema, body);
  const { lockedAt, customerName } = await findLockAndCustomer(tx, form.customerId);
  if (lockedAt) throw dayLocked(tx.today);
  const phoneAgrees = await compareClocks(tx, form.phoneTime);
  if (customerName === null) throw new AppError('not_found');
  const voucher = form.type === 'voucher' ? await findRedeemable(tx, form.voucherCode) : null;
  return { form, customerName, voucher, phoneAgrees };
};

const payOut = async (tx, { form, customerName, voucher, phoneAgrees }) => {
  const cashout = {
    id: randomUUID(),
    storeId: tx.storeId,
    customerId: form.customerId,
    staffId: tx.userId,
    type: form.type,
    amountCents: (voucher ?? form).amountCents,
    voucherId: voucher?.id ?? null,
    note: form.note ?? null,
    reason: form.reason ?? null,
    status: form.type === 'without_proof' ? 'pending_approval' : 'completed',
    businessDate: tx.today,
    createdAt: tx.now,
    localDate: calendarDateAt(tx.now, tx.timezone),
    localTime: formatStoreTime(tx.now, tx.timezone),
    clientRequestId: form.clientRequestId,
  };
  await recordCashout(tx, cashout, { cents: countedCents(cashout), phoneAgrees });
  if (voucher) await markRedeemed(tx, voucher.id, cashout.id);
  return presentCashout(tx, { customerName, staffName: tx.userName, ...cashout, ...UNDECIDED });
};

const asRefusal = (error) => {
  if (!(error instanceof AppError)) throw error;
  return { refusal: error };
};

// The phone closes its attempt on these, but they rest on records that can change: the day ends, a customer
// is added. A delayed copy of the request would then be paid with nobody told. A 400 is the same for every copy.
const RETIRING_STATUSES = [404, 409];

/** Gives `{ cashout }` or `{ refusal }`. A refusal is returned, not thrown, where its id must stay retired. */
const attemptCashout = async (tx, clientRequestId, body) => {
  const { refusal, ...payable } = await examine(tx, body).catch(asRefusal);
  if (await claimRequest(tx, clientRequestId, refusal ? tx.now : null)) {
    if (!refusal) return { cashout: await payOut(tx, payable) };
    if (!RETIRING_STATUSES.includes(refusal.status)) throw refusal;
  } else {
    // A locked day is named before any other conflict.
    const original = await outcomeOf(tx, clientRequestId, refusal?.code === 'day_locked' ? refusal : null);
    if (original) return { cashout: { ...original, replayed: true } };
    if (!refusal) throw new AppError('request_retired');
  }
  await countIfWrongCode(tx, refusal);
  return { refusal };
};

/** Takes the body unchecked, because a replay is answered whatever the rest of it says. */
export const createCashout = async (scope, body) => {
  const { clientRequestId } = parseOrThrow(cashoutRequestSchema, body);
  const { cashout, refusal } = await writeInStore(scope, (tx) => attemptCashout(tx, clientRequestId, body));
  if (refusal) throw refusal;
  return cashout;
};

/** Gives the attempt's cashout, or retires its id so that a request still on its way can never land. */
export const settleCashout = (scope, clientRequestId) =>
  writeInStore(scope, async (tx) => ({
    cashout: (await claimRequest(tx, clientRequestId, tx.now)) ? null : await outcomeOf(tx, clientRequestId),
  }));

const decisions = {
  approved: { from: 'pending_approval', to: 'completed' },
  rejected: { from: 'pending_approval', to: 'rejected' },
  reversed: { from: 'completed', to: 'rejected' },
};

const refusalToDecide = (tx, cashout) => {
  if (cashout.status === 'pending_approval') return new AppError('not_completed');
  const { status, decision, decidedBy, decidedByName, decidedAt, decidedAtLabel } = presentCashout(
    tx,
    cashout,
  );
  const message = () =>
    t(
      '{decision, select, approved {Already approved by {name} at {time}} rejected {Already rejected by {name} at {time}} reversed {Already reversed by {name} at {time}} other {This cashout needs no approval}}',
      { decision, name: decidedByName, time: decidedAtLabel },
    );
  return new AppError('already_decided', {
    message,
    cashoutStatus: status,
    decision,
    decidedBy,
    decidedByName,
    decidedAt,
  });
};

export const decideCashout = (scope, id, decision, reason = null) =>
  writeInStore(scope, async (tx) => {
    const cashout = orNotFound(await findCashout(tx, id));
    const { businessDate, staffId, amountCents } = cashout;
    await refuseIfLocked(tx, businessDate);
    if (cashout.status !== decisions[decision].from) throw refusalToDecide(tx, cashout);

    await recordDecision(tx, id, { status: decisions[decision].to, decision, decisionReason: reason });
    const decided = await findCashout(tx, id);
    await followDecision(tx, cashout, decided);
    await recordEvent(tx, `cashout_${decision}`, {
      businessDate,
      subjectId: id,
      staffId,
      reason,
      amountCents,
    });
    return presentCashout(tx, decided);
  });
