// Many rows as one value, a JSON list of objects, so that a statement is the same however many there are.
import { sql } from 'kysely';
import { dialectOf } from './prepared.js';

const ELEMENTS_OF = { postgres: sql`jsonb_array_elements`, sqlite: sql`jsonb_each` };

export const jsonRows = (db, list) => sql`${ELEMENTS_OF[dialectOf(db)]}(${list})`.as('listed');

export const jsonField = (name) => sql`(listed.value ->> ${sql.lit(name)})`;
