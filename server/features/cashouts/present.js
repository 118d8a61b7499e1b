import { formatStoreMoment } from '#core/storeTime';

/** Field by field: Node 20 is slow to add fields to a row or a spread of it, a third of the time of a page of history. */
export const presentCashout = (scope, row) => ({
  id: row.id,
  storeId: row.storeId,
  customerId: row.customerId,
  customerName: row.customerName,
  staffId: row.staffId,
  staffName: row.staffName,
  type: row.type,
  amountCents: row.amountCents,
  voucherId: row.voucherId,
  note: row.note,
  reason: row.reason,
  status: row.status,
  businessDate: row.businessDate,
  createdAt: row.createdAt,
  localDate: row.localDate ?? row.businessDate,
  localTime: row.localTime,
  clientRequestId: row.clientRequestId,
  decision: row.decision,
  decidedBy: row.decidedBy,
  decidedByName: row.decidedByName,
  decidedAt: row.decidedAt,
  decidedAtLabel: formatStoreMoment(row.decidedAt, scope),
  decisionReason: row.decisionReason,
  selfApproved: row.decision === 'approved' && row.decidedBy === row.staffId,
});
