import { sumOf } from '#core/formulas';

/** The cashouts that pay what a machine owes. Vouchers and bonuses are the store's own money. */
export const MACHINE_WIN_TYPES = ['normal', 'without_proof'];

const gapOf = (paidCents, outCents) => ({ amountCents: paidCents - outCents, paidCents, outCents });

const readNoMachine = ({ totalInCents, totalOutCents }) => totalInCents + totalOutCents === 0;

/** `payers` and the submitted `shifts` are those of one date, and `settings` are that date's. */
export const findPaidOverOut = (payers, shifts, { cashoutsPayMachineOut, toleranceCents }) => {
  const shiftOf = new Map(shifts.map((shift) => [shift.staffId, shift]));
  if (!cashoutsPayMachineOut || !payers.every(({ staffId }) => shiftOf.has(staffId))) return [];

  const finding = { kind: 'paid_over_out', businessDate: payers[0].businessDate };
  const ofDate = gapOf(sumOf(payers, 'paidCents'), sumOf(shifts, 'totalOutCents'));
  if (ofDate.amountCents <= toleranceCents) return [];
  // Their OUT is on someone else's report, so no person's own gap means anything.
  if (payers.some(({ staffId, paidCents }) => paidCents > 0 && readNoMachine(shiftOf.get(staffId))))
    return [{ ...finding, ...ofDate }];

  return payers
    .map(({ staffId, paidCents }) => {
      const { staffName, totalOutCents } = shiftOf.get(staffId);
      return { ...finding, staffId, staffName, ...gapOf(paidCents, totalOutCents) };
    })
    .filter(({ amountCents }) => amountCents > toleranceCents);
};
