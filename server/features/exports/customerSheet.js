import { customerBatches } from '../customers/queries.js';
import { withTextMark } from '../customers/textMark.js';

// A spreadsheet would drop a leading zero and round twelve digits. With a space in it, a number stays text.
const asText = (phone) => (/^0|\d{12}/.test(phone) ? `${phone.slice(0, -4)} ${phone.slice(-4)}` : phone);

export const customerSheet = {
  columns: {
    Name: ({ name }) => withTextMark(name),
    Phone: ({ phone }) => asText(phone),
    Note: ({ note }) => note && withTextMark(note),
    'Last cashout': ({ lastCashoutDate }) => lastCashoutDate,
  },
  batches: customerBatches,
};
