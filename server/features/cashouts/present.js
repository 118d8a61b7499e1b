import { formatStoreMoment } from '#core/storeTime';

/** Completes the row in place: copying each one would double the time that a list takes. */
export const presentCashout = (scope, row) => {
  row.seq = undefined;
  row.localDate ??= row.businessDate;
  row.decidedAtLabel = formatStoreMoment(row.decidedAt, scope);
  row.selfApproved = row.decision === 'approved' && row.decidedBy === row.staffId;
  return row;
};
