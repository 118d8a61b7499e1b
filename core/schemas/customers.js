import * as z from 'zod';
import { saying } from '../language.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { body, cursor, id, name, optionalText, phoneDigits, visibleText } from './fields.js';

export const customerSchema = body({ name, phone: phoneDigits });

export const newCustomerSchema = customerSchema.extend({ id: id.optional() });

export const notedCustomerSchema = customerSchema.extend({ note: optionalText(MAX_NOTE_LENGTH) });

export const customerChangeSchema = notedCustomerSchema.partial();

export const customerSearchSchema = z.object({
  q: visibleText(saying('Send one search text'))
    .max(200, saying('Search for at most 200 characters'))
    .default(''),
  cursor,
});

export const customerImportSchema = z.object({
  preview: z.stringbool(saying('Use true or false')).default(false),
});
