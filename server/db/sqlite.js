import { existsSync, realpathSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { statementNames } from './prepared.js';
import { rowMakerFor } from './rows.js';

const LOCK_WAIT_MS = 5000;
const LOCK_RETRY_MS = 10;

export const sqliteFileIn = (dataDir) => join(dataDir, 'store-staff.sqlite');

const openFile = (file) => {
  // SQLite gives its journal files the mode of the main one.
  if (file !== ':memory:' && !existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // The library's default in WAL mode can lose a paid cashout in a power cut. macOS needs the second too.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // Erased personal details must not linger in free pages.
  database.pragma('secure_delete = ON');
  return database;
};

// SQLite goes on committing to a file that was deleted under it, and all of that is gone at the next start.
const watchForLoss = (database) => {
  if (database.memory) return () => {};
  // The first read creates the journal.
  database.pragma('schema_version');
  const files = [database.name, `${realpathSync(database.name)}-wal`];
  const identify = () => files.map((file) => statSync(file, { throwIfNoEntry: false })?.ino).join();
  const opened = identify();
  return () => {
    if (identify() !== opened)
      throw new Database.SqliteError('The database file was deleted or replaced', 'SQLITE_IOERR_GONE');
  };
};

const withQuickRows = (statement) => {
  if (!statement.reader) return statement;
  const toRow = rowMakerFor(statement.columns());
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
};

// Preparing each statement anew takes over a third more CPU time for a search, a page of history or a cashout.
const keepingPlans = (database) => {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare: (text) => {
      if (!statementNames.has(text)) return database.prepare(text);
      if (!statements.has(text)) statements.set(text, withQuickRows(database.prepare(text)));
      return statements.get(text);
    },
  };
};

export const sqliteDialect = (file) => {
  const database = openFile(file);
  const config = { database: keepingPlans(database) };
  const refuseIfLost = watchForLoss(database);
  // SQLite's own wait for a lock stops the whole process.
  database.pragma('busy_timeout = 0');

  class Driver extends SqliteDriver {
    /** While another program holds the write lock, tries again, and lets reads have the connection in between. */
    async #onceUnlocked(attempt) {
      const deadline = performance.now() + LOCK_WAIT_MS;
      for (;;) {
        try {
          return await attempt();
        } catch (error) {
          const mayWait = /^SQLITE_BUSY/.test(error.code) && !database.inTransaction;
          if (!mayWait || performance.now() > deadline) throw error;
        }
        await super.releaseConnection();
        await setTimeout(LOCK_RETRY_MS);
        await super.acquireConnection();
      }
    }

    async acquireConnection() {
      const connection = await super.acquireConnection();
      return {
        executeQuery: (query) => this.#onceUnlocked(() => connection.executeQuery(query)),
        streamQuery: (query) => connection.streamQuery(query),
      };
    }

    // A writer takes the lock as it begins, which is SQLite's form of locking the store's row.
    async beginTransaction(_connection, { accessMode }) {
      await this.#onceUnlocked(() => database.exec(accessMode === 'read only' ? 'begin' : 'begin immediate'));
    }

    async commitTransaction() {
      refuseIfLost();
      database.exec('commit');
    }

    // After a full disk SQLite has rolled back by itself, and a second try would hide the cause.
    async rollbackTransaction() {
      if (database.inTransaction) database.exec('rollback');
    }
  }

  // Kysely's own adapter runs migrations outside a transaction, so a crash would leave half of one.
  class Adapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
      return true;
    }
  }

  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createAdapter: () => new Adapter(),
  });
};
