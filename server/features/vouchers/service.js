import { normalizeCode, parseVoucherCode } from '#core/codes';
import { MINUTE_MS } from '#core/dates';
import { AppError, orNotFound } from '#core/errors';
import { FAILED_LOOKUPS_PER_MINUTE } from '#core/limits';
import { messages } from '#core/messages';
import { calendarDateAt, formatStoreMoment } from '#core/storeTime';
import { readCursor, toPage, wholeList } from '#server/db/paging.js';
import { readSnapshot, writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { recordFailure, refuseIfThrottled } from '../throttle/service.js';
import {
  countBatchesByStatus,
  findVoucher,
  findVoucherByCode,
  markVoid,
  selectBatch,
  selectBatchLeads,
  selectVouchers,
  selectVouchersWith,
  sumOutstanding,
} from './queries.js';

export const presentVoucher = (scope, { seq, batchIndex, ...voucher }) => ({
  ...voucher,
  issuedDate: calendarDateAt(voucher.createdAt, scope.timezone),
  issuedAtLabel: formatStoreMoment(voucher.createdAt, scope),
  redeemedAtLabel: formatStoreMoment(voucher.redeemedAt, scope),
});

const refuseIfRedeemed = (scope, voucher) => {
  if (voucher.status !== 'redeemed') return;
  const { redeemedAt, amountCents, redeemedCashoutId, cashoutStatus, paidByName, customerName } = voucher;
  const message = () => messages.alreadyRedeemed(formatStoreMoment(redeemedAt, scope));
  const details = { redeemedAt, amountCents, redeemedCashoutId, cashoutStatus, paidByName, customerName };
  throw new AppError('already_redeemed', { message, ...details });
};

const lookupKey = ({ userId }) => `voucher:${userId}`;

/** The issued voucher that a typed or scanned code names. Hand its refusal to `countIfWrongCode`. */
export const findRedeemable = async (scope, typedCode) => {
  await refuseIfThrottled(scope, lookupKey(scope), { limit: FAILED_LOOKUPS_PER_MINUTE });
  const code = parseVoucherCode(typedCode);
  const voucher = code && (await findVoucherByCode(scope, code));
  if (!voucher || voucher.status === 'void') throw new AppError('voucher_invalid');
  refuseIfRedeemed(scope, voucher);
  return voucher;
};

export const countIfWrongCode = async (scope, refusal) => {
  if (refusal.code === 'voucher_invalid')
    await recordFailure(scope, lookupKey(scope), { windowMs: MINUTE_MS });
};

export const lookUpVoucher = async (scope, typedCode) => {
  try {
    return presentVoucher(scope, await findRedeemable(scope, typedCode));
  } catch (error) {
    await countIfWrongCode(scope, error);
    throw error;
  }
};

export const getVoucher = async (scope, id) =>
  presentVoucher(scope, orNotFound(await findVoucher(scope, id)));

/** A batch goes by the `clientRequestId` that issued it, and comes whole: it is printed as one. */
export const getBatch = async (scope, clientRequestId) => {
  const rows = await selectBatch(scope, clientRequestId);
  if (rows[0]?.storeId !== scope.storeId) throw new AppError('not_found');
  return wholeList(rows.map((row) => presentVoucher(scope, row)));
};

export const listVouchers = (scope, { status, cursor }) =>
  readSnapshot(scope, async (snapshot) => {
    const rows = await selectVouchers(snapshot, { status, after: readCursor(cursor) });
    return { ...toPage(rows, (row) => presentVoucher(scope, row)), ...(await sumOutstanding(snapshot)) };
  });

export const searchVouchers = async (scope, { code, cursor }) => {
  const codePart = normalizeCode(code);
  // No code holds anything else, and `%` or `_` would match them all.
  const rows = /^[0-9A-Z]+$/.test(codePart)
    ? await selectVouchersWith(scope, codePart, readCursor(cursor))
    : [];
  return toPage(rows, (row) => presentVoucher(scope, row));
};

export const listBatches = (scope, { status, cursor }) =>
  readSnapshot(scope, async (snapshot) => {
    const leads = await selectBatchLeads(snapshot, { status, after: readCursor(cursor) });
    const ids = leads.map((lead) => lead.clientRequestId);
    const tallies = ids.length > 0 ? await countBatchesByStatus(snapshot, ids) : [];
    const presentBatch = (lead) => {
      const id = lead.clientRequestId;
      const counts = { issued: 0, redeemed: 0, void: 0 };
      for (const tally of tallies) if (tally.clientRequestId === id) counts[tally.status] = tally.count;
      const count = counts.issued + counts.redeemed + counts.void;
      return { id, count, counts, voucher: presentVoucher(scope, lead) };
    };
    return { ...toPage(leads, presentBatch), ...(await sumOutstanding(snapshot)) };
  });

const voidIssued = async (tx, { id, amountCents }) => {
  await markVoid(tx, id);
  await recordEvent(tx, 'voucher_voided', { subjectId: id, amountCents });
};

export const voidVoucher = (scope, id) =>
  writeInStore(scope, async (tx) => {
    const voucher = orNotFound(await findVoucher(tx, id));
    refuseIfRedeemed(tx, voucher);
    if (voucher.status === 'issued') await voidIssued(tx, voucher);
    return getVoucher(tx, id);
  });

/** Voids all that is left of a batch, or none of it. A voucher that staff redeemed first stays redeemed. */
export const voidBatch = (scope, clientRequestId) =>
  writeInStore(scope, async (tx) => {
    const { items } = await getBatch(tx, clientRequestId);
    const issued = items.filter(({ status }) => status === 'issued');
    for (const voucher of issued) await voidIssued(tx, voucher);
    return { ...(await getBatch(tx, clientRequestId)), voidedCount: issued.length };
  });
