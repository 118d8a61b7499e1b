// Rows that travel to or from the database as JSON.
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { jsonBuildObject } from 'kysely/helpers/sqlite';
import { dialectOf } from './prepared.js';

const ELEMENTS_OF = { postgres: sql`jsonb_array_elements`, sqlite: sql`jsonb_each` };

/** A JSON list of objects as a table, so that a statement is the same however many there are. */
export const jsonRows = (db, list) => sql`${ELEMENTS_OF[dialectOf(db)]}(${list})`.as('listed');

export const jsonField = (name) => sql`(listed.value ->> ${sql.lit(name)})`;

export const selectionsOf = (fields) => Object.entries(fields).map(([name, value]) => value.as(name));

/** `{ name: expression }` as the text of a JSON object. */
export const jsonTextOf = (db, fields) =>
  dialectOf(db) === 'postgres'
    ? sql`${jsonObjectFrom(db.selectNoFrom(selectionsOf(fields)))}::text`
    : jsonBuildObject(fields);
