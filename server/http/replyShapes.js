// The parts from which each feature's `replies.js` describes its answers. A record is open to further fields.
import * as z from 'zod';

export const object = z.looseObject;
export const [text, int, flag] = [z.string(), z.int(), z.boolean()];
export const [id, date, instant] = [z.guid(), z.iso.date(), z.iso.datetime()];
export const role = z.enum(['staff', 'manager']);
export const storeTime = text.describe('In the store’s timezone, written for people');

/** An object that has a name in the OpenAPI document. */
export const record = (name, shape) => object(shape).meta({ id: name });
export const each = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));
export const listOf = (item, more) => object({ items: z.array(item), nextCursor: text.nullable(), ...more });
export const file = (mediaType) => ({ content: { [mediaType]: { schema: z.file() } } });

// A route's successful answers, by status.
export const ok = (reply) => ({ 200: reply });
export const created = (reply) => ({ 201: reply });
export const repeatable = (reply) => ({ 201: reply, 200: reply });
export const NO_CONTENT = { 204: z.null() };

export const Refusal = record('Error', {
  code: text,
  message: text,
  fields: z.record(text, text).optional(),
});
