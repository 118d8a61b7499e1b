// A draft whose fields are all blank again is no draft. Its row stays, since phones hold its version.
import { sql } from 'kysely';
import { DRAWER_FIELDS } from '#core/drawer';
import { SHIFT_FIELDS, STORE_FIELDS } from '#core/formulas';

const anyFilled = (alias, columns) =>
  columns.map((column) => `${alias}."${column}" is not null`).join(' or ');

const conditions = {
  cashouts: () => 'true',
  shift_reports: (alias) =>
    `${anyFilled(alias, [...SHIFT_FIELDS, ...DRAWER_FIELDS, 'cashCount', 'note'])}
      or exists (select 1 from machine_readings where "shiftReportId" = ${alias}.id)`,
  store_reports: (alias) => anyFilled(alias, [...STORE_FIELDS, 'note']),
};

export const DATED_TABLES = Object.keys(conditions);

/** The store's rows of one of those tables, without the blank drafts. */
export const writtenRows = (db, { storeId }, table, alias = table) =>
  db
    .selectFrom(`${table} as ${alias}`)
    .where(`${alias}.storeId`, '=', storeId)
    .where(sql.raw(`(${conditions[table](alias)})`));
