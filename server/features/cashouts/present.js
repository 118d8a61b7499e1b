import { formatStoreMoment } from '#core/storeTime';

export const presentCashout = (scope, { seq, ...cashout }) =>
  Object.assign(cashout, {
    decidedAtLabel: formatStoreMoment(cashout.decidedAt, scope),
    selfApproved: cashout.decision === 'approved' && cashout.decidedBy === cashout.staffId,
  });
