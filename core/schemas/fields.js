// Each input's rules, declared once for the app's forms and the server's routes.
import * as z from 'zod';
import { msg, saying, t } from '../language.js';
import { MAX_ENTRY_CENTS, MAX_NAME_LENGTH, PASSWORD_LENGTH, PHONE_DIGITS, REASON_LENGTH } from '../limits.js';
import { moneyProblems, parseMoney } from '../money.js';
import { hasDecimals, isRoundedNumber, withoutNumberFormat } from '../phones.js';
import { collapseSpaces, digitsOf, toPlainCharacters, withoutInvisibles } from '../text.js';

export const visibleText = (whenMissing) => z.string(whenMissing).overwrite(withoutInvisibles);

const tooLong = (max) => saying('Use at most {max} characters', { max });

export const requiredLine = (whenMissing, max) =>
  visibleText(whenMissing).overwrite(collapseSpaces).min(1, whenMissing).max(max, tooLong(max));

/** Blank becomes null. Left out stays undefined, so that a partial update leaves the field alone. */
export const optionalText = (max) =>
  visibleText(saying('Enter text'))
    .trim()
    .max(max, tooLong(max))
    .transform((text) => text || null)
    .nullish();

export const id = z.guid(saying('This is not a valid ID')).toLowerCase();

export const name = requiredLine(saying('Enter a name'), MAX_NAME_LENGTH);

export const reason = visibleText(saying('Give a reason'))
  .overwrite(collapseSpaces)
  .min(REASON_LENGTH.min, saying('Give a reason of at least {min} characters', { min: REASON_LENGTH.min }))
  .max(REASON_LENGTH.max, tooLong(REASON_LENGTH.max));

export const phoneAsTyped = z
  .string(saying('Enter a phone number'))
  .overwrite(toPlainCharacters)
  .overwrite(collapseSpaces)
  .overwrite(withoutNumberFormat)
  .min(1, saying('Enter a phone number'))
  .max(40, tooLong(40))
  .refine(
    (text) => !isRoundedNumber(text),
    saying('A spreadsheet has rounded this number. Type it again in full, as text'),
  )
  .refine((text) => !hasDecimals(text), saying('A phone number has no decimals'))
  .regex(/^[\d +()./\-‐-―−]*$/, saying('Use digits only, with no letters or extension'))
  .refine(
    (text) => {
      const { length } = digitsOf(text);
      return length >= PHONE_DIGITS.min && length <= PHONE_DIGITS.max;
    },
    saying('A phone number has {min} to {max} digits', { min: PHONE_DIGITS.min, max: PHONE_DIGITS.max }),
  );

export const phoneDigits = phoneAsTyped.transform(digitsOf);

export const email = visibleText(saying('Enter an e-mail address'))
  .trim()
  .toLowerCase()
  .min(1, saying('Enter an e-mail address'))
  .max(254, tooLong(254))
  .regex(z.regexes.html5Email, saying('Write it like name@example.com'));

export const newPassword = z
  .string(saying('Choose a password'))
  .min(PASSWORD_LENGTH.min, saying('Use at least {min} characters', { min: PASSWORD_LENGTH.min }))
  .max(PASSWORD_LENGTH.max, tooLong(PASSWORD_LENGTH.max));

export const role = z.enum(['staff', 'manager'], saying('Choose staff or manager'));

export const flag = z.boolean(saying('Use true or false'));

// Whether the name is a real timezone is the server's check, since the phone's list may be short.
export const timezone = requiredLine(saying('Choose a timezone'), 64);

export const businessDate = z.iso
  .date(saying('Use a date like 2027-03-04'))
  .refine((date) => date >= '2000-01-01', saying('Use a date from the year 2000 on'));

/** What the phone's clock says as it sends a write. It can stop a write, and never dates one. */
export const phoneTime = z.iso
  .datetime({ offset: true, error: msg('Send a time like 2027-03-04T18:00:00Z') })
  .max(40, saying('Send a time like 2027-03-04T18:00:00Z'))
  .nullish();

export const version = z.string(saying('Send the version that was read')).max(100, tooLong(100));

export const cursor = z
  .string(saying('This is not a valid cursor'))
  .max(4000, saying('This is not a valid cursor'))
  .optional();

export const entryCents = (whenMissing = saying('Enter an amount')) =>
  z
    .number({
      error: ({ input }) =>
        input === undefined || input === null ? whenMissing.error() : t('Send a number of cents'),
    })
    .min(0, { error: () => moneyProblems.negative })
    .max(MAX_ENTRY_CENTS, { error: () => moneyProblems.tooLarge })
    .int(saying('Send a whole number of cents'));

export const amountCents = entryCents().min(1, saying('Enter an amount above zero'));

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

export const body = (shape) => z.object(shape, saying('Send a JSON object'));
