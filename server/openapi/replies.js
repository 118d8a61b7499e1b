// Each route's successful answers, by status: a schema, a media type, or null for no body.
// The test server holds every answer to this table, so it cannot drift from the code.
import * as z from 'zod';
import * as record from './records.js';

const { date, flag, int, listOf, object, text } = record;

const NO_CONTENT = { 204: null };
const ok = (reply) => ({ 200: reply });
const created = (reply) => ({ 201: reply });
const repeatable = (reply) => ({ 201: reply, 200: reply });

const serverReplies = {
  'GET /health': ok(object({ status: text, backupFailing: flag.optional() })),
  'POST /auth/setup': created(record.Session),
  'POST /auth/sign-in': ok(record.Session),
  'POST /auth/refresh': ok(record.Session),
  'POST /auth/sign-out': NO_CONTENT,
  'POST /auth/lookup-invite': ok(record.Invitee),
  'POST /auth/accept-invite': created(record.Session),
  'POST /auth/forgot-password': { 202: object({ message: text }) },
  'POST /auth/reset-password': NO_CONTENT,
  'GET /me': ok(record.User),
  'PATCH /me': ok(record.User),
  'POST /me/password': NO_CONTENT,
  'PUT /me/photo': ok(object({ photoUrl: text })),
  'DELETE /me/photo': NO_CONTENT,
  'GET /photos/:id': ok('image/*'),
  'POST /me/deletion-request': ok(record.User),
  'DELETE /me/deletion-request': ok(record.User),
  'POST /stores': repeatable(record.Store),
};

const storeReplies = {
  'GET /home': ok(record.Home),
  'GET /customers': ok(listOf(record.Customer)),
  'POST /customers': repeatable(record.Customer),
  'GET /customers/:id': ok(record.Customer),
  'PATCH /customers/:id': ok(record.Customer),
  'DELETE /customers/:id': NO_CONTENT,
  'GET /customers/:id/recent-cashouts': ok(listOf(record.Cashout.and(object({ ageMs: int })))),
  'GET /cashouts': ok(listOf(record.Cashout)),
  'POST /cashouts': repeatable(record.Cashout),
  'POST /cashouts/settle': ok(object({ cashout: record.Cashout.nullable() })),
  'GET /cashouts/suggestions': ok(
    object({ amountsCents: z.array(int), unusualAboveCents: int, recentCustomers: z.array(record.Customer) }),
  ),
  'GET /cashouts/:id': ok(record.Cashout.and(object({ dayLocked: flag }))),
  'POST /cashouts/:id/approve': ok(record.Cashout),
  'POST /cashouts/:id/reject': ok(record.Cashout),
  'POST /cashouts/:id/reverse': ok(record.Cashout),
  'POST /vouchers/lookup': ok(record.Voucher),
  'GET /vouchers': ok(listOf(record.Voucher, { outstandingCount: int, outstandingCents: int })),
  'POST /vouchers': repeatable(record.Voucher),
  'POST /vouchers/batch': repeatable(listOf(record.Voucher)),
  'GET /vouchers/:id': ok(record.Voucher),
  'GET /vouchers/batch/:id': ok(listOf(record.Voucher)),
  'POST /vouchers/:id/void': ok(record.Voucher),
  'GET /machines': ok(listOf(record.Machine)),
  'POST /machines': created(record.Machine),
  'POST /machines/batch': created(listOf(record.Machine)),
  'PATCH /machines/:id': ok(record.Machine),
  'GET /staff': ok(listOf(record.StaffUser)),
  'PATCH /staff/:id': ok(record.StaffUser),
  'DELETE /staff/:id': NO_CONTENT,
  'POST /staff/:id/erase': ok(record.StaffUser),
  'GET /invites': ok(listOf(record.Invitation)),
  'POST /invites': created(record.Invitation),
  'DELETE /invites/:id': NO_CONTENT,
  'GET /audit': ok(listOf(record.AuditEvent)),
  'PUT /name': ok(record.Store),
  'GET /days': ok(listOf(record.DaySummary)),
  'GET /unlocked-days': ok(object({ count: int, oldestDate: date.nullable() })),
  'GET /trends': ok(
    object({ from: date, to: date, days: z.array(record.DaySummary), machines: z.array(record.MachineNet) }),
  ),
  'GET /days/:date/cashout-totals': ok(
    record.CashoutTotals.and(object({ groups: z.array(record.CashoutGroup) })),
  ),
  'GET /days/:date/shift-report': ok(record.ShiftReport),
  'PUT /days/:date/shift-report': ok(record.ShiftReport),
  'POST /days/:date/shift-report/submit': ok(record.ShiftReport),
  'GET /days/:date/shift-reports/:staffId': ok(record.ShiftReport),
  'GET /days/:date/store-report': ok(record.StoreReport),
  'PUT /days/:date/store-report': ok(record.StoreReport),
  'POST /days/:date/store-report/submit': ok(record.StoreReport),
  'POST /days/:date/reopen': ok(record.StoreReport),
  'POST /days/:date/lock': ok(record.StoreReport),
  'GET /exports/cashouts.csv': ok('text/csv'),
  'GET /exports/shifts.csv': ok('text/csv'),
  'GET /exports/days.csv': ok('text/csv'),
};

export const repliesOf = ({ method, url }) => {
  const [, inStore, path] = /^\/api\/v1(\/stores\/:storeId)?(.*)$/.exec(url);
  const replies = (inStore ? storeReplies : serverReplies)[`${method} ${path}`];
  if (!replies) throw new Error(`${method} ${url} is missing from server/openapi/replies.js`);
  return replies;
};
