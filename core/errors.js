import { MAX_FIELD_PATH_LENGTH, MAX_PROBLEMS_LISTED } from './limits.js';
import { messages } from './messages.js';

/** Every error code, with its HTTP status and default message. */
export const errorCatalog = {
  invalid: [400, 'Check what you entered'],
  https_required: [400, 'This server answers only over HTTPS'],
  unauthorized: [401, 'Your session has ended. Sign in again'],
  forbidden: [403, 'You do not have access to this'],
  not_found: [404, 'Not found'],

  already_decided: [409, 'This cashout was already decided'],
  already_member: [409, 'This person already belongs to the store'],
  already_redeemed: [409, 'Already redeemed'],
  already_set_up: [409, 'This server is already set up. Sign in instead'],
  already_submitted: [409, 'This report was already submitted'],
  author_active: [409, 'Its author is still active, so only they can change it'],
  account_erased: [409, 'This account was erased'],
  clock_wrong: [409, 'The server’s clock is wrong. Tell whoever runs it'],
  customer_has_transactions: [409, messages.customerHasTransactions],
  day_locked: [409, 'This day is locked'],
  has_records: [409, 'This person has records in the store. Deactivate them instead'],
  label_taken: [409, 'Another machine has this name'],
  last_manager: [409, 'A store needs a manager. Make someone else a manager first'],
  meter_went_back: [409, 'Now is below Before. Correct one of them, or say that the meter was reset'],
  missing_readings: [409, 'Every active machine needs a reading'],
  name_taken: [409, 'You already have a store with this name'],
  not_completed: [409, 'Only a completed cashout can be reversed'],
  not_erasable: [409, 'This person has not asked for deletion and can still sign in'],
  not_submitted: [409, 'Submit the store report first'],
  pending_cashouts: [409, 'Approve or reject the pending cashouts first'],
  request_conflict: [409, 'This request ID is already in use'],
  request_retired: [409, 'This attempt was closed without saving. Start it again'],
  reset_not_allowed: [
    409,
    'This person is a manager, or belongs to a store that you do not run. Whoever runs the server can give them a code',
  ],
  shifts_missing: [409, 'Some shift reports are not submitted. Give a reason to lock without them'],
  stale_version: [409, 'The figures changed while you were looking. Check them again'],
  too_many_machines: [409, 'This store has reached its limit of machines'],
  voucher_invalid: [409, messages.voucherInvalid],
  works_elsewhere: [409, 'This person now works at another store, whose manager can do this'],

  too_large: [413, 'This is too large to send'],
  too_many_attempts: [429, 'Too many attempts. Wait a moment and try again'],
  internal: [500, 'The server hit a problem'],
  storage_unavailable: [503, 'The server cannot reach its database. Tell whoever runs it'],

  // Raised by the app alone.
  no_connection: [0, 'No connection'],
  other_tab: [0, 'Another tab took this over. Check the list first'],
  phone_storage: [0, 'This phone could not store it. Free some space'],
};

/** A refusal that a person can read. On the wire it is `{ code, message, ...details }`. */
export class AppError extends Error {
  constructor(code, { message, status, ...details } = {}) {
    const [defaultStatus, defaultMessage] = errorCatalog[code] ?? errorCatalog.internal;
    super(message ?? defaultMessage);
    this.name = 'AppError';
    this.code = code;
    this.status = status ?? defaultStatus;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/**
 * `fields` maps each field's path to its problem. The first problem doubles as the message. The sender chooses how
 * many fields there are and may choose their names, so both are cut short.
 */
export const invalidFields = (fields) => {
  const problems = Object.entries(fields)
    .slice(0, MAX_PROBLEMS_LISTED)
    .map(([path, problem]) => [path.slice(0, MAX_FIELD_PATH_LENGTH), problem]);
  return new AppError('invalid', { message: problems[0][1], fields: Object.fromEntries(problems) });
};

/** Returns the schema's clean value, or throws `invalid` with every field's first problem. */
export const parseOrThrow = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const issue of result.error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw invalidFields(fields);
};

export const orNotFound = (record) => {
  if (!record) throw new AppError('not_found');
  return record;
};
