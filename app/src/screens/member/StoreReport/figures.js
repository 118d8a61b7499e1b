import { EXPENSE_FIELDS, storeFinalOf, storeTotals } from '@store-staff/core/formulas';
import { NOTE } from '@/features/drafts/logic/kinds';

export const BANK_START = 'bankStartCents';

/** The order of the sum: the expenses lead to Profit, and Bank Start from there to Final. */
export const FIELD_ORDER = [...EXPENSE_FIELDS, BANK_START, NOTE];

export const isFigure = (name) => name !== NOTE;

const UNKNOWN = { profitCents: null, finalCents: null };

/**
 * Profit and Final as the screen shows them, each null unless all of its parts are known. In `typed`, a blank
 * field is null and an unreadable one undefined. Once submitted, the server's figures are the only ones.
 */
export const shownTotals = (report, typed) => {
  if (!report) return UNKNOWN;
  if (report.submittedAt) return { profitCents: report.profitCents, finalCents: report.finalCents };
  if (EXPENSE_FIELDS.some((field) => typed[field] === undefined)) return UNKNOWN;
  const { profitCents, finalCents } = storeTotals({ ...report, ...typed });
  return { profitCents, finalCents: storeFinalOf({ bankStartCents: typed[BANK_START] ?? null, finalCents }) };
};
