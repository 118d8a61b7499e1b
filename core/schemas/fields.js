// Each input's rules, declared once for the app's forms and the server's routes.
import * as z from 'zod';
import { MAX_ENTRY_CENTS, MAX_NAME_LENGTH, PASSWORD_LENGTH, PHONE_DIGITS, REASON_LENGTH } from '../limits.js';
import { moneyProblems, parseMoney } from '../money.js';
import { hasDecimals, isRoundedNumber, withoutNumberFormat } from '../phones.js';
import { collapseSpaces, digitsOf, toPlainCharacters, withoutInvisibles } from '../text.js';

export const visibleText = (whenMissing) => z.string(whenMissing).overwrite(withoutInvisibles);

const tooLong = (max) => `Use at most ${max} characters`;

export const requiredLine = (whenMissing, max) =>
  visibleText(whenMissing).overwrite(collapseSpaces).min(1, whenMissing).max(max, tooLong(max));

/** Blank becomes null. Left out stays undefined, so that a partial update leaves the field alone. */
export const optionalText = (max) =>
  visibleText('Enter text')
    .trim()
    .max(max, tooLong(max))
    .transform((text) => text || null)
    .nullish();

export const id = z.guid('This is not a valid ID').toLowerCase();

export const name = requiredLine('Enter a name', MAX_NAME_LENGTH);

export const reason = visibleText('Give a reason')
  .overwrite(collapseSpaces)
  .min(REASON_LENGTH.min, `Give a reason of at least ${REASON_LENGTH.min} characters`)
  .max(REASON_LENGTH.max, tooLong(REASON_LENGTH.max));

export const phoneAsTyped = z
  .string('Enter a phone number')
  .overwrite(toPlainCharacters)
  .overwrite(collapseSpaces)
  .overwrite(withoutNumberFormat)
  .min(1, 'Enter a phone number')
  .max(40, tooLong(40))
  .refine(
    (text) => !isRoundedNumber(text),
    'A spreadsheet has rounded this number. Type it again in full, as text',
  )
  .refine((text) => !hasDecimals(text), 'A phone number has no decimals')
  .regex(/^[\d +()./\-‐-―−]*$/, 'Use digits only, with no letters or extension')
  .refine((text) => {
    const { length } = digitsOf(text);
    return length >= PHONE_DIGITS.min && length <= PHONE_DIGITS.max;
  }, `A phone number has ${PHONE_DIGITS.min} to ${PHONE_DIGITS.max} digits`);

export const phoneDigits = phoneAsTyped.transform(digitsOf);

export const email = visibleText('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, tooLong(254))
  .regex(z.regexes.html5Email, 'Write it like name@example.com');

export const newPassword = z
  .string('Choose a password')
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
  .max(PASSWORD_LENGTH.max, tooLong(PASSWORD_LENGTH.max));

export const role = z.enum(['staff', 'manager'], 'Choose staff or manager');

export const flag = z.boolean('Use true or false');

// Whether the name is a real timezone is the server's check, since the phone's list may be short.
export const timezone = requiredLine('Choose a timezone', 64);

export const businessDate = z.iso
  .date('Use a date like 2027-03-04')
  .refine((date) => date >= '2000-01-01', 'Use a date from the year 2000 on');

export const version = z.string('Send the version that was read').max(100, tooLong(100));

export const cursor = z
  .string('This is not a valid cursor')
  .max(4000, 'This is not a valid cursor')
  .optional();

export const entryCents = (whenMissing = 'Enter an amount') =>
  z
    .number({
      error: ({ input }) => (input === undefined || input === null ? whenMissing : 'Send a number of cents'),
    })
    .min(0, moneyProblems.negative)
    .max(MAX_ENTRY_CENTS, moneyProblems.tooLarge)
    .int('Send a whole number of cents');

export const amountCents = entryCents().min(1, 'Enter an amount above zero');

/** A form field that holds typed money and yields cents (null when blank), checked by `centsSchema`. */
export const typedMoney = (centsSchema) =>
  z
    .string()
    .transform((text, context) => {
      const { cents, problem } = parseMoney(text);
      if (problem) context.addIssue({ code: 'custom', message: problem });
      return cents;
    })
    .pipe(centsSchema);

export const body = (shape) => z.object(shape, 'Send a JSON object');
