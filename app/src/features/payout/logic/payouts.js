// A payout is `{ request, shown }`: the body to send, and the customer and amount that name it on the screen.
import { saying, t } from '@store-staff/core/language';
import { formatDecimal } from '@store-staff/core/money';
import { note } from '@store-staff/core/schemas/cashouts';
import { amountCents, reason, typedMoney } from '@store-staff/core/schemas/fields';
import * as z from 'zod';

export const BLANK_FORM = { customer: null, type: 'normal', amount: '', note: '', reason: '' };

const common = z.object({
  customer: z.looseObject({ id: z.string() }, saying('Choose a customer')),
  amount: typedMoney(amountCents),
});

// Text that was typed for another type is left out of the request.
const formSchema = z
  .discriminatedUnion('type', [
    common.extend({ type: z.enum(['normal', 'bonus']), note }),
    common.extend({ type: z.literal('without_proof'), reason }),
  ])
  .transform(({ customer, amount, ...rest }) => ({
    request: { customerId: customer.id, amountCents: amount, ...rest },
    shown: { customer, amountCents: amount },
  }));

/** The payout that the Cashout form holds, or null while it has a problem. */
export const payoutOfForm = (form) => formSchema.safeParse(form).data ?? null;

/** The problem to show beside each field of the counter's form. */
export const formProblemsOf = ({ form, showsProblems, hasLinkFailed }) => {
  const problems = hasLinkFailed ? { customer: t('That customer could not be loaded. Choose one here') } : {};
  const issues = (showsProblems && formSchema.safeParse(form).error?.issues) || [];
  for (const { path, message } of issues) problems[path[0]] ??= message;
  return problems;
};

export const formOfPayout = ({ request, shown }) => ({
  customer: shown.customer,
  type: request.type,
  amount: formatDecimal(request.amountCents),
  note: request.note ?? '',
  reason: request.reason ?? '',
});

export const codeOf = (payout) => payout?.request.voucherCode;

/** The same voucher, or the same customer and type: one may be a correction of the other. */
export const mayCorrect = (a, b) =>
  codeOf(a) || codeOf(b)
    ? codeOf(a) === codeOf(b)
    : a.request.customerId === b.request.customerId && a.request.type === b.request.type;

export const isSamePayout = (a, b) => mayCorrect(a, b) && a.request.amountCents === b.request.amountCents;

/** True where the form is about that payout, whatever its amount says at the moment. */
export const isOnForm = ({ customer, type }, payout) =>
  mayCorrect({ request: { customerId: customer?.id, type } }, payout);

/** What `createAttempts` needs to know about cashouts. */
export const PAYOUTS = {
  idOf: (cashout) => cashout.clientRequestId,
  isSame: isSamePayout,
  replaces: mayCorrect,
  // The first release stored `seen` before it showed the receipt, so that proves no more than `unknown`.
  upgrade: ({ status, attempt }) => ({
    attempt: status === 'retired' ? null : attempt,
    unsaved: [{ ...attempt, isKept: true, isChecked: status === 'retired' }],
  }),
};
