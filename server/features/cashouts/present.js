import { formatStoreMoment, formatStoreTime } from '#core/storeTime';

export const presentCashout = (scope, { seq, ...cashout }) =>
  Object.assign(cashout, {
    localTime: formatStoreTime(cashout.createdAt, scope.timezone),
    decidedAtLabel: formatStoreMoment(cashout.decidedAt, scope),
    selfApproved: cashout.decision === 'approved' && cashout.decidedBy === cashout.staffId,
  });
