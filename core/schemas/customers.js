import * as z from 'zod';
import { body, cursor, id, name, phoneDigits, visibleText } from './fields.js';

export const customerSchema = body({ name, phone: phoneDigits });

export const newCustomerSchema = customerSchema.extend({ id: id.optional() });

export const customerChangeSchema = customerSchema.partial();

export const customerSearchSchema = z.object({
  q: visibleText('Send one search text').max(200, 'Search for at most 200 characters').default(''),
  cursor,
});
