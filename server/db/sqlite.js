import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { statementNames } from './prepared.js';

export const SQLITE_FILE_NAME = 'store-staff.sqlite';

const openFile = (file) => {
  // SQLite gives its journal files the mode of the main one.
  if (file !== ':memory:') closeSync(openSync(file, 'a', 0o600));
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

const keepingPlans = (database) => {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare: (text) => {
      if (!statementNames.has(text)) return database.prepare(text);
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
  };
};

export const sqliteDialect = (file) => {
  const database = openFile(file);
  const config = { database: keepingPlans(database) };

  class Driver extends SqliteDriver {
    // A writer takes the lock as it begins, which is SQLite's form of locking the store's row.
    async beginTransaction(_connection, { accessMode }) {
      database.exec(accessMode === 'read only' ? 'begin' : 'begin immediate');
    }

    async commitTransaction() {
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
