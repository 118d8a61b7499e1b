// The services refuse all of this first, with a message. These triggers hold if a service is ever wrong.
const dayIsLocked = (row) =>
  `exists (select 1 from day_locks where "storeId" = ${row}."storeId" and "businessDate" = ${row}."businessDate")`;

const shiftIsClosed = (row) =>
  `exists (select 1 from shift_reports where id = ${row}."shiftReportId" and status = 'locked')`;

const CASHOUT_FACTS = `id, "storeId", "customerId", "staffId", type, "amountCents", "voucherId",
  "businessDate", "createdAt", "localTime", "clientRequestId"`;

export default ({ forbid }) => [
  ...['cashouts', 'shift_reports', 'store_reports'].flatMap((table) => [
    forbid(`${table}_not_added_to_locked_day`, `insert on ${table}`, dayIsLocked('new')),
    forbid(`${table}_not_changed_on_locked_day`, `update of status on ${table}`, dayIsLocked('old')),
  ]),
  forbid(
    'locked_shift_figures_are_final',
    `update of "businessDate", "staffId", "startCents", "bonusCents", "extraCents",
       "totalInCents", "totalOutCents", "payoutCents", "finalCents" on shift_reports`,
    dayIsLocked('old'),
  ),
  forbid('locked_store_figures_are_final', 'update on store_reports', dayIsLocked('old')),
  forbid('locked_readings_not_added', 'insert on machine_readings', shiftIsClosed('new')),
  forbid('locked_readings_not_changed', 'update on machine_readings', shiftIsClosed('old')),
  forbid('locked_readings_not_deleted', 'delete on machine_readings', shiftIsClosed('old')),

  forbid('cashouts_never_edited', `update of ${CASHOUT_FACTS} on cashouts`, 'true'),
  forbid('rejection_is_final', 'update of status on cashouts', `old.status = 'rejected'`),
  forbid(
    'retired_request_never_paid',
    'insert on cashouts',
    'exists (select 1 from cashout_requests where id = new."clientRequestId" and "retiredAt" is not null)',
  ),
  forbid('spent_voucher_is_final', 'update on vouchers', `old.status <> 'issued'`),

  ...['cashout_requests', 'day_locks', 'audit_events'].map((table) =>
    forbid(`${table}_never_changed`, `update on ${table}`, 'true'),
  ),
  ...[
    'cashouts',
    'cashout_requests',
    'vouchers',
    'shift_reports',
    'store_reports',
    'day_locks',
    'audit_events',
  ].map((table) => forbid(`${table}_never_deleted`, `delete on ${table}`, 'true')),
];
