import { currentLanguage, msg, reworded, translated } from './language.js';
import { MAX_FIELD_PATH_LENGTH, MAX_PROBLEMS_LISTED } from './limits.js';

/** Every error code, with its HTTP status and default message. */
export const errorCatalog = translated({
  invalid: [400, msg('Check what you entered')],
  https_required: [400, msg('This server answers only over HTTPS')],
  unauthorized: [401, msg('Your session has ended. Sign in again')],
  forbidden: [403, msg('You do not have access to this')],
  not_found: [404, msg('Not found')],

  already_decided: [409, msg('This cashout was already decided')],
  already_member: [409, msg('This person already belongs to the store')],
  already_redeemed: [409, msg('Already redeemed')],
  already_set_up: [409, msg('This server is already set up. Sign in instead')],
  already_submitted: [409, msg('This report was already submitted')],
  author_active: [409, msg('Its author is still active, so only they can change it')],
  account_erased: [409, msg('This account was erased')],
  clock_wrong: [409, msg('The server’s clock is wrong. Tell whoever runs it')],
  customer_has_transactions: [409, msg('Customer has transactions')],
  day_locked: [409, msg('This day is locked')],
  has_records: [409, msg('This person has records in the store. Deactivate them instead')],
  label_taken: [409, msg('Another machine has this name')],
  last_manager: [409, msg('A store needs a manager. Make someone else a manager first')],
  meter_went_back: [409, msg('Now is below Before. Correct one of them, or say that the meter was reset')],
  missing_readings: [409, msg('Every active machine needs a reading')],
  name_taken: [409, msg('You already have a store with this name')],
  not_completed: [409, msg('Only a completed cashout can be reversed')],
  not_erasable: [409, msg('This person has not asked for deletion and can still sign in')],
  not_submitted: [409, msg('Submit the store report first')],
  pending_cashouts: [409, msg('Approve or reject the pending cashouts first')],
  request_conflict: [409, msg('This request ID is already in use')],
  request_retired: [409, msg('This attempt was closed without saving. Start it again')],
  reset_not_allowed: [
    409,
    msg(
      'This person is a manager, or belongs to a store that you do not run. Whoever runs the server can give them a code',
    ),
  ],
  shifts_missing: [409, msg('Some shift reports are not submitted. Give a reason to lock without them')],
  stale_version: [409, msg('The figures changed while you were looking. Check them again')],
  too_many_machines: [409, msg('This store has reached its limit of machines')],
  voucher_invalid: [409, msg('Voucher not valid')],
  works_elsewhere: [409, msg('This person now works at another store, whose manager can do this')],

  too_large: [413, msg('This is too large to send')],
  too_many_attempts: [429, msg('Too many attempts. Wait a moment and try again')],
  internal: [500, msg('The server hit a problem')],
  storage_unavailable: [503, msg('The server cannot reach its database. Tell whoever runs it')],

  // Raised by the app alone.
  no_connection: [0, msg('No connection')],
  other_tab: [0, msg('Another tab took this over. Check the list first')],
  phone_storage: [0, msg('This phone could not store it. Free some space')],
});

const wordedNow = (text, otherwise) => (typeof text === 'function' ? text() : reworded(text, otherwise));

/**
 * A refusal that a person can read. On the wire it is `{ code, message, ...details }`. It is read in the language
 * of whoever reads it, so a message or a field's problem whose values vary is given as a function.
 */
export class AppError extends Error {
  constructor(code, { message, status, ...details } = {}) {
    const usual = errorCatalog[code] ?? errorCatalog.internal;
    const said = typeof message === 'function' ? message() : (message ?? usual[1]);
    const language = currentLanguage();
    super(said);
    Object.defineProperty(this, 'message', {
      get: () => (currentLanguage() === language ? said : wordedNow(message ?? said, usual[1])),
    });
    this.name = 'AppError';
    this.code = code;
    this.status = status ?? usual[0];
    this.details = details;
  }

  toJSON() {
    const json = { code: this.code, message: this.message, ...this.details };
    json.fields &&= Object.fromEntries(
      Object.entries(json.fields).map(([path, problem]) => [path, wordedNow(problem)]),
    );
    return json;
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
