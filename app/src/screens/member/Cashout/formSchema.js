import { note } from '@store-staff/core/schemas/cashouts';
import { amountCents, reason, typedMoney } from '@store-staff/core/schemas/fields';
import { formatDecimal } from '@store-staff/core/money';
import * as z from 'zod';

export const BLANK_FORM = { customer: null, type: 'normal', amount: '', note: '', reason: '' };

const common = z.object({
  customer: z.looseObject({ id: z.string() }, 'Choose a customer'),
  amount: typedMoney(amountCents),
});

/** Yields `customer` and the `request` to send. Text typed for another type is left out of it. */
export const formSchema = z
  .discriminatedUnion('type', [
    common.extend({ type: z.enum(['normal', 'bonus']), note }),
    common.extend({ type: z.literal('without_proof'), reason }),
  ])
  .transform(({ customer, amount, ...rest }) => ({
    customer,
    request: { customerId: customer.id, amountCents: amount, ...rest },
  }));

/** The form as it was when that attempt was saved. */
export const formOf = ({ request, shown }) => ({
  customer: shown.customer,
  type: request.type,
  amount: formatDecimal(request.amountCents),
  note: request.note ?? '',
  reason: request.reason ?? '',
});
