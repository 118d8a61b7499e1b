import { formatCode, formatReceiptId } from '#core/codes';
import { addDays } from '#core/dates';
import { voucherStatusLabels } from '#core/messages';
import { businessDateAt } from '#core/storeTime';
import { dateByDate, field, ROWS_PER_BATCH } from './parts.js';
import { selectVouchersCreated, selectVouchersRedeemedOn } from './queries.js';

const dated = (scope, vouchers) =>
  vouchers.map((voucher) => ({ ...voucher, issuedDate: businessDateAt(voucher.createdAt, scope) }));

/** Every voucher that was issued or redeemed on these dates. Older ones come first. */
export const voucherSheet = {
  columns: {
    Issued: field('issuedDate'),
    Status: ({ status }) => voucherStatusLabels[status],
    Amount: field('amountCents'),
    'Issued by': field('issuedByName'),
    Redeemed: field('redeemedDate'),
    'Paid by': field('paidByName'),
    Customer: field('customerName'),
    'Cashout ID': ({ redeemedCashoutId }) => redeemedCashoutId && formatReceiptId(redeemedCashoutId),
    'Spent code': ({ status, code }) => (status === 'issued' ? null : formatCode(code)),
    'Issued at (UTC)': field('createdAt'),
    UUID: field('id'),
  },
  async *batches(scope, from, to) {
    const isIssuedWithin = ({ issuedDate }) => from <= issuedDate && issuedDate <= to;
    for await (const redeemed of dateByDate(selectVouchersRedeemedOn)(scope, from, to))
      yield dated(scope, redeemed).filter((voucher) => !isIssuedWithin(voucher));

    // A store's date lies within a day of the date in UTC.
    const page = { since: addDays(from, -1), until: addDays(to, 2), afterSeq: 0, limit: ROWS_PER_BATCH };
    while (page.afterSeq !== undefined) {
      const created = await selectVouchersCreated(scope, page);
      yield dated(scope, created).filter(isIssuedWithin);
      page.afterSeq = created.at(-1)?.seq;
    }
  },
};
