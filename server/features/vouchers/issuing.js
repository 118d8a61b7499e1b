import { randomBytes, randomUUID } from 'node:crypto';
import { codeFromBytes, VOUCHER_CODE_LENGTH } from '#core/codes';
import { AppError } from '#core/errors';
import { wholeList } from '#server/db/paging.js';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { claimRequest, findRequest } from '../requestIds/queries.js';
import { insertVouchers, selectBatch } from './queries.js';
import { presentVoucher } from './service.js';

const isOwn = (tx, storeId, userId) => storeId === tx.storeId && userId === tx.userId;

/** The vouchers that this id issued, or null. */
const findIssued = async (tx, clientRequestId) => {
  const rows = await selectBatch(tx, clientRequestId);
  if (rows.length === 0) return null;
  if (!isOwn(tx, rows[0].storeId, rows[0].issuedBy)) throw new AppError('request_conflict');
  return wholeList(rows.map((row) => presentVoucher(tx, row)));
};

const isRetired = async (tx, clientRequestId) => {
  const request = await findRequest(tx, clientRequestId);
  if (!request) return false;
  if (!request.retiredAt || !isOwn(tx, request.storeId, request.staffId))
    throw new AppError('request_conflict');
  return true;
};

export const issueVouchers = (scope, { clientRequestId, amountCents, count = 1 }) =>
  writeInStore(scope, async (tx) => {
    const earlier = await findIssued(tx, clientRequestId);
    if (earlier) return { ...earlier, replayed: true };
    if (await isRetired(tx, clientRequestId)) throw new AppError('request_retired');

    const shared = { storeId: tx.storeId, issuedBy: tx.userId, createdAt: tx.now, status: 'issued' };
    const vouchers = Array.from({ length: count }, (_, batchIndex) => ({
      ...shared,
      id: randomUUID(),
      code: codeFromBytes(randomBytes(VOUCHER_CODE_LENGTH)),
      amountCents,
      clientRequestId,
      batchIndex,
    }));
    await insertVouchers(tx, vouchers);
    await recordEvent(tx, 'vouchers_issued', { subjectId: vouchers[0].id, amountCents, count });
    return findIssued(tx, clientRequestId);
  });

/** Gives the order's vouchers, or retires its id so that a request still on its way can never land. */
export const settleIssue = (scope, clientRequestId) =>
  writeInStore(scope, async (tx) => {
    const batch = await findIssued(tx, clientRequestId);
    if (!batch && !(await isRetired(tx, clientRequestId))) await claimRequest(tx, clientRequestId, tx.now);
    return { batch };
  });
