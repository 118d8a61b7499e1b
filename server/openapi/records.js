// What the API answers with. Each is open to further fields, which a client should ignore.
import * as z from 'zod';
import { READING_FIELDS, SHIFT_FIELDS, STORE_FIELDS } from '#core/formulas';
import { CASHOUT_STATUSES, CASHOUT_TYPES } from '#core/schemas/cashouts';

export const records = z.registry();

export const object = z.looseObject;
export const [text, int, flag] = [z.string(), z.int(), z.boolean()];
export const date = z.iso.date();
const [id, instant] = [z.guid(), z.iso.datetime()];
const role = z.enum(['staff', 'manager']);
const storeTime = text.describe('In the store’s timezone, written for people');

const record = (name, shape) => object(shape).register(records, { id: name });
const each = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));

export const listOf = (item, more) => object({ items: z.array(item), nextCursor: text.nullable(), ...more });

export const Refusal = record('Error', {
  code: text,
  message: text,
  fields: z.record(text, text).optional(),
});

export const Store = record('Store', { id, name: text, timezone: text, createdAt: instant });

const person = {
  id,
  displayName: text,
  ...each(['email', 'phone', 'address', 'photoUrl'], text.nullable()),
  active: flag,
  deletionRequestedAt: instant.nullable(),
  deletionDueDate: date.nullable(),
};

export const User = record('User', {
  ...person,
  storeId: id.nullable(),
  role: role.nullable(),
  stores: z.array(object({ id, name: text, timezone: text, role })),
});

export const StaffUser = record('StaffUser', {
  ...person,
  storeId: id,
  role,
  ...each(['isLastManager', 'canChange', 'canRemove', 'canErase'], flag),
});

export const Session = record('Session', { accessToken: text, refreshToken: text, user: User });

export const Invitation = record('Invitation', {
  id,
  email: text,
  role,
  expiresAt: instant,
  code: text.optional().describe('Only in the answer that creates it'),
});

export const Invitee = object({ storeId: id, storeName: text, email: text, role, hasAccount: flag });

export const CashoutTotals = record('CashoutTotals', {
  ...each(['count', 'completedCents', 'pendingCents', 'pendingCount', 'rejectedCents'], int),
  byType: object(each(CASHOUT_TYPES, int)).describe('Completed cents of each type'),
});

export const Customer = record('Customer', {
  ...each(['id', 'storeId', 'createdBy'], id),
  ...each(['name', 'phone'], text),
  ...each(['createdAt', 'updatedAt'], instant),
  lastCashoutDate: date.nullable(),
  sharesPhoneWith: z.array(object({ id, name: text })).optional(),
  totals: CashoutTotals.optional(),
});

export const Machine = record('Machine', { id, storeId: id, label: text, active: flag });

export const Voucher = record('Voucher', {
  ...each(['id', 'storeId', 'issuedBy'], id),
  code: text,
  amountCents: int,
  status: z.enum(['issued', 'redeemed', 'void']),
  createdAt: instant,
  redeemedCashoutId: id.nullable(),
  redeemedAt: instant.nullable(),
  paidByName: text.nullable(),
});

const cashoutKind = { type: z.enum(CASHOUT_TYPES), status: z.enum(CASHOUT_STATUSES), amountCents: int };

export const Cashout = record('Cashout', {
  ...each(['id', 'storeId', 'customerId', 'staffId', 'clientRequestId'], id),
  ...cashoutKind,
  ...each(['voucherId', 'decidedBy'], id.nullable()),
  ...each(['note', 'reason', 'decidedByName', 'decisionReason'], text.nullable()),
  ...each(['customerName', 'staffName'], text),
  businessDate: date,
  createdAt: instant,
  localTime: storeTime,
  decision: z.enum(['approved', 'rejected', 'reversed']).nullable(),
  decidedAt: instant.nullable(),
  selfApproved: flag,
  replayed: z.literal(true).optional(),
});

export const CashoutGroup = object({ staffId: id, staffName: text, count: int, ...cashoutKind });

const machineTotals = each(['totalInCents', 'totalOutCents'], int);

const report = {
  id: id.nullable().describe('Null until something is saved'),
  storeId: id,
  businessDate: date,
  status: z.enum(['draft', 'submitted', 'locked']),
  submittedAt: instant.nullable(),
  version: text,
  changedSinceSubmit: flag,
  ...machineTotals,
  finalCents: int,
  cashouts: CashoutTotals,
};

export const ShiftReport = record('ShiftReport', {
  ...report,
  staffId: id,
  ...each([...SHIFT_FIELDS, 'payoutAtSubmitCents', 'finalAtSubmitCents'], int.nullable()),
  ...each(['payoutCents', 'paidAfterMidnightCents'], int),
  note: text.nullable(),
  readings: z.array(
    object({ id, shiftReportId: id, machineId: id, ...each(READING_FIELDS, int.nullable()) }),
  ),
  machines: z.array(object({ id, label: text, active: flag })),
});

export const MachineNet = object({
  machineId: id,
  label: text,
  ...each(['inCents', 'outCents', 'netCents'], int),
});

export const StoreReport = record('StoreReport', {
  ...report,
  ...each([...STORE_FIELDS, 'previousFinalCents'], int.nullable()),
  profitCents: int,
  submittedBy: id.nullable(),
  lock: object({ lockedBy: id, lockedAt: instant, reason: text.nullable() }).nullable(),
  shifts: z.array(
    object({
      staffId: id,
      staffName: text,
      version: text,
      state: z.enum(['submitted', 'draft', 'missing']),
      payoutCents: int,
      finalCents: int.nullable(),
      needsLockReason: flag,
    }),
  ),
  ...each(['machines', 'duplicateReadings'], z.array(MachineNet)),
  ...each(['pendingCashouts', 'reversals', 'selfApprovals'], z.array(Cashout)),
});

const dayStatus = z.enum(['none', 'draft', 'submitted', 'locked']);

const DatedStatus = object({ businessDate: date, status: dayStatus });

export const DaySummary = record('DaySummary', {
  ...DatedStatus.shape,
  ...machineTotals,
  profitCents: int,
  ...each([...STORE_FIELDS, 'finalCents'], int.nullable()),
});

const shiftProgress = DatedStatus.extend({ machineCount: int, machinesRead: int });

export const Home = record('Home', {
  businessDate: date,
  storeName: text,
  locked: flag,
  ...each(['paidTodayCents', 'myPaidCents', 'pendingCents', 'pendingCount', 'minutesLeftToday'], int),
  shift: shiftProgress,
  unfinishedShift: shiftProgress.nullable(),
  storeReportDate: date.optional().describe('For managers: the date to close next'),
  backupFailing: flag.optional().describe('For managers, while the daily backup cannot be made'),
});

export const AuditEvent = record('AuditEvent', {
  id: text,
  action: text,
  businessDate: date,
  createdAt: instant,
  ...each(['actorId', 'staffId', 'subjectId', 'reason', 'actorName', 'staffName'], text.nullable()),
  details: object({}),
});
