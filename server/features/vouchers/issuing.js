import { randomBytes, randomUUID } from 'node:crypto';
import { codeFromBytes, VOUCHER_CODE_LENGTH } from '#core/codes';
import { AppError } from '#core/errors';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { insertVouchers, selectBatch } from './queries.js';
import { presentVoucher } from './service.js';

export const issueVouchers = (scope, { clientRequestId, amountCents, count = 1 }) =>
  writeInStore(scope, async (tx) => {
    const present = (rows) => rows.map((row) => presentVoucher(tx, row));
    const earlier = await selectBatch(tx, clientRequestId);
    if (earlier.some(({ storeId, issuedBy }) => storeId !== tx.storeId || issuedBy !== tx.userId)) {
      throw new AppError('request_conflict');
    }
    if (earlier.length > 0) return { items: present(earlier), replayed: true };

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
    return { items: present(await selectBatch(tx, clientRequestId)) };
  });
