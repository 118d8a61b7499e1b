import { formatStoreMoment } from '#core/storeTime';

/** Completes the row in place: with a copy of each, a page of history takes half as much CPU time again. */
export const presentCashout = (scope, row) => {
  row.seq = undefined;
  row.localDate ??= row.businessDate;
  row.decidedAtLabel = formatStoreMoment(row.decidedAt, scope);
  row.selfApproved = row.decision === 'approved' && row.decidedBy === row.staffId;
  return row;
};
