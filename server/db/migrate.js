import { Migrator, sql } from 'kysely';
import { ddlFor } from './ddl.js';
import accounts from './migrations/001-accounts.js';
import records from './migrations/002-records.js';
import guards from './migrations/003-guards.js';
import customerSearch from './migrations/004-customer-search.js';
import speed from './migrations/005-speed.js';
import access from './migrations/006-access.js';
import clockAndStaffIndex from './migrations/007-clock-and-staff-index.js';
import settings from './migrations/009-settings.js';
import metersAndDrawer from './migrations/010-meters-and-drawer.js';
import customers from './migrations/011-customers.js';
import findings from './migrations/013-findings.js';
import periodTotals from './migrations/014-period-totals.js';
import voucherSearch from './migrations/015-voucher-search.js';
import { dialectOf } from './prepared.js';

// A released migration never changes. Add the next number instead.
const statementsOf = {
  '001-accounts': accounts,
  '002-records': records,
  '003-guards': guards,
  '004-customer-search': customerSearch,
  '005-speed': speed,
  '006-access': access,
  '007-clock-and-staff-index': clockAndStaffIndex,
  '009-settings': settings,
  '010-meters-and-drawer': metersAndDrawer,
  '011-customers': customers,
  '013-findings': findings,
  '014-period-totals': periodTotals,
  '015-voucher-search': voucherSearch,
};

export const MIGRATION_NAMES = Object.keys(statementsOf);

const toMigration = (name) => ({
  up: async (db) => {
    for (const statement of statementsOf[name](ddlFor(dialectOf(db))).flat())
      await sql.raw(statement).execute(db);
  },
});

const provider = {
  getMigrations: async () => Object.fromEntries(MIGRATION_NAMES.map((name) => [name, toMigration(name)])),
};

export const migrate = async (db) => {
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer release of store-staff. Upgrade to open it.');
  }
  throw error;
};
