// Moves every row between a SQLite file and PostgreSQL, so that a backup has one format and fits both.
import { sql } from 'kysely';

const BATCH_ROWS = 200;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** In the order they were created, which puts each table after those it refers to. */
const tableNames = async (sqlite) => {
  const tables = await rowsOf(
    sqlite,
    sql`select name from sqlite_schema
        where name in (select name from pragma_table_list where type = 'table')
          and name not like 'sqlite%' and name not like 'kysely%'
        order by rowid`,
  );
  return tables.map(({ name }) => name);
};

async function* postgresBatches(postgres, table) {
  await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(postgres);
  const next = () => rowsOf(postgres, sql`fetch ${sql.lit(BATCH_ROWS)} from copied`);
  for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
  await sql`close copied`.execute(postgres);
}

async function* sqliteBatches(sqlite, table) {
  let rows = [];
  for await (const row of sqlite.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) < BATCH_ROWS) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

const insertAll = async (db, table, batches) => {
  for await (const rows of batches) await db.insertInto(table).values(rows).execute();
};

// The triggers guard new records, and would refuse these: a locked day's cashouts, for one.
const withoutSqliteTriggers = async (sqlite, work) => {
  const triggers = await rowsOf(sqlite, sql`select name, sql from sqlite_schema where type = 'trigger'`);
  for (const { name } of triggers) await sql`drop trigger ${sql.id(name)}`.execute(sqlite);
  await work();
  for (const trigger of triggers) await sql.raw(trigger.sql).execute(sqlite);
  for (const { name } of await rowsOf(sqlite, sql`select name from pragma_table_list where type = 'virtual'`))
    await sqlite
      .insertInto(name)
      .values({ [name]: 'rebuild' })
      .execute();
};

/** `postgres` is a transaction that sees one moment, and `emptySqlite` a newly migrated database. */
export const copyToSqlite = (postgres, emptySqlite) =>
  emptySqlite.transaction().execute((sqlite) =>
    withoutSqliteTriggers(sqlite, async () => {
      for (const table of await tableNames(sqlite))
        await insertAll(sqlite, table, postgresBatches(postgres, table));
    }),
  );

const continueRowNumbers = async (postgres) => {
  const columns = await rowsOf(
    postgres,
    sql`select table_name as "table", column_name as "column" from information_schema.columns
        where is_identity = 'YES' and table_schema = current_schema()`,
  );
  for (const { table, column } of columns) {
    await sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.id(column)}))
              from ${sql.table(table)}`.execute(postgres);
  }
};

/** Replaces all that the transaction `postgres` sees. */
export const copyToPostgres = async (sqlite, postgres) => {
  const tables = await tableNames(sqlite);
  await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(postgres);
  for (const table of tables) {
    await sql`alter table ${sql.table(table)} disable trigger user`.execute(postgres);
    await insertAll(postgres, table, sqliteBatches(sqlite, table));
    await sql`alter table ${sql.table(table)} enable trigger user`.execute(postgres);
  }
  await continueRowNumbers(postgres);
  await sql`analyze ${sql.join(tables.map(sql.table))}`.execute(postgres);
};
